import { monitoredPersonSchema, obstacleToReminding, type RemindedPerson } from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf, fieldsOf } from '../db/columns';
import { folded } from '../db/lists';
import { queueMails } from '../mail/queue';
import type { DayScope } from '../monitoring/scope';
import type { AddressedNotice } from './waiting';

/** Whom these notices are for, by name, and which of them cannot be mailed today. */
export async function findRecipients(
  { db, today }: DayScope,
  notices: AddressedNotice[],
): Promise<RemindedPerson[]> {
  const activityIds = new Map<string, Set<string>>();
  for (const { userId, activityId } of notices) {
    activityIds.set(userId, (activityIds.get(userId) ?? new Set<string>()).add(activityId));
  }
  const users = await db
    .selectFrom('users')
    .select([...fieldsOf(monitoredPersonSchema), 'remindersEnabled'])
    .select(
      sql<boolean>`exists (select from reminders where user_id = users.id and day = ${today})`.as('reminded'),
    )
    .where('id', '=', anyOf([...activityIds.keys()]))
    .orderBy(folded('displayName'))
    .execute();
  return users.map((user) => ({
    ...user,
    activities: activityIds.get(user.id)!.size,
    skipped: obstacleToReminding(user, user.reminded),
  }));
}

/** Logs and queues one reminder for each person who may have one, and says what became of everyone. */
export async function queueReminders(
  scope: DayScope,
  notices: AddressedNotice[],
  { at, requestedBy }: { at: Date; requestedBy: string | null },
): Promise<RemindedPerson[]> {
  const people = await findRecipients(scope, notices);
  const userIds = people.filter(({ skipped }) => !skipped).map(({ id }) => id);
  const mailed = await scope.db.transaction().execute(async (db) => {
    // In the order of ids, so that two runs at once cannot deadlock.
    const { rows } = await sql<{ userId: string; aboutId: string }>`
      with logged as (
        insert into reminders (org_id, user_id, day, requested_by, created_at)
        select ${scope.orgId}, user_id, ${scope.today}, ${requestedBy}, ${at}
        from unnest(${userIds}::uuid[]) as user_id order by user_id
        on conflict (user_id, day) do nothing returning id, user_id
      ), noted as (
        insert into reminder_notices (reminder_id, activity_id, reason, occasion)
        select id, "activityId", reason, occasion
        from json_to_recordset(${JSON.stringify(notices)})
          as notice ("userId" uuid, "activityId" uuid, reason text, occasion text)
        join logged on user_id = "userId"
      )
      select user_id, id as about_id from logged`.execute(db);
    await queueMails(db, 'reminder', rows);
    return new Set(rows.map(({ userId }) => userId));
  });
  return people.map((person) => ({
    ...person,
    skipped: person.skipped ?? (mailed.has(person.id) ? null : 'remindedToday'),
  }));
}
