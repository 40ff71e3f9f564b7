import { Button, Group } from '@mantine/core';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../ToneChip';
import type { EditorStatus } from './useEditor';

export function SaveButton({ editor, label }: { editor: EditorStatus; label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="sm" justify="flex-end">
      {editor.dirty && <ToneChip tone="pending">{t('common.notSaved')}</ToneChip>}
      <Button type="submit" loading={editor.saving} leftSection={<TickCircle size={18} aria-hidden />}>
        {label ?? t('common.save')}
      </Button>
    </Group>
  );
}
