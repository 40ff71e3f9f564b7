import { codeLength, limits } from '@tenon/domain';
import type { en } from './en';

export const fr: typeof en = {
  tagline: 'Livret d’apprentissage',
  consoleTagline: 'Console d’administration',
  steps: {
    signIn: {
      title: 'Connexion',
      lead: 'Saisissez votre adresse e-mail et votre mot de passe.',
      submit: 'Se connecter',
      leave: 'J’ai un code d’invitation',
    },
    invitation: {
      title: 'Votre invitation',
      lead: 'Saisissez le code que votre centre de formation vous a envoyé par e-mail.',
      submit: 'Continuer',
      leave: 'J’ai déjà un compte',
    },
    forgot: {
      title: 'Mot de passe oublié\u00a0?',
      lead: 'Nous vous envoyons un code par e-mail pour en choisir un nouveau.',
      submit: 'Recevoir un code',
      leave: 'Retour à la connexion',
    },
    reset: {
      title: 'Votre code',
      lead: 'Saisissez le code reçu. Il est valable une heure.',
      submit: 'Continuer',
      leave: 'Retour à la connexion',
    },
  },
  choose: {
    invitation: {
      title: 'Votre mot de passe',
      lead: 'Bienvenue, {{displayName}}. C’est la dernière étape pour rejoindre {{organizationName}}.',
      submit: 'Créer mon compte',
    },
    reset: {
      title: 'Votre nouveau mot de passe',
      lead: 'Vos autres appareils seront déconnectés.',
      submit: 'Enregistrer',
    },
    back: 'Retour au code',
  },
  fields: {
    email: 'E-mail',
    emailPlaceholder: 'nom@exemple.fr',
    invitation: 'Code d’invitation',
    reset: 'Code',
    codeHint: `${codeLength} caractères. Vous pouvez le coller.`,
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    show: 'Afficher le mot de passe',
    hide: 'Masquer le mot de passe',
  },
  guidance: {
    long: `${limits.shortestPassword} caractères ou plus`,
    uncommon: 'Pas un mot de passe courant',
    common: 'Trop courant\u00a0: on pourrait le deviner',
    tip: 'Quelques mots sans rapport font très bien l’affaire.',
    states: { open: 'Pas encore', met: 'Fait', broken: 'Problème' },
  },
  mistakes: {
    email: 'Saisissez votre adresse e-mail complète.',
    code: `Saisissez les ${codeLength} caractères du code.`,
    noPassword: 'Saisissez votre mot de passe.',
    wrongPassword:
      'Ce n’est pas votre mot de passe actuel. En cas d’oubli, déconnectez-vous et demandez un code.',
    shortPassword: `Utilisez au moins ${limits.shortestPassword} caractères.`,
    longPassword: `Utilisez au plus ${limits.passwordLength} caractères.`,
    commonPassword: 'Choisissez un mot de passe moins courant.',
  },
  codeSent:
    'Si cette adresse a un compte ou une invitation en cours, un nouveau code est en route. Pensez aux courriers indésirables.',
  sendAgain: 'Rien reçu\u00a0? Renvoyer l’e-mail',
  problems: {
    noNetwork: { title: 'Pas de réseau', message: 'Vérifiez votre connexion. Votre saisie est conservée.' },
    unexpected: {
      title: 'Une erreur est survenue',
      message: 'Votre saisie est conservée. Réessayez dans un instant.',
    },
    wrongCode: {
      title: 'E-mail ou code incorrect',
      message: 'Vérifiez le code, et utilisez l’adresse à laquelle il a été envoyé.',
    },
    wrongPassword: {
      title: 'E-mail ou mot de passe incorrect',
      message: 'Vérifiez les deux. Mot de passe oublié ou jamais choisi\u00a0? Un code vous permet d’entrer.',
    },
    expiredCode: {
      title: 'Ce code a expiré',
      message: 'Rien de grave\u00a0: nous pouvons vous en envoyer un nouveau.',
    },
    replacedCode: {
      title: 'Un code plus récent a été envoyé',
      message: 'Utilisez celui du dernier e-mail de Tenon.',
    },
    usedInvitation: {
      title: 'Code d’invitation déjà utilisé',
      message: 'Votre compte est prêt, avec le mot de passe que vous avez choisi.',
    },
    usedCode: { title: 'Code déjà utilisé', message: 'Votre nouveau mot de passe est prêt.' },
    revokedCode: {
      title: 'Ce code a été annulé',
      message: 'Contactez votre centre de formation si vous avez besoin d’un accès.',
    },
    tooMany: { title: 'Trop de tentatives', message: 'Réessayez dans {{minutes}}\u00a0min.' },
    tooManyPasswords: {
      title: 'Trop de tentatives',
      message: 'Réessayez dans {{minutes}}\u00a0min, ou entrez tout de suite avec un code.',
    },
    tooManyMails: {
      title: 'Plusieurs codes viennent d’être demandés',
      message: 'Utilisez le dernier e-mail, ou redemandez dans {{minutes}}\u00a0min.',
    },
    admin: {
      title: 'Les administrateurs utilisent la console',
      message:
        'Cette application est destinée aux apprentis, tuteurs et référents. Sur un ordinateur, ouvrez {{consoleUrl}}',
    },
    phoneUser: {
      title: 'Votre livret est dans l’application',
      message:
        'Cette console est réservée aux administrateurs. Saisissez les mêmes informations dans l’application Tenon, sur votre téléphone.',
    },
    unauthorized: {
      title: 'Votre session a pris fin',
      message:
        'Cela arrive après un changement de mot de passe, une longue absence ou une déconnexion depuis un autre appareil. Reconnectez-vous\u00a0: votre travail est conservé.',
    },
    user_disabled: {
      title: 'Ce compte est désactivé',
      message: 'Votre centre de formation peut le réactiver.',
    },
    user_deleted: {
      title: 'Ce compte a été supprimé',
      message: 'Ses données personnelles ont été effacées, y compris sur cet appareil.',
    },
  },
  remedies: {
    retry: 'Réessayer',
    newCode: 'Renvoyer un code',
    enterCode: 'Saisir mon code',
    signIn: 'Aller à la connexion',
    getApp: 'Obtenir l’application',
    openConsole: 'Ouvrir la console',
  },
  security: {
    title: 'Mot de passe et appareils',
    change: 'Changer de mot de passe',
    changeHint: 'Le changer déconnecte aussi vos autres appareils.',
    changed: 'Votre mot de passe est modifié',
    devices: 'Autres appareils',
    devicesHint: 'Un téléphone perdu, ou Tenon resté ouvert ailleurs\u00a0? Votre session reste ouverte ici.',
    signOutOthers: 'Déconnecter mes autres appareils',
    confirmTitle: 'Déconnecter vos autres appareils\u00a0?',
    confirmBody: 'Il faudra votre mot de passe pour y rouvrir Tenon. Votre session reste ouverte ici.',
    confirm: 'Les déconnecter',
    signedOut: 'Vos autres appareils sont déconnectés',
  },
};
