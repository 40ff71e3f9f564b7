import { photoIdsIn } from './activities/answers';
import { applyAction } from './activities/applyAction';
import { activityAsSeenBy } from './activities/rights';
import { messageFrom, ratingFrom, type Arrival } from './entries';
import { limits } from './limits';
import type { Activity, AnswerEdits } from './records/activities';
import type { Message } from './records/messages';
import type { Author } from './records/people';
import type { Rating } from './records/skills';
import type { Template } from './records/templates';
import {
  changeSchema,
  type Change,
  type ChangeResult,
  type ChangesRequest,
  type ChangeTo,
  type RejectionReason,
} from './wire/changes';
import { describeIssues } from './wire/errors';

type AppliedStatus = 'accepted' | 'conflict';

/** What a server must know to settle changes. Settling keeps its maps up to date, and does no I/O. */
export interface Ledger {
  activities: Map<string, Activity>;
  /** Ratings and messages, by id. */
  entries: Map<string, Rating | Message>;
  /** By `receiptKey`. */
  receipts: Map<string, AppliedStatus>;
  templateOf(activity: Activity): Template;
  isMember(userId: string, enrollmentId: string): boolean;
  hasSkill(skillId: string): boolean;
  hasPhoto(activityId: string, fileId: string): boolean;
  nextArrival(): Arrival;
}

/** A change that took effect, which the server must now store. */
export type AppliedChange = { clientId: string; userId: string; status: AppliedStatus } & Effect;

type Effect =
  | { entity: 'activity'; record: Activity; answers: AnswerEdits }
  | { entity: 'rating'; record: Rating }
  | { entity: 'message'; record: Message };

/** A change that has been parsed, or what is wrong with one that could not be. */
export type CheckedChange =
  Change | { entity: 'malformed'; clientId: string; recordId: string; problem: string };

const explanations: Record<RejectionReason, string> = {
  invalid_change: 'This record id is already taken.',
  not_found: 'There is no such record in your booklets.',
  not_allowed: 'Your role may not do this on this activity.',
  already_validated: 'The activity has been validated, and is read-only.',
  not_submitted: 'The activity is not waiting for validation.',
  changed_since_review: 'Someone else has changed the activity since you reviewed it.',
  comment_required: 'Reopening needs a comment.',
  required_missing: 'A required question is blank.',
  invalid_answer: 'An answer does not fit any question of this form.',
  too_long: `A text answer may hold at most ${limits.textAnswerLength} characters.`,
  photo_missing: 'An answer names a photo that was not uploaded to this activity.',
  unknown_skill: 'There is no such skill.',
  held_back: 'An earlier change to the same record was rejected.',
};

function rejection(clientId: string, reason: RejectionReason, message = explanations[reason]): ChangeResult {
  return { clientId, status: 'rejected', reason, message };
}

export function receiptKey(userId: string, clientId: string): string {
  return `${userId} ${clientId}`;
}

export function checkChanges({ changes }: ChangesRequest): CheckedChange[] {
  return changes.map((change) => {
    const { data, error } = changeSchema.safeParse(change);
    return data ?? { ...change, entity: 'malformed', problem: describeIssues(error.issues) };
  });
}

/** Settles one device's changes in order. A repeat changes nothing, and a rejection holds back only its record. */
export function settleChanges(
  ledger: Ledger,
  author: Author,
  changes: CheckedChange[],
): { results: ChangeResult[]; applied: AppliedChange[] } {
  const applied: AppliedChange[] = [];
  const heldRecords = new Set<string>();

  function settle(change: CheckedChange): ChangeResult {
    const { clientId, recordId } = change;
    if (change.entity === 'malformed') return rejection(clientId, 'invalid_change', change.problem);
    const key = receiptKey(author.userId, clientId);
    const earlier = ledger.receipts.get(key);
    if (earlier) return { clientId, status: earlier };
    const outcome = heldRecords.has(recordId) ? 'held_back' : apply(ledger, author, change);
    if (typeof outcome === 'string') return rejection(clientId, outcome);
    ledger.receipts.set(key, outcome.status);
    applied.push({ clientId, userId: author.userId, ...outcome });
    return { clientId, status: outcome.status };
  }

  const results = changes.map((change) => {
    const result = settle(change);
    if (result.status === 'rejected') heldRecords.add(change.recordId);
    if (change.entity !== 'malformed') result.record = visibleRecord(ledger, author, change);
    return result;
  });
  return { results, applied };
}

type Outcome = RejectionReason | (Effect & { status: AppliedStatus });

function apply(ledger: Ledger, author: Author, change: Change): Outcome {
  if (change.entity === 'activity') return changeActivity(ledger, author, change);
  if (!ledger.isMember(author.userId, change.payload.enrollmentId)) return 'not_found';
  if (ledger.entries.has(change.recordId)) return 'invalid_change';
  return change.entity === 'rating' ? addRating(ledger, author, change) : addMessage(ledger, author, change);
}

function changeActivity(ledger: Ledger, author: Author, change: ChangeTo<'activity'>): Outcome {
  const activity = ledger.activities.get(change.recordId);
  if (!activity || !ledger.isMember(author.userId, activity.enrollmentId)) return 'not_found';
  const template = ledger.templateOf(activity);
  const outcome = applyAction({ activity, template, change, author, at: ledger.nextArrival().at });
  if (outcome.status === 'rejected') return outcome.reason;
  if (!photoIdsIn(template, outcome.applied).every((fileId) => ledger.hasPhoto(activity.id, fileId))) {
    return 'photo_missing';
  }
  ledger.activities.set(activity.id, outcome.activity);
  return { status: outcome.status, entity: 'activity', record: outcome.activity, answers: outcome.applied };
}

function addRating(ledger: Ledger, author: Author, change: ChangeTo<'rating'>): Outcome {
  const { skillId, activityId, enrollmentId } = change.payload;
  if (!ledger.hasSkill(skillId)) return 'unknown_skill';
  if (activityId && ledger.activities.get(activityId)?.enrollmentId !== enrollmentId) return 'not_found';
  const record = ratingFrom(change, author, ledger.nextArrival());
  ledger.entries.set(record.id, record);
  return { status: 'accepted', entity: 'rating', record };
}

function addMessage(ledger: Ledger, author: Author, change: ChangeTo<'message'>): Outcome {
  const record = messageFrom(change, author, ledger.nextArrival());
  ledger.entries.set(record.id, record);
  return { status: 'accepted', entity: 'message', record };
}

function visibleRecord(ledger: Ledger, author: Author, { entity, recordId }: Change): ChangeResult['record'] {
  const record = entity === 'activity' ? ledger.activities.get(recordId) : ledger.entries.get(recordId);
  if (!record || !ledger.isMember(author.userId, record.enrollmentId)) return undefined;
  return 'answers' in record ? activityAsSeenBy(author.role, ledger.templateOf(record), record) : record;
}
