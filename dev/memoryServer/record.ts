import { currentBlocks, dayIn, isRecordAvailable, latestRatingsBySkill, type User } from '@tenon/domain';
import { Refusal } from '../../apps/server/src/http/refusal';
import { drawRecord } from '../../apps/server/src/records/pdf/drawRecord';
import type { Booklets } from './booklets';

export function recordOf(booklets: Booklets, user: User): Promise<Buffer> {
  if (user.role !== 'apprentice') throw new Refusal('forbidden', 'Only apprentices have a record.');
  const { organization, cohorts, frameworks, users } = booklets.setup;
  const [enrollment] = booklets.enrollmentsOf(user.id);
  const cohort = cohorts.find(({ id }) => id === enrollment?.cohortId);
  const issuedOn = dayIn(organization.timeZone, new Date());
  if (!enrollment || !cohort || !isRecordAvailable(enrollment, cohort, issuedOn)) {
    throw new Refusal('record_not_ready', 'The training has not ended.');
  }
  const framework = frameworks.find(({ id }) => id === cohort.frameworkId);
  const { activities = [], ratings = [] } = booklets.pull(user, '');
  const inBooklet = ({ enrollmentId }: { enrollmentId: string }): boolean => enrollmentId === enrollment.id;
  return drawRecord(
    {
      organization,
      issuedOn,
      training: { ...cohort, ...enrollment },
      people: new Map(users.map((person) => [person.id, person])),
      frameworkTitle: framework?.title ?? '',
      blocks: currentBlocks(framework),
      otherBlocks: [],
      latest: latestRatingsBySkill(ratings.filter(inBooklet)),
      activities: activities
        .filter(inBooklet)
        .map((activity) => ({ ...booklets.templateOf(activity), ...activity })),
    },
    user.language,
  );
}
