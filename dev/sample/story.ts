import { randomUUID } from 'node:crypto';
import type { BookletRole, Change, Day, Enrollment } from '@tenon/domain';
import type { Services } from '../../apps/server/src/services';
import { createPusher } from '../../apps/server/src/sync/push';

/** Something that one of a booklet's people did on a past day. */
export interface Deed {
  role: BookletRole;
  day: Day;
  changes: (Pick<Change, 'entity' | 'payload'> & { recordId?: string })[];
}

const hourOf: Record<BookletRole, string> = { apprentice: '11:40', tutor: '13:05', referent: '15:20' };
/** The people of a story always see each other's latest work. */
const upToDate = 1_000;

/** Plays deeds through the server's own write path with its clock set back, so that the history is a real one. */
export async function play(
  services: Services,
  orgId: string,
  enrollment: Enrollment,
  deeds: Deed[],
): Promise<void> {
  const userIds = {
    apprentice: enrollment.apprenticeId,
    tutor: enrollment.tutorIds[0]!,
    referent: enrollment.referentIds[0]!,
  };
  for (const { role, day, changes } of deeds) {
    const push = createPusher({ ...services, now: () => new Date(`${day}T${hourOf[role]}Z`) });
    const { results } = await push(orgId, {
      author: { userId: userIds[role], role, deviceId: 'earlier-phone' },
      changes: changes.map(
        (change) =>
          ({ clientId: randomUUID(), recordId: randomUUID(), baseRev: upToDate, ...change }) as Change,
      ),
    });
    const refused = results.find(({ status }) => status === 'rejected');
    if (refused) throw new Error(`The sample story breaks a rule: ${refused.message}`);
  }
}
