import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import classes from './imports.module.css';

interface ActionBarProps {
  backLabel?: string;
  onBack(): void;
  /** What the main button will do. */
  summary?: string;
  children: ReactNode;
}

/** Stays in view under a step, however long it is. */
export function ActionBar({ backLabel, onBack, summary, children }: ActionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card p="sm" className={classes.actionBar}>
      <Group gap="md">
        <Button variant="default" onClick={onBack}>
          {backLabel ?? t('imports.back')}
        </Button>
        <Text role="status" size="sm" c="dimmed" ta="right" flex={1}>
          {summary}
        </Text>
        {children}
      </Group>
    </Card>
  );
}
