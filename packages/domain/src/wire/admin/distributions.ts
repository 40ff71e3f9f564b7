import { z } from 'zod';
import { daySchema, idSchema } from '../../records/fields';
import { baseRevField } from '../lists';

export const distributionInputSchema = z.object({
  cohortId: idSchema,
  templateId: idSchema,
  dueDate: daySchema,
});
export type DistributionInput = z.infer<typeof distributionInputSchema>;

export const distributionSchema = distributionInputSchema.extend({
  id: idSchema,
  templateVersion: z.int(),
  withdrawn: z.boolean(),
});
export type Distribution = z.infer<typeof distributionSchema>;

/** Moves a due date or withdraws, for a whole distribution or for one apprentice's activity. */
export const assignmentEditSchema = z.object({
  ...baseRevField,
  dueDate: daySchema.optional(),
  withdrawn: z.boolean().optional(),
});
export type AssignmentEdit = z.infer<typeof assignmentEditSchema>;
