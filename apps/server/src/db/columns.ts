import { sql, type RawBuilder } from 'kysely';

/** A record's fields, which are also its columns. Selecting these keeps every other column off the wire. */
export function fieldsOf<Shape extends object>(schema: { shape: Shape }): (keyof Shape & string)[] {
  return Object.keys(schema.shape) as (keyof Shape & string)[];
}

/** The same fields as a select list for hand-written SQL, with instants as JavaScript writes them. */
export function selectList(table: string, schema: { shape: object }): string {
  const expressions = fieldsOf(schema).map((field: string) => {
    const column = `${table}."${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
    const instant = `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    return `${field.endsWith('At') ? instant : column} as "${field}"`;
  });
  return expressions.join(', ');
}

/** The driver would send a JavaScript array as a PostgreSQL array. */
export function jsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** For `where(column, '=', anyOf(values))`, which unlike `in` takes any number of values, even none. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
