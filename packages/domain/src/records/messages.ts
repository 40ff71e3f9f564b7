import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const messageSchema = z.object({
  id: idSchema,
  enrollmentId: idSchema,
  authorId: idSchema,
  body: z.string(),
  sentAt: instantSchema,
  clientId: z.string(),
  /** Rises in the order of arrival at the server, which is the thread's order. */
  sequence: z.int(),
});
export type Message = z.infer<typeof messageSchema>;
