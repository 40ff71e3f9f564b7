import type { BookletRole, Enrollment } from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/columns';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

type People = Pick<Enrollment, 'apprenticeId' | 'tutorIds' | 'referentIds'>;

/** Refuses anyone who is not in the organization with the role that they are given here. */
export async function checkRoles({ db, orgId }: OrgScope, enrollments: People[]): Promise<void> {
  const seats = enrollments.flatMap(({ apprenticeId, tutorIds, referentIds }) => {
    const idsByRole: Record<BookletRole, string[]> = {
      apprentice: [apprenticeId],
      tutor: tutorIds,
      referent: referentIds,
    };
    return Object.entries(idsByRole).flatMap(([role, ids]) => ids.map((id) => ({ id, role })));
  });
  const users = await db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('orgId', '=', orgId)
    .where('deleted', '=', false)
    .where('id', '=', anyOf(seats.map(({ id }) => id)))
    .execute();
  const roles = new Map(users.map(({ id, role }) => [id, role]));
  const wrong = seats.find(({ id, role }) => roles.get(id) !== role);
  if (wrong) throw new Refusal('not_found', `There is no ${wrong.role} with the id ${wrong.id}.`);
}

/** Opens these booklets to the people that their enrollments name, and closes them to everyone else. */
export async function alignMemberships(
  { db, stamp, concerns }: SyncedWrite,
  enrollmentIds: string[],
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    with named as (
      select id as enrollment_id, unnest(apprentice_id || tutor_ids || referent_ids) as user_id
      from enrollments where id = any(${enrollmentIds})
    ), wanted as (
      select user_id, enrollment_id, named.user_id is not null as active
      from named full join (select * from memberships where enrollment_id = any(${enrollmentIds})) as held
      using (user_id, enrollment_id)
    ), saved as (
      insert into memberships (user_id, enrollment_id, active, stamp) select *, ${stamp} from wanted
      on conflict (user_id, enrollment_id) do update set active = excluded.active, stamp = excluded.stamp
      where memberships.active <> excluded.active
    )
    select distinct user_id from wanted`.execute(db);
  concerns(rows.map(({ userId }) => userId));
}
