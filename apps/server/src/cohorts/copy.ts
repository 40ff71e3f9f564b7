import {
  addDays,
  isSameIntake,
  isWithin,
  nearestWithin,
  trainingOf,
  weeksApart,
  type AdminCohort,
  type Cohort,
  type CohortCopy,
} from '@tenon/domain';
import { planCalendarCopy } from '../calendar/copy';
import { editCalendar } from '../calendar/edit';
import { findOwned } from '../db/owned';
import { addDistribution } from '../distributions/assign';
import { createEnrollments } from '../enrollments/save';
import { todayFor } from '../organizations/read';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';
import { createCohort } from './save';

async function copyDistributions(
  write: SyncedWrite,
  modelId: string,
  cohort: Cohort,
  weeks: number,
): Promise<void> {
  const planned = await write.db
    .selectFrom('distributions')
    .innerJoin('templates', 'templates.id', 'templateId')
    .select(['templateId', 'dueDate'])
    .where((row) => row.and({ cohortId: modelId, withdrawn: false, archived: false }))
    .execute();
  // Whole weeks can carry a date just past either end of the training.
  const reach = { start: addDays(cohort.startDate, -7), end: addDays(cohort.endDate, 7) };
  for (const { templateId, dueDate } of planned) {
    const moved = addDays(dueDate, weeks * 7);
    if (!isWithin(reach, moved)) continue;
    await addDistribution(write, {
      cohortId: cohort.id,
      templateId,
      dueDate: nearestWithin(trainingOf(cohort), moved),
    });
  }
}

async function copyEnrollments(
  write: SyncedWrite,
  modelId: string,
  cohortId: string,
  now: Date,
): Promise<void> {
  const staying = await write.db
    .selectFrom('enrollments')
    .select(['apprenticeId', 'tutorIds', 'referentIds', 'company'])
    .where('cohortId', '=', modelId)
    .where('endedOn', 'is', null)
    .execute();
  await createEnrollments(
    write,
    staying.map((enrollment) => ({ ...enrollment, cohortId })),
    await todayFor(write, now),
  );
}

/** Creates a cohort with another's calendar and activities, moved to its own dates. */
export async function copyCohort(
  { db, writeSynced, now }: Services,
  orgId: string,
  modelId: string,
  { withApprentices, ...input }: CohortCopy,
): Promise<AdminCohort> {
  const model = await findOwned({ db, orgId }, 'cohorts', modelId);
  const weeks = weeksApart(model.startDate, input.startDate);
  const calendar = await planCalendarCopy(
    { db, orgId },
    modelId,
    trainingOf(input),
    isSameIntake(weeks) ? 0 : weeks,
  );
  return writeSynced(orgId, async (write) => {
    const cohort = await createCohort(write, input);
    await editCalendar(write, cohort.id, calendar);
    await copyDistributions(write, modelId, cohort, weeks);
    if (withApprentices) await copyEnrollments(write, modelId, cohort.id, now());
    return cohort;
  });
}
