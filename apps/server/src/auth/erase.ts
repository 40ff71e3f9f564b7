import type { User } from '@tenon/domain';
import { revokeFeedLink } from '../calendar/feed/links';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import { endSessions, isLapsed } from './sessions';
import { clearThrottle } from './throttle';

/** Ends a user's sign-ins and calendar link, and erases their codes, mail and counted attempts. */
export async function eraseSignInData(
  { settings }: Services,
  db: Db,
  { id, email }: Pick<User, 'id' | 'email'>,
): Promise<void> {
  await endSessions(db, id);
  await revokeFeedLink(db, id);
  await db.deleteFrom('codes').where('userId', '=', id).execute();
  await db.deleteFrom('mails').where('userId', '=', id).execute();
  await clearThrottle(settings, db, email);
}

export async function pruneSignInData({ db, now }: Services): Promise<void> {
  await db.deleteFrom('sessions').where(isLapsed(now())).execute();
  await db.deleteFrom('throttles').where('expire', '<', now().getTime()).execute();
}
