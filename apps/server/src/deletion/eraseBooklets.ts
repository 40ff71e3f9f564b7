import { addDays, type Day } from '@tenon/domain';
import { sql } from 'kysely';
import { anyOf, jsonb } from '../db/columns';
import type { SyncedWrite } from '../sync/writeSynced';

/**
 * Empties an apprentice's booklets of all that anyone wrote in forms and ratings. Each training ends,
 * yesterday at the latest, so that nothing more is distributed, reminded or counted.
 */
export async function eraseBooklets(
  { db, stamp }: SyncedWrite,
  apprenticeId: string,
  today: Day,
): Promise<void> {
  const enrollments = await db
    .updateTable('enrollments')
    .from('cohorts')
    .set({ company: '', endedOn: sql`least(ended_on, end_date, ${addDays(today, -1)})`, stamp })
    .whereRef('cohorts.id', '=', 'cohortId')
    .where('apprenticeId', '=', apprenticeId)
    .returning('enrollments.id')
    .execute();
  const booklets = anyOf(enrollments.map(({ id }) => id));

  const activities = await db
    .updateTable('activities')
    .set((row) => ({
      answers: jsonb({}),
      timeline: jsonb([]),
      withdrawn: sql<boolean>`withdrawn or state <> 'validated'`,
      rev: row('rev', '+', 1),
      stamp,
    }))
    .where('enrollmentId', '=', booklets)
    .returning('id')
    .execute();
  const activityIds = activities.map(({ id }) => id);
  await db.deleteFrom('activityEvents').where('activityId', '=', anyOf(activityIds)).execute();
  await db.deleteFrom('reminderNotices').where('activityId', '=', anyOf(activityIds)).execute();
  await db.deleteFrom('files').where('enrollmentId', '=', booklets).execute();
  await db
    .updateTable('ratings')
    .set({ comment: '', stamp })
    .where('enrollmentId', '=', booklets)
    .where('comment', '<>', '')
    .execute();
}
