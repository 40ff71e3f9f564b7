import { cohortSchema, type Cohort, type CohortInput } from '@tenon/domain';
import { fieldsOf } from '../db/columns';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

export async function createCohort(write: SyncedWrite, input: CohortInput): Promise<Cohort> {
  if (input.frameworkId) await findOwned(write, 'frameworks', input.frameworkId);
  write.concerns([]);
  return write.db
    .insertInto('cohorts')
    .values({ ...input, orgId: write.orgId, stamp: write.stamp })
    .returning(fieldsOf(cohortSchema))
    .executeTakeFirstOrThrow();
}

export async function findOpenCohort(scope: OrgScope, id: string): Promise<Cohort> {
  const cohort = await findOwned(scope, 'cohorts', id);
  if (cohort.closed)
    throw new Refusal('cohort_closed', `The cohort “${cohort.name}” is closed. Reopen it first.`);
  return cohort;
}
