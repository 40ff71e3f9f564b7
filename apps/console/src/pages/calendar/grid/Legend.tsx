import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DueGlyph, KindSwatch } from '../marks';

export function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group aria-hidden justify="center" gap="0.25rem 0.875rem" mt="sm" fz="xs" fw={500} c="dimmed">
      {(['company', 'center', 'exam', 'other'] as const).map((kind) => (
        <Group key={kind} gap={5}>
          <KindSwatch kind={kind} />
          {t(`calendar.kinds.${kind}`)}
        </Group>
      ))}
      {(['open', 'done', 'late'] as const).map((mark) => (
        <Group key={mark} gap={3}>
          <DueGlyph mark={mark} />
          {t(`calendar.marks.${mark}`)}
        </Group>
      ))}
    </Group>
  );
}
