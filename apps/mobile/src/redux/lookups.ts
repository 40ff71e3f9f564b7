import { createSelector } from '@reduxjs/toolkit';
import { templateKey, type Author, type BookletRole, type User } from '@tenon/domain';
import type { AppState } from './store';

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export const selectUsersById = createSelector([(state: AppState) => state.cache.users], (users) =>
  byId(users),
);

export const selectEnrollmentsById = createSelector(
  [(state: AppState) => state.cache.enrollments],
  (enrollments) => byId(enrollments),
);

export const selectSkillsById = createSelector([(state: AppState) => state.cache.frameworks], (frameworks) =>
  byId(frameworks.flatMap(({ blocks }) => blocks).flatMap(({ skills }) => skills)),
);

export const selectTemplatesByKey = createSelector(
  [(state: AppState) => state.cache.templates],
  (templates) => new Map(templates.map((template) => [templateKey(template.id, template.version), template])),
);

/** The signed-in user, as the last sync had them. */
export function selectMe(state: AppState): User | null {
  const { session } = state;
  return session.status === 'signedIn' ? (selectUsersById(state).get(session.user.id) ?? session.user) : null;
}

export const selectAuthor = createSelector(
  [(state: AppState) => state.session, (state: AppState) => selectMe(state)?.role as BookletRole],
  (session, role): Author | null =>
    session.status === 'signedIn' ? { userId: session.user.id, role, deviceId: session.deviceId } : null,
);
