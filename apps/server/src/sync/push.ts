import { settleChanges, type ChangeResult } from '@tenon/domain';
import type { Services } from '../services';
import { changesPerCommit, readLedger, type Delivery } from './readLedger';
import { storeChanges } from './storeChanges';

interface Waiting extends Delivery {
  resolve(results: ChangeResult[]): void;
  reject(error: unknown): void;
}

/** Takes the lock, reads all, runs the rules in memory and writes all. */
function commit(services: Services, orgId: string, deliveries: Delivery[]): Promise<ChangeResult[][]> {
  return services.writeSynced(orgId, async (write) => {
    const ledger = await readLedger(write, deliveries, services.now().toISOString());
    const settled = deliveries.map(({ author, changes }) => settleChanges(ledger, author, changes));
    const applied = settled.flatMap((delivery) => delivery.applied);
    await storeChanges(write, applied);
    write.concerns(applied.flatMap(({ record }) => ledger.membersOf(record.enrollmentId)));
    return settled.map(({ results }) => results);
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
): (orgId: string, delivery: Delivery) => Promise<ChangeResult[]> {
  const lines = new Map<string, Waiting[]>();

  async function serve(orgId: string, line: Waiting[]): Promise<void> {
    lines.set(orgId, line);
    while (line.length > 0) {
      const served = takeOneCommit(line);
      await commit(services, orgId, served).then(
        (results) => served.forEach(({ resolve }, index) => resolve(results[index]!)),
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
