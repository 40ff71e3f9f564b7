import { createRequire } from 'node:module';
import path from 'node:path';

/** The faces that public pages and the record are set in. */
export const fontFaces = ['400Regular', '600SemiBold', '700Bold'] as const;
export type FontFace = (typeof fontFaces)[number];

const require = createRequire(import.meta.url);

export function fontFile(family: string, face: FontFace): string {
  const index = require.resolve(`@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`);
  return path.join(index, '..', face, `${family.replaceAll(' ', '')}_${face}.ttf`);
}
