import { Box, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/useFormat';

interface PercentBarProps {
  percent: number | null;
  /** A richer bar than the plain one. */
  children?: ReactNode;
}

export function PercentBar({ percent, children }: PercentBarProps): ReactNode {
  const format = useFormat();
  return (
    <Group gap="xs" wrap="nowrap">
      <Box flex={1} miw="4rem">
        {children ?? <Progress value={percent ?? 0} size={5} aria-hidden />}
      </Box>
      <Text size="sm" fw={600} w="2.9rem" flex="none">
        {format.percent(percent)}
      </Text>
    </Group>
  );
}
