import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  foldText,
  templateKey,
  type Activity,
  type Author,
  type Cohort,
  type Enrollment,
  type Framework,
  type Message,
  type Rating,
  type Template,
  type User,
} from '@tenon/domain';
import type { PendingChange } from '../sync/outbox/pendingChange';
import { overlayActivity, overlayMessages, overlayRatings } from '../sync/overlay';
import { selectAuthor, selectEnrollmentsById, selectTemplatesByKey, selectUsersById } from './lookups';
import type { AppState } from './store';

// What screens show: the server's copy with the queue laid over it. Each result is memoized on the very
// records and changes that it is made from, so a keystroke in one activity leaves every other as it was.

export interface Booklet {
  enrollment: Enrollment;
  apprentice: User;
  cohort: Cohort;
  framework: Framework | undefined;
}

export interface ActivityView {
  activity: Activity;
  template: Template;
  /** Its changes that the server does not have yet, rejected ones included. */
  pending: PendingChange[];
}

const none: never[] = [];

const bookletOf = weakMapMemoize(
  (enrollment: Enrollment, apprentice: User, cohort: Cohort, framework?: Framework): Booklet => ({
    enrollment,
    apprentice,
    cohort,
    framework,
  }),
);

const viewOf = weakMapMemoize(
  (held: Activity, template: Template, author: Author, ...pending: PendingChange[]): ActivityView => ({
    activity: overlayActivity(held, template, pending, author),
    template,
    pending,
  }),
);

const viewsOf = weakMapMemoize(
  (held: Activity[], templates: Map<string, Template>, author: Author, ...pending: PendingChange[]) =>
    held.flatMap((activity) => {
      const template = templates.get(templateKey(activity.templateId, activity.templateVersion));
      const own = pending.filter(({ recordId }) => recordId === activity.id);
      return template ? viewOf(activity, template, author, ...own) : [];
    }),
);

const ratingsOf = weakMapMemoize((held: Rating[], author: Author, ...pending: PendingChange[]) =>
  overlayRatings(held, pending, author),
);

const messagesOf = weakMapMemoize((held: Message[], author: Author, ...pending: PendingChange[]) =>
  overlayMessages(held, pending, author),
);

const sameList = weakMapMemoize((...booklets: Booklet[]) => booklets);

function pendingIn(
  { outbox }: AppState,
  enrollmentId: string,
  entity: PendingChange['entity'],
): PendingChange[] {
  return outbox.changes.filter(
    (change) => change.entity === entity && change.subject.enrollmentId === enrollmentId,
  );
}

export function selectBooklet(state: AppState, enrollmentId: string): Booklet | undefined {
  const enrollment = selectEnrollmentsById(state).get(enrollmentId);
  const apprentice = enrollment && selectUsersById(state).get(enrollment.apprenticeId);
  const cohort = state.cache.cohorts.find(({ id }) => id === enrollment?.cohortId);
  const framework = state.cache.frameworks.find(({ id }) => id === cohort?.frameworkId);
  return enrollment && apprentice && cohort && bookletOf(enrollment, apprentice, cohort, framework);
}

export function selectBooklets(state: AppState): Booklet[] {
  return sameList(...state.cache.enrollments.flatMap(({ id }) => selectBooklet(state, id) ?? []));
}

const byName = weakMapMemoize((booklets: Booklet[]) =>
  booklets
    .map((booklet) => ({ booklet, name: foldText(booklet.apprentice.displayName) }))
    .sort((one, other) => (one.name < other.name ? -1 : 1))
    .map(({ booklet }) => booklet),
);

export function selectBookletsByName(state: AppState): Booklet[] {
  return byName(selectBooklets(state));
}

export function selectActivityViews(state: AppState, enrollmentId: string): ActivityView[] {
  const author = selectAuthor(state);
  const held = state.cache.activities[enrollmentId] ?? none;
  return author
    ? viewsOf(held, selectTemplatesByKey(state), author, ...pendingIn(state, enrollmentId, 'activity'))
    : none;
}

const selectEnrollmentIdsByActivity = createSelector(
  [(state: AppState) => state.cache.activities],
  (activities) =>
    new Map(
      Object.values(activities).flatMap((list) => list.map(({ id, enrollmentId }) => [id, enrollmentId])),
    ),
);

export function selectActivityView(state: AppState, activityId: string): ActivityView | undefined {
  const enrollmentId = selectEnrollmentIdsByActivity(state).get(activityId) ?? '';
  return selectActivityViews(state, enrollmentId).find(({ activity }) => activity.id === activityId);
}

export function selectRatings(state: AppState, enrollmentId: string): Rating[] {
  const author = selectAuthor(state);
  const held = state.cache.ratings[enrollmentId] ?? none;
  return author ? ratingsOf(held, author, ...pendingIn(state, enrollmentId, 'rating')) : none;
}

export function selectMessages(state: AppState, enrollmentId: string): Message[] {
  const author = selectAuthor(state);
  const held = state.cache.messages[enrollmentId] ?? none;
  return author ? messagesOf(held, author, ...pendingIn(state, enrollmentId, 'message')) : none;
}
