import { frameworkSchema, skillBlockSchema, skillSchema, type AdminFramework } from '@tenon/domain';
import { sql } from 'kysely';
import { selectList } from '../db/columns';
import type { OrgScope } from '../db/owned';
import { Refusal } from '../http/refusal';

function inOrder(query: string): string {
  return `(select coalesce(json_agg(r order by r."order"), '[]') from (${query}) as r)`;
}

const skills = `select ${selectList('skills', skillSchema)} from skills where block_id = skill_blocks.id`;
const blocks = `
  select ${selectList('skill_blocks', skillBlockSchema.omit({ skills: true }))}, ${inOrder(skills)} as skills
  from skill_blocks where framework_id = frameworks.id`;

/** Selects a row of `frameworks` whole, with its blocks and their skills. */
export const frameworkSelectList: string = `${selectList('frameworks', frameworkSchema.omit({ blocks: true }))}, ${inOrder(blocks)} as blocks`;

export async function readFramework({ db, orgId }: OrgScope, id: string): Promise<AdminFramework> {
  const { rows } = await sql<AdminFramework>`
    select ${sql.raw(frameworkSelectList)}, stamp as rev from frameworks where id = ${id} and org_id = ${orgId}
  `.execute(db);
  if (!rows[0]) throw new Refusal('not_found', 'There is no such framework.');
  return rows[0];
}
