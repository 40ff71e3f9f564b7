import { Checkbox, List, ScrollArea } from '@mantine/core';
import type { FrameworkLine } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface AbsentSkillsProps {
  absent: FrameworkLine[];
  archive: boolean;
  onChange(archive: boolean): void;
}

/** The framework's skills that the file doesn't name. They stay unless the admin says otherwise. */
export function AbsentSkills({ absent, archive, onChange }: AbsentSkillsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div>
      <Checkbox
        label={t('frameworkImport.archive', { count: absent.length })}
        description={t('frameworkImport.archiveHint')}
        checked={archive}
        onChange={({ target }) => onChange(target.checked)}
      />
      <ScrollArea.Autosize
        mah="9rem"
        mt="xs"
        ml="xl"
        type="auto"
        viewportProps={{ tabIndex: 0, role: 'group', 'aria-label': t('frameworkImport.absent') }}
      >
        <List size="sm">
          {absent.map(({ block, skill }, index) => (
            <List.Item key={index}>{`${block} · ${skill}`}</List.Item>
          ))}
        </List>
      </ScrollArea.Autosize>
    </div>
  );
}
