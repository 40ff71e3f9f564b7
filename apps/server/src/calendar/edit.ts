import { randomUUID } from 'node:crypto';
import {
  contentKey,
  highlightSchema,
  spanProblemOf,
  spanProblems,
  type AdminHighlight,
  type CalendarEditRequest,
  type EditedCalendar,
  type Highlight,
  type HighlightEdit,
  type HighlightInput,
  type RhythmChoices,
} from '@tenon/domain';
import { findOpenCohort } from '../cohorts/save';
import { changesTo } from '../db/changes';
import { anyOf, jsonb } from '../db/columns';
import { findOwned } from '../db/owned';
import { Refusal } from '../http/refusal';
import { wakeBooklets } from '../live/wake';
import type { SyncedWrite } from '../sync/writeSynced';
import { checkHighlightCount } from './limit';
import { readHighlights } from './read';

/** Every change to a cohort's highlights goes through here, whole or not at all. Gives the edit that undoes it. */
export async function editCalendar(
  write: SyncedWrite,
  cohortId: string,
  { before, after, baseRev, rhythm }: CalendarEditRequest,
): Promise<EditedCalendar['undo']> {
  await findOpenCohort(write, cohortId);
  const { highlights, rev } = await readHighlights(write, cohortId);
  const expected = new Map(before.map((highlight) => [highlight.id, contentKey(highlight)]));
  const replaced = highlights.filter((highlight) => expected.get(highlight.id) === contentKey(highlight));
  if (replaced.length < expected.size || (baseRev ?? rev) !== rev) {
    throw new Refusal('edit_conflict', 'Someone else has changed this calendar since you loaded it.');
  }
  checkHighlightCount(highlights.length - replaced.length + after.length);

  await write.db
    .updateTable('highlights')
    .set({ removed: true, stamp: write.stamp })
    .where('id', '=', anyOf(replaced.map(({ id }) => id)))
    .execute();
  await checkReusedIds(
    write,
    cohortId,
    after.flatMap(({ id }) => id ?? []),
  );
  const saved = after.map((draft) =>
    highlightSchema.parse({ ...draft, id: draft.id ?? randomUUID(), cohortId }),
  );
  if (saved.length > 0) await store(write, saved);
  if (rhythm) await rememberRhythm(write, cohortId, rhythm);
  await wakeBooklets(write, { cohortId });
  return { before: saved, after: replaced };
}

/** An id may be given once, and only that of a highlight which this edit or an earlier one took out. */
async function checkReusedIds({ db }: SyncedWrite, cohortId: string, ids: string[]): Promise<void> {
  const free = await db
    .selectFrom('highlights')
    .select('id')
    .where('cohortId', '=', cohortId)
    .where('removed', '=', true)
    .where('id', '=', anyOf(ids))
    .execute();
  if (free.length < ids.length) {
    throw new Refusal(
      'edit_conflict',
      'Each id in “after” must be in “before”, or be that of a removed highlight.',
    );
  }
}

async function store({ db, orgId, stamp }: SyncedWrite, highlights: Highlight[]): Promise<void> {
  const columns = ['title', 'kind', 'start', 'end', 'weekdays', 'source', 'removed', 'stamp'] as const;
  await db
    .insertInto('highlights')
    .values(highlights.map((highlight) => ({ ...highlight, orgId, stamp })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]))),
    )
    .execute();
}

async function rememberRhythm({ db }: SyncedWrite, cohortId: string, rhythm: RhythmChoices): Promise<void> {
  await db
    .insertInto('cohortRhythms')
    .values({ cohortId, rhythm: jsonb(rhythm) })
    .onConflict((conflict) => conflict.column('cohortId').doUpdateSet({ rhythm: jsonb(rhythm) }))
    .execute();
}

export async function createHighlight(
  write: SyncedWrite,
  { cohortId, ...content }: HighlightInput,
): Promise<AdminHighlight> {
  const undo = await editCalendar(write, cohortId, { before: [], after: [{ ...content, source: 'manual' }] });
  return { ...undo.before[0]!, rev: write.stamp };
}

async function findHighlight(write: SyncedWrite, id: string, baseRev?: number): Promise<Highlight> {
  const highlight = await findOwned(write, 'highlights', id, baseRev);
  if (highlight.removed) throw new Refusal('not_found', 'This highlight has been removed.');
  return highlight;
}

export async function changeHighlight(
  write: SyncedWrite,
  id: string,
  { baseRev, ...edit }: HighlightEdit,
): Promise<AdminHighlight> {
  const held = await findHighlight(write, id, baseRev);
  const changed: Highlight = { ...held, ...changesTo(held, edit, ['cohortId']), source: 'manual' };
  const problem = spanProblemOf(changed);
  if (problem)
    throw new Refusal('invalid_request', `${spanProblems[problem].field}: ${spanProblems[problem].message}`);
  await editCalendar(write, held.cohortId, { before: [held], after: [changed] });
  return { ...changed, rev: write.stamp };
}

export async function removeHighlight(write: SyncedWrite, id: string): Promise<AdminHighlight> {
  const held = await findHighlight(write, id);
  await editCalendar(write, held.cohortId, { before: [held], after: [] });
  return { ...held, rev: write.stamp };
}
