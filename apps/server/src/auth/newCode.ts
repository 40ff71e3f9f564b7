import { idSchema } from '@tenon/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { findOwned } from '../db/owned';
import type { Services } from '../services';
import { readUser } from '../users/read';
import { issueCodes } from './codes';

const jobSchema = z.object({ userId: idSchema.nullable() });

/** Queues the same job for any address, so that the answer's time does not tell who has an account. */
export async function requestNewCode({ db }: Services, email: string): Promise<void> {
  const userId = db.selectFrom('users').select('id').where('email', '=', email);
  await sql`select from graphile_worker.add_job('issueNewCode', json_build_object('userId', ${userId}))`.execute(
    db,
  );
}

/** An active user gets a code to reset their password, and an invited one a new invitation unless it was revoked. */
export async function issueNewCode(services: Services, job: unknown): Promise<void> {
  const { userId } = jobSchema.parse(job);
  if (!userId) return;
  const { orgId } = await readUser(services.db, userId);
  await services.writeSynced(orgId, async (write) => {
    const userIds = [userId];
    write.concerns(userIds);
    const { status } = await findOwned(write, 'users', userId);
    if (status === 'active')
      return issueCodes(services, write, { purpose: 'reset', userIds, inviterId: null });
    const invitation = await write.db
      .selectFrom('codes')
      .select(['purpose', 'inviterId'])
      .where('userId', '=', userId)
      .where('purpose', '=', 'invitation')
      .where('state', '=', 'open')
      .executeTakeFirst();
    return invitation && issueCodes(services, write, { ...invitation, userIds });
  });
}
