import { z } from 'zod';
import { idSchema, instantSchema, languageSchema } from './fields';

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  supportUrl: z.string(),
  timeZone: z.string(),
  language: languageSchema,
  contactEmail: z.string(),
  contactPhone: z.string(),
});
export type Organization = z.infer<typeof organizationSchema>;

/** The roles that belong to a booklet, and so use the phone app. */
export const bookletRoles = ['apprentice', 'tutor', 'referent'] as const;
export const bookletRoleSchema = z.enum(bookletRoles);
export type BookletRole = z.infer<typeof bookletRoleSchema>;

export const roles = [...bookletRoles, 'admin'] as const;
export const roleSchema = z.enum(roles);
export type Role = z.infer<typeof roleSchema>;

export const userStatusSchema = z.enum(['invited', 'active', 'disabled']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  status: userStatusSchema,
  createdAt: instantSchema,
  language: languageSchema,
  remindersEnabled: z.boolean(),
  /** An executed deletion erased the name and e-mail. Screens show "Deleted user" in their language. */
  deleted: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  requestedAt: instantSchema,
  state: z.enum(['pending', 'done', 'rejected']),
  reason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** Who makes a change to a booklet, and from which install of the app. */
export interface Author {
  userId: string;
  role: BookletRole;
  deviceId: string;
}
