import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  awaitedSides,
  pendingReopening,
  respondentRole,
  turnOf,
  type Activity,
  type BookletRole,
  type Template,
} from '@tenon/domain';
import type { ActivityView } from '../../redux/booklets';
import { pendingStateOf, type PendingState } from '../../sync/outbox/pendingChange';

/** What the user has to do, or else the role that the activity waits for. */
export type Turn = 'answer' | 'correct' | 'validate' | BookletRole;

/** An activity without its answers. It is flat, so that comparing two shows that a keystroke changed nothing. */
export interface ActivitySummary
  extends
    Pick<Activity, 'id' | 'state' | 'dueDate' | 'validatedAt' | 'withdrawn'>,
    Pick<Template, 'title' | 'place'> {
  turn: Turn | undefined;
  pending: PendingState;
}

function turnIn({ activity, template }: ActivityView, role: BookletRole): Turn | undefined {
  const own = turnOf(role, activity, template);
  if (own) return pendingReopening(activity) ? 'correct' : own;
  const [awaited] = awaitedSides(activity, template);
  return awaited && respondentRole(awaited, template);
}

export const summaryOf = weakMapMemoize((view: ActivityView, role: BookletRole): ActivitySummary => {
  const { id, state, dueDate, validatedAt, withdrawn } = view.activity;
  const { title, place } = view.template;
  const pending = pendingStateOf(view.pending);
  return { id, state, dueDate, validatedAt, withdrawn, title, place, pending, turn: turnIn(view, role) };
});

/** What is due soonest comes first, and among the validated, the most recent. */
export function compareSummaries(one: ActivitySummary, other: ActivitySummary): number {
  return (
    (other.validatedAt ?? '').localeCompare(one.validatedAt ?? '') ||
    one.dueDate.localeCompare(other.dueDate) ||
    one.title.localeCompare(other.title)
  );
}
