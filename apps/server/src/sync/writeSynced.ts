import { Mutex, withTimeout, type MutexInterface } from 'async-mutex';
import type { Db } from '../db/connect';
import type { OrgScope } from '../db/owned';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { adminsOf, type Nudges } from '../live/nudges';
import type { Mark } from './cursor';

const longestWaitMs = 10_000;

/** A transaction that holds its organization's lock. Slow work (hashing, images, mail, parsing) stays outside. */
export interface SyncedWrite extends OrgScope {
  /** Goes on every row that this write changes. */
  stamp: number;
  /** Tells this write from one that gets the same stamp after a backup is restored. */
  tag: string;
  /** Wakes only these users' phones, and the admins. A write that names nobody wakes the whole organization. */
  concerns(userIds: Iterable<string>): void;
}

export type WriteSynced = <Result>(
  orgId: string,
  work: (write: SyncedWrite) => Promise<Result>,
) => Promise<Result>;

// The row stays locked until commit, so stamps become visible in order and a pull can skip none.
const raiseCounter = prepared<Mark>(
  'raiseCounter',
  `with raised as (
     update sync_counters set value = value + 1, tag = gen_random_uuid() where org_id = $orgId returning *
   )
   insert into sync_tags (org_id, value, tag) select org_id, value, tag from raised returning value, tag`,
);

/** Makes the one function through which all data that phones sync is written. */
export function createSyncedWriter(db: Db, nudges: Nudges): WriteSynced {
  // Writers queue here and not in PostgreSQL, so that a busy organization holds a single connection.
  const turns = new Map<string, MutexInterface>();
  const busy = new Refusal('unavailable', 'The organization is busy. Try again in a moment.', 5);

  return async (orgId, work) => {
    const turn = turns.get(orgId) ?? withTimeout(new Mutex(), longestWaitMs, busy);
    turns.set(orgId, turn);
    let concerned: Set<string> | undefined;
    function concerns(userIds: Iterable<string>): void {
      concerned ??= new Set();
      for (const userId of userIds) concerned.add(userId);
    }

    const result = await turn.runExclusive(() =>
      db.transaction().execute(async (trx) => {
        const [counter] = await raiseCounter(trx, { orgId });
        if (!counter) throw new Refusal('not_found', 'There is no such organization.');
        return work({ db: trx, orgId, stamp: counter.value, tag: counter.tag, concerns });
      }),
    );
    nudges.send([adminsOf(orgId), ...(concerned ?? [orgId])]);
    return result;
  };
}
