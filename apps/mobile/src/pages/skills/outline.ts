import { matchesSearch, type Skill, type SkillBlock } from '@tenon/domain';

/** The list is flat, so that only the lines on screen are drawn, however long a block is. */
export type Line =
  | { key: string; block: SkillBlock; number: number; open: boolean }
  | { key: string; skill: Skill; last: boolean };

interface Narrowing {
  search: string;
  wanted(skill: Skill): boolean;
  isOpen(block: SkillBlock, index: number): boolean;
}

/** Each block that has a skill to show, followed by those skills if it is open. */
export function outlineOf(blocks: SkillBlock[], { search, wanted, isOpen }: Narrowing): Line[] {
  return blocks.flatMap((block, index): Line[] => {
    const shown = block.skills.filter(
      (skill) => wanted(skill) && (!search || matchesSearch(`${block.title} ${skill.label}`, search)),
    );
    if (shown.length === 0) return [];
    const open = isOpen(block, index);
    const skills = open ? shown.map((skill) => ({ key: skill.id, skill, last: skill === shown.at(-1) })) : [];
    return [{ key: block.id, block, number: index + 1, open }, ...skills];
  });
}
