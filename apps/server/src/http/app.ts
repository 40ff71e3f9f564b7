import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { limits } from '@tenon/domain';
import fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { guardRoutes } from '../auth/guard';
import { registerRoutes } from '../routes';
import type { Services } from '../services';
import type { Api } from './api';
import { serveConsole } from './console';
import { answerError } from './errors';
import { describeApi } from './openapi';
import { Refusal } from './refusal';
import { addSecurityHeaders } from './securityHeaders';

export async function createHttpApp(services: Services): Promise<Api> {
  const api = fastify({
    loggerInstance: services.log,
    // Addresses can hold secrets and phones poll all day, so only failures are logged.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: limits.changesRequestBytes,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError).setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });

  api.addHook('onRequest', addSecurityHeaders);
  // Any origin may call with a bearer token. Credentials are not allowed, so none can use the console's cookie.
  await api.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7_200 });
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 4_096,
    syncThreshold: 256 * 1_024,
    globalDecompression: false,
    brotliOptions: { chunkSize: 256 * 1_024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
  });
  await api.register(cookie);
  await api.register(multipart);
  await api.register(websocket, { options: { maxPayload: 4_096 } });
  api.addHook('onRequest', ({ headers }, reply, done) => {
    // Many clients name a content type on every POST, and Fastify would refuse the empty body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    reply.header('cache-control', 'no-store');
    done();
  });

  // So that a request with no body is told which fields it lacks.
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });

  // A connection that is busy when the server stops would otherwise stay open after its answer, and hold up the stop.
  api.addHook('preClose', async () => void (api.server.keepAliveTimeout = 1));

  guardRoutes(api, services);
  await describeApi(api);
  await serveConsole(api);
  registerRoutes(api, services);
  return api;
}
