import { isDeepStrictEqual } from 'node:util';
import {
  templateSchema,
  type AdminTemplate,
  type Template,
  type TemplateEdit,
  type TemplateInput,
} from '@tenon/domain';
import { anyOf, jsonb } from '../db/columns';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import type { SyncedWrite } from '../sync/writeSynced';
import { readTemplate } from './read';

export async function createTemplate(write: SyncedWrite, input: TemplateInput): Promise<AdminTemplate> {
  const { id } = await write.db
    .insertInto('templates')
    .values({ orgId: write.orgId, version: 1, stamp: write.stamp })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addVersion(write, { ...input, id, orgId: write.orgId, version: 1 });
  // Phones get a version only once it is distributed.
  write.concerns([]);
  return readTemplate(write, id);
}

/** A change of content makes a new version. Archiving, or saving what is already there, does not. */
export async function editTemplate(
  write: SyncedWrite,
  id: string,
  { baseRev, archived, ...content }: TemplateEdit,
): Promise<AdminTemplate> {
  await findOwned(write, 'templates', id, baseRev);
  const current = templateSchema.parse(await readTemplate(write, id));
  const next = { ...current, ...content };
  if (!isDeepStrictEqual(next, current)) {
    next.version += 1;
    await addVersion(write, next);
  }
  await write.db
    .updateTable('templates')
    .set({ version: next.version, archived, stamp: write.stamp })
    .where('id', '=', id)
    .execute();
  write.concerns([]);
  return readTemplate(write, id);
}

async function addVersion({ db, orgId }: SyncedWrite, template: Template): Promise<void> {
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
}
