import { catalogue } from '../catalogue';

export const support = catalogue({
  en: {
    title: 'Support',
    offline: 'Support needs a connection',
    offlineHint: 'The rest of your booklet works without one.',
    call: 'You can also call your training center on {{phone}}.',
  },
  fr: {
    title: 'Assistance',
    offline: 'L’assistance nécessite une connexion',
    offlineHint: 'Le reste de votre livret fonctionne hors ligne.',
    call: 'Vous pouvez aussi appeler votre centre de formation au {{phone}}.',
  },
});
