import { userInfo } from 'node:os';
import pg from 'pg';

/** The PostgreSQL server on which development and the tests make their own databases. */
const serverUrl = process.env.DEV_POSTGRES_URL ?? `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

export function databaseUrl(name: string): string {
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

async function onServer(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(serverUrl);
  await client.connect().catch(({ message }: Error) => {
    throw new Error(
      `PostgreSQL is missing (${message}): start it, or set DEV_POSTGRES_URL to a role that may create databases.`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await onServer('select from pg_database where datname = $1', [name])).rowCount === 1;
}

/** Creates a database, empty or as a copy of another, and returns its address. */
export async function createDatabase(name: string, copyOf = 'template0'): Promise<string> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(copyOf)} encoding 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
