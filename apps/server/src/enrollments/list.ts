import type { EnrollmentListQuery, EnrollmentRow, Page, PairedPerson } from '@tenon/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { folded, matching, pageOf } from '../db/lists';
import type { OrgScope } from '../db/owned';

const person = sql<PairedPerson>`json_build_object(
  'id', users.id, 'displayName', users.display_name, 'email', users.email, 'status', users.status)`;

function peopleIn(column: string): RawBuilder<PairedPerson[]> {
  return sql`(
    select coalesce(json_agg(${person} order by fold(display_name)), '[]') from users where id = any(${sql.ref(column)}))`;
}

const supervisorNames = sql`(
  select string_agg(display_name, ' ') as names from users where id = any(tutor_ids || referent_ids))`;

const subsets = {
  all: sql<SqlBool>`true`,
  unpaired: sql<SqlBool>`(ended_on is null and (tutor_ids = '{}' or referent_ids = '{}'))`,
  ended: sql<SqlBool>`ended_on is not null`,
};

export function listEnrollments(
  { db, orgId }: OrgScope,
  query: EnrollmentListQuery,
): Promise<Page<EnrollmentRow>> {
  const { cohortId, userId, search } = query;
  const enrollments = db
    .selectFrom('enrollments')
    .innerJoin('users', 'users.id', 'apprenticeId')
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    // PostgreSQL leaves this join out when there is no search to read it.
    .leftJoinLateral(supervisorNames.as('supervisors'), (join) => join.onTrue())
    .select(['enrollments.id', 'cohortId', 'apprenticeId', 'tutorIds', 'referentIds', 'company', 'endedOn'])
    .select(['enrollments.stamp as rev', 'cohorts.name as cohortName', 'closed as cohortClosed'])
    .select([
      person.as('apprentice'),
      peopleIn('tutorIds').as('tutors'),
      peopleIn('referentIds').as('referents'),
    ])
    .where((row) => row.and({ 'enrollments.orgId': orgId, cohortId }))
    .$if(userId !== undefined, (all) =>
      all.where(
        sql<SqlBool>`enrollments.id in (select enrollment_id from memberships where user_id = ${userId} and active)`,
      ),
    )
    .where(subsets[query.only ?? 'all'])
    .where(matching(search, 'displayName', 'email', 'company', 'supervisors.names'))
    .orderBy(folded(query.sort === 'company' ? 'company' : 'displayName'), query.order)
    .orderBy('enrollments.id');
  return pageOf(enrollments, query);
}
