import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { connectDatabase, type Db } from './db/connect';
import { createHeavyWork, type HeavyWork } from './heavyWork/heavyWork';
import { createNudges, type Nudges } from './live/nudges';
import type { Settings } from './settings';
import { createSyncedWriter, type WriteSynced } from './sync/writeSynced';

/** What every route and job works with. */
export interface Services {
  settings: Settings;
  log: FastifyBaseLogger;
  pool: pg.Pool;
  db: Db;
  nudges: Nudges;
  heavyWork: HeavyWork;
  writeSynced: WriteSynced;
  now(): Date;
}

export function createServices(settings: Settings, log: FastifyBaseLogger, now: () => Date): Services {
  const { pool, db } = connectDatabase(settings.DATABASE_URL, log);
  const nudges = createNudges(pool, settings.DATABASE_URL, log);
  const heavyWork = createHeavyWork(settings.DATABASE_URL, log);
  return { settings, log, pool, db, nudges, heavyWork, writeSynced: createSyncedWriter(db, nudges), now };
}

export async function closeServices({ nudges, heavyWork, pool }: Services): Promise<void> {
  await heavyWork.close();
  await nudges.close();
  await pool.end();
}
