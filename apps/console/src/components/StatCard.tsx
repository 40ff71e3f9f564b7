import { Group, Text } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useFormat } from '../i18n/useFormat';
import { Card } from './Card';
import { IconSquare } from './IconSquare';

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

export interface CountCardProps {
  label: string;
  count: number;
  icon: Icon;
  tone: Tone;
}

export function CountCard({ label, count, ...square }: CountCardProps): ReactNode {
  return <StatCard label={label} value={useFormat().number(count)} figure={<IconSquare {...square} />} />;
}
