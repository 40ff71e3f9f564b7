import {
  byStart,
  contentKey,
  addDays,
  defaultTitles,
  foldText,
  isPeriod,
  type HighlightDraft,
  type HighlightKind,
  type Language,
} from '@tenon/domain';
import type { Occurrence } from './occurrences';

const exam = /\b(exams?|examens?|examinations?|epreuves?|partiels|soutenances?|ccf)\b|^partiel\b/;
const preparation = /\b(prep\w*|revisions?|methodologie|correction)\b/;
const timeOff =
  '(vacances|conges?|(jours? )?ferie(s)?|fermeture|(public |bank |school )?holidays?|closed|closure)';
const company = '(entreprise|company|workplace|on[- ]the[- ]job|(work )?placement|pfmp)';
const center =
  /\b(center|centre|cfa|college|school|ecole|campus|cours|class(es)?|formation|off[- ]the[- ]job)\b/;

// A lesson may well be about companies or paid holidays, so its title must say little else.
const patterns = {
  allDay: { other: new RegExp(`\\b(${timeOff}|fermee?|break)\\b`), company: new RegExp(`\\b${company}\\b`) },
  timed: {
    other: new RegExp(`^${timeOff}( (de|d'|scolaires)|\\s*($|[-:(]))`),
    company: new RegExp(`^(periode |semaine |stage )?(en |at the |in )?${company}\\s*($|[-:(])`),
  },
};

/** A guess from the title, in English or French, that the admin can correct in the preview. */
function kindOf({ title, allDay, start, end }: Occurrence): HighlightKind {
  const text = foldText(title);
  const { other, company } = patterns[allDay || start < end ? 'allDay' : 'timed'];
  if (exam.test(text) && !preparation.test(text)) return 'exam';
  if (other.test(text)) return 'other';
  if (company.test(text)) return 'company';
  return !allDay || center.test(text) ? 'center' : 'other';
}

/** Lessons on days that follow each other become one period, as do all-day periods of one title. */
export function foldOccurrences(occurrences: Occurrence[], language: Language): HighlightDraft[] {
  const rows: HighlightDraft[] = [];
  const latest = new Map<string, HighlightDraft>();
  for (const occurrence of occurrences.toSorted(byStart)) {
    const { start, end, allDay } = occurrence;
    const kind = kindOf(occurrence);
    const title = occurrence.title || defaultTitles[language][kind];
    const row: HighlightDraft = { title, kind, start, end, weekdays: null, source: 'import' };
    const group = isPeriod(row) ? [kind, allDay && title].join() : contentKey(row);
    const running = latest.get(group);
    if (running && start <= addDays(running.end, 1)) {
      if (end > running.end) running.end = end;
      if (title !== running.title) running.title = defaultTitles[language][kind];
    } else {
      latest.set(group, row);
      rows.push(row);
    }
  }
  return rows;
}
