import { dayMoment, type Day } from '../days';
import type { Activity, ActivityState, TimelineEntry } from '../records/activities';
import type { Role } from '../records/people';
import { respondents, type Question, type Respondent, type Template } from '../records/templates';
import { canValidate, sideOf } from './rights';

export const activityGroups = ['todo', 'inProgress', 'submitted', 'validated'] as const;
export type ActivityGroup = (typeof activityGroups)[number];

/** The states in which answers are still expected, and so in which an activity can be late. */
export const openStates: readonly ActivityState[] = ['todo', 'inProgress', 'reopened'];

type Stage = Pick<Activity, 'state' | 'handedIn'>;
type Form = Pick<Template, 'questions' | 'place'>;

export function groupOf({ state }: Pick<Activity, 'state'>): ActivityGroup {
  return state === 'reopened' ? 'inProgress' : state;
}

export function isLate({ state, dueDate }: Pick<Activity, 'state' | 'dueDate'>, today: Day): boolean {
  return openStates.includes(state) && dayMoment(dueDate).isBefore(dayMoment(today));
}

/** The sides that have yet to hand in before the activity counts as submitted. */
export function awaitedSides({ state, handedIn }: Stage, template: Form): Respondent[] {
  if (!openStates.includes(state)) return [];
  return respondents.filter(
    (side) =>
      !handedIn.includes(side) &&
      template.questions.some(
        ({ respondent, required }) => respondent === side && (required || side === 'apprentice'),
      ),
  );
}

/** What the activity is waiting for this role to do, if anything. */
export function turnOf(role: Role, activity: Stage, template: Form): 'answer' | 'validate' | null {
  if (activity.state === 'submitted') return canValidate(role, template) ? 'validate' : null;
  const side = sideOf(role, template);
  if (side === null || activity.state === 'validated') return null;
  const awaited = awaitedSides(activity, template);
  return awaited.length === 0 || awaited.includes(side) ? 'answer' : null;
}

/** What this role may do now: take its turn, or else hand in a part that nobody waits for. */
export function openTaskOf(role: Role, activity: Stage, template: Form): 'answer' | 'validate' | null {
  const side = sideOf(role, template);
  const hasPartLeft =
    openStates.includes(activity.state) &&
    template.questions.some(({ respondent }) => respondent === side && !activity.handedIn.includes(side));
  return turnOf(role, activity, template) ?? (hasPartLeft ? 'answer' : null);
}

/** Those who validate rate a form's skills up to that moment, and the apprentice until they hand in. */
export function canRateIn(role: Role, { state, handedIn }: Stage, template: Form): boolean {
  if (state === 'validated') return false;
  return role === 'apprentice' ? !handedIn.includes(role) : canValidate(role, template);
}

/** Whether a form lets this role change an answer. The server also takes edits that were queued earlier. */
export function isQuestionOpen(role: Role, activity: Stage, template: Form, question: Question): boolean {
  const side = sideOf(role, template);
  if (side !== question.respondent || activity.state === 'validated') return false;
  if (side === 'supervisor' && !question.required) return true;
  return activity.state !== 'submitted' && !activity.handedIn.includes(side);
}

/** The validator's request for corrections, for as long as they are awaited. */
export function pendingReopening(activity: Activity): TimelineEntry | undefined {
  if (!openStates.includes(activity.state)) return undefined;
  return activity.timeline.findLast(({ action }) => action === 'reopen');
}
