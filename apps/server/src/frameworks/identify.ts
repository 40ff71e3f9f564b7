import { randomUUID } from 'node:crypto';

/**
 * Gives each row the id of the stored one that it stands for: the one it names, or else one with the same key, so
 * that sending a framework again keeps its ratings. Keys are tried in turn, the closest likeness first.
 * An unknown id, or one given twice, never takes over a row.
 */
export function identify<Row extends { id?: string }, Stored extends { id: string; archived: boolean }>(
  rows: Row[],
  stored: Stored[],
  ...keys: ((row: Row | Stored) => string)[]
): (Row & { id: string })[] {
  const unclaimed = new Map(stored.map((row) => [row.id, row]));
  const claim = (id = ''): string | undefined => (unclaimed.delete(id) ? id : undefined);
  let ids = rows.map(({ id }) => claim(id));

  for (const keyOf of keys) {
    const idsByKey = new Map<string, string[]>();
    for (const row of unclaimed.values()) {
      const others = idsByKey.get(keyOf(row)) ?? [];
      idsByKey.set(keyOf(row), row.archived ? [...others, row.id] : [row.id, ...others]);
    }
    ids = rows.map((row, index) => ids[index] ?? claim(idsByKey.get(keyOf(row))?.shift()));
  }
  return rows.map((row, index) => ({ ...row, id: ids[index] ?? randomUUID() }));
}
