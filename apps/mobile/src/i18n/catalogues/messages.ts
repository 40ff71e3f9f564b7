import { catalogue } from '../catalogue';

export const messages = catalogue({
  en: {
    with: 'With {{names}}',
    none: {
      title: 'No messages yet',
      hint: 'The apprentice, the tutor and the referent all read this thread. You can write even without a connection.',
    },
    today: 'Today',
    yesterday: 'Yesterday',
    unread: 'New messages',
    latest: 'Go to the latest message',
    write: 'Write a message',
    send: 'Send',
    states: { queued: 'Waiting to be sent', sent: 'Sent', failed: 'Not sent' },
    resolve: 'See why',
    left_one: '{{count}} character left',
    left_other: '{{count}} characters left',
    over_one: '{{count}} character over the limit of {{limit, number}}',
    over_other: '{{count, number}} characters over the limit of {{limit, number}}',
    readOnly: 'This booklet is closed, so no more messages can be sent.',
  },
  fr: {
    with: 'Avec {{names}}',
    none: {
      title: 'Pas encore de message',
      hint: 'L’apprenti, le tuteur et le référent lisent tous ce fil. Vous pouvez écrire même sans connexion.',
    },
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    unread: 'Nouveaux messages',
    latest: 'Aller au dernier message',
    write: 'Écrire un message',
    send: 'Envoyer',
    states: { queued: 'En attente d’envoi', sent: 'Envoyé', failed: 'Non envoyé' },
    resolve: 'Voir pourquoi',
    left_one: '{{count}} caractère restant',
    left_other: '{{count}} caractères restants',
    over_one: '{{count}} caractère de trop (limite\u00a0: {{limit, number}})',
    over_other: '{{count, number}} caractères de trop (limite\u00a0: {{limit, number}})',
    readOnly: 'Ce livret est clos\u00a0: il n’est plus possible d’envoyer de message.',
  },
});
