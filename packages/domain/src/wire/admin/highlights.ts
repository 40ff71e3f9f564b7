import { z } from 'zod';
import { rhythmSchema } from '../../calendar/rhythm';
import { firstCoveredDay, type Span } from '../../calendar/spans';
import { daysBetween } from '../../days';
import { limits } from '../../limits';
import { highlightKindSchema, highlightSchema, weekdaysSchema } from '../../records/cohorts';
import { daySchema, idSchema, languageSchema, nameSchema, textSchema } from '../../records/fields';
import { baseRevField, listQuerySchema, revField } from '../lists';

export const spanProblems = {
  endBeforeStart: { field: 'end', message: 'The end is before the start' },
  tooLong: { field: 'end', message: `A highlight may last at most ${limits.highlightYears} years` },
  coversNoDay: { field: 'weekdays', message: 'None of these weekdays falls between the start and the end' },
};
export type SpanProblem = keyof typeof spanProblems;

export function spanProblemOf(span: Span): SpanProblem | undefined {
  if (span.end < span.start) return 'endBeforeStart';
  if (daysBetween(span.start, span.end) >= limits.highlightYears * 366) return 'tooLong';
  return firstCoveredDay(span) ? undefined : 'coversNoDay';
}

const soundSpan = z.superRefine<Span>((span, context) => {
  const problem = context.issues.length === 0 && spanProblemOf(span);
  if (!problem) return;
  const { field, message } = spanProblems[problem];
  context.addIssue({ code: 'custom', path: [field], message });
});

const contentFields = { title: nameSchema, kind: highlightKindSchema, start: daySchema, end: daySchema };
const contentSchema = z.object({ ...contentFields, weekdays: weekdaysSchema.nullable().default(null) });

export const highlightInputSchema = contentSchema.extend({ cohortId: idSchema }).check(soundSpan);
export type HighlightInput = z.infer<typeof highlightInputSchema>;

export const highlightEditSchema = z
  .object({ ...contentFields, cohortId: idSchema, weekdays: weekdaysSchema.nullable(), ...baseRevField })
  .partial();
export type HighlightEdit = z.infer<typeof highlightEditSchema>;

export const adminHighlightSchema = highlightSchema.extend(revField);
export type AdminHighlight = z.infer<typeof adminHighlightSchema>;

export const highlightListQuerySchema = listQuerySchema.extend({ cohortId: idSchema.optional() });
export type HighlightListQuery = z.infer<typeof highlightListQuerySchema>;

const plannedHighlightSchema = contentSchema
  .extend({ id: idSchema.optional(), source: highlightSchema.shape.source.default('manual') })
  .check(soundSpan);

const regionSchema = textSchema(20).toUpperCase();

export const rhythmChoicesSchema = rhythmSchema.safeExtend({ holidayRegion: regionSchema.nullable() });
export type RhythmChoices = z.infer<typeof rhythmChoicesSchema>;

/** Refused whole unless each of `before` is still as given and, with `baseRev`, no other has changed either. */
export const calendarEditSchema = z.object({
  before: z.array(highlightSchema).max(limits.highlightsPerCohort).default([]),
  after: z.array(plannedHighlightSchema).max(limits.highlightsPerCohort).default([]),
  /** What the edit was worked out from, to be offered again. */
  rhythm: rhythmChoicesSchema.optional(),
  ...baseRevField,
});
export type CalendarEditRequest = z.infer<typeof calendarEditSchema>;

export const cohortCalendarSchema = z.object({
  highlights: z.array(highlightSchema),
  rhythm: rhythmChoicesSchema.nullable(),
  ...revField,
});
export type CohortCalendar = z.infer<typeof cohortCalendarSchema>;

export const editedCalendarSchema = z.object({
  calendar: cohortCalendarSchema,
  undo: z.object({ before: z.array(highlightSchema), after: z.array(highlightSchema) }),
});
export type EditedCalendar = z.infer<typeof editedCalendarSchema>;

export const holidayRegionsQuerySchema = z.object({ language: languageSchema.default('en') });
export const holidayRegionSchema = z.object({ code: z.string(), name: z.string() });
export type HolidayRegion = z.infer<typeof holidayRegionSchema>;
export const holidayRegionsSchema = z.object({
  regions: z.array(holidayRegionSchema),
  /** The country of the organization's time zone. */
  suggested: z.string().nullable(),
});
export type HolidayRegions = z.infer<typeof holidayRegionsSchema>;

export const holidaysQuerySchema = holidayRegionsQuerySchema
  .extend({ region: regionSchema, start: daySchema, end: daySchema })
  .refine(
    ({ start, end }) =>
      start <= end && Number(end.slice(0, 4)) - Number(start.slice(0, 4)) <= limits.rhythmYears,
    {
      path: ['end'],
      message: `Expected a day in the ${limits.rhythmYears} years that follow the start`,
    },
  );
export type HolidaysQuery = z.infer<typeof holidaysQuerySchema>;

export const calendarChoicesSchema = z.object({
  cohortId: idSchema.optional(),
  language: languageSchema.optional(),
});
export type CalendarChoices = z.infer<typeof calendarChoicesSchema>;

export const calendarPreviewSchema = z.object({
  rows: z.array(highlightSchema.omit({ id: true, cohortId: true })),
  problems: z.array(z.object({ line: z.int().optional(), message: z.string() })),
});
export type CalendarPreview = z.infer<typeof calendarPreviewSchema>;
