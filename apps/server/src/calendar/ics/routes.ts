import { calendarChoicesSchema, calendarPreviewSchema, limits, type CalendarPreview } from '@tenon/domain';
import { z } from 'zod';
import { admins } from '../../auth/access';
import type { Api } from '../../http/api';
import { readUpload } from '../../http/upload';
import type { Services } from '../../services';
import { editCalendar } from '../edit';
import type { ImportPlan } from './plan';

const consumes = ['multipart/form-data'];

export function calendarImportRoutes(api: Api, { heavyWork, writeSynced }: Services): void {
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
    async (request) => {
      const upload = await readUpload(request, calendarChoicesSchema, limits.importBytes);
      const json = await heavyWork.preview(request, { kind: 'calendar', ...upload });
      return JSON.parse(json.toString()) as CalendarPreview;
    },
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
        calendarChoicesSchema.required({ cohortId: true }),
        limits.importBytes,
      );
      const json = await heavyWork.preview(request, { kind: 'calendarImport', ...upload });
      const { edit, ...result } = JSON.parse(json.toString()) as ImportPlan;
      await writeSynced(orgId, (write) => editCalendar(write, upload.fields.cohortId, edit));
      return result;
    },
  );
}
