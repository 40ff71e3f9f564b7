import { Button, Group, ScrollArea, Stack, Text } from '@mantine/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { LinkedSkill } from '@tenon/domain';
import { Award } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFrameworkQuery, useFrameworksQuery } from '../../../api/frameworks';
import { Dialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { FrameworkSelect } from '../../../components/forms/FrameworkSelect';
import { SearchField } from '../../../components/SearchField';
import { Loaded } from '../../../components/states';
import { SkillCheckboxes } from './SkillCheckboxes';

export interface SkillChoice {
  skills: LinkedSkill[];
  onChange(skills: LinkedSkill[]): void;
}

function FrameworkSkills({ firstId, ...choice }: SkillChoice & { firstId: string }): ReactNode {
  const { t } = useTranslation();
  const [frameworkId, setFrameworkId] = useState<string | null>(firstId);
  const [search, setSearch] = useState('');
  const query = useFrameworkQuery(frameworkId ?? skipToken);
  return (
    <>
      <Group align="flex-end" gap="sm">
        <FrameworkSelect flex={1} value={frameworkId} onChange={setFrameworkId} />
        <SearchField label={t('frameworks.editor.find')} value={search} onChange={setSearch} />
      </Group>
      <ScrollArea h="min(24rem, 50dvh)" type="auto">
        <Loaded query={query}>
          {({ blocks }) => <SkillCheckboxes blocks={blocks} search={search} {...choice} />}
        </Loaded>
      </ScrollArea>
    </>
  );
}

export function SkillPicker({ onClose, ...choice }: SkillChoice & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const frameworks = useFrameworksQuery({ pageSize: 1 });
  return (
    <Dialog title={t('templates.skills.link')} size="44rem" onClose={onClose}>
      <Stack>
        <Loaded query={frameworks}>
          {({ items: [first] }) =>
            first ? (
              <FrameworkSkills firstId={first.id} {...choice} />
            ) : (
              <EmptyState
                icon={Award}
                title={t('frameworks.empty.title')}
                hint={t('templates.skills.noFramework')}
              />
            )
          }
        </Loaded>
        <Group justify="space-between">
          <Text size="sm" fw={600} role="status">
            {t('templates.skills.linked', { count: choice.skills.length })}
          </Text>
          <Button onClick={onClose}>{t('templates.skills.done')}</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
