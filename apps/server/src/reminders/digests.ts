import { isDigestTime } from '@tenon/domain';
import { anyOf } from '../db/columns';
import { dayScope, type DayScope } from '../monitoring/scope';
import type { Services } from '../services';
import { queueReminders } from './queue';
import { findWaiting, keyOf, noticesAbout, type AddressedNotice } from './waiting';

async function findNews(scope: DayScope, cohortId: string): Promise<AddressedNotice[]> {
  const waiting = await findWaiting(scope, { cohortId });
  // A mail still queued from an earlier day will be dropped, so what it held is still news.
  const told = await scope.db
    .selectFrom('reminderNotices')
    .innerJoin('mails', 'aboutId', 'reminderId')
    .select(['userId', 'activityId', 'reason', 'occasion'])
    .where('activityId', '=', anyOf(waiting.map(({ id }) => id)))
    .where('state', '<>', 'queued')
    .execute();
  const toldKeys = new Set(told.map(keyOf));
  return waiting
    .flatMap((activity) => noticesAbout(scope, activity))
    .filter((notice) => !toldKeys.has(keyOf(notice)));
}

/** Reads a cohort at a time, so that a large organization neither fills the memory nor holds up requests. */
async function queueNews(services: Services, orgId: string): Promise<void> {
  const scope = await dayScope(services, orgId);
  const cohorts = await scope.db
    .selectFrom('cohorts')
    .select('id')
    .where((row) => row.and({ orgId, closed: false }))
    .execute();
  const news: AddressedNotice[][] = [];
  for (const { id } of cohorts) news.push(await findNews(scope, id));
  await queueReminders(scope, news.flat(), { at: services.now(), requestedBy: null });
}

/** The hourly job: digests for the organizations where it is morning. Running it again sends nothing twice. */
export async function queueDigests(services: Services): Promise<void> {
  const organizations = await services.db.selectFrom('organizations').select(['id', 'timeZone']).execute();
  for (const { id: orgId, timeZone } of organizations) {
    if (!isDigestTime(timeZone, services.now())) continue;
    await queueNews(services, orgId).catch((err: Error) =>
      services.log.error({ err, orgId }, 'An organization’s digests were not queued'),
    );
  }
}
