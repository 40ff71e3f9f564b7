import { Text } from '@mantine/core';
import type { FrameworkLine, FrameworkPreview } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewTable } from '../PreviewTable';

const textOf = ({ block, skill }: FrameworkLine): string => `${block} ${skill}`;

export const SkillsTable = memo(function SkillsTable({ rows }: Pick<FrameworkPreview, 'rows'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PreviewTable<FrameworkPreview['rows'][number]>
      rows={rows}
      textOf={textOf}
      columns={[
        {
          header: t('imports.fields.block'),
          width: '30%',
          cell: ({ block }) => (
            <Text size="sm" fw={600}>
              {block}
            </Text>
          ),
        },
        {
          header: t('imports.fields.skill'),
          cell: ({ skill }) =>
            skill || (
              <Text size="sm" c="dimmed">
                {t('frameworkImport.noSkill')}
              </Text>
            ),
        },
      ]}
    />
  );
});
