import { defineCatalogue } from '../defineCatalogue';

/** The booklet's vocabulary, keyed by the values that records hold. */
export const terms = defineCatalogue({
  en: {
    deletedUser: 'Deleted user',
    late: 'Late',
    withdrawn: 'Withdrawn',
    language: { en: 'English', fr: 'Français' },
    role: { apprentice: 'Apprentice', tutor: 'Tutor', referent: 'Referent', admin: 'Administrator' },
    roles: { apprentice: 'Apprentices', tutor: 'Tutors', referent: 'Referents', admin: 'Administrators' },
    apprenticeCount_one: '{{count, number}} apprentice',
    apprenticeCount_other: '{{count, number}} apprentices',
    status: { invited: 'Not joined yet', active: 'Active', disabled: 'Disabled' },
    place: { company: 'Company', center: 'Center' },
    kind: {
      integration: 'Integration assessment',
      followUp: 'Follow-up point',
      satisfaction: 'Satisfaction questionnaire',
      assessment: 'Assessment',
      other: 'Other',
    },
    state: {
      todo: 'To do',
      inProgress: 'In progress',
      submitted: 'Submitted',
      validated: 'Validated',
      reopened: 'Reopened',
    },
    mailFailure: {
      addressRefused: 'The mail server refused this address.',
      messageRefused: 'The mail server refused the message.',
      signInRefused: 'The mail server refused Tenon’s credentials.',
      unreachable: 'The mail server cannot be reached.',
    },
  },
  fr: {
    deletedUser: 'Utilisateur supprimé',
    late: 'En retard',
    withdrawn: 'Retirée',
    language: { en: 'English', fr: 'Français' },
    role: { apprentice: 'Apprenti', tutor: 'Tuteur', referent: 'Référent', admin: 'Administrateur' },
    roles: { apprentice: 'Apprentis', tutor: 'Tuteurs', referent: 'Référents', admin: 'Administrateurs' },
    apprenticeCount_one: '{{count, number}} apprenti',
    apprenticeCount_other: '{{count, number}} apprentis',
    status: { invited: 'Pas encore activé', active: 'Actif', disabled: 'Désactivé' },
    place: { company: 'Entreprise', center: 'Centre' },
    kind: {
      integration: 'Bilan d’intégration',
      followUp: 'Point de suivi',
      satisfaction: 'Questionnaire de satisfaction',
      assessment: 'Évaluation',
      other: 'Autre',
    },
    state: {
      todo: 'À faire',
      inProgress: 'En cours',
      submitted: 'Envoyée',
      validated: 'Validée',
      reopened: 'Rouverte',
    },
    mailFailure: {
      addressRefused: 'Le serveur de messagerie a refusé cette adresse.',
      messageRefused: 'Le serveur de messagerie a refusé le message.',
      signInRefused: 'Le serveur de messagerie a refusé les identifiants de Tenon.',
      unreachable: 'Le serveur de messagerie est injoignable.',
    },
  },
});
