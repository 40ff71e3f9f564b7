import { catalogue } from '../catalogue';

export const activities = catalogue({
  en: {
    hello: 'Hello, {{name}}',
    booklet: 'Booklet',
    bookletDone: '{{done}} of {{total}} done',
    skills: 'Skills',
    skillsDone: '{{done}} of {{total}}',
    due: 'due {{day}}',
    validatedOn: 'validated {{day}}',
    turns: {
      answer: 'Your turn',
      correct: 'To correct',
      validate: 'To validate',
      apprentice: 'Apprentice’s turn',
      tutor: 'Tutor’s turn',
      referent: 'Referent’s turn',
    },
    empty: 'No activities assigned yet',
    emptyHint: 'They appear here as soon as the training center sends them.',
    closed: 'This training is closed. Its booklet can still be read, but no longer changed.',
  },
  fr: {
    hello: 'Bonjour {{name}}',
    booklet: 'Livret',
    bookletDone: '{{done}} sur {{total}}',
    skills: 'Acquis',
    skillsDone: '{{done}} sur {{total}}',
    due: 'pour le {{day}}',
    validatedOn: 'validé le {{day}}',
    turns: {
      answer: 'À vous',
      correct: 'À corriger',
      validate: 'À valider',
      apprentice: 'Au tour de l’apprenti',
      tutor: 'Au tour du tuteur',
      referent: 'Au tour du référent',
    },
    empty: 'Aucune activité pour le moment',
    emptyHint: 'Elles apparaîtront ici dès que le centre de formation les aura envoyées.',
    closed: 'Cette formation est clôturée. Son livret reste consultable, mais ne peut plus être modifié.',
  },
});
