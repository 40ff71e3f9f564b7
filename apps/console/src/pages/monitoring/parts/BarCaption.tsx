import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function BarCaption({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Group justify="space-between" align="flex-end" gap="xs" wrap="nowrap" mb={4}>
      <Text size="xs" fw={600} lineClamp={2} title={label}>
        {label}
      </Text>
      <Text size="xs" fw={500} c="dimmed" flex="none">
        {value}
      </Text>
    </Group>
  );
}
