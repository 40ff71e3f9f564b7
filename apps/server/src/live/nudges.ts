import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const channel = 'tenon_nudges';
const gatherMs = 50;
const reconnectMs = 1_000;
/** A notification holds under 8,000 bytes. */
const topicsPerNotification = 150;

/** A user's id, an organization's id (all its users), or one of these. */
export const everyone = 'everyone';
export function adminsOf(orgId: string): string {
  return `admins:${orgId}`;
}

/** Tells every server process who has something new to fetch. A nudge carries no data, and may be lost. */
export interface Nudges {
  send(topics: Iterable<string>): void;
  /** Returns the way to stop. */
  subscribe(topics: string[], onNudge: () => void): () => void;
  listen(): Promise<void>;
  close(): Promise<void>;
}

export function createNudges(pool: pg.Pool, databaseUrl: string, log: FastifyBaseLogger): Nudges {
  const subscribers = new EventEmitter().setMaxListeners(0);
  const gathered = new Set<string>();
  let sending: NodeJS.Timeout | undefined;
  let reconnecting: NodeJS.Timeout | undefined;
  let listener: pg.Client | undefined;

  async function flush(): Promise<void> {
    clearTimeout(sending);
    sending = undefined;
    const topics = [...gathered];
    gathered.clear();
    while (topics.length > 0) {
      await pool
        .query('select pg_notify($1, $2)', [channel, topics.splice(0, topicsPerNotification).join()])
        .catch((err: Error) => log.warn({ err }, 'A nudge was not sent'));
    }
  }

  async function listen(): Promise<void> {
    listener = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    listener.on('notification', ({ payload = '' }) =>
      payload.split(',').forEach((topic) => subscribers.emit(topic)),
    );
    listener.on('error', (err) => log.warn({ err }, 'Live updates lost their PostgreSQL connection'));
    listener.once('end', () => {
      // A failed attempt ends too, which schedules the next.
      reconnecting = setTimeout(() => listen().catch(() => undefined), reconnectMs);
    });
    await listener.connect();
    await listener.query(`listen ${channel}`);
    subscribers.emit(everyone);
  }

  return {
    listen,
    send(topics) {
      for (const topic of topics) gathered.add(topic);
      sending ??= setTimeout(flush, gatherMs);
    },
    subscribe(topics, onNudge) {
      topics.forEach((topic) => subscribers.on(topic, onNudge));
      return () => topics.forEach((topic) => subscribers.off(topic, onNudge));
    },
    async close() {
      await flush();
      await listener?.end();
      listener?.removeAllListeners('end');
      clearTimeout(reconnecting);
    },
  };
}
