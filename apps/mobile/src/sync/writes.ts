import {
  applyAction,
  changeSchema,
  type ActivityAction,
  type ActivityPayload,
  type AnswerEdits,
  type Change,
  type RatingPayload,
  type RejectionReason,
} from '@tenon/domain';
import { selectActivityView, selectBooklet, type ActivityView } from '../redux/booklets';
import { selectAuthor, selectSkillsById } from '../redux/lookups';
import type { Workspace } from './workspace';
import { batchLength } from './outbox/nextBatch';
import {
  attemptsBeforeAlarm,
  editsOf,
  isCommand,
  photoIdsOf,
  type PendingChange,
  type Subject,
} from './outbox/pendingChange';

/** The rules refused a write on the phone, and nothing was queued. */
export class RefusedWrite extends Error {
  constructor(readonly reason: RejectionReason) {
    super(reason);
  }
}

/**
 * All that a user can change in a booklet. A write shows at once, and its promise settles when it is stored:
 * it rejects with a `RefusedWrite`, or with the storage's own error.
 */
export class Writes {
  constructor(
    private readonly workspace: Workspace,
    private readonly onWrite: (urgency: 'now' | 'afterPause') => void,
  ) {}

  /** Called at each keystroke. Edits join the activity's unsent draft, so the queue does not grow with them. */
  async answer(activityId: string, edits: AnswerEdits): Promise<void> {
    const { outbox } = this.workspace;
    const view = this.viewOf(activityId);
    const baseRev = revisionSeen(view, edits);
    const last = view.pending.at(-1);
    const draft = last?.baseRev === baseRev && this.canJoin(last, edits) ? last : undefined;
    const answers = { ...(draft && editsOf(draft)), ...edits };
    const fresh = this.activityChange(view, { action: 'save', answers }, baseRev);
    const change = draft
      ? { ...fresh, clientId: draft.clientId, position: draft.position, attempts: draft.attempts }
      : fresh;

    outbox.drafts.set(activityId, change.clientId);
    await this.queue(change, 'afterPause');
    if (draft) await outbox.releasePhotos(photoIdsOf(draft).filter((id) => !photoIdsOf(change).includes(id)));
  }

  /** Answers a photo question with a JPEG that is still at a temporary address. */
  async attachPhoto(activityId: string, questionId: string, temporaryUri: string): Promise<void> {
    const fileId = this.workspace.newId();
    await this.workspace.keptPhotos.keep(fileId, temporaryUri);
    await this.answer(activityId, { [questionId]: fileId });
  }

  /** `seenRev` is the activity's `rev` as it was on screen when the user decided. */
  async command(
    activityId: string,
    action: Exclude<ActivityAction, 'save'>,
    seenRev: number,
    comment?: string,
  ): Promise<void> {
    const change = this.activityChange(this.viewOf(activityId), { action, comment }, seenRev);
    this.workspace.outbox.drafts.delete(activityId);
    await this.queue(change, 'now');
  }

  async rate(rating: Omit<RatingPayload, 'ratedAt'>): Promise<void> {
    const { store, now, newId } = this.workspace;
    const title = selectSkillsById(store.getState()).get(rating.skillId)?.label ?? '';
    const payload = { ...rating, ratedAt: now().toISOString() };
    const subject = this.subject(rating.enrollmentId, title);
    await this.queue(
      this.pending({ entity: 'rating', recordId: newId(), baseRev: 0, payload }, subject),
      'now',
    );
  }

  async sendMessage(enrollmentId: string, body: string): Promise<void> {
    const { now, newId } = this.workspace;
    const payload = { enrollmentId, body, sentAt: now().toISOString() };
    const subject = this.subject(enrollmentId, '');
    await this.queue(
      this.pending({ entity: 'message', recordId: newId(), baseRev: 0, payload }, subject),
      'now',
    );
  }

  /** Sends rejected changes again, with a fresh count of attempts. */
  async retry(...clientIds: string[]): Promise<void> {
    await this.workspace.outbox.amend(
      (change) =>
        clientIds.includes(change.clientId) && {
          attempts: 0,
          rejection: isCommand(change) ? undefined : change.rejection,
        },
    );
    this.onWrite('now');
  }

  /** Drops rejected or damaged changes for good. */
  async discard(...clientIds: string[]): Promise<void> {
    await this.workspace.outbox.remove(clientIds);
    this.onWrite('now');
  }

  dismissConflicts(activityId: string): Promise<void> {
    const { notes } = this.workspace;
    const others = Object.entries(notes.get('conflicts')).filter(
      ([, notice]) => notice.activityId !== activityId,
    );
    return notes.set('conflicts', Object.fromEntries(others));
  }

  private viewOf(activityId: string): ActivityView {
    const view = selectActivityView(this.workspace.store.getState(), activityId);
    if (!view) throw new RefusedWrite('not_found');
    return view;
  }

  private canJoin(change: PendingChange, edits: AnswerEdits): boolean {
    return (
      this.workspace.outbox.isDraft(change) &&
      JSON.stringify({ ...editsOf(change), ...edits }).length < batchLength / 2
    );
  }

  private activityChange(
    { activity, template }: ActivityView,
    payload: ActivityPayload,
    baseRev: number,
  ): PendingChange {
    const { store, now } = this.workspace;
    const author = selectAuthor(store.getState())!;
    const change = { clientId: '', baseRev, payload };
    const outcome = applyAction({ activity, template, change, author, at: now().toISOString() });
    if (outcome.status === 'rejected') throw new RefusedWrite(outcome.reason);
    const questions = template.questions
      .filter(({ id }) => payload.answers?.[id] !== undefined)
      .map(({ id, label, type }) => [id, { label, type }]);
    const subject = {
      ...this.subject(activity.enrollmentId, template.title),
      questions: Object.fromEntries(questions),
    };
    return this.pending({ entity: 'activity', recordId: activity.id, baseRev, payload }, subject);
  }

  private subject(enrollmentId: string, title: string): Subject {
    const booklet = selectBooklet(this.workspace.store.getState(), enrollmentId);
    if (!booklet) throw new RefusedWrite('not_found');
    return { enrollmentId, apprenticeName: booklet.apprentice.displayName, title, questions: {} };
  }

  private pending(change: Omit<Change, 'clientId'>, subject: Subject): PendingChange {
    const { outbox, now, newId } = this.workspace;
    const { data, error } = changeSchema.safeParse({ ...change, clientId: newId() });
    if (error) throw new RefusedWrite(error.issues[0]?.code === 'too_big' ? 'too_long' : 'invalid_change');
    const position = (outbox.changes.at(-1)?.position ?? 0) + 1;
    return { ...data, createdAt: now().toISOString(), attempts: 0, position, subject };
  }

  private async queue(change: PendingChange, urgency: 'now' | 'afterPause'): Promise<void> {
    const { outbox } = this.workspace;
    const rejected = outbox.changes.filter(
      ({ recordId, rejection }) => recordId === change.recordId && rejection,
    );
    const stored = outbox.put(change);
    this.onWrite(urgency);
    await stored;
    if (rejected.length === 0) return;
    await outbox.remove(rejected.filter((old) => isReplacedBy(old, change)).map(({ clientId }) => clientId));
    // The new change may be a rejected save's remedy, and has to follow it, so that gets one more attempt.
    await outbox.amend(
      ({ recordId, rejection, attempts }) =>
        recordId === change.recordId &&
        rejection !== undefined && { attempts: Math.min(attempts, attemptsBeforeAlarm - 1) },
    );
    this.onWrite(urgency);
  }
}

/** A queued edit hides what a pull has since brought for its question, so the next edit begins where it did. */
function revisionSeen({ activity, pending }: ActivityView, edits: AnswerEdits): number {
  const hiding = pending.filter((change) => Object.keys(edits).some((id) => id in editsOf(change)));
  return Math.min(activity.rev, ...hiding.map(({ baseRev }) => baseRev));
}

/** A rejected command gives way to whatever the user does next, but a reopening's comment only to another command. */
function isReplacedBy(rejected: PendingChange, fresh: PendingChange): boolean {
  return (
    rejected.entity === 'activity' && isCommand(rejected) && (isCommand(fresh) || !rejected.payload.comment)
  );
}
