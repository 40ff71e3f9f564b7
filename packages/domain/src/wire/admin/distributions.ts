import { z } from 'zod';
import { limits } from '../../limits';
import { tallySchema } from '../../monitoring';
import { daySchema, idSchema } from '../../records/fields';
import { templateSchema } from '../../records/templates';
import { baseRevField, listQuerySchema, revField } from '../lists';

export const distributionInputSchema = z.object({
  cohortId: idSchema,
  templateId: idSchema,
  dueDate: daySchema,
});
export type DistributionInput = z.infer<typeof distributionInputSchema>;

/** One template on several dates, all or none. */
export const distributionSeriesSchema = distributionInputSchema.omit({ dueDate: true }).extend({
  dueDates: z
    .array(daySchema)
    .min(1)
    .max(limits.datesPerSeries)
    .refine((days) => new Set(days).size === days.length, 'A date is given twice'),
});
export type DistributionSeries = z.infer<typeof distributionSeriesSchema>;

export const distributionSchema = distributionInputSchema.extend({
  id: idSchema,
  templateVersion: z.int(),
  withdrawn: z.boolean(),
});
export type Distribution = z.infer<typeof distributionSchema>;

export const adminDistributionSchema = distributionSchema.extend(revField);
export type AdminDistribution = z.infer<typeof adminDistributionSchema>;

export const distributionListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['dueDate', 'title']).default('dueDate'),
  cohortId: idSchema.optional(),
  withdrawn: z.stringbool().optional(),
});
export type DistributionListQuery = z.infer<typeof distributionListQuerySchema>;

export const distributionRowSchema = adminDistributionSchema.extend({
  ...templateSchema.pick({ title: true, kind: true, place: true }).shape,
  /** Of its activities, without those withdrawn or whose apprentice has left. */
  tally: tallySchema,
});
export type DistributionRow = z.infer<typeof distributionRowSchema>;

/** A date to come that uses an earlier version of its template. Once anyone has started, it keeps that version. */
export const outdatedDistributionSchema = distributionSchema
  .pick({ id: true, cohortId: true, dueDate: true })
  .extend({ cohortName: z.string(), started: z.boolean() });
export type OutdatedDistribution = z.infer<typeof outdatedDistributionSchema>;

/** Moves a due date or withdraws, for a whole distribution or for one apprentice's activity. */
export const assignmentEditSchema = z.object({
  ...baseRevField,
  dueDate: daySchema.optional(),
  withdrawn: z.boolean().optional(),
});
export type AssignmentEdit = z.infer<typeof assignmentEditSchema>;

export const distributionEditSchema = distributionInputSchema.partial().extend(assignmentEditSchema.shape);
export type DistributionEdit = z.infer<typeof distributionEditSchema>;
