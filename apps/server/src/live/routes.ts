import { liveHeartbeatMs, liveRefusalCode, type LiveSignal } from '@tenon/domain';
import { anyone } from '../auth/access';
import { createIdentifier } from '../auth/callers';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { adminsOf, everyone } from './nudges';

/** A WebSocket whose first message is an access token, since a browser cannot give it a header. */
export function liveRoutes(api: Api, services: Services): void {
  const identify = createIdentifier(services);

  api.get('/live', { websocket: true, config: anyone, schema: { hide: true } }, (socket) => {
    const signal = (word: LiveSignal): void => socket.send(word);
    const refuse = (): void => socket.close(liveRefusalCode);
    let accessToken = '';

    // Checking the token at each beat ends the sockets of those who have signed out or been disabled.
    const heartbeat = setInterval(
      () => identify(accessToken).then(() => signal('alive'), refuse),
      liveHeartbeatMs,
    );
    socket.once('close', () => clearInterval(heartbeat));

    socket.once('message', (message: Buffer) => {
      accessToken = message.toString();
      identify(accessToken).then(({ userId, orgId, role }) => {
        if (socket.readyState !== socket.OPEN) return;
        const topics = [everyone, userId, role === 'admin' ? adminsOf(orgId) : orgId];
        socket.once(
          'close',
          services.nudges.subscribe(topics, () => signal('changed')),
        );
        // Something may have changed while the client was away.
        signal('changed');
      }, refuse);
    });
  });
}
