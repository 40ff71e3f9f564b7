import { catalogue } from '../catalogue';

export const record = catalogue({
  en: {
    title: 'Apprenticeship record',
    skills: 'Skills acquired',
    activities: 'Activities validated',
    share: '{{done}} of {{total}}',
    byBlock: 'Skills by block',
    contents:
      'The PDF lists each skill with its latest levels, and your validated activities. It holds no answer, comment or message.',
    download: 'Download',
    failures: {
      no_network: 'Downloading needs a connection.',
      record_not_ready:
        'Your training center has reopened this training. The record comes back when it ends.',
      other: 'The record could not be downloaded. Try again in a moment.',
    },
  },
  fr: {
    title: 'Relevé d’apprentissage',
    skills: 'Compétences acquises',
    activities: 'Activités validées',
    share: '{{done}} sur {{total}}',
    byBlock: 'Compétences par bloc',
    contents:
      'Le PDF présente chaque compétence avec ses derniers niveaux, ainsi que vos activités validées. Il ne contient ni réponse, ni commentaire, ni message.',
    download: 'Télécharger',
    failures: {
      no_network: 'Le téléchargement nécessite une connexion.',
      record_not_ready:
        'Votre centre a rouvert cette formation. Le relevé reviendra lorsqu’elle sera terminée.',
      other: 'Le relevé n’a pas pu être téléchargé. Réessayez dans un instant.',
    },
  },
});
