import {
  changesRequestSchema,
  changesResponseSchema,
  checkChanges,
  syncResponseSchema,
  type BookletRole,
} from '@tenon/domain';
import { z } from 'zod';
import { bookletMembers } from '../auth/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { decodeCursor } from './cursor';
import { pull } from './pull';
import { createPusher } from './push';
import { sendPage } from './sendPage';

// These replies are selected field by field from their schemas, so checking them again would only cost time.
const serializerCompiler = (): typeof JSON.stringify => JSON.stringify;

export function syncRoutes(api: Api, services: Services): void {
  const push = createPusher(services);

  api.get(
    '/sync',
    {
      config: bookletMembers,
      serializerCompiler,
      schema: {
        summary: 'What has changed in your booklets since a cursor',
        querystring: z.object({ since: z.string().default('') }),
        response: { 200: syncResponseSchema },
      },
    },
    async ({ caller, query }, reply) => sendPage(reply, await pull(services, caller, query.since)),
  );

  api.post(
    '/changes',
    {
      config: bookletMembers,
      serializerCompiler,
      schema: {
        summary: 'Apply queued changes, in order',
        body: changesRequestSchema,
        response: { 200: changesResponseSchema },
      },
    },
    ({ caller, body }) => {
      const { userId, role, sessionId, orgId } = caller;
      const author = { userId, role: role as BookletRole, deviceId: body.deviceId ?? sessionId };
      const cursor = body.cursor ? decodeCursor(body.cursor) : undefined;
      return push(orgId, { author, changes: checkChanges(body), cursor, brief: body.brief });
    },
  );
}
