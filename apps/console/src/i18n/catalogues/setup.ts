import { defineCatalogue } from '../defineCatalogue';

export const setup = defineCatalogue({
  en: {
    title: 'Set up your center',
    hint: 'Five steps, and your apprentices have their booklet.',
    progress: '{{taken}} of {{total}}',
    done: 'Done',
    steps: {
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
      distribution: {
        title: 'Plan the year',
        hint: 'Give each template one due date, or several.',
        action: 'Distribute activities',
      },
    },
  },
  fr: {
    title: 'Configurez votre centre',
    hint: 'Cinq étapes, et vos apprentis ont leur livret.',
    progress: '{{taken}} sur {{total}}',
    done: 'Fait',
    steps: {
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
      distribution: {
        title: 'Planifiez l’année',
        hint: 'Donnez à chaque modèle une ou plusieurs échéances.',
        action: 'Distribuer des activités',
      },
    },
  },
});
