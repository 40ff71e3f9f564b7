import {
  foldText,
  importProblem,
  type Cohort,
  type CohortInput,
  type ImportProblem,
  type RosterChoices,
  type RosterPerson,
  type RosterPreview,
} from '@tenon/domain';
import { createCohort } from '../../cohorts/save';
import type { OrgScope } from '../../db/owned';
import { Refusal } from '../../http/refusal';
import type { SyncedWrite } from '../../sync/writeSynced';

export type KnownCohort = Pick<Cohort, 'id' | 'name' | 'closed'>;

export function readCohorts({ db, orgId }: OrgScope): Promise<KnownCohort[]> {
  return db.selectFrom('cohorts').select(['id', 'name', 'closed']).where('orgId', '=', orgId).execute();
}

/** Creates those whose name no cohort has yet, and counts them. */
export async function createMissingCohorts(write: SyncedWrite, inputs: CohortInput[]): Promise<number> {
  const missing = new Map(inputs.map((input) => [foldText(input.name), input]));
  for (const { name } of await readCohorts(write)) missing.delete(foldText(name));
  for (const input of missing.values()) await createCohort(write, input);
  write.concerns([]);
  return missing.size;
}

/** Finds each apprentice's cohort. Those whose cohort doesn't exist stay without one. */
export function placeInCohorts<Person extends RosterPerson>(
  people: Person[],
  cohorts: KnownCohort[],
  { cohortId, aliases = [] }: Pick<RosterChoices, 'cohortId' | 'aliases'>,
  problems: ImportProblem[],
): { placed: Person[]; missingCohorts: RosterPreview['missingCohorts'] } {
  function withId(id: string): KnownCohort {
    const cohort = cohorts.find((candidate) => candidate.id === id);
    if (!cohort) throw new Refusal('not_found', 'There is no such cohort.');
    return cohort;
  }
  const preferred = cohortId ? withId(cohortId) : undefined;
  const aliased = new Map(aliases.map((alias) => [foldText(alias.name), withId(alias.cohortId)]));
  const byName = new Map<string, KnownCohort[]>();
  for (const cohort of cohorts) {
    const key = foldText(cohort.name);
    byName.set(key, [...(byName.get(key) ?? []), cohort]);
  }
  const missing = new Map<string, RosterPreview['missingCohorts'][number]>();

  function candidatesFor(person: Person): (KnownCohort | undefined)[] {
    if (person.cohortId) return [withId(person.cohortId)];
    const key = foldText(person.cohort);
    const namesakes = byName.get(key);
    if (!namesakes) {
      const { name = person.cohort, apprentices = 0 } = missing.get(key) ?? {};
      missing.set(key, { name, apprentices: apprentices + 1 });
      return [key ? aliased.get(key) : preferred];
    }
    if (preferred && namesakes.includes(preferred)) return [preferred];
    const open = namesakes.filter(({ closed }) => !closed);
    return open.length > 0 ? open : namesakes.slice(0, 1);
  }

  const placed = people.flatMap((person) => {
    if (person.role !== 'apprentice') return { ...person, cohortId: null };
    const [cohort, rival] = candidatesFor(person);
    if (!rival) return cohort ? { ...person, cohort: cohort.name, cohortId: cohort.id } : person;
    problems.push(importProblem('ambiguous_cohort', person.line, { value: person.cohort }));
    return [];
  });

  for (const [key, { name }] of missing) {
    if (key && !aliased.has(key)) problems.push(importProblem('unknown_cohort', undefined, { value: name }));
  }
  const { length: total } = placed.filter(
    ({ cohort, company, tutors, referents }) => !cohort && (company || tutors[0] || referents[0]),
  );
  if (total > 0) problems.push(importProblem('no_cohort', undefined, { total }));
  return { placed, missingCohorts: [...missing.values()] };
}
