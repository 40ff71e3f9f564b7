import { z } from 'zod';
import { daySchema, idSchema, nameSchema } from '../../records/fields';

export const cohortInputSchema = z
  .object({
    name: nameSchema,
    startDate: daySchema,
    endDate: daySchema,
    frameworkId: idSchema.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The end date is before the start date',
  });
export type CohortInput = z.infer<typeof cohortInputSchema>;
