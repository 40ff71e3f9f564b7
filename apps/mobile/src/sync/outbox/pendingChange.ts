import { changeSchema, type AnswerEdits, type Change, type QuestionType } from '@tenon/domain';

/** What a change was about, in words, so that it can still be read once its booklet is gone. */
export interface Subject {
  enrollmentId: string;
  apprenticeName: string;
  /** The activity's title or the skill's label. Empty for a message. */
  title: string;
  questions: Record<string, { label: string; type: QuestionType }>;
}

export type PendingChange = Change & {
  createdAt: string;
  attempts: number;
  /** Its place in the queue, which a clock could not be trusted with. */
  position: number;
  subject: Subject;
  /** Why the server last refused it: a `RejectionReason`, unless the server is newer than the app. */
  rejection?: string;
};

/** After this many failed attempts the banner shows, and a rejected change waits for the user. */
export const attemptsBeforeAlarm = 5;

export function isPendingChange(value: unknown): value is PendingChange {
  return changeSchema.safeParse(value).success && 'position' in Object(value) && 'subject' in Object(value);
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
