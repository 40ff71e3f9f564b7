import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { MailKind } from './writers';

/**
 * Queues mail in the caller's transaction, so that it goes out if and only if that commits. `aboutId` is
 * handed to the kind's writer. Mail that someone is waiting for at their screen is `awaited`, and goes first.
 */
export async function queueMails(
  db: Db,
  kind: MailKind,
  mails: { userId: string; aboutId: string }[],
  { awaited = false }: { awaited?: boolean } = {},
): Promise<void> {
  if (mails.length === 0) return;
  const userIds = mails.map(({ userId }) => userId);
  const aboutIds = mails.map(({ aboutId }) => aboutId);
  await sql`
    with queued as (
      insert into mails (user_id, about_id, kind, awaited)
      select *, ${kind}, ${awaited} from unnest(${userIds}::uuid[], ${aboutIds}::uuid[])
    )
    select from graphile_worker.add_job('sendMail')`.execute(db);
}
