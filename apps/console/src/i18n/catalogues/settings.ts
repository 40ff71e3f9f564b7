import { defineCatalogue } from '../defineCatalogue';

export const settings = defineCatalogue({
  en: {
    subtitle: 'What applies to your whole organization',
    organization: 'Organization',
    support: 'Support and contact',
    fields: {
      name: { label: 'Name', description: 'Shown in the app, in e-mails and on apprenticeship records.' },
      timeZone: {
        label: 'Time zone',
        description: 'Decides when a day ends, and so when an activity is late.',
      },
      language: { label: 'Language', description: 'The language in which new people are invited.' },
      contactEmail: {
        label: 'Contact e-mail',
        description: 'Where apprentices and tutors can write for help.',
      },
      contactPhone: { label: 'Contact phone', description: 'The number that they can call.' },
      supportUrl: {
        label: 'Support address',
        description:
          'The page that Support opens in the app. Leave it empty to use Tenon’s help page, with your contact details.',
      },
    },
  },
  fr: {
    subtitle: 'Ce qui s’applique à tout votre organisme',
    organization: 'Organisme',
    support: 'Assistance et contact',
    fields: {
      name: {
        label: 'Nom',
        description: 'Affiché dans l’application, les e-mails et les relevés d’apprentissage.',
      },
      timeZone: {
        label: 'Fuseau horaire',
        description: 'Fixe la fin de la journée, et donc le passage en retard.',
      },
      language: {
        label: 'Langue',
        description: 'La langue dans laquelle les nouvelles personnes sont invitées.',
      },
      contactEmail: {
        label: 'E-mail de contact',
        description: 'L’adresse à laquelle apprentis et tuteurs demandent de l’aide.',
      },
      contactPhone: { label: 'Téléphone de contact', description: 'Le numéro qu’ils peuvent appeler.' },
      supportUrl: {
        label: 'Adresse de l’assistance',
        description:
          'La page qu’ouvre Assistance dans l’application. Laissez vide pour utiliser la page d’aide de Tenon, avec vos coordonnées.',
      },
    },
  },
});
