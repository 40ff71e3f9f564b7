import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** A free port below those that the system gives to outgoing connections, so that none takes it meanwhile. */
export function freePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(12_000, 32_000), 32_700) });
}
