import { defineCatalogue } from '../defineCatalogue';

export const answers = defineCatalogue({
  en: {
    required: 'Required',
    unanswered: 'No answer',
    noQuestions: 'This form has no questions.',
    chosen: 'Chosen:',
    outOfFive: '{{step}} out of 5',
    blank: { text: 'A written answer', date: 'A date', photo: 'A photo' },
    photo: { enlarge: 'Enlarge the photo: {{label}}', failed: 'The photo did not load.' },
  },
  fr: {
    required: 'Obligatoire',
    unanswered: 'Pas de réponse',
    noQuestions: 'Ce formulaire ne contient aucune question.',
    chosen: 'Choisi :',
    outOfFive: '{{step}} sur 5',
    blank: { text: 'Une réponse rédigée', date: 'Une date', photo: 'Une photo' },
    photo: { enlarge: 'Agrandir la photo : {{label}}', failed: 'La photo n’a pas pu être chargée.' },
  },
});
