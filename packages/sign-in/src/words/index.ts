import { en } from './en';
import { fr } from './fr';

export const signInWords = { en, fr };
