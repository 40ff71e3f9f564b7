import { Select } from '@mantine/core';
import { matchesSearch } from '@tenon/domain';
import { SearchNormal1 } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockDraft, Spot } from './draft';

const matchesShown = 20;

function findSkills(blocks: BlockDraft[], search: string) {
  if (search.trim() === '') return [];
  return blocks
    .flatMap(({ skills }, block) =>
      skills.map(({ key, label }, skill) => ({ value: key, label, block, skill })),
    )
    .filter(({ label }) => matchesSearch(label, search))
    .slice(0, matchesShown);
}

export function SkillFinder({
  blocks,
  onFound,
}: {
  blocks: BlockDraft[];
  onFound(spot: Spot): void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = findSkills(blocks, search);
  return (
    <Select
      searchable
      aria-label={t('frameworks.editor.find')}
      placeholder={t('frameworks.editor.find')}
      leftSection={<SearchNormal1 size={18} aria-hidden />}
      rightSection={<span />}
      rightSectionWidth={4}
      nothingFoundMessage={search && t('common.table.noMatch')}
      data={matches}
      filter={({ options }) => options}
      value={null}
      searchValue={search}
      onSearchChange={setSearch}
      onChange={(key) => onFound(matches.find(({ value }) => value === key)!)}
    />
  );
}
