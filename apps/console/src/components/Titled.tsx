import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A thing's name, with a quieter line under it. */
export function Titled({ title, detail }: { title: ReactNode; detail?: ReactNode }): ReactNode {
  return (
    <Box flex={1} miw="7rem" style={{ overflowWrap: 'anywhere' }}>
      <Text size="sm" fw={600}>
        {title}
      </Text>
      {detail && (
        <Text size="xs" fw={400} c="dimmed">
          {detail}
        </Text>
      )}
    </Box>
  );
}
