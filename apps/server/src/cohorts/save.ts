import {
  cohortSchema,
  type AdminCohort,
  type Cohort,
  type CohortEdit,
  type CohortInput,
} from '@tenon/domain';
import { changesTo } from '../db/changes';
import { fieldsOf } from '../db/columns';
import { findOwned, type OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

const cohortFields = [...fieldsOf(cohortSchema), 'stamp as rev'] as const;

export async function createCohort(write: SyncedWrite, input: CohortInput): Promise<AdminCohort> {
  if (input.frameworkId) await findOwned(write, 'frameworks', input.frameworkId);
  write.concerns([]);
  return write.db
    .insertInto('cohorts')
    .values({ ...input, orgId: write.orgId, stamp: write.stamp })
    .returning(cohortFields)
    .executeTakeFirstOrThrow();
}

export async function editCohort(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: CohortEdit,
): Promise<AdminCohort> {
  const current = await findOwned(write, 'cohorts', id, baseRev);
  const { startDate, endDate, closed } = { ...current, ...edit };
  if (closed && Object.keys(changesTo(current, edit, [])).length > 0) await findOpenCohort(write, id);
  if (endDate < startDate)
    throw new Refusal('invalid_request', 'endDate: The end date is before the start date');
  if (edit.frameworkId) await findOwned(write, 'frameworks', edit.frameworkId);
  return write.db
    .updateTable('cohorts')
    .set({ ...edit, stamp: write.stamp })
    .where('id', '=', id)
    .returning(cohortFields)
    .executeTakeFirstOrThrow();
}

/** Only a cohort without apprentices can go. Its calendar and distributions go with it. */
export async function deleteCohort(write: SyncedWrite, id: string): Promise<void> {
  const { db } = write;
  await findOwned(write, 'cohorts', id);
  if (await db.selectFrom('enrollments').select('id').where('cohortId', '=', id).limit(1).executeTakeFirst())
    throw new Refusal('in_use', 'This cohort has apprentices. Close it instead.');
  await db.deleteFrom('distributions').where('cohortId', '=', id).execute();
  await db.deleteFrom('cohorts').where('id', '=', id).execute();
  write.concerns([]);
}

export async function findOpenCohort(scope: OrgScope, id: string): Promise<Cohort> {
  const cohort = await findOwned(scope, 'cohorts', id);
  if (cohort.closed)
    throw new Refusal('cohort_closed', `The cohort “${cohort.name}” is closed. Reopen it first.`);
  return cohort;
}
