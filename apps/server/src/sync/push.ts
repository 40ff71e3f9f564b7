import {
  arrivalOf,
  settleChanges,
  type AppliedChange,
  type ChangeResult,
  type ChangesResponse,
} from '@tenon/domain';
import { reviveSuperseded } from '../distributions/redistribute';
import type { Services } from '../services';
import { encodeCursor } from './cursor';
import { changesPerCommit, readLedger, type Delivery } from './readLedger';
import { storeChanges } from './storeChanges';

interface Waiting extends Delivery {
  resolve(reply: ChangesResponse): void;
  reject(error: unknown): void;
}

/** A repeat keeps its record, since the phone may be past the pull that would put its own copy right. */
function withoutEchoes(results: ChangeResult[], applied: AppliedChange[]): ChangeResult[] {
  const entries = applied.filter((change) => change.entity !== 'activity');
  const added = new Map(entries.map(({ clientId, record }) => [clientId, record]));
  return results.map((result) => {
    const { clientId, status, record } = result;
    const entry = added.get(clientId);
    return entry && entry === record ? { clientId, status, arrival: arrivalOf(entry) } : result;
  });
}

/** Takes the lock, reads all, runs the rules in memory and writes all. */
function commit(services: Services, orgId: string, deliveries: Delivery[]): Promise<ChangesResponse[]> {
  return services.writeSynced(orgId, async (write) => {
    const ledger = await readLedger(write, deliveries, services.now().toISOString());
    const settled = deliveries.map(({ author, changes, cursor, brief }) => {
      // Revisions that a restored backup lacks say nothing of what their author has seen of this one.
      const restored = cursor && !ledger.knows(cursor);
      const based = restored ? changes.map((change) => ({ ...change, baseRev: 0 })) : changes;
      const { results, applied } = settleChanges(ledger, author, based);
      return {
        results: brief ? withoutEchoes(results, applied) : results,
        applied,
        cursor: restored ? undefined : cursor,
      };
    });
    const applied = settled.flatMap((delivery) => delivery.applied);
    await storeChanges(write, applied);
    await reviveSuperseded(write, applied, ledger.activities);
    write.concerns(applied.flatMap(({ record }) => ledger.membersOf(record.enrollmentId)));
    const wrote = { value: write.stamp, tag: write.tag };
    return settled.map(({ results, cursor }) => ({
      results,
      cursor: cursor && encodeCursor({ ...cursor, wrote }),
    }));
  });
}

function takeOneCommit(line: Waiting[]): Waiting[] {
  let room = changesPerCommit;
  const firstLeftOut = line.findIndex(({ changes }) => (room -= changes.length) < 0);
  return line.splice(0, firstLeftOut === -1 ? line.length : firstLeftOut);
}

/** Requests that arrive while their organization is committing share its next transaction. */
export function createPusher(
  services: Services,
): (orgId: string, delivery: Delivery) => Promise<ChangesResponse> {
  const lines = new Map<string, Waiting[]>();

  async function serve(orgId: string, line: Waiting[]): Promise<void> {
    lines.set(orgId, line);
    while (line.length > 0) {
      const served = takeOneCommit(line);
      await commit(services, orgId, served).then(
        (replies) => {
          const answer = (): void => served.forEach(({ resolve }, index) => resolve(replies[index]!));
          // In a rush, the next commit gets a head start, so that PostgreSQL works while these are sent.
          if (line.length > 0) setTimeout(answer, 1);
          else answer();
        },
        (error) => served.forEach(({ reject }) => reject(error)),
      );
    }
    lines.delete(orgId);
  }

  return (orgId, delivery) =>
    new Promise((resolve, reject) => {
      const waiting = { ...delivery, resolve, reject };
      const line = lines.get(orgId);
      if (line) line.push(waiting);
      else void serve(orgId, [waiting]);
    });
}
