const inOrganization = 'org_id = $1';
const inBooklets = 'enrollment_id = any(array(select id from enrollments where org_id = $1))';

/** The tables that a run changes after its set-up, parents first, with the rows that are its own. */
const tables = Object.entries({
  sync_counters: inOrganization,
  sync_tags: inOrganization,
  enrollments: inOrganization,
  memberships: inBooklets,
  activities: inBooklets,
  activity_events: `activity_id = any(array(select id from activities where ${inBooklets}))`,
  ratings: inBooklets,
  messages: inBooklets,
  files: inBooklets,
  receipts: 'user_id = any(array(select id from users where org_id = $1))',
});

const readAll = `select ${tables.map(
  ([table, own]) => `(select coalesce(json_agg(${table}), '[]') from ${table} where ${own}) as ${table}`,
)}`;

/** One organization's rows, straight from the database. It serves as the truth, and as a backup. */
export async function readServerCopy({ server, orgId }) {
  const { rows } = await server.services.pool.query({ name: 'serverCopy', text: readAll, values: [orgId] });
  return rows[0];
}

/** Restores one organization, since other runs share the database. */
export async function restoreServerCopy({ server, orgId }, copy) {
  const { pool } = server.services;
  for (const [table, own] of tables.toReversed())
    await pool.query(`delete from ${table} where ${own}`, [orgId]);
  for (const [table] of tables) {
    const rows = JSON.stringify(copy[table]);
    await pool.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [
      rows,
    ]);
  }
}
