import type { Setup } from '@tenon/domain';
import { sql } from 'kysely';
import type { OrgScope } from '../db/owned';
import type { Tables } from '../db/tables';

export function readSetup({ db, orgId }: OrgScope): Promise<Setup> {
  const hasAny = (table: keyof Tables) =>
    sql<boolean>`exists (select from ${sql.table(table)} where org_id = ${orgId})`;
  return db
    .selectFrom('organizations')
    .where('id', '=', orgId)
    .select([
      sql<boolean>`contact_email || contact_phone || support_url <> ''`.as('contact'),
      hasAny('frameworks').as('framework'),
      hasAny('templates').as('template'),
      db
        .selectFrom('cohorts')
        .select('id')
        .where('orgId', '=', orgId)
        .orderBy('stamp', 'desc')
        .limit(1)
        .as('cohortId'),
      hasAny('enrollments').as('enrollment'),
      sql<boolean>`exists (select from highlights where org_id = ${orgId} and not removed)`.as('calendar'),
      hasAny('distributions').as('distribution'),
    ])
    .executeTakeFirstOrThrow();
}
