import { randomUUID } from 'node:crypto';
import type { Framework, FrameworkInput } from '@tenon/domain';
import type { SyncedWrite } from '../sync/writeSynced';
import { readFramework } from './read';

export async function createFramework(
  write: SyncedWrite,
  input: FrameworkInput,
): Promise<Framework & { rev: number }> {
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

/** Makes these the framework's blocks and skills. Those left out are archived, as a phone may have rated them. */
async function saveBlocks(
  { db, orgId }: SyncedWrite,
  framework: Framework,
  inputs: FrameworkInput['blocks'],
): Promise<void> {
  const unclaimed = new Set(
    framework.blocks.flatMap((block) => [block, ...block.skills]).map(({ id }) => id),
  );
  // An id from anywhere else, or one given twice, makes a new row and never takes over an existing one.
  const claim = (id = ''): string => (unclaimed.delete(id) ? id : randomUUID());
  const shared = { orgId, frameworkId: framework.id, archived: false };
  const blocks = inputs.map(({ id, title }, order) => ({ ...shared, id: claim(id), title, order }));
  const skills = inputs.flatMap((block, index) =>
    block.skills.map(({ id, label }, order) => ({
      ...shared,
      id: claim(id),
      blockId: blocks[index]!.id,
      label,
      order,
    })),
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
