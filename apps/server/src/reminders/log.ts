import type { LoggedReminder, Page, ReminderLogQuery } from '@tenon/domain';
import { sql } from 'kysely';
import { folded, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';
import { personIn } from '../monitoring/counting';

const state = sql<
  LoggedReminder['state']
>`coalesce((select state from mails where about_id = reminders.id), 'dropped')`;
const failure = sql<LoggedReminder['failure']>`(select failure from mails where about_id = reminders.id)`;
const reasons = sql<LoggedReminder['reasons']>`(
  select json_object_agg(reason, count)
  from (select reason, count(*) from reminder_notices where reminder_id = reminders.id group by reason) as counts)`;

const filters = {
  all: sql<boolean>`true`,
  requested: sql<boolean>`requested_by is not null`,
  unsent: sql<boolean>`not exists (select from mails where about_id = reminders.id and state = 'sent')`,
};

export function readReminderLog(
  { db, orgId }: OrgScope,
  query: ReminderLogQuery,
): Promise<Page<LoggedReminder>> {
  const reminders = db
    .selectFrom('reminders')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('users as admin', 'admin.id', 'requestedBy')
    .select(['reminders.id', 'reminders.createdAt', 'admin.displayName as requestedBy'])
    .select([
      personIn('users').as('recipient'),
      state.as('state'),
      failure.as('failure'),
      reasons.as('reasons'),
    ])
    .where((row) => row.and({ 'reminders.orgId': orgId, 'users.orgId': orgId, 'users.deleted': false }))
    .where(filters[query.filter])
    .where(matching(query.search, 'users.displayName', 'users.email'))
    .orderBy(query.sort === 'name' ? folded('users.displayName') : 'reminders.createdAt', query.order)
    .orderBy('reminders.createdAt', 'desc')
    .orderBy('reminders.id');
  return pageOf(reminders, query);
}
