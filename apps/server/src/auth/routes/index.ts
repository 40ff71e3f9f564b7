import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { linkPageRoutes } from '../linkPage/routes';
import { createThrottle } from '../throttle';
import { accountRoutes } from './account';
import { appSessionRoutes } from './appSessions';
import { codeRoutes } from './codes';
import { consoleSessionRoutes } from './consoleSessions';

export function authRoutes(api: Api, services: Services): void {
  const entrance = { ...services, throttle: createThrottle(services), client: 'app' } as const;
  accountRoutes(api, entrance);
  appSessionRoutes(api, entrance);
  codeRoutes(api, entrance);
  consoleSessionRoutes(api, { ...entrance, client: 'console' });
  linkPageRoutes(api, services);
}
