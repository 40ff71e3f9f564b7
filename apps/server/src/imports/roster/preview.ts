import { importProblem, type RosterChoices, type RosterField, type RosterPreview } from '@tenon/domain';
import type { OrgScope } from '../../db/owned';
import { inLineOrder } from '../table/eachLine';
import { readTable, type Table } from '../table/readTable';
import { placeInCohorts, readCohorts } from './cohorts';
import { nameFromAddress } from './contacts';
import { readDirectory } from './directory';
import { findMissingAddresses, gatherPeople, type ListedPerson } from './gather';
import { planRoster, type Plan } from './plan';
import { readRosterLines, type RosterLine } from './readLines';
import { rosterVocabulary } from './vocabulary';
import { roleOf } from './words';

/** An empty name on someone's own line is a mistake. Where the file has no place for it, it comes from the address. */
function withNames(
  plans: Plan<ListedPerson>[],
  lines: RosterLine[],
  table: Table<RosterField>,
): typeof plans {
  const hasNames = table.fields.some(
    (field) => field === 'name' || field === 'firstName' || field === 'lastName',
  );
  const mustBeNamed = new Set(hasNames ? lines.map(({ person }) => person?.email) : []);
  for (const { supervisors } of lines) for (const { email } of supervisors) mustBeNamed.delete(email);

  return plans.flatMap((plan) => {
    const { line, email, displayName } = plan.person;
    if (displayName) return plan;
    if (!plan.account && mustBeNamed.has(email)) {
      table.problems.push(importProblem('missing_name', line, { email }));
      return [];
    }
    const name = plan.account?.displayName ?? nameFromAddress(email);
    if (!plan.account) table.problems.push(importProblem('guessed_name', line, { email, name }));
    return { ...plan, person: { ...plan.person, displayName: name } };
  });
}

/** Reads a list of people and says what importing it would do. It writes nothing. */
export async function previewRoster(
  scope: OrgScope,
  content: Buffer,
  choices: RosterChoices,
): Promise<RosterPreview> {
  const table = await readTable(content, choices, rosterVocabulary);
  const { problems, description } = table;
  const sheetRole = roleOf(description.sheet);
  const defaultRole = choices.role ?? (sheetRole && sheetRole !== 'admin' ? sheetRole : 'apprentice');

  const lines = readRosterLines(table, defaultRole);
  await findMissingAddresses(scope, lines);
  const people = gatherPeople(lines, problems);
  const cohorts = await readCohorts(scope);
  const { placed, missingCohorts } = placeInCohorts(people, cohorts, choices, problems);
  const plans = planRoster(placed, await readDirectory(scope, placed), cohorts, problems);

  const rows = withNames(plans, lines, table).map(({ person, account, changes }) => {
    if (!account) return { ...person, status: 'new' as const, changes: [] };
    return { ...person, status: changes.length > 0 ? ('changed' as const) : ('unchanged' as const), changes };
  });
  return { rows, problems: inLineOrder(problems), table: description, defaultRole, missingCohorts };
}
