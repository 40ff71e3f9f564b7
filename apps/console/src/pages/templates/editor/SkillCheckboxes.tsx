import { Checkbox, Stack, Text } from '@mantine/core';
import { matchesSearch, type LinkedSkill, type Skill, type SkillBlock } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const rowsShown = 150;

interface SkillCheckboxesProps {
  blocks: SkillBlock[];
  search: string;
  skills: LinkedSkill[];
  onChange(skills: LinkedSkill[]): void;
}

/** A box for each skill that matches, under one for all those of its block. */
export function SkillCheckboxes({ blocks, search, skills, onChange }: SkillCheckboxesProps): ReactNode {
  const { t } = useTranslation();
  const linkedIds = new Set(skills.map(({ id }) => id));
  const isLinked = ({ id }: Skill) => linkedIds.has(id);
  const rows = blocks.flatMap((block) => {
    const matches = block.skills.filter(({ label }) => matchesSearch(`${block.title} ${label}`, search));
    if (matches.length === 0) return [];
    return [
      { key: block.id, label: block.title, covers: matches, heading: true },
      ...matches.map((skill) => ({ key: skill.id, label: skill.label, covers: [skill], heading: false })),
    ];
  });

  function toggle(covers: Skill[]): void {
    if (covers.every(isLinked))
      return onChange(skills.filter(({ id }) => !covers.some((skill) => skill.id === id)));
    const added = covers.filter((skill) => !isLinked(skill));
    onChange([...skills, ...added.map(({ id, label, archived }) => ({ id, label, archived }))]);
  }

  return (
    <Stack gap="sm" p={4} pr="md">
      {rows.slice(0, rowsShown).map(({ key, label, covers, heading }) => (
        <Checkbox
          key={key}
          label={label}
          fw={heading ? 600 : 400}
          ml={heading ? 0 : 32}
          checked={covers.every(isLinked)}
          indeterminate={covers.some(isLinked) && !covers.every(isLinked)}
          onChange={() => toggle(covers)}
        />
      ))}
      <Text size="sm" c="dimmed">
        {rows.length === 0 && t('common.table.noMatch')}
        {rows.length > rowsShown && t('templates.skills.more')}
      </Text>
    </Stack>
  );
}
