import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

const namesByText = new Map<string, string>();

export function preparedName(text: string): string | undefined {
  return namesByText.get(text);
}

/** A statement that each connection plans once. It is for the few that run at every sync. */
export function prepared<Row>(
  name: string,
  text: string,
): (db: Kysely<Tables>, ...values: unknown[]) => Promise<Row[]> {
  namesByText.set(text, name);
  return async (db, ...values) => (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
