import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from './fields';
import { respondentSchema } from './templates';

export const activityStateSchema = z.enum(['todo', 'inProgress', 'submitted', 'validated', 'reopened']);
export type ActivityState = z.infer<typeof activityStateSchema>;

export const activityActionSchema = z.enum(['save', 'submit', 'validate', 'reopen']);
export type ActivityAction = z.infer<typeof activityActionSchema>;

/** Text, a chosen option, a day or a file id; several chosen options; or a step of the scale. */
export const answerSchema = z.union([z.string(), z.array(z.string()), z.number()]);
export type Answer = z.infer<typeof answerSchema>;
export type Answers = Record<string, Answer>;
/** Changed questions only. Null clears an answer. */
export type AnswerEdits = Record<string, Answer | null>;

export const answerConflictSchema = z.object({
  questionId: z.string(),
  /** What happened to the other device's answer: an answer replaces it, a blank does not. */
  outcome: z.enum(['replaced', 'kept']),
  otherAnswer: answerSchema,
  otherUserId: idSchema,
  otherAt: instantSchema,
});
export type AnswerConflict = z.infer<typeof answerConflictSchema>;

export const timelineEntrySchema = z.object({
  action: activityActionSchema,
  userId: idSchema,
  deviceId: z.string(),
  at: instantSchema,
  rev: z.int(),
  /** The questions that it changed, each with the revision that did, since a run of saves is one entry. */
  changed: z.record(z.string(), z.int()),
  comment: z.string().optional(),
  conflict: z.object({ clientId: z.string(), answers: z.array(answerConflictSchema) }).optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const activitySchema = z.object({
  id: idSchema,
  enrollmentId: idSchema,
  templateId: idSchema,
  templateVersion: z.int(),
  dueDate: daySchema,
  state: activityStateSchema,
  answers: z.record(z.string(), answerSchema),
  handedIn: z.array(respondentSchema),
  submittedBy: idSchema.nullable(),
  validatedBy: idSchema.nullable(),
  validatedAt: instantSchema.nullable(),
  withdrawn: z.boolean(),
  timeline: z.array(timelineEntrySchema),
  updatedAt: instantSchema,
  rev: z.int(),
});
export type Activity = z.infer<typeof activitySchema>;
