import { sql, type Selectable } from 'kysely';
import { Refusal } from '../http/refusal';
import type { Db } from './connect';
import type { Tables } from './tables';

const nouns = {
  activities: 'activity',
  cohorts: 'cohort',
  deletionRequests: 'deletion request',
  distributions: 'distribution',
  enrollments: 'enrollment',
  frameworks: 'framework',
  highlights: 'highlight',
  templates: 'template',
  users: 'user',
} as const;

/** A database handle, and the one organization whose rows it may touch. */
export interface OrgScope {
  db: Db;
  orgId: string;
}

/**
 * One of the organization's rows. Another organization's is as absent as one that never was.
 * With `baseRev`, it refuses a row that has changed since the admin loaded it.
 */
export async function findOwned<Table extends keyof typeof nouns>(
  { db, orgId }: OrgScope,
  table: Table,
  id: string,
  baseRev?: number,
): Promise<Selectable<Tables[Table]>> {
  type Row = Selectable<Tables[Table]> & { stamp: number };
  const query = sql<Row>`select * from ${sql.table(table)} where id = ${id} and org_id = ${orgId}`;
  const [row] = (await query.execute(db)).rows;
  if (!row) throw new Refusal('not_found', `There is no such ${nouns[table]}.`);
  if (baseRev !== undefined && baseRev !== row.stamp) {
    throw new Refusal('edit_conflict', `Someone else has changed this ${nouns[table]} since you loaded it.`);
  }
  return row;
}
