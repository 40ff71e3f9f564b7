import type { GridQuery, OverviewQuery } from '@tenon/domain';
import { findOwned } from '../../db/owned';
import { readDistributionFigures } from '../cohort';
import { readGrid } from '../grid';
import { readOverview } from '../overview';
import { nameCell, tallyCells, tallyHeader } from './cells';
import type { ExportScope, Sheet, Unpaged } from './sheet';

export async function overviewSheet(scope: ExportScope, query: Unpaged<OverviewQuery>): Promise<Sheet> {
  const { words } = scope;
  const { items } = await readOverview(scope, query);
  const header = [words.cohort, words.startDate, words.endDate, words.apprentices, words.tutorsToJoin];
  const rows = items.map(({ name, startDate, endDate, apprentices, tutorsToJoin, tally }) => [
    ...[name, startDate, endDate, apprentices, tutorsToJoin],
    ...tallyCells(tally),
  ]);
  return { name: words.monitoring, rows: [[...header, ...tallyHeader(words)], ...rows] };
}

export async function gridSheet(
  scope: ExportScope,
  cohortId: string,
  query: Unpaged<GridQuery>,
): Promise<Sheet> {
  const { words } = scope;
  const cohort = await findOwned(scope, 'cohorts', cohortId);
  const [distributions, { items }] = await Promise.all([
    readDistributionFigures(scope, cohortId),
    readGrid(scope, cohort, { ...query, page: 1, pageSize: Number.MAX_SAFE_INTEGER }),
  ]);
  const header = [
    ...[words.roles.apprentice, words.email, words.company, words.lastSync, words.skillProgress],
    ...tallyHeader(words),
    ...distributions.map(({ title, dueDate }) => `${title} (${dueDate})`),
  ];
  const rows = items.map(({ apprentice, email, company, lastSyncAt, skills, tally, cells }) => [
    ...[
      nameCell(apprentice, words),
      email,
      company,
      lastSyncAt && scope.timeCell(lastSyncAt),
      skills.percent,
    ],
    ...tallyCells(tally),
    ...distributions.map(({ id }) => (cells[id] ? words.standings[cells[id].standing] : null)),
  ]);
  return { name: `${words.monitoring} ${cohort.name}`, rows: [header, ...rows] };
}
