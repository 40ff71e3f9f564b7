import { isAcquired, type Framework, type LatestRatings, type SkillBlock } from '@tenon/domain';
import { anyOf } from '../db/columns';
import type { OrgScope } from '../db/owned';
import { readFramework } from '../frameworks/read';

export interface RecordedSkills {
  frameworkTitle: string;
  blocks: SkillBlock[];
  /** What was acquired in other frameworks than the cohort's, which the total leaves out. */
  otherBlocks: SkillBlock[];
}

/** The skills of the cohort's framework, and every acquired one, whatever has become of it since. */
export async function readRecordedSkills(
  scope: OrgScope,
  frameworkId: string | null,
  latest: Map<string, LatestRatings>,
): Promise<RecordedSkills> {
  const rated = await scope.db
    .selectFrom('skills')
    .select('frameworkId as id')
    .distinct()
    .where('id', '=', anyOf([...latest.keys()]))
    .where('frameworkId', 'is distinct from', frameworkId)
    .orderBy('frameworkId')
    .execute();
  const others = await Promise.all(rated.map(({ id }) => readFramework(scope, id)));
  const own = frameworkId ? await readFramework(scope, frameworkId) : undefined;
  const blocksOf = (framework: Framework): SkillBlock[] =>
    framework.blocks.flatMap((block) => {
      const skills = block.skills.filter(
        ({ id, archived }) => isAcquired(latest.get(id)) || (framework === own && !archived),
      );
      const title = framework === own ? block.title : `${block.title} (${framework.title})`;
      return skills.length > 0 ? { ...block, title, skills } : [];
    });
  return {
    frameworkTitle: own?.title ?? '',
    blocks: own ? blocksOf(own) : [],
    otherBlocks: others.flatMap(blocksOf),
  };
}
