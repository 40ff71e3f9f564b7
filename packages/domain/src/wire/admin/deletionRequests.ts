import { z } from 'zod';
import { limits } from '../../limits';
import { textSchema } from '../../records/fields';
import { deletionRequestSchema, userSchema } from '../../records/people';
import { listQuerySchema, revField } from '../lists';

export const deletionRequestQuerySchema = listQuerySchema.extend({
  sort: z.enum(['state', 'displayName', 'requestedAt']).default('state'),
  state: deletionRequestSchema.shape.state.optional(),
});
export type DeletionRequestQuery = z.infer<typeof deletionRequestQuerySchema>;

/** A request with who made it. Once it is executed, the name and e-mail are empty. */
export const adminDeletionRequestSchema = deletionRequestSchema.extend({
  ...revField,
  ...userSchema.pick({ displayName: true, email: true, role: true, deleted: true }).shape,
});
export type AdminDeletionRequest = z.infer<typeof adminDeletionRequestSchema>;

export const deletionRejectionSchema = z.object({ reason: textSchema(limits.commentLength).min(1) });
export type DeletionRejection = z.infer<typeof deletionRejectionSchema>;
