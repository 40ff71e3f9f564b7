import type { Day } from '../days';
import type { Highlight, HighlightKind } from '../records/cohorts';
import { languages, type Language } from '../records/fields';
import { byStart, coveredDays, covers } from './spans';

/** A highlight that belongs to no cohort yet. */
export type HighlightDraft = Omit<Highlight, 'id' | 'cohortId'>;

/** The kinds that say where the apprentice is. Exams and other highlights lie on top of them. */
export const periodKinds = ['center', 'company'] as const;
export type PeriodKind = (typeof periodKinds)[number];

export function isPeriod({ kind }: Pick<Highlight, 'kind'>): boolean {
  return kind === 'center' || kind === 'company';
}

/** What a highlight is called when nobody has named it. */
export const defaultTitles: Record<Language, Record<HighlightKind, string>> = {
  en: { center: 'At the center', company: 'At the company', exam: 'Exam', other: 'Event' },
  fr: { center: 'Au centre', company: 'En entreprise', exam: 'Examen', other: 'Événement' },
};

export function hasDefaultTitle({ title, kind }: Pick<Highlight, 'title' | 'kind'>): boolean {
  return languages.some((language) => defaultTitles[language][kind] === title);
}

/** A default title is read in the reader's language, whichever the admin worked in. */
export function highlightTitle(highlight: Pick<Highlight, 'title' | 'kind'>, language: Language): string {
  return hasDefaultTitle(highlight) ? defaultTitles[language][highlight.kind] : highlight.title;
}

const precedence: Record<HighlightKind, number> = { exam: 0, other: 1, center: 2, company: 3 };

/** All that cover a day. The first is the one that a grid shows. */
export function highlightsOn<Item extends HighlightDraft>(highlights: Item[], day: Day): Item[] {
  return highlights
    .filter((highlight) => covers(highlight, day))
    .sort((one, other) => precedence[one.kind] - precedence[other.kind] || byStart(other, one));
}

/** As in "day 4 of 10", counting only the days covered. */
export function positionIn(highlight: HighlightDraft, day: Day): { position: number; length: number } {
  const days = coveredDays(highlight);
  return { position: days.indexOf(day) + 1, length: days.length };
}
