import { dayIn, type Day } from '@tenon/domain';
import type { OrgScope } from '../db/owned';
import { readOrganization } from '../organizations/read';
import type { Services } from '../services';

/** An organization on its current day, which decides what is late and who has left. */
export interface DayScope extends OrgScope {
  timeZone: string;
  today: Day;
}

export async function dayScope({ db, now }: Pick<Services, 'db' | 'now'>, orgId: string): Promise<DayScope> {
  const { timeZone } = await readOrganization({ db, orgId });
  return { db, orgId, timeZone, today: dayIn(timeZone, now()) };
}
