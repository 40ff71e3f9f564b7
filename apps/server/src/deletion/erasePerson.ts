import { sql } from 'kysely';
import { eraseSignInData } from '../auth/erase';
import { anyOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { alignMemberships } from '../enrollments/memberships';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';
import { refuseLastAdmin } from '../users/lastAdmin';
import { updateUser } from '../users/update';
import { eraseBooklets } from './eraseBooklets';

/** The user's row stays, emptied, so that what they wrote still has an author: "Deleted user". */
const erasedUser = {
  deleted: true,
  status: 'disabled',
  displayName: '',
  email: '',
  passwordHash: null,
  lastSyncAt: null,
  remindersEnabled: false,
} as const;

async function unpair({ db, orgId, stamp }: SyncedWrite, userId: string): Promise<void> {
  await db
    .updateTable('enrollments')
    .set({
      tutorIds: sql`array_remove(tutor_ids, ${userId})`,
      referentIds: sql`array_remove(referent_ids, ${userId})`,
      stamp,
    })
    .where('orgId', '=', orgId)
    .where(sql<boolean>`${userId} = any(tutor_ids || referent_ids)`)
    .execute();
}

export async function erasePerson(services: Services, write: SyncedWrite, userId: string): Promise<void> {
  const { db, stamp } = write;
  const user = await findOwned(write, 'users', userId);
  await refuseLastAdmin(write, user);
  await updateUser(write, userId, erasedUser);
  await eraseSignInData(services, db, user);
  await db.deleteFrom('reminders').where('userId', '=', userId).execute();
  await db
    .updateTable('deletionRequests')
    .set({ reason: null, stamp })
    .where('userId', '=', userId)
    .execute();

  const memberships = await db
    .selectFrom('memberships')
    .select('enrollmentId')
    .where('userId', '=', userId)
    .execute();
  const bookletIds = memberships.map(({ enrollmentId }) => enrollmentId);
  // A stored record names its tutors and referents too. Its apprentice can ask for a new one.
  await db
    .deleteFrom('files')
    .where('activityId', 'is', null)
    .where('enrollmentId', '=', anyOf(bookletIds))
    .execute();
  if (user.role === 'apprentice') await eraseBooklets(write, userId, await todayFor(write, services.now()));
  else await unpair(write, userId);
  await alignMemberships(write, bookletIds);
}
