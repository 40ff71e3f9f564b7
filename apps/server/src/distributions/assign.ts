import {
  distributionSchema,
  dueDateOnJoining,
  enrollmentSchema,
  hasLeft,
  memberIdsOf,
  type Day,
  type AdminDistribution,
  type DistributionInput,
  type DistributionSeries,
  type Enrollment,
} from '@tenon/domain';
import { sql } from 'kysely';
import { findOpenCohort } from '../cohorts/save';
import { anyOf, fieldsOf } from '../db/columns';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

interface Assignment {
  distributionId: string;
  enrollmentId: string;
  dueDate: Day;
}

/** Stores a distribution of a template's current version, without its activities. */
export async function addDistribution(
  write: SyncedWrite,
  input: DistributionInput,
): Promise<AdminDistribution> {
  const { db, orgId, stamp } = write;
  await findOpenCohort(write, input.cohortId);
  const { id, version, archived } = await findOwned(write, 'templates', input.templateId);
  if (archived) throw new Refusal('wrong_state', 'This template is archived. Restore it first.');
  const frameworkIds = sql<string[]>`array(
    select distinct framework_id from template_versions join skills on skills.id = any(skill_ids)
    where template_versions.id = ${id} and version = ${version})`;
  return db
    .insertInto('distributions')
    .values({ ...input, orgId, templateVersion: version, frameworkIds, stamp })
    .returning([...fieldsOf(distributionSchema), 'stamp as rev'])
    .executeTakeFirstOrThrow();
}

/** Gives a template's current version to each apprentice still in a cohort. */
export async function distribute(
  write: SyncedWrite,
  input: DistributionInput,
  today: Day,
): Promise<AdminDistribution> {
  const distribution = await addDistribution(write, input);
  const enrollments = await write.db
    .selectFrom('enrollments')
    .select(fieldsOf(enrollmentSchema))
    .where('cohortId', '=', input.cohortId)
    .execute();
  const present = enrollments.filter((enrollment) => !hasLeft(enrollment, today));
  await addActivities(
    write,
    present.map((enrollment) => ({
      distributionId: distribution.id,
      enrollmentId: enrollment.id,
      dueDate: input.dueDate,
    })),
  );
  write.concerns(present.flatMap(memberIdsOf));
  return distribution;
}

/** Refuses a date that the cohort already has for this template, since nobody could tell the two apart. */
export async function distributeSeries(
  write: SyncedWrite,
  { dueDates, ...target }: DistributionSeries,
  today: Day,
): Promise<AdminDistribution[]> {
  const twin = await write.db
    .selectFrom('distributions')
    .select('dueDate')
    .where((row) => row.and({ ...target, orgId: write.orgId, withdrawn: false }))
    .where('dueDate', '=', anyOf(dueDates))
    .executeTakeFirst();
  if (twin) throw new Refusal('already_exists', `The cohort already has this template on ${twin.dueDate}.`);
  const distributions = [];
  for (const dueDate of dueDates) distributions.push(await distribute(write, { ...target, dueDate }, today));
  return distributions;
}

/** Gives those who join a cohort, or come back to it, the distributions that they lack. */
export async function catchUp(write: SyncedWrite, enrollments: Enrollment[], today: Day): Promise<void> {
  const present = enrollments.filter((enrollment) => !hasLeft(enrollment, today));
  const distributions = await write.db
    .selectFrom('distributions')
    .select(['id', 'cohortId', 'dueDate'])
    .where('cohortId', '=', anyOf(present.map(({ cohortId }) => cohortId)))
    .where('replacedBy', 'is', null)
    .execute();
  const assignments = distributions.flatMap((distribution) => {
    const dueDate = dueDateOnJoining(distribution.dueDate, today);
    return present
      .filter(({ cohortId }) => cohortId === distribution.cohortId)
      .map(({ id }) => ({ distributionId: distribution.id, enrollmentId: id, dueDate }));
  });
  await addActivities(write, assignments);
}

async function addActivities({ db, stamp }: SyncedWrite, assignments: Assignment[]): Promise<void> {
  await sql`
    insert into activities (org_id, enrollment_id, distribution_id, template_id, template_version, withdrawn, stamp,
      due_date, catch_up_date)
    select org_id, "enrollmentId", id, template_id, template_version, withdrawn, ${stamp},
      "dueDate", nullif("dueDate", due_date)
    from json_to_recordset(${JSON.stringify(assignments)})
      as assignment ("distributionId" uuid, "enrollmentId" uuid, "dueDate" date)
    join distributions on id = "distributionId"
    on conflict (distribution_id, enrollment_id) do nothing`.execute(db);
}
