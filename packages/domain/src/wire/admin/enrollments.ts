import { z } from 'zod';
import { limits } from '../../limits';
import { daySchema, idSchema, textSchema } from '../../records/fields';
import { baseRevField } from '../lists';

const supervisorIdsSchema = z
  .array(idSchema)
  .max(limits.supervisorsPerRole)
  .overwrite((ids) => [...new Set(ids)].sort());
const companySchema = textSchema(limits.nameLength);

export const enrollmentInputSchema = z.object({
  cohortId: idSchema,
  apprenticeId: idSchema,
  tutorIds: supervisorIdsSchema.default([]),
  referentIds: supervisorIdsSchema.default([]),
  company: companySchema.default(''),
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

export const enrollmentEditSchema = z.object({
  ...baseRevField,
  tutorIds: supervisorIdsSchema.optional(),
  referentIds: supervisorIdsSchema.optional(),
  company: companySchema.optional(),
  endedOn: daySchema.nullable().optional(),
});
export type EnrollmentEdit = z.infer<typeof enrollmentEditSchema>;
