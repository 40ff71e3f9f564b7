import { limits, type Language } from '@tenon/domain';

const en = {
  notCalendar: 'This is not an iCalendar file. Export the calendar as .ics and choose that file.',
  tooMany: `A file may hold at most ${limits.importRows.toLocaleString('en')} events, repeats included.`,
  impossibleRepeat: (line: number): string =>
    `The repeat of the event on line ${line} never reaches a next day. Correct or remove that event.`,
  noEvents: 'This calendar holds no events. Export it again, with the dates of the training.',
  cutShort: 'The file stops before its end, so events may be missing. Export it again.',
  guessedEncoding: (name: string, words: string): string =>
    `The file is not in UTF-8. Read as ${name}, it gives “${words}”. If those letters are wrong, export it again in UTF-8.`,
  cancelled: (count: number): string => `Cancelled events left out: ${count}.`,
  outside: (count: number): string =>
    `Events left out because they are outside the cohort’s dates: ${count}.`,
  about: (title: string, fault: string): string => `${title ? `“${title}”` : 'An event'} ${fault}`,
  faults: {
    unreadable: 'cannot be read, and is left out.',
    badDate: 'has a date that is missing or does not exist, and is left out.',
    endBeforeStart: 'ends before it starts, and is left out.',
    tooLong: `lasts more than ${limits.highlightYears} years, and is left out.`,
    tooFrequent: 'repeats more than once a day, and is left out.',
    endless: 'repeats with no end, and is left out. Give the repeat an end date.',
    endlessCut: 'repeats with no end, so it stops on the cohort’s last day.',
    never: 'has a repeat that gives no day, and is left out.',
    laterRepeats: 'changes all later repeats, but only its own day is changed here. Check the later ones.',
  },
};

export type Fault = keyof typeof en.faults;

export const importWords: Record<Language, typeof en> = {
  en,
  fr: {
    notCalendar:
      'Ce fichier n’est pas au format iCalendar. Exportez le calendrier en .ics et choisissez ce fichier.',
    tooMany: `Un fichier peut contenir au plus ${limits.importRows.toLocaleString('fr')} événements, répétitions comprises.`,
    impossibleRepeat: (line) =>
      `La répétition de l’événement de la ligne ${line} n’aboutit à aucun jour. Corrigez ou supprimez cet événement.`,
    noEvents:
      'Ce calendrier ne contient aucun événement. Exportez-le de nouveau, sur les dates de la formation.',
    cutShort: 'Le fichier est incomplet : il manque peut-être des événements. Exportez-le de nouveau.',
    guessedEncoding: (name, words) =>
      `Le fichier n’est pas en UTF-8. Lu en ${name}, il donne « ${words} ». Si ces lettres sont fausses, exportez-le de nouveau en UTF-8.`,
    cancelled: (count) => `Événements annulés, non repris : ${count}.`,
    outside: (count) => `Événements hors des dates de la promotion, non repris : ${count}.`,
    about: (title, fault) => `${title ? `L’événement « ${title} »` : 'Un événement'} ${fault}`,
    faults: {
      unreadable: 'est illisible et n’est pas repris.',
      badDate: 'a une date absente ou qui n’existe pas, et n’est pas repris.',
      endBeforeStart: 'se termine avant son début et n’est pas repris.',
      tooLong: `dure plus de ${limits.highlightYears} ans et n’est pas repris.`,
      tooFrequent: 'se répète plus d’une fois par jour et n’est pas repris.',
      endless: 'se répète sans fin et n’est pas repris. Donnez une date de fin à la répétition.',
      endlessCut: 'se répète sans fin : il s’arrête au dernier jour de la promotion.',
      never: 'a une répétition qui ne donne aucun jour et n’est pas repris.',
      laterRepeats:
        'modifie toutes les répétitions suivantes, mais seul son jour est modifié ici. Vérifiez les suivants.',
    },
  },
};

/** What keeps one event out. The rest of the file is still read. */
export class EventFault extends Error {
  constructor(readonly fault: Fault) {
    super(fault);
  }
}
