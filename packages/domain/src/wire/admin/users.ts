import { z } from 'zod';
import { limits } from '../../limits';
import { emailSchema, idSchema, instantSchema, languageSchema, nameSchema } from '../../records/fields';
import { roleSchema, userSchema, userStatusSchema } from '../../records/people';
import { baseRevField, listQuerySchema, revField } from '../lists';

export const userInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  /** The organization's language by default. */
  language: languageSchema.optional(),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const userEditSchema = userInputSchema.partial().extend({
  ...baseRevField,
  /** `active` enables a disabled user. One who never chose a password goes back to `invited`. */
  status: userStatusSchema.optional(),
});
export type UserEdit = z.infer<typeof userEditSchema>;

export const invitationStates = ['queued', 'sent', 'failed', 'expired', 'revoked', 'accepted'] as const;
export type InvitationState = (typeof invitationStates)[number];

export const mailFailureSchema = z.enum(['addressRefused', 'messageRefused', 'signInRefused', 'unreachable']);
export type MailFailure = z.infer<typeof mailFailureSchema>;

export const adminUserSchema = userSchema.extend({
  ...revField,
  lastSyncAt: instantSchema.nullable(),
  /** The state of the latest invitation. */
  invitation: z.enum(invitationStates).nullable(),
  invitationExpiresAt: instantSchema.nullable(),
  /** Why its mail failed, or why it is still queued. */
  invitationFailure: mailFailureSchema.nullable(),
  /** An apprentice's tutors and referents, or a tutor's or referent's apprentices: the first few names. */
  pairedWith: z.object({ names: z.array(z.string()), total: z.int() }),
});
export type AdminUser = z.infer<typeof adminUserSchema>;

const userIdsSchema = z.array(idSchema).max(limits.usersPerRequest);

export const userQuerySchema = listQuerySchema.extend({
  role: roleSchema.optional(),
  status: userStatusSchema.optional(),
  invitation: z.enum(invitationStates).optional(),
  /** Separated by commas. Deleted users are listed only when named here. */
  ids: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(userIdsSchema)
    .optional(),
  sort: z.enum(['displayName', 'role', 'createdAt', 'lastSyncAt']).default('displayName'),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

export const userSelectionSchema = z.object({ userIds: userIdsSchema.min(1) });
