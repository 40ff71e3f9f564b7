import { z } from 'zod';
import { limits } from '../../limits';
import { enrollmentSchema } from '../../records/cohorts';
import { daySchema, idSchema, textSchema } from '../../records/fields';
import { userSchema } from '../../records/people';
import { baseRevField, listQuerySchema, revField } from '../lists';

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
  endedOn: daySchema.nullish(),
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

export const enrollmentEditSchema = z.object({
  ...baseRevField,
  cohortId: idSchema.optional(),
  apprenticeId: idSchema.optional(),
  tutorIds: supervisorIdsSchema.optional(),
  referentIds: supervisorIdsSchema.optional(),
  company: companySchema.optional(),
  endedOn: daySchema.nullish(),
});
export type EnrollmentEdit = z.infer<typeof enrollmentEditSchema>;

/** Gives one referent's or tutor's apprentices to another: in one cohort, or in all that are open. */
export const handoverSchema = z
  .object({ fromId: idSchema, toId: idSchema, cohortId: idSchema.optional() })
  .refine(({ fromId, toId }) => fromId !== toId, { path: ['toId'], message: 'Expected someone else' });
export type Handover = z.infer<typeof handoverSchema>;

export const adminEnrollmentSchema = enrollmentSchema.extend(revField);
export type AdminEnrollment = z.infer<typeof adminEnrollmentSchema>;

export const enrollmentListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['apprentice', 'company']).default('apprentice'),
  cohortId: idSchema.optional(),
  /** The apprentice, or one of the tutors or referents. */
  userId: idSchema.optional(),
  /** Those who lack a tutor or a referent, or those with an early end. */
  only: z.enum(['unpaired', 'ended']).optional(),
});
export type EnrollmentListQuery = z.infer<typeof enrollmentListQuerySchema>;

const pairedPersonSchema = userSchema.pick({ id: true, displayName: true, email: true, status: true });
export type PairedPerson = z.infer<typeof pairedPersonSchema>;

export const enrollmentRowSchema = adminEnrollmentSchema.extend({
  cohortName: z.string(),
  cohortClosed: z.boolean(),
  apprentice: pairedPersonSchema,
  tutors: z.array(pairedPersonSchema),
  referents: z.array(pairedPersonSchema),
});
export type EnrollmentRow = z.infer<typeof enrollmentRowSchema>;
