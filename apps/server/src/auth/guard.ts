import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { createIdentifier } from './callers';

/** Enforces each route's access rule before its body is read. A route with no rule stops the server. */
export function guardRoutes(api: Api, services: Services): void {
  const identify = createIdentifier(services);
  api.decorateRequest('caller');

  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it.`);
  });

  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === undefined || access === 'anyone') return;
    request.caller = await identify(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (!access.includes(request.caller.role)) {
      throw new Refusal('forbidden', `This is only for these roles: ${access.join(', ')}.`);
    }
  });
}
