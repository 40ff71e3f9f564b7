import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickyBar } from '../../components/StickyBar';

interface ActionBarProps {
  backLabel?: string;
  onBack(): void;
  /** What the main button will do. */
  summary?: string;
  children: ReactNode;
}

/** The way back from a step, and the way on. */
export function ActionBar({ backLabel, onBack, summary, children }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StickyBar>
      <Button variant="default" onClick={onBack}>
        {backLabel ?? t('imports.back')}
      </Button>
      <Text role="status" size="sm" c="dimmed" ta="right" flex={1}>
        {summary}
      </Text>
      {children}
    </StickyBar>
  );
}
