import { z } from 'zod';
import { activitySchema } from '../records/activities';
import { cohortSchema, enrollmentSchema, highlightSchema } from '../records/cohorts';
import { idSchema } from '../records/fields';
import { messageSchema } from '../records/messages';
import { deletionRequestSchema, organizationSchema, userSchema } from '../records/people';
import { frameworkSchema, ratingSchema } from '../records/skills';
import { templateSchema } from '../records/templates';

/** A removed enrollment takes its activities, ratings and messages with it. */
export const removalSchema = z.object({
  entity: z.enum(['enrollment', 'activity', 'highlight']),
  id: idSchema,
});
export type Removal = z.infer<typeof removalSchema>;

export const syncResponseSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  /** The server does not know the cursor. This answer is the first page of a fresh copy. */
  reset: z.boolean(),
  /** While `more` is true: the share of this pull that has been sent, from 0 to 1. */
  progress: z.number().optional(),
  organization: organizationSchema.optional(),
  activities: z.array(activitySchema).optional(),
  ratings: z.array(ratingSchema).optional(),
  messages: z.array(messageSchema).optional(),
  highlights: z.array(highlightSchema).optional(),
  templates: z.array(templateSchema).optional(),
  enrollments: z.array(enrollmentSchema).optional(),
  cohorts: z.array(cohortSchema).optional(),
  frameworks: z.array(frameworkSchema).optional(),
  users: z.array(userSchema).optional(),
  deletionRequests: z.array(deletionRequestSchema).optional(),
  removed: z.array(removalSchema).optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** All that the server says on the live socket. */
export type LiveSignal = 'changed' | 'alive';
export const liveHeartbeatMs = 25_000;
/** The socket closes with this code, "policy violation", when its token is not accepted. */
export const liveRefusalCode = 1008;
