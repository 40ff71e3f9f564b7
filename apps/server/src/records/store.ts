import { randomUUID } from 'node:crypto';
import type { RecordExport } from '@tenon/domain';
import { anyOf } from '../db/columns';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { RecordContents } from './contents';

/** Holds off any deletion of the people that a record names, and refuses if one was erased while it was drawn. */
async function holdNames(db: Db, { people }: RecordContents): Promise<void> {
  const namedIds = [...people].flatMap(([id, { deleted }]) => (deleted ? [] : id));
  const named = await db
    .selectFrom('users')
    .select('deleted')
    .where('id', '=', anyOf(namedIds))
    .forShare()
    .execute();
  if (named.some(({ deleted }) => deleted)) {
    throw new Refusal('unavailable', 'The booklet has just changed. Try again.', 1);
  }
}

/** Replaces the booklet's record. Its address stays the same, so an earlier request's address still works. */
export function storeRecord(
  { db, now }: Services,
  contents: RecordContents,
  pdf: Buffer,
): Promise<RecordExport> {
  const { id: enrollmentId, apprenticeId } = contents.training;
  const generatedAt = now().toISOString();
  return db.transaction().execute(async (trx) => {
    await holdNames(trx, contents);
    const file = await trx
      .insertInto('files')
      .values({ id: randomUUID(), enrollmentId, uploadedBy: apprenticeId, content: pdf })
      .onConflict((conflict) =>
        conflict
          .column('enrollmentId')
          .where('activityId', 'is', null)
          .doUpdateSet((row) => ({ content: row.ref('excluded.content') })),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return trx
      .insertInto('recordExports')
      .values({ enrollmentId, fileId: file.id, generatedAt })
      .onConflict((conflict) => conflict.column('fileId').doUpdateSet({ generatedAt }))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function readOwnRecord(db: Db, userId: string, id: string): Promise<Buffer> {
  const file = await db
    .selectFrom('recordExports')
    .innerJoin('files', 'files.id', 'fileId')
    .select('content')
    .where('recordExports.id', '=', id)
    .where('uploadedBy', '=', userId)
    .executeTakeFirst();
  if (!file) throw new Refusal('not_found', 'There is no such record.');
  return file.content;
}
