import { sql } from 'kysely';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

export async function deleteFramework(write: SyncedWrite, id: string): Promise<void> {
  const { db, orgId } = write;
  await findOwned(write, 'frameworks', id);
  const skillIds = sql`array(select id from skills where framework_id = ${id})`;
  const uses = await sql`
    select from cohorts where org_id = ${orgId} and framework_id = ${id}
    union all select from template_versions where org_id = ${orgId} and skill_ids && ${skillIds}
    union all select from enrollments join ratings on enrollment_id = enrollments.id
      where org_id = ${orgId} and skill_id = any(${skillIds})
    limit 1`.execute(db);
  if (uses.rows.length > 0)
    throw new Refusal('in_use', 'A cohort, a template or a rating uses this framework.');
  await db.deleteFrom('frameworks').where('id', '=', id).execute();
  write.concerns([]);
}
