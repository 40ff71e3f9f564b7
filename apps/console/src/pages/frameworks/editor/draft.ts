import { nanoid } from '@reduxjs/toolkit';
import { frameworkInputSchema, type Framework, type FrameworkInput } from '@tenon/domain';
import { z } from 'zod';
import { newLine, withoutBlankEnd, type Line } from '../../../components/lines/lines';

export interface BlockDraft {
  key: string;
  id?: string;
  title: string;
  skills: Line[];
}

export interface FrameworkDraft {
  title: string;
  blocks: BlockDraft[];
}

/** A block, or a skill in it, by position. */
export interface Spot {
  block: number;
  skill?: number;
}

export function newBlock(): BlockDraft {
  return { key: nanoid(), title: '', skills: [newLine()] };
}

export function draftOf(framework: Framework | undefined): FrameworkDraft {
  if (!framework) return { title: '', blocks: [newBlock()] };
  return {
    title: framework.title,
    blocks: framework.blocks.map(({ id, title, skills }) => ({
      key: id,
      id,
      title,
      skills: skills.map((skill) => ({ key: skill.id, id: skill.id, label: skill.label })),
    })),
  };
}

/** Without ids, so that saving makes new blocks and skills. */
export function copyOf({ blocks }: Framework, title: string): FrameworkDraft {
  return {
    title,
    blocks: blocks.map((block) => ({
      key: block.id,
      title: block.title,
      skills: block.skills.map(({ id, label }) => ({ key: id, label })),
    })),
  };
}

export const draftSchema: z.ZodType<FrameworkInput> = z.preprocess(
  ({ title, blocks }: FrameworkDraft) => ({
    title,
    blocks: blocks.map((block) => ({ ...block, skills: withoutBlankEnd(block.skills) })),
  }),
  frameworkInputSchema,
);

export function moveSkill(blocks: BlockDraft[], from: Required<Spot>, to: Required<Spot>): BlockDraft[] {
  const moved = blocks[from.block]!.skills[from.skill]!;
  return blocks.map((block, index) => {
    const others = withoutBlankEnd(block.skills.filter((skill) => skill !== moved));
    return { ...block, skills: index === to.block ? others.toSpliced(to.skill, 0, moved) : others };
  });
}

export function countSkills(blocks: BlockDraft[]): number {
  return blocks.flatMap(({ skills }) => skills).filter(({ label }) => label).length;
}

export function countRemovedSkills(loaded: FrameworkDraft, input: FrameworkInput): number {
  const kept = new Set(input.blocks.flatMap(({ skills }) => skills.map(({ id }) => id)));
  return loaded.blocks.flatMap(({ skills }) => skills).filter(({ id }) => id && !kept.has(id)).length;
}

/** Where a form's path such as `blocks.2.skills.14.label` points, if it is in a block. */
export function spotOfPath(path: string): Spot | undefined {
  const [, block, , skill] = path.split('.');
  return block ? { block: Number(block), skill: skill ? Number(skill) : undefined } : undefined;
}
