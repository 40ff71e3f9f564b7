import type { RemindRequest } from '@tenon/domain';
import { findOwned } from '../db/owned';
import type { DayScope } from '../monitoring/scope';
import { findWaiting, noticesAbout, type AddressedNotice } from './waiting';

/** What the Remind button says to whom. Unlike a digest, it repeats what people have already been told. */
export async function findRequested(
  scope: DayScope,
  { about, ...within }: RemindRequest,
): Promise<{ notices: AddressedNotice[]; unattended: number }> {
  if (within.cohortId) await findOwned(scope, 'cohorts', within.cohortId);
  if (within.enrollmentId) await findOwned(scope, 'enrollments', within.enrollmentId);
  if (within.distributionId) await findOwned(scope, 'distributions', within.distributionId);
  const waiting = await findWaiting(scope, {
    ...within,
    standings: about === 'late' ? ['late'] : ['late', 'submitted'],
  });
  const byActivity = waiting.map((activity) => noticesAbout(scope, activity));
  return { notices: byActivity.flat(), unattended: byActivity.filter(({ length }) => length === 0).length };
}
