import {
  currentBlocks,
  monitoredPersonSchema,
  ratingSchema,
  type ActivityReport,
  type BookletReport,
  type HistoryEvent,
  type HistoryQuery,
  type Page,
} from '@tenon/domain';
import { anyOf, fieldsOf } from '../db/columns';
import { pageOf } from '../db/lists';
import { findOwned, type OrgScope } from '../db/owned';
import { readFramework } from '../frameworks/read';
import { isItsVersion, loadTemplates } from '../templates/versions';
import { personIn } from './counting';
import type { DayScope } from './scope';

/** A booklet without its answers, which are read one activity at a time. */
export async function readBookletReport(scope: DayScope, enrollmentId: string): Promise<BookletReport> {
  const { db, today } = scope;
  const enrollment = await findOwned(scope, 'enrollments', enrollmentId);
  const cohort = await findOwned(scope, 'cohorts', enrollment.cohortId);
  const [members, activities, ratings, framework] = await Promise.all([
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(fieldsOf(monitoredPersonSchema))
      .where('enrollmentId', '=', enrollmentId)
      .execute(),
    db
      .selectFrom('activities')
      .innerJoin('templateVersions', (join) => join.on(isItsVersion))
      .select(['activities.id', 'dueDate', 'state', 'withdrawn', 'title', 'kind', 'place'])
      .where((row) => row.and({ enrollmentId, superseded: false }))
      .orderBy('dueDate')
      .orderBy('title')
      .orderBy('distributionId')
      .execute(),
    db
      .selectFrom('ratings')
      .select(fieldsOf(ratingSchema))
      .where('enrollmentId', '=', enrollmentId)
      .execute(),
    cohort.frameworkId === null ? null : readFramework(scope, cohort.frameworkId),
  ]);
  const people = Object.fromEntries(members.map((person) => [person.id, person]));
  return { today, enrollment, cohort, people, activities, ratings, blocks: currentBlocks(framework) };
}

export async function readActivityReport(scope: OrgScope, activityId: string): Promise<ActivityReport> {
  const activity = await findOwned(scope, 'activities', activityId);
  const template = (await loadTemplates(scope.db, [activity]))(activity);
  const { skillIds } = template;
  const skills = await scope.db
    .selectFrom('skills')
    .select(['id', 'label'])
    .where('id', '=', anyOf(skillIds))
    .execute();
  skills.sort((one, other) => skillIds.indexOf(one.id) - skillIds.indexOf(other.id));
  return { activity, template, skills };
}

/** Every action on a booklet or on one of its activities, the latest first. */
export async function readHistory(
  scope: OrgScope,
  enrollmentId: string,
  { activityId, ...paging }: HistoryQuery,
): Promise<Page<HistoryEvent>> {
  await findOwned(scope, 'enrollments', enrollmentId);
  const events = scope.db
    .selectFrom('activityEvents as event')
    .innerJoin('activities', 'activities.id', 'activityId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['activityId', 'event.rev', 'action', 'event.answers', 'comment', 'event.createdAt'])
    .select(['templateId', 'templateVersion', 'dueDate', personIn('users').as('author')])
    .where((row) => row.and({ enrollmentId, activityId }))
    .orderBy('event.createdAt', 'desc')
    .orderBy('activityId')
    .orderBy('event.rev', 'desc');
  const { items, total } = await pageOf(events, paging);
  const templateOf = await loadTemplates(scope.db, items);
  const described = items.map((event) => {
    const { title, questions } = templateOf(event);
    const changes = questions
      .filter(({ id }) => Object.hasOwn(event.answers, id))
      .map((question) => ({ question, answer: event.answers[question.id] ?? null }));
    return { ...event, title, changes };
  });
  return { items: described, total };
}
