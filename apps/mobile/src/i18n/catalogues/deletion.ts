import { catalogue } from '../catalogue';

export const deletion = catalogue({
  en: {
    title: 'Request data deletion',
    intro:
      'Your training center reviews each request. Nothing is erased until it approves, and then it cannot be undone.',
    erased: 'What will be erased',
    kept: 'What stays, under “Deleted user”',
    items: {
      account: 'Your name, e-mail address and password. You will no longer be able to sign in.',
      booklet: 'The answers, comments and photos of your booklet, with their history.',
      record: 'Your apprenticeship record. If it is ready, download it first.',
      pairings: 'Your pairings with apprentices.',
      messages: 'The messages that you sent.',
      levels: 'Your skill levels, and which activities were validated.',
      entries: 'Your answers, ratings and validations in apprentices’ booklets.',
    },
    send: 'Send my request',
    states: { pending: 'Pending', rejected: 'Rejected', done: 'Done' },
    pending: 'Your request is pending',
    pendingHint:
      'You sent it on {{day}}. You can keep using Tenon meanwhile. If you change your mind, tell your training center.',
    rejected: 'Your request of {{day}} was rejected',
    offline: 'Sending this request needs a connection.',
    failed: 'Your request was not sent. Try again in a moment.',
  },
  fr: {
    title: 'Supprimer mes données',
    intro:
      'Votre centre de formation examine chaque demande. Rien n’est effacé avant son accord\u00a0; ensuite, c’est définitif.',
    erased: 'Ce qui sera effacé',
    kept: 'Ce qui reste, sous «\u00a0Utilisateur supprimé\u00a0»',
    items: {
      account: 'Votre nom, votre adresse e-mail et votre mot de passe. Vous ne pourrez plus vous connecter.',
      booklet: 'Les réponses, commentaires et photos de votre livret, avec leur historique.',
      record: 'Votre relevé d’apprentissage. S’il est prêt, téléchargez-le d’abord.',
      pairings: 'Vos liens avec les apprentis que vous suivez.',
      messages: 'Les messages que vous avez envoyés.',
      levels: 'Vos niveaux de compétence et la liste des activités validées.',
      entries: 'Vos réponses, évaluations et validations dans les livrets des apprentis.',
    },
    send: 'Envoyer ma demande',
    states: { pending: 'En attente', rejected: 'Refusée', done: 'Traitée' },
    pending: 'Votre demande est en attente',
    pendingHint:
      'Vous l’avez envoyée le {{day}}. Vous pouvez utiliser Tenon en attendant. Si vous changez d’avis, prévenez votre centre.',
    rejected: 'Votre demande du {{day}} a été refusée',
    offline: 'L’envoi de cette demande nécessite une connexion.',
    failed: 'Votre demande n’a pas été envoyée. Réessayez dans un instant.',
  },
});
