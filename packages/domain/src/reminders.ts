import { isLate, turnOf } from './activities/status';
import { daysBetween, type Day } from './days';
import type { Activity } from './records/activities';
import type { BookletRole, User } from './records/people';
import type { Template } from './records/templates';

/** The most pressing first. A digest lists an activity once, under the first of its reasons. */
export const reminderReasons = ['reopened', 'late', 'yourTurn', 'toValidate', 'dueSoon'] as const;
export type ReminderReason = (typeof reminderReasons)[number];

export const dueSoonDays = 7;

/** Something to tell a person about an activity, once. */
export interface ReminderNotice {
  reason: ReminderReason;
  /** What makes the same reason news again: another due date, or another round of review. */
  occasion: string;
}

export type RemindedActivity = Pick<Activity, 'state' | 'dueDate' | 'handedIn'> & { timesReopened: number };

/** Only the person whom an activity is waiting for hears about it. */
export function noticesFor(
  role: BookletRole,
  activity: RemindedActivity,
  template: Pick<Template, 'questions' | 'place'>,
  today: Day,
): ReminderNotice[] {
  const turn = turnOf(role, activity, template);
  const round = String(activity.timesReopened);
  if (turn === null) return [];
  if (turn === 'validate') return [{ reason: 'toValidate', occasion: round }];

  const { dueDate } = activity;
  const late = isLate(activity, today);
  const notices: ReminderNotice[] = [];
  if (activity.timesReopened > 0) notices.push({ reason: 'reopened', occasion: round });
  if (late) notices.push({ reason: 'late', occasion: dueDate });
  if (activity.handedIn.length > 0) notices.push({ reason: 'yourTurn', occasion: round });
  if (!late && daysBetween(today, dueDate) <= dueSoonDays)
    notices.push({ reason: 'dueSoon', occasion: dueDate });
  return notices;
}

export const reminderObstacles = ['remindedToday', 'turnedOff', 'notJoined', 'disabled'] as const;
export type ReminderObstacle = (typeof reminderObstacles)[number];

/** Why a person gets no reminder today, if anything stands in the way. */
export function obstacleToReminding(
  { status, remindersEnabled }: Pick<User, 'status' | 'remindersEnabled'>,
  remindedToday = false,
): ReminderObstacle | null {
  if (status !== 'active') return status === 'invited' ? 'notJoined' : 'disabled';
  if (!remindersEnabled) return 'turnedOff';
  return remindedToday ? 'remindedToday' : null;
}

/** From 7:00 until noon, so that a server that was down at seven still catches up. */
export function isDigestTime(timeZone: string, instant: Date): boolean {
  const hour = Number(instant.toLocaleString('en-GB', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
  return hour >= 7 && hour < 12;
}
