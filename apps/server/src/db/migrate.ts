import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { jobLogger } from '../jobs/logger';
import type { Services } from '../services';
import { isDatabaseDown } from './errors';
import people from './migrations/001-people';
import signIn from './migrations/002-sign-in';
import content from './migrations/003-content';
import booklets from './migrations/004-booklets';
import calendar from './migrations/005-calendar';
import records from './migrations/006-records';
import reminders from './migrations/007-reminders';

const scripts: Record<string, string> = {
  '001-people': people,
  '002-sign-in': signIn,
  '003-content': content,
  '004-booklets': booklets,
  '005-calendar': calendar,
  '006-records': records,
  '007-reminders': reminders,
};

const migrationLock = 0x7e404;

type Database = Pick<Services, 'db' | 'pool' | 'log'>;

async function runScripts({ db, pool, log }: Database): Promise<void> {
  const { rows } = await pool.query('show server_encoding');
  if (rows[0].server_encoding !== 'UTF8') throw new Error('its encoding must be UTF8');
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [
      name,
      { up: async (trx: typeof db) => void (await sql.raw(script).execute(trx)) },
    ]),
  );
  await db.transaction().execute(async (holder) => {
    await sql`set local lock_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(holder);
    await sql`select pg_advisory_xact_lock(${migrationLock})`.execute(holder);
    await runMigrations({ pgPool: pool, logger: jobLogger(log) });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
}

/** Brings the database up to date. Servers that start together take turns. */
export function migrate(database: Database): Promise<void> {
  return runScripts(database).catch((cause: Error & { code?: string }) => {
    const trouble = isDatabaseDown(cause) ? 'PostgreSQL does not answer' : 'Tenon cannot use the database';
    throw new Error(`${trouble} at DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
}
