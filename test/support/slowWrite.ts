import { sql } from 'kysely';
import { createSyncedWriter } from '../../apps/server/src/sync/writeSynced';

const anyoneWaitingForMe = sql`
  select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;

/**
 * Makes a write as a second server would, and holds its commit back while `overtake` tries to get ahead of it:
 * until that has ended, or has come to wait for this write.
 */
export async function whileCommitIsSlow({ db, nudges }, orgId, work, overtake) {
  let overtaking;
  await createSyncedWriter(db, nudges)(orgId, async (write) => {
    await work(write);
    let ended = false;
    overtaking = overtake().finally(() => (ended = true));
    while (!ended && (await anyoneWaitingForMe.execute(write.db)).rows.length === 0);
  });
  return overtaking;
}
