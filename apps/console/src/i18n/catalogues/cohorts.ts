import { defineCatalogue } from '../defineCatalogue';

export const cohorts = defineCatalogue({
  en: {
    one: 'Cohort',
    subtitle: 'Groups of apprentices who share dates, a framework and activities',
    new: 'New cohort',
    search: 'Search cohorts',
    seeProgress: 'See its progress',
    seeAll: 'See the cohorts',
    dates: 'Dates',
    noFramework: 'No framework',
    filters: { open: 'Open', closed: 'Closed' },
    phase: { upcoming: 'Upcoming', running: 'Running', ended: 'Ended', closed: 'Closed' },
    empty: {
      title: 'No cohorts yet',
      hint: 'Create one for each class or intake, then add its apprentices and activities.',
    },
    tabs: {
      calendar: 'Calendar',
      activities: 'Activities',
      apprentices: 'Apprentices',
      settings: 'Settings',
    },
    endedNotice:
      'The training is over, and apprentices can download their record. Close the cohort once the last activities are validated.',
    prepareNext: 'Prepare the next year',
    closedNotice: 'This cohort is closed, so it is read-only. You can reopen it in its settings.',
    form: {
      title: 'Name, dates and framework',
      name: 'Name',
      nameExample: 'For example: Bakery, first year',
      startDate: 'Start date',
      endDate: 'End date',
      tooLong: 'A copied calendar can cover at most {{years}} years. Check the end date.',
      endBeforeStart: 'The end cannot come before the start.',
      frameworkHint: 'Skill progress counts this framework only. Ratings are kept if you change it.',
      model: {
        label: 'Start from',
        placeholder: 'A blank cohort',
        description:
          'Another cohort’s calendar and activities are copied to the new dates, for you to check.',
      },
      withApprentices: {
        label: 'Its apprentices go on to this cohort',
        description:
          'Each gets a new booklet, with the same company, tutors and referents. Those who left early do not.',
      },
      create: 'Create cohort',
    },
    close: {
      title: 'End of the training',
      action: 'Close cohort',
      question: 'Close {{name}}?',
      effect:
        'Once the cohort is closed, its booklets become read-only, and each apprentice can download their apprenticeship record. Changes still waiting on a phone are accepted. You can reopen it at any time.',
      done: 'Cohort closed',
    },
    stillToValidate_one:
      '{{count, number}} submitted activity is not validated yet, so it will be missing from the record.',
    stillToValidate_other:
      '{{count, number}} submitted activities are not validated yet, so they will be missing from the records.',
    reopen: {
      title: 'This cohort is closed',
      action: 'Reopen cohort',
      question: 'Reopen {{name}}?',
      effect:
        'Once it is reopened, its booklets can be filled in again, and apprenticeship records are available only after the end date.',
      done: 'Cohort reopened',
    },
    delete: {
      title: 'Created by mistake?',
      action: 'Delete cohort',
      question: 'Delete {{name}}?',
      effect:
        'This cohort has no apprentices. Deleting it also removes its calendar and its planned activities, and cannot be undone.',
      done: 'Cohort deleted',
    },
  },
  fr: {
    one: 'Promotion',
    subtitle: 'Des groupes d’apprentis qui partagent des dates, un référentiel et des activités',
    new: 'Nouvelle promotion',
    search: 'Rechercher une promotion',
    seeProgress: 'Voir son avancement',
    seeAll: 'Voir les promotions',
    dates: 'Dates',
    noFramework: 'Aucun référentiel',
    filters: { open: 'Ouvertes', closed: 'Clôturées' },
    phase: { upcoming: 'À venir', running: 'En cours', ended: 'Terminée', closed: 'Clôturée' },
    empty: {
      title: 'Aucune promotion pour l’instant',
      hint: 'Créez-en une par classe ou par rentrée, puis ajoutez ses apprentis et ses activités.',
    },
    tabs: {
      calendar: 'Calendrier',
      activities: 'Activités',
      apprentices: 'Apprentis',
      settings: 'Paramètres',
    },
    endedNotice:
      'La formation est terminée et les apprentis peuvent télécharger leur relevé. Clôturez la promotion une fois les dernières activités validées.',
    prepareNext: 'Préparer l’année suivante',
    closedNotice:
      'Cette promotion est clôturée, donc en lecture seule. Vous pouvez la rouvrir dans ses paramètres.',
    form: {
      title: 'Nom, dates et référentiel',
      name: 'Nom',
      nameExample: 'Par exemple : CAP Boulanger, 1re année',
      startDate: 'Date de début',
      endDate: 'Date de fin',
      tooLong: 'Un calendrier copié couvre au plus {{years}} ans. Vérifiez la date de fin.',
      endBeforeStart: 'La fin ne peut pas précéder le début.',
      frameworkHint:
        'La progression ne compte que ce référentiel. Les évaluations sont conservées si vous en changez.',
      model: {
        label: 'Partir de',
        placeholder: 'Une promotion vierge',
        description:
          'Le calendrier et les activités d’une autre promotion sont copiés aux nouvelles dates. Vérifiez-les ensuite.',
      },
      withApprentices: {
        label: 'Ses apprentis passent dans cette promotion',
        description:
          'Chacun reçoit un nouveau livret, avec la même entreprise et les mêmes encadrants, sauf en cas de fin anticipée.',
      },
      create: 'Créer la promotion',
    },
    close: {
      title: 'Fin de la formation',
      action: 'Clôturer la promotion',
      question: 'Clôturer {{name}} ?',
      effect:
        'Une fois la promotion clôturée, ses livrets passent en lecture seule et chaque apprenti peut télécharger son relevé d’apprentissage. Les modifications encore en attente sur un téléphone sont acceptées. Vous pouvez la rouvrir à tout moment.',
      done: 'Promotion clôturée',
    },
    stillToValidate_one:
      '{{count, number}} activité envoyée n’est pas encore validée et ne figurera donc pas dans le relevé.',
    stillToValidate_other:
      '{{count, number}} activités envoyées ne sont pas encore validées et ne figureront donc pas dans les relevés.',
    reopen: {
      title: 'Cette promotion est clôturée',
      action: 'Rouvrir la promotion',
      question: 'Rouvrir {{name}} ?',
      effect:
        'Une fois la promotion rouverte, ses livrets peuvent de nouveau être remplis et les relevés d’apprentissage ne sont disponibles qu’après la date de fin.',
      done: 'Promotion rouverte',
    },
    delete: {
      title: 'Créée par erreur ?',
      action: 'Supprimer la promotion',
      question: 'Supprimer {{name}} ?',
      effect:
        'Cette promotion n’a aucun apprenti. Sa suppression, définitive, emporte aussi son calendrier et ses activités prévues.',
      done: 'Promotion supprimée',
    },
  },
});
