import {
  calendarChoicesSchema,
  calendarPreviewSchema,
  leftoversOf,
  limits,
  missingFrom,
  planAdditions,
  type CalendarChoices,
  type CalendarPreview,
} from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../../auth/access';
import type { Api } from '../../http/api';
import { readUpload, type Upload } from '../../http/upload';
import type { Services } from '../../services';
import { editCalendar } from '../edit';
import { readHighlights } from '../read';

const consumes = ['multipart/form-data'];

export function calendarImportRoutes(api: Api, { db, heavyWork, writeSynced }: Services): void {
  async function preview(orgId: string, upload: Upload<CalendarChoices>): Promise<CalendarPreview> {
    const json = await heavyWork.preview({ kind: 'calendar', orgId, ...upload });
    return JSON.parse(json.toString()) as CalendarPreview;
  }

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
      preview(request.caller.orgId, await readUpload(request, calendarChoicesSchema, limits.importBytes)),
  );

  api.post(
    '/admin/imports/calendar',
    {
      config: admins,
      schema: {
        summary: 'Add to a cohort the highlights of an .ics file that it does not have yet',
        description:
          'Takes `file` and `cohortId`, optionally `language` for the messages, and `update=true` to also remove what the file has moved or cancelled since an earlier import.',
        consumes,
        response: { 200: calendarPreviewSchema.extend({ added: z.int(), removed: z.int() }) },
      },
    },
    async (request) => {
      const { orgId } = request.caller;
      const upload = await readUpload(
        request,
        calendarChoicesSchema.required({ cohortId: true }).extend({ update: z.stringbool().optional() }),
        limits.importBytes,
      );
      const { cohortId, update } = upload.fields;
      const read = await preview(orgId, upload);
      const { highlights, rev } = await readHighlights({ db, orgId }, cohortId);
      const dropped = update ? leftoversOf(highlights, read.rows).filter(({ outdated }) => outdated) : [];
      const edit = planAdditions(highlights, read.rows, dropped);
      await writeSynced(orgId, (write) => editCalendar(write, cohortId, { ...edit, baseRev: rev }));
      return { ...read, added: read.rows.flatMap(missingFrom(highlights)).length, removed: dropped.length };
    },
  );
}
