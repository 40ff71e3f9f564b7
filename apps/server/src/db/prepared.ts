import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

const namesByText = new Map<string, string>();

export function preparedName(text: string): string | undefined {
  return namesByText.get(text);
}

/** A statement that each connection parses once, for the few that run at every sync. `$name` stands for a value. */
export function prepared<Row>(
  name: string,
  statement: string,
): (db: Kysely<Tables>, values: Record<string, unknown>) => Promise<Row[]> {
  const keys = [...new Set(statement.match(/(?<=\$)\w+/g))];
  const text = statement.replace(/(?<=\$)\w+/g, (key) => String(keys.indexOf(key) + 1));
  namesByText.set(text, name);
  return async (db, values) => {
    const parameters = keys.map((key) => values[key]);
    return (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
  };
}
