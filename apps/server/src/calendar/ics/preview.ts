import { trainingOf, type CalendarChoices, type CalendarPreview } from '@tenon/domain';
import { findOwned, type OrgScope } from '../../db/owned';
import { readOrganization } from '../../organizations/read';
import { readCalendarFile } from './read';

export async function previewCalendar(
  scope: OrgScope,
  content: Buffer,
  { cohortId, language }: CalendarChoices,
): Promise<CalendarPreview> {
  const organization = await readOrganization(scope);
  const training = cohortId ? trainingOf(await findOwned(scope, 'cohorts', cohortId)) : undefined;
  return readCalendarFile(
    content,
    { timeZone: organization.timeZone, training },
    language ?? organization.language,
  );
}
