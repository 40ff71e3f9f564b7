import { z } from 'zod';
import { emailSchema, languageSchema, nameSchema } from '../../records/fields';
import { roleSchema } from '../../records/people';

export const userInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  /** The organization's language by default. */
  language: languageSchema.optional(),
});
export type UserInput = z.infer<typeof userInputSchema>;
