import type { Language } from '@tenon/domain';

const en = {
  titles: { invitation: 'You’re invited', reset: 'Choose a new password', app: 'Your booklet is in the app' },
  lead: 'Tenon is the apprenticeship booklet on your phone. It works with or without a connection.',
  installed: 'Already have the app?',
  open: 'Open Tenon',
  byHand:
    'Reading this on a computer? Open Tenon on your phone, and enter your e-mail address and this code.',
  notInstalled: 'Don’t have it yet?',
  install: 'Install Tenon on your phone, then come back to this page.',
  askCenter: 'Your training center can tell you where to download it.',
  ios: 'Get it for iPhone',
  android: 'Get it for Android',
};

const fr: typeof en = {
  titles: {
    invitation: 'Votre invitation',
    reset: 'Choisir un nouveau mot de passe',
    app: 'Votre livret est dans l’application',
  },
  lead: 'Tenon, c’est le livret d’apprentissage sur votre téléphone, avec ou sans connexion.',
  installed: 'Vous avez déjà l’application\u00a0?',
  open: 'Ouvrir Tenon',
  byHand:
    'Vous êtes sur un ordinateur\u00a0? Ouvrez Tenon sur votre téléphone, puis saisissez votre adresse e-mail et ce code.',
  notInstalled: 'Vous ne l’avez pas encore\u00a0?',
  install: 'Installez Tenon sur votre téléphone, puis revenez sur cette page.',
  askCenter: 'Votre centre de formation vous dira où la télécharger.',
  ios: 'Télécharger pour iPhone',
  android: 'Télécharger pour Android',
};

export const words: Record<Language, typeof en> = { en, fr };
