import { memberIdsOf, templateKey, type Removal, type SyncResponse } from '@tenon/domain';
import { emptyCache, type Cache } from './cache';

export type Records = Omit<SyncResponse, 'cursor' | 'more' | 'reset' | 'progress'>;

// Each of these returns the very list it was given when nothing changes, so it is neither stored nor drawn again.

function upsert<Item extends { id: string }>(
  held: Item[],
  arrived: Item[] = [],
  keyOf = (item: Item): string => item.id,
): Item[] {
  if (arrived.length === 0) return held;
  return [...new Map([...held, ...arrived].map((item) => [keyOf(item), item])).values()];
}

function keepOnly<Item>(held: Item[], wanted: (item: Item) => boolean): Item[] {
  return held.every(wanted) ? held : held.filter(wanted);
}

function upsertByBooklet<Item extends { id: string; enrollmentId: string }>(
  bookletIds: string[],
  held: Record<string, Item[]>,
  arrived: Item[] = [],
): Record<string, Item[]> {
  const arrivals = new Map(bookletIds.map((id): [string, Item[]] => [id, []]));
  for (const item of arrived) arrivals.get(item.enrollmentId)?.push(item);
  return Object.fromEntries(bookletIds.map((id) => [id, upsert(held[id] ?? [], arrivals.get(id))]));
}

export function absorbRecords(cache: Cache, records: Records): Cache {
  const removals = new Set(records.removed?.map(({ entity, id }) => entity + id));
  const stays = (entity: Removal['entity'], { id }: { id: string }): boolean => !removals.has(entity + id);
  const enrollments = keepOnly(upsert(cache.enrollments, records.enrollments), (item) =>
    stays('enrollment', item),
  );
  const bookletIds = enrollments.map(({ id }) => id);
  const activities = Object.entries(upsertByBooklet(bookletIds, cache.activities, records.activities)).map(
    ([id, list]) => [
      id,
      keepOnly(list, (item) => !item.withdrawn && (removals.size === 0 || stays('activity', item))),
    ],
  );
  return {
    ...cache,
    organization: records.organization ?? cache.organization,
    users: upsert(cache.users, records.users),
    cohorts: upsert(cache.cohorts, records.cohorts),
    enrollments,
    templates: upsert(cache.templates, records.templates, ({ id, version }) => templateKey(id, version)),
    frameworks: upsert(cache.frameworks, records.frameworks),
    highlights: keepOnly(upsert(cache.highlights, records.highlights), (item) => stays('highlight', item)),
    deletionRequests: upsert(cache.deletionRequests, records.deletionRequests),
    activities: Object.fromEntries(activities),
    ratings: upsertByBooklet(bookletIds, cache.ratings, records.ratings),
    messages: upsertByBooklet(bookletIds, cache.messages, records.messages),
  };
}

export function absorbPage(cache: Cache, page: SyncResponse, userId: string): Cache {
  // A pull from the start lists nothing as removed, so it replaces whatever was held.
  const base = page.reset || cache.cursor === '' ? emptyCache : cache;
  const absorbed = {
    ...absorbRecords(base, page),
    cursor: page.cursor,
    complete: base.complete || !page.more,
  };
  return page.more ? absorbed : withoutLeftovers(absorbed, userId);
}

/** Drops the cohorts and people that only a removed booklet referred to. */
function withoutLeftovers(cache: Cache, userId: string): Cache {
  const cohortIds = new Set(cache.enrollments.map(({ cohortId }) => cohortId));
  const memberIds = new Set([userId, ...cache.enrollments.flatMap(memberIdsOf)]);
  return {
    ...cache,
    cohorts: keepOnly(cache.cohorts, ({ id }) => cohortIds.has(id)),
    highlights: keepOnly(cache.highlights, ({ cohortId }) => cohortIds.has(cohortId)),
    users: keepOnly(cache.users, ({ id }) => memberIds.has(id) || hasWritten(cache, id)),
  };
}

function hasWritten({ enrollments, activities, ratings, messages }: Cache, userId: string): boolean {
  return enrollments.some(
    ({ id }) =>
      messages[id]?.some(({ authorId }) => authorId === userId) ||
      ratings[id]?.some(({ raterId }) => raterId === userId) ||
      activities[id]?.some(({ timeline, submittedBy, validatedBy }) =>
        [submittedBy, validatedBy, ...timeline.map((entry) => entry.userId)].includes(userId),
      ),
  );
}
