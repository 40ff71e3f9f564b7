import type { Activity, AnswerConflict, AnswerEdits, Answers } from '../records/activities';
import type { Author } from '../records/people';
import type { Template } from '../records/templates';
import { storableText } from '../text';
import type { ChangeTo, RejectionReason } from '../wire/changes';
import { fitsQuestion, isBlank, isTooLong, missingRequired, withEdits } from './answers';
import { mergeEdits } from './merge';
import { canValidate, sideOf } from './rights';
import { awaitedSides } from './status';
import { isSameWriter, withEntry } from './timeline';

export interface ActionContext {
  activity: Activity;
  template: Template;
  change: Pick<ChangeTo<'activity'>, 'clientId' | 'baseRev' | 'payload'>;
  author: Author;
  /** An ISO instant. */
  at: string;
}

export type ActionOutcome =
  | { status: 'rejected'; reason: RejectionReason }
  | {
      status: 'accepted' | 'conflict';
      activity: Activity;
      applied: AnswerEdits;
      conflicts: AnswerConflict[];
    };

type Transition = Partial<Activity> | RejectionReason;

/** The one rule for changing an activity. The phone runs it at once, and the server runs it for good. */
export function applyAction(context: ActionContext): ActionOutcome {
  const { activity, change, author, at } = context;
  const { action, comment } = change.payload;
  const edits = storableEdits(change.payload.answers ?? {});
  const refusal = refuseAction(context) ?? refuseEdits(context, edits);
  if (refusal) return { status: 'rejected', reason: refusal };

  const { applied, conflicts } = mergeEdits(activity, edits, change.baseRev, author);
  const answers = withEdits(activity.answers, applied);
  const transition = isReview(context) ? review(context) : fillIn(context);
  if (typeof transition === 'string') return { status: 'rejected', reason: transition };
  if (leavesGap(context.template, transition.handedIn ?? activity.handedIn, answers)) {
    return { status: 'rejected', reason: 'required_missing' };
  }

  const rev = activity.rev + 1;
  const timeline = withEntry(activity.timeline, {
    action,
    userId: author.userId,
    deviceId: author.deviceId,
    at,
    rev,
    changed: Object.fromEntries(Object.keys(applied).map((questionId) => [questionId, rev])),
    ...(comment && { comment }),
    ...(conflicts.length > 0 && { conflict: { clientId: change.clientId, answers: conflicts } }),
  });
  return {
    status: conflicts.length > 0 ? 'conflict' : 'accepted',
    activity: { ...activity, ...transition, answers, timeline, updatedAt: at, rev },
    applied,
    conflicts,
  };
}

function storableEdits(edits: AnswerEdits): AnswerEdits {
  return Object.fromEntries(
    Object.entries(edits).map(([id, edit]) => [id, typeof edit === 'string' ? storableText(edit) : edit]),
  );
}

function isReview({ change }: ActionContext): boolean {
  return change.payload.action === 'validate' || change.payload.action === 'reopen';
}

function refuseAction(context: ActionContext): RejectionReason | undefined {
  const { activity, template, author } = context;
  const allowed = isReview(context) ? canValidate(author.role, template) : sideOf(author.role, template);
  if (!allowed) return 'not_allowed';
  return activity.state === 'validated' ? 'already_validated' : undefined;
}

function refuseEdits({ template, author }: ActionContext, edits: AnswerEdits): RejectionReason | undefined {
  for (const [questionId, edit] of Object.entries(edits)) {
    const question = template.questions.find(({ id }) => id === questionId);
    if (!question) return 'invalid_answer';
    if (question.respondent !== sideOf(author.role, template)) return 'not_allowed';
    if (isTooLong(edit)) return 'too_long';
    if (edit !== null && !isBlank(edit) && !fitsQuestion(question, edit)) return 'invalid_answer';
  }
  return undefined;
}

function leavesGap(template: Template, handedIn: Activity['handedIn'], answers: Answers): boolean {
  return handedIn.some((side) => missingRequired(template, side, answers).length > 0);
}

function fillIn({ activity, template, change, author }: ActionContext): Transition {
  const side = sideOf(author.role, template);
  const submitting = change.payload.action === 'submit';
  const handedIn = submitting && side ? [...new Set([...activity.handedIn, side])] : activity.handedIn;
  if (activity.state === 'submitted') return { handedIn };
  const complete = submitting && awaitedSides({ state: activity.state, handedIn }, template).length === 0;
  return complete
    ? { handedIn, state: 'submitted', submittedBy: author.userId }
    : { handedIn, state: 'inProgress' };
}

function review({ activity, change, author, at }: ActionContext): Transition {
  if (activity.state !== 'submitted') return 'not_submitted';
  if (activity.timeline.some((entry) => entry.rev > change.baseRev && !isSameWriter(entry, author))) {
    return 'changed_since_review';
  }
  if (change.payload.action === 'validate') {
    return { state: 'validated', validatedBy: author.userId, validatedAt: at };
  }
  if (isBlank(change.payload.comment)) return 'comment_required';
  return { state: 'reopened', handedIn: [], submittedBy: null };
}
