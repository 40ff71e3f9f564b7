import { defineCatalogue } from '../defineCatalogue';

export const setup = defineCatalogue({
  en: {
    title: 'Set up your center',
    hint: 'Seven steps, and your apprentices have their booklet.',
    progress: '{{taken}} of {{total}}',
    next: 'Next step',
    done: 'Done',
    steps: {
      contact: {
        title: 'Say how to reach you',
        hint: 'The app’s help page gives your e-mail address and phone number.',
        action: 'Add contact details',
      },
      framework: {
        title: 'List the skills to acquire',
        hint: 'Type or paste a framework, or import it from a spreadsheet.',
        action: 'Add a framework',
      },
      template: {
        title: 'Prepare your forms',
        hint: 'Start from ready-made templates, or write your own.',
        action: 'Add templates',
      },
      cohort: {
        title: 'Name your first cohort',
        hint: 'Give it its dates and its framework.',
        action: 'Create a cohort',
      },
      enrollment: {
        title: 'Invite and pair people',
        hint: 'Each apprentice has a company, a tutor and a referent.',
        action: 'Add apprentices',
      },
      calendar: {
        title: 'Lay out the calendar',
        hint: 'Pick a rhythm, and the weeks at the center and at the company fill in.',
        action: 'Open the calendar',
      },
      distribution: {
        title: 'Plan the year’s activities',
        hint: 'Give each template one due date, or several.',
        action: 'Distribute activities',
      },
    },
  },
  fr: {
    title: 'Configurez votre centre',
    hint: 'Sept étapes, et vos apprentis ont leur livret.',
    progress: '{{taken}} sur {{total}}',
    next: 'Prochaine étape',
    done: 'Fait',
    steps: {
      contact: {
        title: 'Dites comment vous joindre',
        hint: 'La page d’aide de l’application donne votre e-mail et votre téléphone.',
        action: 'Ajouter un contact',
      },
      framework: {
        title: 'Listez les compétences à acquérir',
        hint: 'Saisissez ou collez un référentiel, ou importez-le depuis un tableur.',
        action: 'Ajouter un référentiel',
      },
      template: {
        title: 'Préparez vos formulaires',
        hint: 'Partez de modèles prêts à l’emploi ou rédigez les vôtres.',
        action: 'Ajouter des modèles',
      },
      cohort: {
        title: 'Nommez votre première promotion',
        hint: 'Donnez-lui ses dates et son référentiel.',
        action: 'Créer une promotion',
      },
      enrollment: {
        title: 'Invitez et associez les personnes',
        hint: 'Chaque apprenti a une entreprise, un tuteur et un référent.',
        action: 'Ajouter des apprentis',
      },
      calendar: {
        title: 'Établissez le calendrier',
        hint: 'Choisissez un rythme d’alternance, et les semaines se remplissent d’elles-mêmes.',
        action: 'Ouvrir le calendrier',
      },
      distribution: {
        title: 'Planifiez les activités de l’année',
        hint: 'Donnez à chaque modèle une ou plusieurs échéances.',
        action: 'Distribuer des activités',
      },
    },
  },
});
