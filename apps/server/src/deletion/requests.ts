import {
  deletionRequestSchema,
  type AdminDeletionRequest,
  type DeletionRequest,
  type DeletionRequestQuery,
  type Page,
} from '@tenon/domain';
import { sql } from 'kysely';
import { fieldsOf } from '../db/columns';
import { folded, matching, pageOf } from '../db/lists';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';
import { erasePerson } from './erasePerson';

type Decision = { state: 'done' } | { state: 'rejected'; reason: string };

function withPeople({ db, orgId }: OrgScope) {
  return db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deletionRequests')
    .select(['displayName', 'email', 'role', 'deleted', 'deletionRequests.stamp as rev'])
    .where('deletionRequests.orgId', '=', orgId);
}

const sortKeys = {
  // Those that wait come first, then the latest decisions.
  state: sql`coalesce(-extract(epoch from decided_at), '-infinity')`,
  displayName: folded('displayName'),
  requestedAt: sql`requested_at`,
};

export function listRequests(
  scope: OrgScope,
  query: DeletionRequestQuery,
): Promise<Page<AdminDeletionRequest>> {
  const requests = withPeople(scope)
    .where((row) => row.and({ state: query.state }))
    .where(matching(query.search, 'displayName', 'email'))
    .orderBy(sortKeys[query.sort], query.order)
    .orderBy('requestedAt', query.order)
    .orderBy('deletionRequests.id');
  return pageOf(requests, query);
}

/** Asking again while a request waits gives that same request. */
export async function fileRequest(
  { db, orgId, stamp, concerns }: SyncedWrite,
  userId: string,
  now: Date,
): Promise<DeletionRequest> {
  const { deleted } = await findOwned({ db, orgId }, 'users', userId);
  if (deleted) throw new Refusal('wrong_state', 'This account has already been deleted.');
  concerns([userId]);
  return db
    .insertInto('deletionRequests')
    .values({ orgId, userId, stamp, requestedAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('userId').where('state', '=', 'pending').doUpdateSet({ stamp }))
    .returning(fieldsOf(deletionRequestSchema))
    .executeTakeFirstOrThrow();
}

export async function decideRequest(
  services: Services,
  write: SyncedWrite,
  id: string,
  decision: Decision,
): Promise<AdminDeletionRequest> {
  const { state, userId } = await findOwned(write, 'deletionRequests', id);
  if (state !== 'pending') throw new Refusal('wrong_state', 'This request has already been decided.');
  if (decision.state === 'done') await erasePerson(services, write, userId);
  else write.concerns([userId]);
  await write.db
    .updateTable('deletionRequests')
    .set({ ...decision, decidedAt: services.now().toISOString(), stamp: write.stamp })
    .where('id', '=', id)
    .execute();
  return withPeople(write).where('deletionRequests.id', '=', id).executeTakeFirstOrThrow();
}
