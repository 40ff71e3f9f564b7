import { userQuerySchema, userSchema, type AdminUser, type Page, type UserQuery } from '@tenon/domain';
import { sql, type RawBuilder } from 'kysely';
import { anyOf, fieldsOf } from '../db/columns';
import type { Db } from '../db/connect';
import { folded, holdingWords, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';

const namesShown = 2;

type Invitation = Pick<AdminUser, 'id' | 'invitation' | 'invitationExpiresAt' | 'invitationFailure'>;

/** A table of what became of each user's invitation. */
function invitationsIn(orgId: string, now: Date): RawBuilder<Invitation> {
  return sql`(
    select users.id, expires_at as invitation_expires_at, failure as invitation_failure, case
        when password_hash is not null then 'accepted'
        when codes.state = 'revoked' then 'revoked'
        when mails.state = 'failed' then 'failed'
        when expires_at <= ${now} then 'expired'
        else mails.state
      end as invitation
    from users
    left join codes on codes.user_id = users.id and purpose = 'invitation' and codes.state <> 'replaced'
    left join mails on about_id = codes.id
    where org_id = ${orgId}
  ) as invitations`;
}

async function readInvitations(
  { db, orgId }: OrgScope,
  userIds: string[],
  now: Date,
): Promise<Map<string, Invitation>> {
  const { rows } = await sql<Invitation>`
    select * from ${invitationsIn(orgId, now)} where id = any(${userIds})`.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

async function readPairings(db: Db, userIds: string[]): Promise<Map<string, AdminUser['pairedWith']>> {
  const { rows } = await sql<AdminUser['pairedWith'] & { userId: string }>`
    select user_id, (array_agg(display_name order by role desc, display_name))[1:${namesShown}] as names, count(*) as total
    from (
      select distinct user_id, users.id, display_name, role
      from memberships join enrollments on enrollments.id = enrollment_id
      join users
        on users.id = any(case when user_id = apprentice_id then tutor_ids || referent_ids else array[apprentice_id] end)
      where active and user_id = any(${userIds}) and not deleted
    ) as pairs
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
    .select([...fieldsOf(userSchema), 'stamp as rev', 'lastSyncAt'])
    .where('orgId', '=', orgId)
    .where((where) => (ids ? where('id', '=', anyOf(ids)) : where('deleted', '=', false)))
    .where(holdingWords(sql`search_text`, search))
    .orderBy(sort === 'displayName' ? folded(sort) : sort, (by) =>
      order === 'asc' ? by.asc().nullsFirst() : by.desc().nullsLast(),
    )
    .orderBy('email');
  if (role) users = users.where('role', '=', role);
  if (status) users = users.where('status', '=', status);
  if (invitation) {
    users = users
      .where(
        'id',
        'in',
        sql<string>`(select id from ${invitationsIn(orgId, now)} where invitation = ${invitation})`,
      )
      .where('status', '<>', 'disabled');
  }

  const { items, total } = await pageOf(users, query);
  const shownIds = items.map(({ id }) => id);
  const [invitations, pairings] = await Promise.all([
    readInvitations({ db, orgId }, shownIds, now),
    readPairings(db, shownIds),
  ]);
  return {
    items: items.map((user) => ({
      ...user,
      ...invitations.get(user.id)!,
      pairedWith: pairings.get(user.id) ?? { names: [], total: 0 },
    })),
    total,
  };
}

export async function readAdminUser(scope: OrgScope, id: string, now: Date): Promise<AdminUser> {
  const { items } = await listUsers(scope, userQuerySchema.parse({ ids: id }), now);
  if (!items[0]) throw new Refusal('not_found', 'There is no such user.');
  return items[0];
}
