import type { Role } from '@tenon/domain';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Client } from './sessions';
import type { Throttle } from './throttle';

/** The app and the console sign people in by the same rules, each through an entrance of its own. */
export interface Entrance extends Services {
  throttle: Throttle;
  client: Client;
}

export function refuseWrongEntrance({ client }: Entrance, role: Role): void {
  if (client === 'console' && role !== 'admin') {
    throw new Refusal('forbidden', 'The console is for administrators. Use the phone app.');
  }
}
