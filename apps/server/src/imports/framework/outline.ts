import { foldText, importProblem, limits, type FrameworkField, type Language } from '@tenon/domain';
import type { Table } from '../table/readTable';
import { readList, type ListedSkill } from './readList';
import { readTree } from './readTree';

const onlyBlock: Record<Language, string> = { en: 'Skills', fr: 'Compétences' };

/** Labels match whatever their case, accents, spaces and final punctuation. */
export function labelKey(label: string): string {
  return foldText(label).replace(/ ?[.;,:]$/, '');
}

/** The file's skills, block by block, each once. */
export function readOutline(table: Table<FrameworkField>, language: Language): ListedSkill[] {
  const { fields, problems } = table;
  const report = (...problem: Parameters<typeof importProblem>): unknown =>
    problems.push(importProblem(...problem));
  if (!fields.includes('block') && !fields.includes('skill')) {
    if (table.lines.length > 0) report('no_skill_column');
    return [];
  }
  let listed = fields.includes('parentId') ? readTree(table) : readList(table);
  if (listed.length > 0 && listed.every(({ block }) => !block)) {
    report('no_blocks', undefined, { value: onlyBlock[language] });
    listed = listed.map((row) => ({ ...row, block: onlyBlock[language] }));
  }

  const blocks = new Map<string, { heading: ListedSkill; skills: Map<string, ListedSkill> }>();
  function add(row: ListedSkill): unknown {
    const tooLong = [row.block, row.skill].find(({ length }) => length > limits.labelLength);
    if (tooLong) return report('too_long', row.line, { value: tooLong, limit: limits.labelLength });
    if (!row.block) return report('missing_block', row.line, { value: row.skill });
    const [blockKey, skillKey] = [labelKey(row.block), labelKey(row.skill)];
    const { heading, skills } = blocks.get(blockKey) ?? {
      heading: row,
      skills: new Map<string, ListedSkill>(),
    };
    blocks.set(blockKey, { heading, skills });
    const earlier = row.skill ? skills.get(skillKey) : heading !== row && heading;
    if (earlier) return report('repeated', row.line, { value: row.skill || row.block, other: earlier.line });
    return row.skill && skills.set(skillKey, { ...row, block: heading.block });
  }
  listed.forEach(add);

  const rows = [...blocks.values()].flatMap(({ heading, skills }) =>
    skills.size > 0 ? [...skills.values()] : heading,
  );
  const empty = rows.filter(({ skill }) => !skill);
  if (empty.length > 0 && empty.length === rows.length) report('no_skills');
  else for (const { line, block } of empty) report('empty_block', line, { value: block });
  return rows;
}
