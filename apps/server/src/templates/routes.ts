import { templateInputSchema, templateSchema } from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { createTemplate } from './save';

export function templateRoutes(api: Api, { writeSynced }: Services): void {
  api.post(
    '/admin/templates',
    {
      config: admins,
      schema: { summary: 'Create a template', body: templateInputSchema, response: { 200: templateSchema } },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createTemplate(write, body)),
  );
}
