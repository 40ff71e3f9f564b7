import { compareRatings } from './entries';
import type { Activity } from './records/activities';
import type { BookletRole } from './records/people';
import type { Framework, Rating, SkillBlock } from './records/skills';

export const acquiredLevel = 3;

export interface Progress {
  done: number;
  total: number;
  /** Null when there is nothing to count, which shows as "—". */
  percent: number | null;
}

export function progressOf(done: number, total: number): Progress {
  return { done, total, percent: total === 0 ? null : Math.round((done * 100) / total) };
}

export function completionOf(activities: Pick<Activity, 'state' | 'withdrawn'>[]): Progress {
  const assigned = activities.filter(({ withdrawn }) => !withdrawn);
  return progressOf(assigned.filter(({ state }) => state === 'validated').length, assigned.length);
}

export type LatestRatings = Partial<Record<BookletRole, Rating>>;

/** For each rated skill, by its id, the latest rating from each role. */
export function latestRatingsBySkill(ratings: Iterable<Rating>): Map<string, LatestRatings> {
  const bySkill = new Map<string, LatestRatings>();
  for (const rating of ratings) {
    const latest = bySkill.get(rating.skillId) ?? {};
    const rival = latest[rating.raterRole];
    if (!rival || compareRatings(rating, rival) > 0) latest[rating.raterRole] = rating;
    bySkill.set(rating.skillId, latest);
  }
  return bySkill;
}

export function isAcquired(latest: LatestRatings | undefined): boolean {
  return [latest?.tutor, latest?.referent].some((rating) => rating && rating.level >= acquiredLevel);
}

/** The framework as it is shown and counted: without what was archived. */
export function currentBlocks(framework: Framework | null | undefined): SkillBlock[] {
  return (framework?.blocks ?? [])
    .filter(({ archived }) => !archived)
    .map((block) => ({ ...block, skills: block.skills.filter(({ archived }) => !archived) }));
}

export function skillProgressOf(blocks: SkillBlock[], latest: Map<string, LatestRatings>): Progress {
  const skills = blocks.flatMap((block) => block.skills);
  return progressOf(skills.filter(({ id }) => isAcquired(latest.get(id))).length, skills.length);
}
