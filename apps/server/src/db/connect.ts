import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { preparedName } from './prepared';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const types = new pg.TypeOverrides();
// The driver would turn a day into local midnight, which is the day before in UTC for half the world.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(url: string, log: FastifyBaseLogger): { pool: pg.Pool; db: Db } {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    lock_timeout: 10_000,
    // Compiling a query takes PostgreSQL longer than any of ours takes to run.
    options: '-c jit=off',
    // A frozen server must not keep an organization's lock.
    idle_in_transaction_session_timeout: 60_000,
  });
  const report = (err: Error): void => log.warn({ err }, 'A PostgreSQL connection was lost');
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', report));

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ name: preparedName(text), text, values });
    return { query, release: client.release } as unknown as PostgresPoolClient;
  }

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db };
}
