import {
  dayIn,
  isRecordAvailable,
  latestRatingsBySkill,
  ratingSchema,
  type Activity,
  type Cohort,
  type Day,
  type Enrollment,
  type LatestRatings,
  type Organization,
  type Template,
  type User,
} from '@tenon/domain';
import type { Caller } from '../auth/access';
import { fieldsOf } from '../db/columns';
import type { Db } from '../db/connect';
import { Refusal } from '../http/refusal';
import { readOrganization } from '../organizations/read';
import type { Services } from '../services';
import { isItsVersion } from '../templates/versions';
import { readRecordedSkills, type RecordedSkills } from './skills';

type Training = Enrollment & Omit<Cohort, 'id'>;
export type RecordedActivity = Pick<
  Activity,
  'dueDate' | 'state' | 'withdrawn' | 'validatedBy' | 'validatedAt'
> &
  Pick<Template, 'title' | 'place'>;

/** All that an apprenticeship record says. */
export interface RecordContents extends RecordedSkills {
  organization: Organization;
  issuedOn: Day;
  training: Training;
  /** Everyone who ever belonged to the booklet, by id. */
  people: Map<string, Pick<User, 'displayName' | 'deleted' | 'language'>>;
  latest: Map<string, LatestRatings>;
  activities: RecordedActivity[];
}

async function findEndedTraining(db: Db, userId: string, today: Day, id?: string): Promise<Training> {
  const own = await db
    .selectFrom('enrollments')
    .innerJoin('cohorts', 'cohorts.id', 'cohortId')
    .selectAll('enrollments')
    .select(['name', 'startDate', 'endDate', 'closed', 'frameworkId'])
    .where('apprenticeId', '=', userId)
    .orderBy((row) => row.fn.coalesce('endedOn', 'endDate'), 'desc')
    .execute();
  const asked = id ? own.filter((training) => training.id === id) : own;
  if (id && asked.length === 0) throw new Refusal('not_found', 'There is no such enrollment.');
  const ended = asked.find((training) => isRecordAvailable(training, training, today));
  if (!ended) {
    throw new Refusal(
      'record_not_ready',
      'The record opens once the training has ended or its cohort is closed.',
    );
  }
  return ended;
}

function readActivities(db: Db, enrollmentId: string): Promise<RecordedActivity[]> {
  return db
    .selectFrom('activities')
    .innerJoin('templateVersions', (join) => join.on(isItsVersion))
    .select(['title', 'place', 'dueDate', 'state', 'withdrawn', 'validatedBy', 'validatedAt'])
    .where((row) => row.and({ enrollmentId, withdrawn: false }))
    .orderBy('validatedAt')
    .orderBy('dueDate')
    .execute();
}

/** Refuses a training that is still running, and one that is someone else's. */
export async function readRecordContents(
  { db, now }: Services,
  { userId, orgId }: Caller,
  enrollmentId?: string,
): Promise<RecordContents> {
  const organization = await readOrganization({ db, orgId });
  const issuedOn = dayIn(organization.timeZone, now());
  const training = await findEndedTraining(db, userId, issuedOn, enrollmentId);
  const [ratings, activities, people] = await Promise.all([
    db.selectFrom('ratings').select(fieldsOf(ratingSchema)).where('enrollmentId', '=', training.id).execute(),
    readActivities(db, training.id),
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'displayName', 'deleted', 'language'])
      .where('enrollmentId', '=', training.id)
      .execute(),
  ]);
  const latest = latestRatingsBySkill(ratings);
  return {
    organization,
    issuedOn,
    training,
    people: new Map(people.map((person) => [person.id, person])),
    ...(await readRecordedSkills({ db, orgId }, training.frameworkId, latest)),
    latest,
    activities,
  };
}
