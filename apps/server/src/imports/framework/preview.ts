import { importProblem, limits, type FrameworkChoices, type FrameworkPreview } from '@tenon/domain';
import type { OrgScope } from '../../db/owned';
import { readFramework } from '../../frameworks/read';
import { readOrganization } from '../../organizations/read';
import { inLineOrder } from '../table/eachLine';
import { readTable } from '../table/readTable';
import { isOverLimit, mergeRows } from './merge';
import { readOutline } from './outline';
import { frameworkVocabulary } from './vocabulary';

/** Reads blocks and skills, and says what importing them would do. It writes nothing. */
export async function previewFramework(
  scope: OrgScope,
  content: Buffer,
  choices: FrameworkChoices,
): Promise<FrameworkPreview> {
  const current = choices.frameworkId ? await readFramework(scope, choices.frameworkId) : undefined;
  const table = await readTable(content, choices, frameworkVocabulary);
  const rows = readOutline(table, (await readOrganization(scope)).language);
  const { statuses, absent, blocks } = mergeRows(rows, current?.blocks ?? [], true);
  const fits = !isOverLimit(blocks);
  if (!fits)
    table.problems.push(importProblem('too_many_skills', undefined, { limit: limits.skillsPerFramework }));
  return {
    rows: fits ? rows.map((row, index) => ({ ...row, status: statuses[index]! })) : [],
    problems: inLineOrder(table.problems),
    table: table.description,
    title: table.title,
    absent,
    rev: current?.rev,
  };
}
