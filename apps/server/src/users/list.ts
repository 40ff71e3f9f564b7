import {
  userQuerySchema,
  userSchema,
  type AdminUser,
  type InvitationState,
  type Page,
  type UserQuery,
} from '@tenon/domain';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, fieldsOf } from '../db/columns';
import type { Db } from '../db/connect';
import { folded, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';

const namesShown = 2;

function invitationState(now: Date): RawBuilder<InvitationState | null> {
  return sql`case
    when users.password_hash is not null then 'accepted'
    when codes.state = 'revoked' then 'revoked'
    when mails.state = 'failed' then 'failed'
    when codes.expires_at <= ${now} then 'expired'
    else mails.state
  end`;
}

async function readPairings(db: Db, userIds: string[]): Promise<Map<string, AdminUser['pairedWith']>> {
  const { rows } = await sql<AdminUser['pairedWith'] & { userId: string }>`
    select user_id, (array_agg(display_name order by role desc, display_name))[1:${namesShown}] as names, count(*) as total
    from (
      select distinct user_id,
        unnest(case when user_id = apprentice_id then tutor_ids || referent_ids else array[apprentice_id] end) as id
      from memberships join enrollments on enrollments.id = enrollment_id
      where active and user_id = any(${userIds})
    ) as pairs join users using (id)
    where not deleted
    group by user_id`.execute(db);
  return new Map(rows.map(({ userId, ...pairedWith }) => [userId, pairedWith]));
}

export async function listUsers(
  { db, orgId }: OrgScope,
  query: UserQuery,
  now: Date,
): Promise<Page<AdminUser>> {
  const { role, status, invitation, ids, search, sort, order } = query;
  let users = db
    .selectFrom('users')
    .leftJoin('codes', (join) =>
      join
        .onRef('codes.userId', '=', 'users.id')
        .on('purpose', '=', 'invitation')
        .on('codes.state', '<>', 'replaced'),
    )
    .leftJoin('mails', 'mails.aboutId', 'codes.id')
    .select(fieldsOf(userSchema).map((field) => `users.${field}` as const))
    .select([
      'stamp as rev',
      'lastSyncAt',
      'expiresAt as invitationExpiresAt',
      'failure as invitationFailure',
    ])
    .select(invitationState(now).as('invitation'))
    .where('orgId', '=', orgId)
    .where((where) => (ids ? where('users.id', '=', anyOf(ids)) : where('deleted', '=', false)))
    .where(matching(search, 'displayName', 'email'))
    .orderBy(sort === 'displayName' ? folded(sort) : sql.ref(`users.${sort}`), (by) =>
      order === 'asc' ? by.asc().nullsFirst() : by.desc().nullsLast(),
    )
    .orderBy('email');
  if (role) users = users.where('role', '=', role);
  if (status) users = users.where('status', '=', status);
  if (invitation)
    users = users.where(invitationState(now), '=', invitation).where('status', '<>', 'disabled');

  const { items, total } = await pageOf(users, query);
  const pairings = await readPairings(
    db,
    items.map(({ id }) => id),
  );
  return {
    items: items.map((user) => ({ ...user, pairedWith: pairings.get(user.id) ?? { names: [], total: 0 } })),
    total,
  };
}

export async function readAdminUser(scope: OrgScope, id: string, now: Date): Promise<AdminUser> {
  const { items } = await listUsers(scope, userQuerySchema.parse({ ids: id }), now);
  if (!items[0]) throw new Refusal('not_found', 'There is no such user.');
  return items[0];
}
