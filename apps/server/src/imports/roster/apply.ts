import {
  rosterBatches,
  type ImportProblem,
  type RosterImport,
  type RosterPerson,
  type RosterResult,
} from '@tenon/domain';
import { sql } from 'kysely';
import type { Caller } from '../../auth/access';
import { alignMemberships } from '../../enrollments/memberships';
import { createEnrollments } from '../../enrollments/save';
import { wakeFellowsOf } from '../../live/wake';
import { todayFor } from '../../organizations/read';
import type { Services } from '../../services';
import type { SyncedWrite } from '../../sync/writeSynced';
import { inviteUsers } from '../../users/invite';
import { inLineOrder } from '../table/eachLine';
import { createMissingCohorts, placeInCohorts, readCohorts } from './cohorts';
import { readDirectory } from './directory';
import { pairingsOf, planRoster, type Plan } from './plan';

/** Phones' writes wait for one part at most. */
const peoplePerWrite = 100;

async function rename(write: SyncedWrite, plans: Plan[]): Promise<void> {
  const names = plans.flatMap(({ account, person, changes }) =>
    account && changes.includes('name') ? { id: account.id, name: person.displayName } : [],
  );
  const ids = names.map(({ id }) => id);
  write.concerns(ids);
  if (names.length === 0) return;
  await sql`
    update users set display_name = given.name, stamp = ${write.stamp}
    from json_to_recordset(${JSON.stringify(names)}) as given (id uuid, name text)
    where users.id = given.id`.execute(write.db);
  await wakeFellowsOf(write, ids);
}

async function updateEnrollments(
  write: SyncedWrite,
  plans: Plan[],
  idOf: (email: string) => string,
): Promise<void> {
  const edits = plans.flatMap((plan) => {
    const { enrollment, person, changes } = plan;
    if (!enrollment || changes.every((change) => change === 'name')) return [];
    const { company } = changes.includes('company') ? person : enrollment;
    return { id: enrollment.id, company, ...pairingsOf(plan, idOf) };
  });
  if (edits.length === 0) return;
  await sql`
    update enrollments
    set company = given.company, tutor_ids = "tutorIds", referent_ids = "referentIds", stamp = ${write.stamp}
    from json_to_recordset(${JSON.stringify(edits)})
      as given (id uuid, company text, "tutorIds" uuid[], "referentIds" uuid[])
    where enrollments.id = given.id`.execute(write.db);
  await alignMemberships(
    write,
    edits.map(({ id }) => id),
  );
}

async function savePeople(
  services: Services,
  write: SyncedWrite,
  { caller, people, problems }: { caller: Caller; people: RosterPerson[]; problems: ImportProblem[] },
): Promise<Plan[]> {
  const directory = await readDirectory(write, people);
  const plans = planRoster(people, directory, await readCohorts(write), problems);

  const newcomers = plans.filter(({ account }) => !account).map(({ person }) => person);
  for (const { user } of await inviteUsers(services, write, newcomers, caller)) {
    directory.accounts.set(user.email, user);
  }
  await rename(write, plans);

  const idOf = (email: string): string => directory.accounts.get(email)!.id;
  const joining = plans.flatMap((plan) => {
    const { cohortId, email, company } = plan.person;
    if (!cohortId || plan.enrollment) return [];
    return { cohortId, company, apprenticeId: idOf(email), ...pairingsOf(plan, idOf) };
  });
  await createEnrollments(write, joining, await todayFor(write, services.now()));
  await updateEnrollments(write, plans, idOf);
  return plans;
}

/** Saves previewed rows part by part. Only what differs is written, so an interrupted import is simply sent again. */
export async function applyRoster(
  services: Services,
  caller: Caller,
  { rows, cohorts }: RosterImport,
): Promise<RosterResult> {
  const { db, writeSynced } = services;
  const { orgId } = caller;
  const problems: ImportProblem[] = [];
  const cohortsCreated =
    cohorts.length > 0 ? await writeSynced(orgId, (write) => createMissingCohorts(write, cohorts)) : 0;
  const { placed } = placeInCohorts(rows, await readCohorts({ db, orgId }), {}, problems);

  const done: Plan[] = [];
  for (const people of rosterBatches(placed, peoplePerWrite)) {
    done.push(
      ...(await writeSynced(orgId, (write) => savePeople(services, write, { caller, people, problems }))),
    );
  }
  return {
    invited: done.filter(({ account }) => !account).length,
    changed: done.filter(({ account, changes }) => account && changes.length > 0).length,
    enrolled: done.filter(({ changes }) => changes.includes('cohort')).length,
    cohortsCreated,
    problems: inLineOrder(problems),
  };
}
