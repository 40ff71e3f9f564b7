import { randomUUID } from 'node:crypto';
import type { AdminFramework, Framework, FrameworkEdit, FrameworkInput } from '@tenon/domain';
import { findOwned } from '../db/owned';
import type { SyncedWrite } from '../sync/writeSynced';
import { identify } from './identify';
import { readFramework } from './read';

export async function createFramework(write: SyncedWrite, input: FrameworkInput): Promise<AdminFramework> {
  const { db, orgId, stamp } = write;
  const framework = { id: randomUUID(), orgId, title: input.title };
  await db
    .insertInto('frameworks')
    .values({ ...framework, stamp })
    .execute();
  await saveBlocks(write, { ...framework, blocks: [] }, input.blocks);
  write.concerns([]);
  return readFramework(write, framework.id);
}

export async function editFramework(
  write: SyncedWrite,
  id: string,
  { baseRev, title, blocks }: FrameworkEdit,
): Promise<AdminFramework> {
  await findOwned(write, 'frameworks', id, baseRev);
  await write.db.updateTable('frameworks').set({ title, stamp: write.stamp }).where('id', '=', id).execute();
  if (blocks) await saveBlocks(write, await readFramework(write, id), blocks);
  return readFramework(write, id);
}

/** Makes these the framework's blocks and skills. Those left out are archived, as a phone may have rated them. */
async function saveBlocks(
  { db, orgId }: SyncedWrite,
  framework: Framework,
  inputs: FrameworkInput['blocks'],
): Promise<void> {
  const shared = { orgId, frameworkId: framework.id, archived: false };
  const blocks = identify(
    inputs.map(({ id, title }, order) => ({ ...shared, id, title, order })),
    framework.blocks,
    ({ title }) => title,
  );
  const skills = identify(
    inputs.flatMap((block, index) =>
      block.skills.map(({ id, label }, order) => ({
        ...shared,
        id,
        blockId: blocks[index]!.id,
        label,
        order,
      })),
    ),
    framework.blocks.flatMap((block) => block.skills),
    ({ blockId, label }) => blockId + label,
    ({ label }) => label,
  );

  for (const table of ['skillBlocks', 'skills'] as const) {
    await db.updateTable(table).set({ archived: true }).where('frameworkId', '=', framework.id).execute();
  }
  if (blocks.length === 0) return;
  await db
    .insertInto('skillBlocks')
    .values(blocks)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        title: ref('excluded.title'),
        order: ref('excluded.order'),
        archived: false,
      })),
    )
    .execute();
  if (skills.length === 0) return;
  await db
    .insertInto('skills')
    .values(skills)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        blockId: ref('excluded.blockId'),
        label: ref('excluded.label'),
        order: ref('excluded.order'),
        archived: false,
      })),
    )
    .execute();
}
