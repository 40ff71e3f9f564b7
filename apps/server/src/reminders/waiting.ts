import {
  addDays,
  bookletRoles,
  dueSoonDays,
  noticesFor,
  type Enrollment,
  type RemindedActivity,
  type ReminderNotice,
  type RemindRequest,
  type Standing,
  type Template,
} from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/columns';
import { orReplaced } from '../distributions/replaced';
import { isPresent, standingOn } from '../monitoring/counting';
import type { DayScope } from '../monitoring/scope';
import { loadTemplates } from '../templates/versions';

export type WaitingActivity = RemindedActivity &
  Pick<Enrollment, 'apprenticeId' | 'tutorIds' | 'referentIds'> & {
    id: string;
    apprenticeName: string;
    template: Template;
  };

export interface AddressedNotice extends ReminderNotice {
  userId: string;
  activityId: string;
}

type Narrowing = Omit<RemindRequest, 'about'> & { activityIds?: string[]; standings?: Standing[] };

/** The activities that may be worth a reminder, by due date. None is in a closed cohort or an ended booklet. */
export async function findWaiting(
  { db, orgId, today }: DayScope,
  { activityIds, distributionId, standings, ...within }: Narrowing,
): Promise<WaitingActivity[]> {
  const activities = await db
    .selectFrom('activities')
    .innerJoin('enrollments', 'enrollments.id', 'enrollmentId')
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    .innerJoin('users', 'users.id', 'apprenticeId')
    .select(['activities.id', 'templateId', 'templateVersion', 'state', 'dueDate'])
    .select(['apprenticeId', 'displayName as apprenticeName'])
    // The driver reads JSON several times faster than arrays.
    .select(({ fn, ref }) => [
      fn.toJson(ref('handedIn')).as('handedIn'),
      fn.toJson(ref('tutorIds')).as('tutorIds'),
      fn.toJson(ref('referentIds')).as('referentIds'),
    ])
    .select(
      sql<number>`jsonb_array_length(jsonb_path_query_array(timeline, '$[*].action ? (@ == "reopen")'))`.as(
        'timesReopened',
      ),
    )
    .where((row) => row.and({ ...within, 'cohorts.orgId': orgId, closed: false, withdrawn: false }))
    .$if(activityIds !== undefined, (query) => query.where('activities.id', '=', anyOf(activityIds!)))
    .$if(distributionId !== undefined, (query) =>
      query.where('distributionId', '=', orReplaced([distributionId!])),
    )
    .$if(standings !== undefined, (query) => query.where(standingOn(today), '=', anyOf(standings!)))
    .where(isPresent(today))
    .where('state', '<>', 'validated')
    .where((row) => row('state', '<>', 'todo').or('dueDate', '<=', addDays(today, dueSoonDays)))
    .orderBy('dueDate')
    .execute();
  const templateOf = await loadTemplates(db, activities);
  return activities.map((activity) => ({ template: templateOf(activity), ...activity }));
}

export function noticesAbout({ today }: DayScope, activity: WaitingActivity): AddressedNotice[] {
  const people = {
    apprentice: [activity.apprenticeId],
    tutor: activity.tutorIds,
    referent: activity.referentIds,
  };
  return bookletRoles.flatMap((role) =>
    noticesFor(role, activity, activity.template, today).flatMap((notice) =>
      people[role].map((userId) => ({ userId, activityId: activity.id, ...notice })),
    ),
  );
}

export function keyOf({ userId, activityId, reason, occasion }: AddressedNotice): string {
  return `${userId} ${activityId} ${reason} ${occasion}`;
}
