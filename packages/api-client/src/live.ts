import { liveHeartbeatMs, liveRefusalCode, type LiveSignal } from '@tenon/domain';
import type { ApiClient } from './client';
import { retryDelayMs } from './retry';

/** Calls back whenever the server has something new, reconnecting for ever. Returns the way to stop. */
export function watchLive(api: ApiClient, onChanged: () => void): () => void {
  const url = `${api.http.defaults.baseURL}/live`.replace(/^http/, 'ws');
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function disconnect(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnectLater(): void {
    disconnect();
    timer = setTimeout(connect, retryDelayMs(++failures));
  }

  // A connection that a network has dropped in silence never reports that it closed.
  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnectLater, 2 * liveHeartbeatMs);
  }

  function connect(): void {
    const opened = (socket = new WebSocket(url));
    opened.onopen = () => {
      api
        .accessToken()
        .then((token) => opened.send(token))
        .catch(() => opened.close());
    };
    opened.onmessage = ({ data }: { data?: LiveSignal }) => {
      failures = 0;
      expectHeartbeat();
      if (data === 'changed') onChanged();
    };
    opened.onerror = () => opened.close();
    opened.onclose = ({ code }: { code?: number }) => {
      reconnectLater();
      // The token was refused. Fetching renews it in time for the next attempt, or ends the session.
      if (code === liveRefusalCode) onChanged();
    };
    expectHeartbeat();
  }

  connect();
  return disconnect;
}
