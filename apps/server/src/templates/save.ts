import type { Template, TemplateInput } from '@tenon/domain';
import { anyOf, jsonb } from '../db/columns';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';

export async function createTemplate(write: SyncedWrite, input: TemplateInput): Promise<Template> {
  const { id } = await write.db
    .insertInto('templates')
    .values({ orgId: write.orgId, version: 1, stamp: write.stamp })
    .returning('id')
    .executeTakeFirstOrThrow();
  return addVersion(write, { ...input, id, orgId: write.orgId, version: 1 });
}

async function addVersion({ db, orgId, concerns }: SyncedWrite, template: Template): Promise<Template> {
  const skills = await db
    .selectFrom('skills')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '=', anyOf(template.skillIds))
    .execute();
  if (skills.length < template.skillIds.length)
    throw new Refusal('not_found', 'skillIds: there is no such skill.');
  await db
    .insertInto('templateVersions')
    .values({ ...template, questions: jsonb(template.questions) })
    .execute();
  // Phones get a version only once it is distributed.
  concerns([]);
  return template;
}
