import { setTimeout as sleep } from 'node:timers/promises';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { limits, type RejectionReason } from '@tenon/domain';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { answerError } from '../../apps/server/src/http/errors';
import { Accounts, type Invitation } from './accounts';
import { Booklets, type Setup } from './booklets';
import { registerRoutes } from './routes';

/** These can be changed while the server runs. */
export interface Switches {
  latencyMs: number;
  /** Cuts every connection. */
  offline: boolean;
  /** Rejects every change, for this reason. */
  rejectWith: RejectionReason | null;
}

export interface MemoryServer {
  url: string;
  switches: Switches;
  stop(): Promise<void>;
}

/** A stand-in for the routes that the phone's core job needs, on the real rules and with no database. */
export async function startMemoryServer(setup: Setup, invitations: Invitation[] = []): Promise<MemoryServer> {
  const switches: Switches = { latencyMs: 0, offline: false, rejectWith: null };
  const api = fastify({
    bodyLimit: limits.changesRequestBytes,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler).setErrorHandler(answerError);
  api.addHook('onRequest', async (request, reply) => {
    await sleep(switches.latencyMs);
    if (!switches.offline) return;
    reply.hijack();
    request.socket.destroy();
  });
  await api.register(cors).register(multipart);
  registerRoutes(api, new Accounts(setup.users, invitations), new Booklets(setup), switches);
  return { url: await api.listen({ host: '127.0.0.1', port: 0 }), switches, stop: () => api.close() };
}
