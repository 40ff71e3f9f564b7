import { canReadAnswers, type Template } from '@tenon/domain';
import { sql } from 'kysely';
import type { Caller } from '../auth/access';
import type { Db } from '../db/connect';
import { findOwned } from '../db/owned';
import { notErased } from '../deletion/notErased';
import { Refusal } from '../http/refusal';
import { loadTemplates } from '../templates/versions';

/** An activity whose answers the caller may read. Any other is as absent as one that never was. */
export async function findReadableActivity(
  db: Db,
  { userId, orgId, role }: Caller,
  activityId: string,
): Promise<{ enrollmentId: string; template: Template }> {
  const activity = await findOwned({ db, orgId }, 'activities', activityId);
  const template = (await loadTemplates(db, [activity]))(activity);
  const { enrollmentId } = activity;
  const membership = await db
    .selectFrom('memberships')
    .select('active')
    .where((row) => row.and({ userId, enrollmentId }))
    .where(sql.raw<boolean>(notErased))
    .executeTakeFirst();
  if (!(role === 'admin' || membership?.active) || !canReadAnswers(role, template)) {
    throw new Refusal('not_found', 'There is no such activity.');
  }
  return { enrollmentId, template };
}
