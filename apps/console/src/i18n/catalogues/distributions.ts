import { defineCatalogue } from '../defineCatalogue';

export const distributions = defineCatalogue({
  en: {
    activity: 'Activity',
    dueDate: 'Due date',
    dated: '{{title}}, due {{day}}',
    search: 'Search activities',
    distribute: 'Distribute a template',
    filters: { assigned: 'Assigned', withdrawn: 'Withdrawn' },
    empty: {
      title: 'No activities yet',
      hint: 'Distribute a template with a due date, and each apprentice finds it on their phone.',
    },
    form: {
      effect: 'Each apprentice gets its current version, as does anyone who joins later.',
      lacking: {
        templates: 'There is no template to distribute yet. Create one first.',
        cohorts: 'There is no open cohort yet. Create one first.',
      },
      alreadyPlanned: 'The cohort already has this template on one of these dates.',
      outside: 'A date falls outside the cohort’s training. Check its year.',
      nthDate: 'Due date {{position}}',
      addDate: 'Add a date',
      removeDate: 'Remove date {{position}}',
      sameDate: 'Two dates are the same.',
      repeat: 'Repeat',
      repeatHint: 'From the first date to the cohort’s end',
      every: {
        weeks_one: 'Every week',
        weeks_other: 'Every {{count}} weeks',
        months_one: 'Every month',
        months_other: 'Every {{count}} months',
      },
      past: 'A date is in the past, so that activity will show as late at once.',
      submit_one: 'Distribute',
      submit_other: 'Distribute on {{count}} dates',
      done_one: 'Activity distributed',
      done_other: '{{count}} activities distributed',
    },
    move: {
      action: 'Move the due date',
      effect: {
        cohort:
          'The date moves wherever the activity is not yet validated. An apprentice who has a date of their own keeps it.',
        apprentice: 'The date moves for this apprentice only, and stays theirs if the cohort’s date moves.',
      },
      done: 'Due date moved',
    },
    withdraw: {
      action: 'Withdraw',
      question: 'Withdraw {{title}}?',
      effect: {
        cohort:
          'It leaves every booklet in which it is not yet validated, and stops counting. Answers are kept, and you can restore it.',
        apprentice:
          'It leaves this apprentice’s booklet and stops counting. Answers are kept, and you can restore it.',
      },
      done: 'Activity withdrawn',
    },
    restore: {
      cohort: 'Restore for the cohort',
      apprentice: 'Restore',
      question: 'Restore {{title}}?',
      effect:
        'It returns to every booklet of the cohort, except those from which it was withdrawn individually. If its due date has passed, it shows as late at once.',
      done: 'Activity restored',
    },
  },
  fr: {
    activity: 'Activité',
    dueDate: 'Échéance',
    dated: '{{title}} du {{day}}',
    search: 'Rechercher une activité',
    distribute: 'Distribuer un modèle',
    filters: { assigned: 'Attribuées', withdrawn: 'Retirées' },
    empty: {
      title: 'Aucune activité pour l’instant',
      hint: 'Distribuez un modèle avec une échéance : chaque apprenti le retrouve sur son téléphone.',
    },
    form: {
      effect: 'Chaque apprenti en reçoit la version actuelle, y compris ceux qui arriveront plus tard.',
      lacking: {
        templates: 'Il n’y a encore aucun modèle à distribuer. Créez-en un d’abord.',
        cohorts: 'Il n’y a encore aucune promotion ouverte. Créez-en une d’abord.',
      },
      alreadyPlanned: 'La promotion a déjà ce modèle à l’une de ces dates.',
      outside: 'Une date tombe hors de la formation. Vérifiez son année.',
      nthDate: 'Échéance {{position}}',
      addDate: 'Ajouter une date',
      removeDate: 'Retirer la date {{position}}',
      sameDate: 'Deux dates sont identiques.',
      repeat: 'Répéter',
      repeatHint: 'De la première date à la fin de la promotion',
      every: {
        weeks_one: 'Chaque semaine',
        weeks_other: 'Toutes les {{count}} semaines',
        months_one: 'Chaque mois',
        months_other: 'Tous les {{count}} mois',
      },
      past: 'Une date est déjà passée : cette activité apparaîtra aussitôt en retard.',
      submit_one: 'Distribuer',
      submit_other: 'Distribuer à {{count}} dates',
      done_one: 'Activité distribuée',
      done_other: '{{count}} activités distribuées',
    },
    move: {
      action: 'Déplacer l’échéance',
      effect: {
        cohort:
          'La date change partout où l’activité n’est pas encore validée. Un apprenti qui a sa propre échéance la garde.',
        apprentice: 'La date ne change que pour cet apprenti, qui la garde si celle de la promotion change.',
      },
      done: 'Échéance déplacée',
    },
    withdraw: {
      action: 'Retirer',
      question: 'Retirer « {{title}} » ?',
      effect: {
        cohort:
          'L’activité quitte tous les livrets où elle n’est pas encore validée et ne compte plus. Les réponses sont conservées et vous pourrez la rétablir.',
        apprentice:
          'L’activité quitte le livret de cet apprenti et ne compte plus. Les réponses sont conservées et vous pourrez la rétablir.',
      },
      done: 'Activité retirée',
    },
    restore: {
      cohort: 'Rétablir pour la promotion',
      apprentice: 'Rétablir',
      question: 'Rétablir « {{title}} » ?',
      effect:
        'L’activité revient dans tous les livrets de la promotion, sauf ceux dont elle avait été retirée individuellement. Si son échéance est passée, elle apparaît aussitôt en retard.',
      done: 'Activité rétablie',
    },
  },
});
