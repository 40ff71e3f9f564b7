import {
  missingFrom,
  planAdditions,
  type CalendarChoices,
  type CalendarEditRequest,
  type CalendarPreview,
} from '@tenon/domain';
import type { OrgScope } from '../../db/owned';
import { checkHighlightCount } from '../limit';
import { readHighlights } from '../read';
import { previewCalendar } from './preview';

export type ImportChoices = CalendarChoices & { cohortId: string };

export interface ImportPlan extends CalendarPreview {
  added: number;
  edit: CalendarEditRequest;
}

/** The edit that adds a file to a cohort. It goes through every day of every row, so it is heavy work too. */
export async function planImport(
  scope: OrgScope,
  content: Buffer,
  choices: ImportChoices,
): Promise<ImportPlan> {
  const { rows, problems } = await previewCalendar(scope, content, choices);
  checkHighlightCount(rows.length);
  const { highlights, rev } = await readHighlights(scope, choices.cohortId);
  const added = rows.flatMap(missingFrom(highlights)).length;
  checkHighlightCount(added);
  return { rows, problems, added, edit: { ...planAdditions(highlights, rows), baseRev: rev } };
}
