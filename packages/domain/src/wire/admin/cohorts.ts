import { z } from 'zod';
import { cohortSchema } from '../../records/cohorts';
import { daySchema, idSchema, nameSchema } from '../../records/fields';
import { baseRevField, listQuerySchema, revField } from '../lists';

const cohortFieldsSchema = z.object({
  name: nameSchema,
  startDate: daySchema,
  endDate: daySchema,
  frameworkId: idSchema.nullable(),
});

export const cohortInputSchema = cohortFieldsSchema
  .extend({ frameworkId: idSchema.nullable().default(null), closed: z.boolean().optional() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The end date is before the start date',
  });
export type CohortInput = z.infer<typeof cohortInputSchema>;

/** A new cohort on the model of another, which may also take its apprentices on for another year. */
export const cohortCopySchema = cohortInputSchema.safeExtend({ withApprentices: z.boolean().optional() });
export type CohortCopy = z.infer<typeof cohortCopySchema>;

export const cohortEditSchema = cohortFieldsSchema.extend({ closed: z.boolean(), ...baseRevField }).partial();
export type CohortEdit = z.infer<typeof cohortEditSchema>;

export const adminCohortSchema = cohortSchema.extend(revField);
export type AdminCohort = z.infer<typeof adminCohortSchema>;

export const cohortListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['name', 'startDate', 'apprenticeCount']).default('name'),
  closed: z.stringbool().optional(),
});
export type CohortListQuery = z.infer<typeof cohortListQuerySchema>;

export const cohortRowSchema = adminCohortSchema.extend({
  frameworkTitle: z.string().nullable(),
  apprenticeCount: z.int(),
  distributionCount: z.int(),
});
export type CohortRow = z.infer<typeof cohortRowSchema>;
