import { createHash, randomBytes } from 'node:crypto';
import type { CalendarFeed, User } from '@tenon/domain';
import type { Db } from '../../db/connect';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';

export type Subscriber = Pick<User, 'id' | 'role' | 'language'> & { organizationName: string };

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function readFeedLink(db: Db, userId: string): Promise<CalendarFeed> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { createdAt: feed?.createdAt ?? null };
}

/** A person has one link, so making another ends the last. */
export async function makeFeedLink({ db, settings, now }: Services, userId: string): Promise<CalendarFeed> {
  const token = randomBytes(24).toString('hex');
  const feed = { tokenHash: hashOf(token), createdAt: now().toISOString() };
  await db
    .insertInto('calendarFeeds')
    .values({ userId, ...feed })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
  return { createdAt: feed.createdAt, url: `${settings.PUBLIC_URL}/calendar-feed/${token}/tenon.ics` };
}

export async function revokeFeedLink(db: Db, userId: string): Promise<CalendarFeed> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  return { createdAt: null };
}

export async function findSubscriber(db: Db, token: string): Promise<Subscriber> {
  const subscriber = await db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['users.id', 'role', 'users.language', 'organizations.name as organizationName'])
    .where('tokenHash', '=', hashOf(token))
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!subscriber)
    throw new Refusal('not_found', 'This calendar link does not work. Make a new one in the app.');
  return subscriber;
}
