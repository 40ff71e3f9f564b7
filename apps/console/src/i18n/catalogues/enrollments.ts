import { defineCatalogue } from '../defineCatalogue';

export const enrollments = defineCatalogue({
  en: {
    add: 'Add an apprentice',
    search: 'Search people or companies',
    company: 'Company',
    nobody: 'To pair',
    endsOn: 'Last day {{day}}',
    filters: { unpaired: 'To pair', ended: 'Ended early' },
    empty: {
      title: 'No apprentices yet',
      hint: 'Add them one by one with their company, tutor and referent, or import the whole class from a spreadsheet.',
    },
    invite: {
      apprentice: 'Invite a new apprentice',
      tutor: 'Invite a new tutor',
      referent: 'Invite a new referent',
    },
    enroll: {
      submit: 'Add to the cohort',
      another: 'Then add another',
      effect: 'They get every activity already distributed. One whose due date has passed is due in 14 days.',
      alreadyIn: 'This apprentice is already in this cohort.',
      done: 'Apprentice added',
    },
    pairing: {
      action: 'Company and pairings',
      effect:
        'A new tutor or referent sees the whole booklet. The one they replace loses it at their next sync, and what they wrote keeps their name.',
    },
    booklet: 'Booklet and due dates',
    earlyEnd: {
      action: 'Early end',
      lastDay: 'Last day of training',
      effect:
        'After this day nothing more is distributed, reminded or counted in Monitoring, and they can download their apprenticeship record. Their booklet is kept.',
      outside: 'Choose a day within the training: {{dates}}.',
      done: 'Early end saved',
      undo: 'Resume the training',
      undone: 'Training resumed',
    },
    remove: {
      action: 'Remove from the cohort',
      question: 'Remove {{name}} from the cohort?',
      effect:
        'This is for someone added by mistake: their empty booklet is deleted, and anything not yet sent from a phone can no longer be. Their account stays.',
      hasWork: 'This booklet already holds work, so it is kept. Record an early end instead.',
      done: 'Apprentice removed',
    },
    handover: {
      action: 'Hand over…',
      title: 'Hand over apprentices',
      between: 'Between',
      from: 'Followed until now by',
      to: 'Followed from now on by',
      everywhere: 'In every open cohort, not only this one',
      samePerson: 'Choose someone else.',
      nobody: 'This person follows nobody here who is still in training.',
      submit: 'Hand over',
      done_one: '1 apprentice handed over',
      done_other: '{{count, number}} apprentices handed over',
    },
  },
  fr: {
    add: 'Ajouter un apprenti',
    search: 'Rechercher un nom, une entreprise',
    company: 'Entreprise',
    nobody: 'À associer',
    endsOn: 'Fin le {{day}}',
    filters: { unpaired: 'À associer', ended: 'Fin anticipée' },
    empty: {
      title: 'Aucun apprenti pour l’instant',
      hint: 'Ajoutez-les un à un avec leur entreprise, leur tuteur et leur référent, ou importez toute la classe depuis un tableur.',
    },
    invite: {
      apprentice: 'Inviter un nouvel apprenti',
      tutor: 'Inviter un nouveau tuteur',
      referent: 'Inviter un nouveau référent',
    },
    enroll: {
      submit: 'Ajouter à la promotion',
      another: 'Puis en ajouter un autre',
      effect:
        'L’apprenti reçoit toutes les activités déjà distribuées. Celles dont l’échéance est passée sont à rendre sous 14 jours.',
      alreadyIn: 'Cet apprenti fait déjà partie de cette promotion.',
      done: 'Apprenti ajouté',
    },
    pairing: {
      action: 'Entreprise et encadrants',
      effect:
        'Un nouveau tuteur ou référent voit tout le livret. La personne remplacée le perd à sa prochaine synchronisation ; ce qu’elle a écrit reste à son nom.',
    },
    booklet: 'Livret et échéances',
    earlyEnd: {
      action: 'Fin anticipée',
      lastDay: 'Dernier jour de formation',
      effect:
        'Après ce jour, l’apprenti ne reçoit plus ni activité ni rappel, ne compte plus dans le suivi et peut télécharger son relevé d’apprentissage. Son livret est conservé.',
      outside: 'Choisissez un jour compris dans la formation : {{dates}}.',
      done: 'Fin anticipée enregistrée',
      undo: 'Reprendre la formation',
      undone: 'Formation reprise',
    },
    remove: {
      action: 'Retirer de la promotion',
      question: 'Retirer {{name}} de la promotion ?',
      effect:
        'À réserver aux ajouts par erreur : son livret vide est supprimé, et ce qu’un téléphone n’a pas encore envoyé ne pourra plus l’être. Son compte est conservé.',
      hasWork:
        'Ce livret contient déjà du travail, il est donc conservé. Enregistrez plutôt une fin anticipée.',
      done: 'Apprenti retiré',
    },
    handover: {
      action: 'Transférer…',
      title: 'Transférer des apprentis',
      between: 'Entre',
      from: 'Suivis jusqu’ici par',
      to: 'Suivis désormais par',
      everywhere: 'Dans toutes les promotions ouvertes, pas seulement celle-ci',
      samePerson: 'Choisissez une autre personne.',
      nobody: 'Cette personne ne suit ici aucun apprenti encore en formation.',
      submit: 'Transférer',
      done_one: '1 apprenti transféré',
      done_other: '{{count, number}} apprentis transférés',
    },
  },
});
