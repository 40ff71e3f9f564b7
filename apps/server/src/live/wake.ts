import type { SelectQueryBuilder } from 'kysely';
import { anyOf } from '../db/columns';
import type { Tables } from '../db/tables';
import type { SyncedWrite } from '../sync/writeSynced';

async function wakeMembers<From extends keyof Tables>(
  { db, concerns }: SyncedWrite,
  booklets: SelectQueryBuilder<Tables, From, { id: string }>,
): Promise<void> {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .distinct()
    .where('enrollmentId', 'in', booklets)
    .where('active', '=', true)
    .execute();
  concerns(members.map(({ userId }) => userId));
}

/** Wakes the phones of everyone in one booklet, or in a cohort's. */
export function wakeBooklets(
  write: SyncedWrite,
  which: { id: string } | { cohortId: string },
): Promise<void> {
  return wakeMembers(
    write,
    write.db
      .selectFrom('enrollments')
      .select('id')
      .where((row) => row.and(which)),
  );
}

/** Wakes the phones that show these people's names. */
export function wakeFellowsOf(write: SyncedWrite, userIds: string[]): Promise<void> {
  return wakeMembers(
    write,
    write.db.selectFrom('memberships').select('enrollmentId as id').where('userId', '=', anyOf(userIds)),
  );
}
