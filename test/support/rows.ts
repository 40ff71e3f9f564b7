/** Every row of every table as text, the job queue included: what a backup would hold. */
export async function allRows({ services: { pool } }) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const selects = tables.map(({ name }) => `select '${name} ' || to_jsonb(t)::text as row from ${name} as t`);
  return (await pool.query(selects.join(' union all '))).rows.map(({ row }) => row);
}
