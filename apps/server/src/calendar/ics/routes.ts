import {
  calendarPreviewSchema,
  idSchema,
  languageSchema,
  limits,
  planAdditions,
  trainingOf,
  type CalendarPreview,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../../auth/access';
import { findOwned, type OrgScope } from '../../db/owned';
import type { Api } from '../../http/api';
import { readUpload, type Upload } from '../../http/upload';
import { readOrganization } from '../../organizations/read';
import type { Services } from '../../services';
import { editCalendar } from '../edit';
import { readHighlights } from '../read';
import { readCalendarFile } from './read';

const choicesSchema = z.object({ cohortId: idSchema.optional(), language: languageSchema.optional() });
const consumes = ['multipart/form-data'];

async function preview(
  scope: OrgScope,
  { fields, content }: Upload<z.infer<typeof choicesSchema>>,
): Promise<CalendarPreview> {
  const { timeZone, language } = await readOrganization(scope);
  const training = fields.cohortId
    ? trainingOf(await findOwned(scope, 'cohorts', fields.cohortId))
    : undefined;
  return readCalendarFile(content, { timeZone, training }, fields.language ?? language);
}

export function calendarImportRoutes(api: Api, { db, writeSynced }: Services): void {
  api.post(
    '/admin/imports/calendar/preview',
    {
      config: admins,
      schema: {
        summary: 'Read an .ics file as highlights, writing nothing',
        description:
          'Takes `file`, and optionally `cohortId` to keep to its dates and `language` for the messages.',
        consumes,
        response: { 200: calendarPreviewSchema },
      },
    },
    async (request) =>
      preview(
        { db, orgId: request.caller.orgId },
        await readUpload(request, choicesSchema, limits.importBytes),
      ),
  );

  api.post(
    '/admin/imports/calendar',
    {
      config: admins,
      schema: {
        summary: 'Add to a cohort the highlights of an .ics file that it does not have yet',
        description: 'Takes `file` and `cohortId`, and optionally `language` for the messages.',
        consumes,
        response: { 200: calendarPreviewSchema.extend({ added: z.int() }) },
      },
    },
    async (request) => {
      const { orgId } = request.caller;
      const upload = await readUpload(
        request,
        choicesSchema.required({ cohortId: true }),
        limits.importBytes,
      );
      const { cohortId } = upload.fields;
      const read = await preview({ db, orgId }, upload);
      const { highlights, rev } = await readHighlights({ db, orgId }, cohortId);
      const edit = planAdditions(highlights, read.rows);
      await writeSynced(orgId, (write) => editCalendar(write, cohortId, { ...edit, baseRev: rev }));
      return { ...read, added: edit.after.filter(({ source }) => source === 'import').length };
    },
  );
}
