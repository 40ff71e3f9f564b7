import { sql } from 'kysely';
import type { Services } from '../services';

/** Clears the photos that no answer ever named, and the tags that no signed-in phone can still hold. */
export async function pruneSyncData({ db, now }: Services): Promise<void> {
  await sql`
    delete from files
    where activity_id is not null and created_at < ${now()}::timestamptz - interval '30 days'
      and not exists (
        select from activity_events, jsonb_each_text(answers) as answer
        where activity_id = files.activity_id and answer.value = files.id::text
      )`.execute(db);
  // A cursor was its organization's latest when it was given out, so a tag's age counts from the next one.
  await sql`
    delete from sync_tags using sync_tags as next
    where next.org_id = sync_tags.org_id and next.value = sync_tags.value + 1
      and next.created_at < ${now()}::timestamptz - interval '200 days'`.execute(db);
}
