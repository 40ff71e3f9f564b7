import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Card } from './Card';

interface StatCardProps {
  value: ReactNode;
  label: string;
  /** An `IconSquare`, or a ring. */
  figure: ReactNode;
}

export function StatCard({ value, label, figure }: StatCardProps): ReactNode {
  return (
    <Card>
      <Group role="group" aria-label={label} gap="sm" wrap="nowrap" mih={54} h="100%">
        {figure}
        <div>
          <Text fz={24} fw={700} lh={1.2} lts={-0.5}>
            {value}
          </Text>
          <Text size="xs" fw={500} c="dimmed">
            {label}
          </Text>
        </div>
      </Group>
    </Card>
  );
}
