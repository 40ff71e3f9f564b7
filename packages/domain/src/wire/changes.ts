import { z } from 'zod';
import { limits } from '../limits';
import { activityActionSchema, activitySchema, answerSchema } from '../records/activities';
import { idSchema, instantSchema, textSchema } from '../records/fields';
import { messageSchema } from '../records/messages';
import { ratingSchema, skillLevelSchema } from '../records/skills';

export const activityPayloadSchema = z.object({
  action: activityActionSchema,
  answers: z.record(z.string(), answerSchema.nullable()).optional(),
  comment: textSchema(limits.commentLength).optional(),
});
export type ActivityPayload = z.infer<typeof activityPayloadSchema>;

export const ratingPayloadSchema = z.object({
  enrollmentId: idSchema,
  skillId: idSchema,
  level: skillLevelSchema,
  comment: textSchema(limits.commentLength).default(''),
  activityId: idSchema.nullable().default(null),
  ratedAt: instantSchema,
});
export type RatingPayload = z.infer<typeof ratingPayloadSchema>;

export const messagePayloadSchema = z.object({
  enrollmentId: idSchema,
  body: textSchema(limits.messageLength).min(1),
  sentAt: instantSchema,
});
export type MessagePayload = z.infer<typeof messagePayloadSchema>;

const tokenSchema = z.string().regex(/^[!-~]{1,100}$/, 'Expected 1 to 100 printable ASCII characters');
const changeFields = { clientId: tokenSchema, recordId: idSchema, baseRev: z.int32().min(0) };

export const changeSchema = z.discriminatedUnion('entity', [
  z.object({ ...changeFields, entity: z.literal('activity'), payload: activityPayloadSchema }),
  z.object({ ...changeFields, entity: z.literal('rating'), payload: ratingPayloadSchema }),
  z.object({ ...changeFields, entity: z.literal('message'), payload: messagePayloadSchema }),
]);
export type Change = z.infer<typeof changeSchema>;
export type ChangeTo<Entity extends Change['entity']> = Extract<Change, { entity: Entity }>;

/** Payloads are checked one by one, with `changeSchema`, so that a bad change cannot block a whole queue. */
export const changesRequestSchema = z.object({
  changes: z
    .array(z.object({ ...changeFields, entity: z.string(), payload: z.unknown() }))
    .max(limits.changesPerRequest),
  deviceId: tokenSchema.optional(),
  /** The cursor of the copy that these changes were made on. */
  cursor: z.string().optional(),
  /** New ratings and messages are then answered with their `arrival`, and not sent back whole. */
  brief: z.boolean().optional(),
});
export type ChangesRequest = z.infer<typeof changesRequestSchema>;

export const rejectionReasons = [
  'invalid_change',
  'not_found',
  'not_allowed',
  'already_validated',
  'not_submitted',
  'changed_since_review',
  'comment_required',
  'required_missing',
  'invalid_answer',
  'too_long',
  'photo_missing',
  'unknown_skill',
  'held_back',
] as const;
export type RejectionReason = (typeof rejectionReasons)[number];

export const changeResultSchema = z.object({
  clientId: z.string(),
  status: z.enum(['accepted', 'conflict', 'rejected']),
  record: z.union([activitySchema, ratingSchema, messageSchema]).optional(),
  arrival: z.object({ at: instantSchema, sequence: z.int() }).optional(),
  /** A `RejectionReason`. It is read as any string, since a newer server may know more of them. */
  reason: z.string().optional(),
  /** The reason in English, with the field or limit concerned. */
  message: z.string().optional(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const changesResponseSchema = z.object({
  results: z.array(changeResultSchema),
  /** Replaces the cursor that was sent, so that the next pull notices if a restored backup lacks these changes. */
  cursor: z.string().optional(),
});
export type ChangesResponse = z.infer<typeof changesResponseSchema>;

export const uploadedFileSchema = z.object({ fileId: idSchema });
