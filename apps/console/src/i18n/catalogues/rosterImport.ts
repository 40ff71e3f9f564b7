import { defineCatalogue } from '../defineCatalogue';

export const rosterImport = defineCatalogue({
  en: {
    button: 'Import a list',
    title: 'Import people',
    subtitle: 'Nobody is invited until you confirm',
    modelName: 'people.csv',
    advice: {
      first:
        'One apprentice per row: name and e-mail, and if you have them, cohort, company, tutor and referent.',
      second: 'Or one person per row: name, e-mail and role.',
      third:
        'People are recognized by their e-mail address, so you can import a list again after changing it.',
    },
    defaultRole: 'Role, where none is given',
    person: 'Person',
    cohortAndCompany: 'Cohort and company',
    pairedWith: 'Tutor and referent',
    changes: {
      name: 'Name',
      cohort: 'Joins the cohort',
      company: 'Company',
      tutors: 'Tutor',
      referents: 'Referent',
    },
    cohorts: {
      title: 'Cohorts',
      hint: 'An apprentice gets their booklet, company, tutor and referent by joining a cohort.',
      tooMany:
        'The file names more than {{limit}} new cohorts. Go back and check which column holds the cohort, or split the file.',
      unnamed: 'No cohort in the file',
      destination: 'Enroll them in',
      choose: 'Choose a cohort',
      create: 'A new cohort',
      none: 'No cohort for now',
      noneHint: 'They will only be invited. Import the file again later to enroll and pair them.',
    },
    admins_one: '{{names}} will be an administrator, with access to everything.',
    admins_other: '{{count, number}} people will be administrators, with access to everything: {{names}}.',
    submit_one: 'Import {{count, number}} person',
    submit_other: 'Import {{count, number}} people',
    invitations_zero: 'No invitation will be sent.',
    invitations_one: '{{count, number}} invitation will be sent by e-mail.',
    invitations_other: '{{count, number}} invitations will be sent by e-mail.',
    progress: {
      title: 'Importing',
      hint: 'Keep this page open. The app keeps working for everyone meanwhile.',
      count: '{{saved, number}} of {{total, number}} people saved',
      stopped: 'The import was interrupted',
      kept: 'What is saved stays saved, and nobody will be invited twice.',
      resume: 'Resume',
    },
    stop: {
      question: 'Stop the import?',
      effect:
        'The people already saved stay, and get their invitations. Import the file again to add the others.',
      action: 'Stop and leave',
    },
    done: {
      title: 'Your list is imported',
      hint: 'Invitations go out by e-mail. The Users page shows who has accepted theirs.',
      invited: 'People invited',
      changed: 'People updated',
      enrolled: 'Apprentices enrolled',
      cohortsCreated: 'Cohorts created',
      users: 'See the users',
      cohort: 'See the cohort',
    },
  },
  fr: {
    button: 'Importer une liste',
    title: 'Importer des personnes',
    subtitle: 'Personne n’est invité avant votre confirmation',
    modelName: 'personnes.csv',
    advice: {
      first:
        'Un apprenti par ligne : nom et e-mail et, si vous les avez, promotion, entreprise, tuteur et référent.',
      second: 'Ou une personne par ligne : nom, e-mail et rôle.',
      third:
        'Chacun est reconnu à son adresse e-mail : vous pouvez donc réimporter une liste après l’avoir modifiée.',
    },
    defaultRole: 'Rôle, s’il n’est pas indiqué',
    person: 'Personne',
    cohortAndCompany: 'Promotion et entreprise',
    pairedWith: 'Tuteur et référent',
    changes: {
      name: 'Nom',
      cohort: 'Rejoint la promotion',
      company: 'Entreprise',
      tutors: 'Tuteur',
      referents: 'Référent',
    },
    cohorts: {
      title: 'Promotions',
      hint: 'C’est en rejoignant une promotion qu’un apprenti reçoit son livret, son entreprise, son tuteur et son référent.',
      tooMany:
        'Le fichier cite plus de {{limit}} nouvelles promotions. Revenez vérifier quelle colonne contient la promotion, ou scindez le fichier.',
      unnamed: 'Sans promotion dans le fichier',
      destination: 'Les inscrire dans',
      choose: 'Choisir une promotion',
      create: 'Une nouvelle promotion',
      none: 'Aucune pour l’instant',
      noneHint:
        'Ils seront seulement invités. Réimportez le fichier plus tard pour les inscrire et les associer.',
    },
    admins_one: '{{names}} aura le rôle d’administrateur, avec accès à tout.',
    admins_other:
      '{{count, number}} personnes auront le rôle d’administrateur, avec accès à tout : {{names}}.',
    submit_one: 'Importer {{count, number}} personne',
    submit_other: 'Importer {{count, number}} personnes',
    invitations_zero: 'Aucune invitation ne sera envoyée.',
    invitations_one: '{{count, number}} invitation sera envoyée par e-mail.',
    invitations_other: '{{count, number}} invitations seront envoyées par e-mail.',
    progress: {
      title: 'Import en cours',
      hint: 'Gardez cette page ouverte. L’application reste disponible pour tous pendant ce temps.',
      count: 'Personnes enregistrées : {{saved, number}} sur {{total, number}}',
      stopped: 'L’import a été interrompu',
      kept: 'Ce qui est enregistré le reste, et personne ne sera invité deux fois.',
      resume: 'Reprendre',
    },
    stop: {
      question: 'Arrêter l’import ?',
      effect:
        'Les personnes déjà enregistrées le restent et reçoivent leur invitation. Réimportez le fichier pour ajouter les autres.',
      action: 'Arrêter et quitter',
    },
    done: {
      title: 'Votre liste est importée',
      hint: 'Les invitations partent par e-mail. La page Utilisateurs indique qui a accepté la sienne.',
      invited: 'Personnes invitées',
      changed: 'Personnes mises à jour',
      enrolled: 'Apprentis inscrits',
      cohortsCreated: 'Promotions créées',
      users: 'Voir les utilisateurs',
      cohort: 'Voir la promotion',
    },
  },
});
