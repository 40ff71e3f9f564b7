import { changeSchema, instantSchema, questionSchema, type AnswerEdits, type Change } from '@tenon/domain';
import { z } from 'zod';

/** What a change was about, in words, so that it can still be read once its booklet is gone. */
const subjectSchema = z.object({
  enrollmentId: z.string(),
  apprenticeName: z.string(),
  /** The activity's title or the skill's label. Empty for a message. */
  title: z.string(),
  questions: z.record(z.string(), questionSchema.pick({ label: true, type: true })),
});
export type Subject = z.infer<typeof subjectSchema>;

export type PendingChange = Change & {
  createdAt: string;
  /** The syncs that failed to deliver it or, once the server has refused it, the refusals. */
  attempts: number;
  /** Its place in the queue, which a clock could not be trusted with. */
  position: number;
  subject: Subject;
  /** Why the server last refused it: a `RejectionReason`, unless the server is newer than the app. */
  rejection?: string;
};

/** All that may change once a change could have been sent. */
export type Amendment = Partial<Pick<PendingChange, 'attempts' | 'rejection' | 'baseRev' | 'subject'>>;

/** After this many failed attempts the banner shows, and a rejected change waits for the user. */
export const attemptsBeforeAlarm = 5;

const queueFieldsSchema = z.object({
  createdAt: instantSchema,
  attempts: z.int(),
  position: z.int(),
  subject: subjectSchema,
});

export function isPendingChange(value: unknown): value is PendingChange {
  return changeSchema.safeParse(value).success && queueFieldsSchema.safeParse(value).success;
}

export function editsOf(change: Change): AnswerEdits {
  return (change.entity === 'activity' && change.payload.answers) || {};
}

/** Submit, validate and reopen. They carry no answers, which go ahead of them in a save. */
export function isCommand(change: Change): boolean {
  return change.entity === 'activity' && change.payload.action !== 'save';
}

export function photoIdsOf(change: PendingChange): string[] {
  return Object.entries(editsOf(change)).flatMap(([questionId, answer]) =>
    change.subject.questions[questionId]?.type === 'photo' && answer ? [String(answer)] : [],
  );
}

export type PendingState = 'waiting' | 'refused' | null;

/** One refusal among them matters more than all that merely wait. */
export function pendingStateOf(changes: PendingChange[]): PendingState {
  if (changes.length === 0) return null;
  return changes.some(({ rejection }) => rejection) ? 'refused' : 'waiting';
}

/** It was rejected, and will not go again unless the user asks. */
export function awaitsUser(change: PendingChange): boolean {
  if (!change.rejection) return false;
  if (change.attempts >= attemptsBeforeAlarm) return true;
  if (change.entity !== 'activity' || change.payload.action === 'save') return false;
  // A review is a judgment of what was on screen, and a form being mended must not submit itself half-way.
  return change.payload.action !== 'submit' || change.rejection === 'required_missing';
}
