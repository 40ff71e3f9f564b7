import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from './database';
import { startInbox, type Inbox } from './inbox';
import { freePort } from './ports';

export interface Site {
  url: string;
  database: string;
  environment: Record<string, string>;
  inbox: Inbox;
  clear(): Promise<unknown>;
}

/** What a server needs around it: an empty database, an SMTP inbox, and the settings that name them. */
export async function prepareSite(overrides: Site['environment'] = {}): Promise<Site> {
  const database = `tenon_test_${randomBytes(6).toString('hex')}`;
  const [inbox, port] = await Promise.all([startInbox(), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: await createDatabase(database),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Tenon <tenon@example.org>',
    PUBLIC_URL: url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    ...overrides,
  };
  return {
    url,
    database,
    environment,
    inbox,
    clear: () => Promise.all([inbox.stop(), dropDatabase(database)]),
  };
}
