import { z } from 'zod';
import { idSchema, instantSchema } from '../../records/fields';
import { reminderObstacles, reminderReasons } from '../../reminders';
import { listQuerySchema } from '../lists';
import { monitoredPersonSchema } from './monitoring';
import { mailFailureSchema } from './users';

/** With no id, it covers every open cohort. */
export const remindRequestSchema = z.object({
  cohortId: idSchema.optional(),
  enrollmentId: idSchema.optional(),
  distributionId: idSchema.optional(),
  about: z.enum(['late', 'lateOrToValidate']).default('late'),
});
export type RemindRequest = z.infer<typeof remindRequestSchema>;

const remindedPersonSchema = monitoredPersonSchema.extend({
  activities: z.int(),
  /** Null for those who are mailed. */
  skipped: z.enum(reminderObstacles).nullable(),
});
export type RemindedPerson = z.infer<typeof remindedPersonSchema>;

export const remindOutcomeSchema = z.object({
  people: z.array(remindedPersonSchema),
  /** Activities that wait for a tutor or a referent, on booklets that have none. */
  unattended: z.int(),
});
export type RemindOutcome = z.infer<typeof remindOutcomeSchema>;

export const reminderLogQuerySchema = listQuerySchema.extend({
  sort: z.enum(['date', 'name']).default('date'),
  order: z.enum(['asc', 'desc']).default('desc'),
  filter: z.enum(['all', 'requested', 'unsent']).default('all'),
});
export type ReminderLogQuery = z.infer<typeof reminderLogQuerySchema>;

export const loggedReminderSchema = z.object({
  id: idSchema,
  recipient: monitoredPersonSchema,
  createdAt: instantSchema,
  /** The name of the admin who asked for it. Null for a morning digest. */
  requestedBy: z.string().nullable(),
  reasons: z.partialRecord(z.enum(reminderReasons), z.int()),
  /** A dropped reminder was out of date by the time that it could leave. */
  state: z.enum(['queued', 'sent', 'failed', 'dropped']),
  failure: mailFailureSchema.nullable(),
});
export type LoggedReminder = z.infer<typeof loggedReminderSchema>;
