import { randomUUID } from 'node:crypto';
import {
  canReadAnswers,
  changesRequestSchema,
  checkChanges,
  credentialsSchema,
  idParamsSchema,
  idSchema,
  limits,
  redemptionSchema,
  tokensSchema,
  type BookletRole,
  type User,
} from '@tenon/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { cleanPhoto } from '../../apps/server/src/files/photo';
import type { Api } from '../../apps/server/src/http/api';
import { Refusal } from '../../apps/server/src/http/refusal';
import { readUpload } from '../../apps/server/src/http/upload';
import type { Accounts } from './accounts';
import type { Booklets } from './booklets';
import { recordOf } from './record';
import type { Switches } from './server';

export function registerRoutes(api: Api, accounts: Accounts, booklets: Booklets, switches: Switches): void {
  const sessionOf = ({ headers }: FastifyRequest) =>
    accounts.sessionOf('access', headers.authorization?.replace('Bearer ', '') ?? '');

  function checkReadable(user: User, activityId = ''): void {
    const activity = booklets.activities.get(activityId);
    if (
      activity &&
      booklets.isMember(user.id, activity.enrollmentId) &&
      canReadAnswers(user.role, booklets.templateOf(activity))
    )
      return;
    throw new Refusal('not_found', 'There is no such activity.');
  }

  api.post('/auth/redeem', { schema: { body: redemptionSchema } }, ({ body }) =>
    accounts.redeem(body.email, body.code, body.password),
  );
  api.post('/auth/login', { schema: { body: credentialsSchema } }, ({ body }) =>
    accounts.login(body.email, body.password),
  );
  api.post('/auth/refresh', { schema: { body: tokensSchema.pick({ refreshToken: true }) } }, ({ body }) =>
    accounts.refresh(body.refreshToken),
  );

  api.get('/sync', { schema: { querystring: z.object({ since: z.string().default('') }) } }, (request) =>
    booklets.pull(sessionOf(request).user, request.query.since),
  );

  api.post('/changes', { schema: { body: changesRequestSchema } }, (request) => {
    const { user, id } = sessionOf(request);
    const { body } = request;
    const reason = switches.rejectWith;
    if (reason)
      return { results: body.changes.map(({ clientId }) => ({ clientId, status: 'rejected', reason })) };
    const author = { userId: user.id, role: user.role as BookletRole, deviceId: body.deviceId ?? id };
    return { results: booklets.push(author, checkChanges(body)) };
  });

  api.post('/files', async (request) => {
    const { user } = sessionOf(request);
    const { fields, content } = await readUpload(
      request,
      z.object({ id: idSchema, activityId: idSchema }),
      limits.photoBytes,
    );
    checkReadable(user, fields.activityId);
    const photo = { activityId: fields.activityId, content: await cleanPhoto(content) };
    if (!booklets.photos.has(fields.id)) booklets.photos.set(fields.id, photo);
    return { fileId: fields.id };
  });

  api.get('/files/:id', { schema: { params: idParamsSchema } }, (request, reply) => {
    const photo = booklets.photos.get(request.params.id);
    checkReadable(sessionOf(request).user, photo?.activityId);
    return reply.type('image/jpeg').send(photo?.content);
  });

  api.post('/record', async (request) => {
    await recordOf(booklets, sessionOf(request).user);
    return { url: `${api.listeningOrigin}/record` };
  });
  api.get('/record', async (request, reply) => {
    const pdf = await recordOf(booklets, sessionOf(request).user);
    return reply.type('application/pdf').send(pdf);
  });

  api.post('/deletion-requests', (request) => {
    const userId = sessionOf(request).user.id;
    const earlier = booklets.deletionRequests.find((filed) => filed.userId === userId);
    if (earlier) return earlier;
    const filed = {
      id: randomUUID(),
      userId,
      requestedAt: new Date().toISOString(),
      state: 'pending',
      reason: null,
      decidedAt: null,
    } as const;
    booklets.deletionRequests.push(filed);
    booklets.markChanged(filed);
    return filed;
  });
}
