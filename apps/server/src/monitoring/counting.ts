// The domain's rules as SQL, so that rows are counted where they are. The tests hold the two equal.
import {
  acquiredLevel,
  openStates,
  standings,
  type Day,
  type MonitoredPerson,
  type Respondent,
  type Standing,
  type Tally,
} from '@tenon/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

const isOpen = sql`activities.state in (${sql.join(openStates.map(sql.lit))})`;

/** The opposite of `hasLeft`, on a row of `enrollments`. */
export function isPresent(today: Day): RawBuilder<SqlBool> {
  return sql`(enrollments.ended_on is null or enrollments.ended_on >= ${today})`;
}

/** `standingOf`, on a row of `activities`. */
export function standingOn(today: Day): RawBuilder<Standing> {
  return sql`case
    when activities.due_date < ${today} and ${isOpen} then 'late'
    when activities.state = 'reopened' then 'inProgress'
    else activities.state end`;
}

/** `tallyOf`, over rows that each give a `state`, a `due_date` and how many `alike` activities they stand for. */
export function tallyOn(today: Day): RawBuilder<Tally> {
  const counts = standings.map(
    (standing) =>
      sql`${sql.lit(standing)}, coalesce(sum(alike) filter (where ${standingOn(today)} = ${sql.lit(standing)}), 0)`,
  );
  return sql`json_build_object(${sql.join(counts)})`;
}

/** `isAnswerFinal`, on a row of `activities`. */
export function isFinalFor(respondent: Respondent | Expression<Respondent>): RawBuilder<SqlBool> {
  return sql`(not ${isOpen} or ${respondent} = any(activities.handed_in))`;
}

/** The `done` of `skillProgressOf`, on a row of `enrollments`. */
export function acquiredAmong(skillIds: string[]): RawBuilder<number> {
  return sql`(
    select count(distinct skill_id) from (
      select distinct on (skill_id, rater_role = 'tutor') skill_id, level from ratings
      where enrollment_id = enrollments.id and rater_role <> 'apprentice' and skill_id = any(${skillIds})
      order by skill_id, rater_role = 'tutor', rated_at desc, sequence desc
    ) as latest where level >= ${acquiredLevel})`;
}

/** A row of `users`, as monitoring names people. */
export function personIn(table: string): RawBuilder<MonitoredPerson> {
  const user = sql.table(table);
  return sql`json_build_object('id', ${user}.id, 'displayName', ${user}.display_name, 'role', ${user}.role,
    'status', ${user}.status, 'deleted', ${user}.deleted)`;
}
