import { randomUUID } from 'node:crypto';

/**
 * Gives each row the id of the stored one that it stands for: the one it names, or else one with its text, so
 * that sending a framework again keeps its ratings. An unknown id, or one given twice, never takes over a row.
 */
export function identify<Row extends { id?: string }, Stored extends { id: string; archived: boolean }>(
  rows: Row[],
  stored: Stored[],
  textOf: (row: Row | Stored) => string,
): (Row & { id: string })[] {
  const unclaimed = new Map(stored.map((row) => [row.id, row]));
  const namedIds = rows.map(({ id = '' }) => (unclaimed.delete(id) ? id : undefined));

  const idsByText = new Map<string, string[]>();
  for (const row of unclaimed.values()) {
    const others = idsByText.get(textOf(row)) ?? [];
    idsByText.set(textOf(row), row.archived ? [...others, row.id] : [row.id, ...others]);
  }
  return rows.map((row, index) => ({
    ...row,
    id: namedIds[index] ?? idsByText.get(textOf(row))?.shift() ?? randomUUID(),
  }));
}
