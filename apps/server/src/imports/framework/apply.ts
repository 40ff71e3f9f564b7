import { limits, type Framework, type FrameworkImport } from '@tenon/domain';
import { readFramework } from '../../frameworks/read';
import { createFramework, editFramework } from '../../frameworks/save';
import { Refusal } from '../../http/refusal';
import type { SyncedWrite } from '../../sync/writeSynced';
import { isOverLimit, mergeRows } from './merge';

export async function applyFramework(write: SyncedWrite, input: FrameworkImport): Promise<Framework> {
  const { rows, frameworkId, title, baseRev, archiveAbsent } = input;
  const current = frameworkId ? await readFramework(write, frameworkId) : undefined;
  const { blocks } = mergeRows(rows, current?.blocks ?? [], archiveAbsent);
  if (isOverLimit(blocks)) {
    throw new Refusal('too_large', `A framework holds at most ${limits.skillsPerFramework} skills.`);
  }
  return current
    ? editFramework(write, current.id, { title: title ?? current.title, blocks, baseRev })
    : createFramework(write, { title: title!, blocks });
}
