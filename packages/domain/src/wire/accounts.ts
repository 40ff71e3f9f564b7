import { z } from 'zod';
import { codePurposes, normalizeCode } from '../accounts/codes';
import { limits } from '../limits';
import { emailSchema, languageSchema } from '../records/fields';
import { roleSchema } from '../records/people';

const passwordSchema = z.string().min(1).max(limits.passwordLength);

export const addressSchema = z.object({ email: emailSchema });

export const credentialsSchema = addressSchema.extend({ password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const codeClaimSchema = addressSchema.extend({
  code: z.string().max(100).overwrite(normalizeCode).min(1),
});
export type CodeClaim = z.infer<typeof codeClaimSchema>;

/** What the holder of a right code is told before they choose a password. */
export const checkedCodeSchema = z.object({
  purpose: z.enum(codePurposes),
  displayName: z.string(),
  role: roleSchema,
  organizationName: z.string(),
});
export type CheckedCode = z.infer<typeof checkedCodeSchema>;

export const redemptionSchema = codeClaimSchema.extend({ password: passwordSchema });
export type Redemption = z.infer<typeof redemptionSchema>;

export const passwordChangeSchema = z.object({ currentPassword: passwordSchema, password: passwordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordVerdictSchema = z.object({ common: z.boolean() });

export const preferencesSchema = z.object({
  language: languageSchema.optional(),
  remindersEnabled: z.boolean().optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The reply of a route that has nothing to say but that it worked. */
export const doneSchema = z.object({});
