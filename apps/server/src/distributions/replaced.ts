import { sql, type Expression, type RawBuilder } from 'kysely';

/** Like `anyOf`, for these distributions and the earlier versions that they replaced on the same date. */
export function orReplaced(ids: string[] | Expression<string[]>): RawBuilder<string> {
  return sql`any(array(
    select same_date.id from distributions as named join distributions as same_date using (cohort_id)
    where named.id = any(${ids}) and named.id in (same_date.id, same_date.replaced_by)))`;
}
