import type { Language, Role } from '@tenon/domain';

const en = {
  locale: 'en-GB',
  hello: (name: string) => `Hello ${name},`,
  invitation: {
    subject: (organization: string) => `${organization} invites you to Tenon`,
    fromPerson: (inviter: string, organization: string) =>
      `${inviter} invites you to join ${organization} on Tenon, the apprenticeship booklet.`,
    fromOrganization: (organization: string) =>
      `You are invited to join ${organization} on Tenon, the apprenticeship booklet.`,
    roles: {
      apprentice: 'As an apprentice, you will fill in your activities and follow your skills on your phone.',
      tutor: 'As a company tutor, you will follow your apprentices and assess their skills on your phone.',
      referent:
        'As a training referent, you will follow your apprentices and validate their work on your phone.',
      admin:
        'As an administrator, you will prepare activities, invite people and follow cohorts on your computer.',
    } satisfies Record<Role, string>,
    code: (email: string) => `Here is the invitation code for ${email}:`,
    button: 'Accept the invitation',
    until: (moment: string) =>
      `The code works once, until ${moment}. After that, enter it all the same and we will offer you a new one.`,
    footer: 'If this invitation is not meant for you, you can ignore it.',
  },
  reset: {
    subject: 'Your code to choose a new Tenon password',
    code: (organization: string) =>
      `Enter this code in Tenon to choose a new password for your account at ${organization}:`,
    button: 'Choose a new password',
    until: (moment: string) => `The code works once, until ${moment}.`,
    footer: 'If you did not ask for it, ignore this e-mail: your password has not changed.',
  },
  passwordChanged: {
    subject: 'Your Tenon password was changed',
    body: (organization: string) =>
      `The password of your account at ${organization} has just been changed, and your other devices were signed out.`,
    footer:
      'If this was not you, choose “Forgot your password?” in Tenon now, and tell your training center.',
  },
};

const fr: typeof en = {
  locale: 'fr-FR',
  hello: (name) => `Bonjour ${name},`,
  invitation: {
    subject: (organization) => `${organization} vous invite sur Tenon`,
    fromPerson: (inviter, organization) =>
      `${inviter} vous invite à rejoindre ${organization} sur Tenon, le livret d’apprentissage.`,
    fromOrganization: (organization) => `${organization} vous invite sur Tenon, le livret d’apprentissage.`,
    roles: {
      apprentice:
        'Pendant votre apprentissage, vous y remplirez vos activités et suivrez vos compétences depuis votre téléphone.',
      tutor:
        'Comme tuteur ou tutrice en entreprise, vous y suivrez vos apprentis et évaluerez leurs compétences depuis votre téléphone.',
      referent:
        'Comme référent ou référente de formation, vous y suivrez vos apprentis et validerez leur travail depuis votre téléphone.',
      admin:
        'Comme administrateur ou administratrice, vous y préparerez les activités, enverrez les invitations et suivrez les promotions depuis votre ordinateur.',
    },
    code: (email) => `Voici le code d’invitation pour ${email}\u00a0:`,
    button: 'Accepter l’invitation',
    until: (moment) =>
      `Ce code ne sert qu’une fois, jusqu’au ${moment}. Passé ce délai, saisissez-le quand même\u00a0: nous vous en proposerons un nouveau.`,
    footer: 'Si cette invitation ne vous est pas destinée, vous pouvez l’ignorer.',
  },
  reset: {
    subject: 'Votre code pour choisir un nouveau mot de passe Tenon',
    code: (organization) =>
      `Saisissez ce code dans Tenon pour choisir le nouveau mot de passe de votre compte (${organization})\u00a0:`,
    button: 'Choisir un nouveau mot de passe',
    until: (moment) => `Ce code ne sert qu’une fois, jusqu’au ${moment}.`,
    footer: 'Si vous n’avez rien demandé, ignorez cet e-mail\u00a0: votre mot de passe n’a pas changé.',
  },
  passwordChanged: {
    subject: 'Votre mot de passe Tenon a été modifié',
    body: (organization) =>
      `Le mot de passe de votre compte (${organization}) vient d’être modifié, et vos autres appareils ont été déconnectés.`,
    footer:
      'Si ce n’était pas vous, choisissez dès maintenant «\u00a0Mot de passe oublié\u00a0?\u00a0» dans Tenon et prévenez votre centre de formation.',
  },
};

export function wordsIn(language: Language): typeof en {
  return { en, fr }[language];
}
