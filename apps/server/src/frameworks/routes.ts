import { frameworkInputSchema, frameworkSchema } from '@tenon/domain';
import { admins } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { createFramework } from './save';

export function frameworkRoutes(api: Api, { writeSynced }: Services): void {
  api.post(
    '/admin/frameworks',
    {
      config: admins,
      schema: {
        summary: 'Create a framework',
        body: frameworkInputSchema,
        response: { 200: frameworkSchema },
      },
    },
    ({ caller, body }) => writeSynced(caller.orgId, (write) => createFramework(write, body)),
  );
}
