import { sideOf } from '@tenon/domain';
import type { Caller } from '../auth/access';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import { findReadableActivity } from './readable';

interface Photo {
  id: string;
  activityId: string;
  content: Buffer;
}

/** Waits for a deletion of the booklet that is under way, and holds off one that would miss this photo. */
async function holdBooklet(trx: Db, orgId: string, activityId: string): Promise<void> {
  await trx
    .selectFrom('enrollments')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', trx.selectFrom('activities').select('enrollmentId').where('id', '=', activityId))
    .forShare()
    .execute();
}

/** The first upload of an id wins, and a repeat succeeds without changing it. */
export function storePhoto(db: Db, caller: Caller, photo: Photo): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await holdBooklet(trx, caller.orgId, photo.activityId);
    const { enrollmentId, template } = await findReadableActivity(trx, caller, photo.activityId);
    if (!sideOf(caller.role, template)) throw new Refusal('forbidden', 'You have no part in this activity.');
    await trx
      .insertInto('files')
      .values({ ...photo, enrollmentId, uploadedBy: caller.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const kept = await trx
      .selectFrom('files')
      .select('activityId')
      .where('id', '=', photo.id)
      .executeTakeFirst();
    if (kept?.activityId !== photo.activityId) {
      throw new Refusal('already_exists', 'This id belongs to a file of another activity.');
    }
  });
}
