import { randomInt } from 'node:crypto';
import { codeAlphabet, codeLength, codeLifetimeHours, formatCode, type CodePurpose } from '@tenon/domain';
import { anyOf } from '../db/columns';
import type { Db } from '../db/connect';
import { queueMails } from '../mail/queue';
import type { Services } from '../services';
import type { SyncedWrite } from '../sync/writeSynced';
import { keyedHash, seal } from './secrets';

interface CodeOrder {
  purpose: CodePurpose;
  userIds: string[];
  inviterId: string | null;
}

function drawCode(): string {
  return Array.from({ length: codeLength }, () => codeAlphabet[randomInt(codeAlphabet.length)]).join('');
}

/** Replaces these users' codes and queues their mails. Returns the codes, in the users' order. */
export async function issueCodes(
  { settings, now }: Services,
  { db, concerns }: SyncedWrite,
  { purpose, userIds, inviterId }: CodeOrder,
): Promise<string[]> {
  concerns(userIds);
  if (userIds.length === 0) return [];
  await db
    .updateTable('codes')
    .set({ state: 'replaced', sealed: null })
    .where('userId', '=', anyOf(userIds))
    .where('purpose', '=', purpose)
    .where('state', '<>', 'replaced')
    .execute();

  const drawn = userIds.map((userId) => ({ userId, code: drawCode() }));
  const expiresAt = new Date(now().getTime() + codeLifetimeHours[purpose] * 3_600_000).toISOString();
  const issued = await db
    .insertInto('codes')
    .values(
      drawn.map(({ userId, code }) => ({
        userId,
        purpose,
        inviterId,
        expiresAt,
        hash: keyedHash(settings, 'code', code),
        sealed: seal(settings, code),
      })),
    )
    .returning(['userId', 'id as aboutId'])
    .execute();
  await queueMails(db, purpose, issued, { awaited: issued.length === 1 });
  return drawn.map(({ code }) => formatCode(code));
}

/** Returns how many codes were still open. */
export async function revokeCodes(db: Db, userIds: string[]): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('codes')
    .set({ state: 'revoked', sealed: null })
    .where('userId', '=', anyOf(userIds))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
