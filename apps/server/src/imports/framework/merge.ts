import {
  limits,
  type FrameworkInput,
  type FrameworkLine,
  type ImportStatus,
  type Skill,
  type SkillBlock,
} from '@tenon/domain';
import { identify } from '../../frameworks/identify';
import { labelKey } from './outline';

type BlockInput = FrameworkInput['blocks'][number];

interface Held {
  block: SkillBlock;
  skill: Skill;
}

export interface Merge {
  /** For each row. */
  statuses: ImportStatus[];
  /** The framework's skills that no row names. */
  absent: FrameworkLine[];
  blocks: BlockInput[];
}

/** Finds each row's skill by its label: in the same block first, then among those that no other row has claimed. */
function matchSkills(rows: FrameworkLine[], held: Held[]): (Held | undefined)[] {
  const byId = new Map(held.map((one) => [one.skill.id, one]));
  return identify(
    rows.map(({ block, skill }) => ({ id: undefined, block, label: skill })),
    held.map(({ block, skill }) => ({ ...skill, block: block.title })),
    ({ block, label }) => `${labelKey(block)}\n${labelKey(label)}`,
    ({ label }) => labelKey(label),
  ).map(({ id }) => byId.get(id));
}

/** A file that adds to a framework leaves its order alone: what is new goes last. */
function inHeldOrder<Item extends { id?: string }>(items: Item[], held: { id: string }[] = []): Item[] {
  const places = new Map<string | undefined, number>(held.map(({ id }, index) => [id, index]));
  return items.toSorted(
    (one, other) => (places.get(one.id) ?? held.length) - (places.get(other.id) ?? held.length),
  );
}

/** Lays rows over a framework's blocks. A skill whose label matches keeps its id, and so its ratings. */
export function mergeRows(rows: FrameworkLine[], current: SkillBlock[], archiveAbsent: boolean): Merge {
  const held = current.flatMap((block) => block.skills.map((skill) => ({ block, skill })));
  const live = current.filter(({ archived }) => !archived);
  const heldBlocks = new Map([...current, ...live].map((block) => [labelKey(block.title), block]));
  const matches = matchSkills(rows, held);

  const blocks = new Map<string, BlockInput>();
  const statuses = rows.map(({ block: title, skill: label }, index): ImportStatus => {
    const [key, match] = [labelKey(title), matches[index]];
    const heldBlock = heldBlocks.get(key);
    const block = blocks.get(heldBlock?.id ?? key) ?? { id: heldBlock?.id, title, skills: [] };
    blocks.set(block.id ?? key, block);
    if (label) block.skills.push({ id: match?.skill.id, label });
    const found = label ? match?.skill : heldBlock;
    if (!found) return 'new';
    const inPlace = !match || (match.block === heldBlock && match.skill.label === label);
    return inPlace && !found.archived && heldBlock?.title === block.title ? 'unchanged' : 'changed';
  });

  const claimed = new Set(matches);
  const left = held.filter((one) => !claimed.has(one) && !one.skill.archived);
  const absent = left.map(({ block, skill }) => ({ block: block.title, skill: skill.label }));
  const emptyBlocks = live.filter(
    ({ id, skills }) => !blocks.has(id) && skills.every(({ archived }) => archived),
  );
  if (archiveAbsent || left.length + emptyBlocks.length === 0)
    return { statuses, absent, blocks: [...blocks.values()] };

  for (const { id, title } of [...emptyBlocks, ...left.map(({ block }) => block)]) {
    if (!blocks.has(id)) blocks.set(id, { id, title, skills: [] });
  }
  for (const { block, skill } of left)
    blocks.get(block.id)!.skills.push({ id: skill.id, label: skill.label });
  const merged = inHeldOrder([...blocks.values()], live).map((block) => ({
    ...block,
    skills: inHeldOrder(block.skills, live.find(({ id }) => id === block.id)?.skills),
  }));
  return { statuses, absent, blocks: merged };
}

export function isOverLimit(blocks: BlockInput[]): boolean {
  return Math.max(blocks.length, blocks.flatMap(({ skills }) => skills).length) > limits.skillsPerFramework;
}
