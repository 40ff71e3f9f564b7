import { defineCatalogue } from '../defineCatalogue';

export const deletion = defineCatalogue({
  en: {
    subtitle:
      'People ask from the phone app, or you file a request for them from Users. Nothing is erased until you approve.',
    all: 'All',
    states: { pending: 'Pending', done: 'Erased', rejected: 'Rejected' },
    pendingCount: '{{count}} pending',
    columns: { person: 'Person', requested: 'Requested' },
    none: {
      title: 'No deletion requests',
      hint: 'When someone asks for their data to be deleted, the request waits here for your decision.',
    },
    file: {
      action: 'Request data deletion',
      question: 'File a deletion request for {{name}}?',
      effect:
        'This is for someone who asked outside the app. They see the request in their Profile, and nothing is erased until you approve it.',
      done: 'The request has been filed.',
    },
    booklet: 'Open their booklet in {{cohortName}}',
    execute: {
      action: 'Approve',
      question: 'Erase {{name}}’s data?',
      erased: 'This erases, on the server and on every phone at its next sync:',
      kept: 'This stays, under “Deleted user”:',
      warning: 'It cannot be undone. Export first whatever you are required to keep.',
      confirm: 'Approve and erase',
      done: 'The data has been erased.',
    },
    items: {
      account: 'their account: name, e-mail address, password, codes and calendar link',
      booklet: 'the answers, comments and photos of their booklets, with their history',
      record: 'their apprenticeship records (their training ends)',
      pairings: 'their pairings with apprentices',
      messages: 'the text of their messages',
      levels: 'their skill levels, and which activities were validated',
      entries: 'their answers, ratings and validations in apprentices’ booklets',
    },
    reject: {
      action: 'Reject',
      title: 'Reject {{name}}’s request',
      reason: 'Reason',
      reasonHint: 'They will read it in the app, and can ask again later.',
      confirm: 'Reject the request',
      done: 'The request has been rejected.',
    },
  },
  fr: {
    subtitle:
      'Les demandes viennent de l’application ou de la page Utilisateurs. Rien n’est effacé sans votre accord.',
    all: 'Toutes',
    states: { pending: 'En attente', done: 'Exécutée', rejected: 'Refusée' },
    pendingCount: '{{count}} en attente',
    columns: { person: 'Personne', requested: 'Demande' },
    none: {
      title: 'Aucune demande de suppression',
      hint: 'Lorsqu’une personne demande la suppression de ses données, sa demande attend ici votre décision.',
    },
    file: {
      action: 'Demander la suppression',
      question: 'Déposer une demande de suppression pour {{name}} ?',
      effect:
        'Pour une personne qui en a fait la demande hors de l’application. Elle la verra dans son Profil, et rien n’est effacé sans votre accord.',
      done: 'La demande a été déposée.',
    },
    booklet: 'Ouvrir son livret ({{cohortName}})',
    execute: {
      action: 'Approuver',
      question: 'Effacer les données de {{name}} ?',
      erased: 'Seront effacés, sur le serveur et sur chaque téléphone à sa prochaine synchronisation :',
      kept: 'Resteront, sous « Utilisateur supprimé » :',
      warning: 'C’est définitif. Exportez d’abord ce que vous devez conserver.',
      confirm: 'Approuver et effacer',
      done: 'Les données ont été effacées.',
    },
    items: {
      account: 'son compte : nom, adresse e-mail, mot de passe, codes et lien de calendrier',
      booklet: 'les réponses, commentaires et photos de ses livrets, avec leur historique',
      record: 'ses relevés d’apprentissage (sa formation prend fin)',
      pairings: 'ses liens avec les apprentis suivis',
      messages: 'le texte de ses messages',
      levels: 'ses niveaux de compétence et la liste des activités validées',
      entries: 'ses réponses, évaluations et validations dans les livrets des apprentis',
    },
    reject: {
      action: 'Refuser',
      title: 'Refuser la demande de {{name}}',
      reason: 'Motif',
      reasonHint: 'La personne le lira dans l’application et pourra refaire une demande.',
      confirm: 'Refuser la demande',
      done: 'La demande a été refusée.',
    },
  },
});
