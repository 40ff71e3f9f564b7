import type { Setup } from '@tenon/domain';
import { sql } from 'kysely';
import type { OrgScope } from '../db/owned';
import type { Tables } from '../db/tables';

export function readSetup({ db, orgId }: OrgScope): Promise<Setup> {
  const hasAny = (table: keyof Tables) =>
    sql<boolean>`exists (select from ${sql.table(table)} where org_id = ${orgId})`;
  return db
    .selectNoFrom([
      hasAny('frameworks').as('framework'),
      hasAny('templates').as('template'),
      hasAny('cohorts').as('cohort'),
      hasAny('enrollments').as('enrollment'),
      hasAny('distributions').as('distribution'),
    ])
    .executeTakeFirstOrThrow();
}
