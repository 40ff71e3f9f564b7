import { z } from 'zod';
import { daySchema, idSchema } from './fields';

export const cohortSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  startDate: daySchema,
  endDate: daySchema,
  closed: z.boolean(),
  frameworkId: idSchema.nullable(),
});
export type Cohort = z.infer<typeof cohortSchema>;

export const enrollmentSchema = z.object({
  id: idSchema,
  cohortId: idSchema,
  apprenticeId: idSchema,
  tutorIds: z.array(idSchema),
  referentIds: z.array(idSchema),
  company: z.string(),
  endedOn: daySchema.nullable(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const highlightKinds = ['center', 'company', 'exam', 'other'] as const;
export const highlightKindSchema = z.enum(highlightKinds);
export type HighlightKind = z.infer<typeof highlightKindSchema>;

/** Days of the week, from 1 (Monday) to 7 (Sunday), put in order. */
export const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1)
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

export const highlightSchema = z.object({
  id: idSchema,
  cohortId: idSchema,
  title: z.string(),
  kind: highlightKindSchema,
  start: daySchema,
  end: daySchema,
  /** The days of the week that it covers, from 1 (Monday) to 7 (Sunday). Null covers them all. */
  weekdays: z.array(z.int().min(1).max(7)).nullable(),
  source: z.enum(['manual', 'rhythm', 'import']),
});
export type Highlight = z.infer<typeof highlightSchema>;
