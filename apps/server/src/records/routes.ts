import { idParamsSchema, issuedRecordSchema, recordRequestSchema } from '@tenon/domain';
import { apprentices } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { readRecordContents } from './contents';
import { readOwnRecord, storeRecord } from './store';

export function recordRoutes(api: Api, services: Services): void {
  api.post(
    '/record',
    {
      config: apprentices,
      schema: {
        summary: 'Build my apprenticeship record, once the training has ended',
        body: recordRequestSchema.nullish(),
        response: { 200: issuedRecordSchema },
      },
    },
    async (request) => {
      const { caller, body } = request;
      const contents = await readRecordContents(services, caller, body?.enrollmentId);
      const language = body?.language ?? contents.people.get(caller.userId)!.language;
      const pdf = await services.heavyWork.drawRecord(request, { contents, language });
      const record = await storeRecord(services, contents, pdf);
      return { ...record, url: `${services.settings.PUBLIC_URL}/record/${record.id}` };
    },
  );

  api.get(
    '/record/:id',
    {
      config: apprentices,
      schema: { summary: 'My apprenticeship record, as a PDF', params: idParamsSchema },
    },
    async ({ caller, params }, reply) => {
      const pdf = await readOwnRecord(services.db, caller.userId, params.id);
      return reply.type('application/pdf').send(pdf);
    },
  );
}
