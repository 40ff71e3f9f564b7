import type { Activity, AppliedChange } from '@tenon/domain';
import { prepared } from '../db/prepared';
import type { ActivityEvent } from '../db/tables';
import type { SyncedWrite } from './writeSynced';

const storeRows = prepared(
  'storeChanges',
  `with changed_activities as (
     update activities set state = new.state, answers = new.answers, handed_in = "handedIn",
       submitted_by = "submittedBy", validated_by = "validatedBy", validated_at = "validatedAt",
       timeline = new.timeline, updated_at = "updatedAt", rev = new.rev, stamp = $stamp
     from jsonb_to_recordset($activities) as new (id uuid, state text, answers jsonb, "handedIn" text[],
       "submittedBy" uuid, "validatedBy" uuid, "validatedAt" timestamptz, timeline jsonb,
       "updatedAt" timestamptz, rev integer)
     where activities.id = new.id and activities.id = any($activityIds)
   ), new_events as (
     insert into activity_events (activity_id, rev, action, user_id, answers, comment, created_at)
     select * from jsonb_to_recordset($events) as new ("activityId" uuid, rev integer, action text, "userId" uuid,
       answers jsonb, comment text, "createdAt" timestamptz)
   ), new_ratings as (
     insert into ratings (stamp, id, enrollment_id, skill_id, rater_id, rater_role, level, comment, activity_id,
       rated_at, sequence)
     select $stamp, * from json_to_recordset($ratings) as new (id uuid, "enrollmentId" uuid, "skillId" uuid, "raterId" uuid,
       "raterRole" text, level smallint, comment text, "activityId" uuid, "ratedAt" timestamptz, sequence bigint)
   ), new_messages as (
     insert into messages (stamp, id, enrollment_id, author_id, body, sent_at, client_id, sequence)
     select $stamp, * from json_to_recordset($messages) as new (id uuid, "enrollmentId" uuid, "authorId" uuid, body text,
       "sentAt" timestamptz, "clientId" text, sequence bigint)
   )
   insert into receipts (user_id, client_id, status)
   select * from unnest($userIds::uuid[], $clientIds::text[], $statuses::text[])`,
);

function eventOf({ record, answers, userId }: Extract<AppliedChange, { entity: 'activity' }>): ActivityEvent {
  const { action, comment = null, at } = record.timeline.at(-1)!;
  return { activityId: record.id, rev: record.rev, action, userId, answers, comment, createdAt: at };
}

/** Stores applied changes with their history and receipts, in one statement. */
export async function storeChanges({ db, stamp }: SyncedWrite, applied: AppliedChange[]): Promise<void> {
  const actions = applied.filter((change) => change.entity === 'activity');
  const latest = new Map<string, Activity>(actions.map(({ record }) => [record.id, record]));
  const recordsOf = (entity: AppliedChange['entity']): string =>
    JSON.stringify(applied.filter((change) => change.entity === entity).map(({ record }) => record));
  await storeRows(db, {
    stamp,
    activities: JSON.stringify([...latest.values()]),
    activityIds: [...latest.keys()],
    events: JSON.stringify(actions.map(eventOf)),
    ratings: recordsOf('rating'),
    messages: recordsOf('message'),
    userIds: applied.map(({ userId }) => userId),
    clientIds: applied.map(({ clientId }) => clientId),
    statuses: applied.map(({ status }) => status),
  });
}
