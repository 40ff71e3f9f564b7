import { Box, ColorSwatch, Group, Progress, Text, Tooltip } from '@mantine/core';
import { standings, type Tally } from '@tenon/domain';
import type { ReactNode } from 'react';
import { describeTally, standingLooks, standingName } from './standingLooks';

export function TallyBar({ tally }: { tally: Tally }): ReactNode {
  const description = describeTally(tally);
  return (
    <Tooltip label={description}>
      <Progress.Root role="img" aria-label={description} size={9} radius="xl">
        {standings.map(
          (standing) =>
            tally[standing] > 0 && (
              <Box key={standing} flex={tally[standing]} miw={4} bg={standingLooks[standing].fill} />
            ),
        )}
      </Progress.Root>
    </Tooltip>
  );
}

export function TallyLegend(): ReactNode {
  return (
    <Group gap="sm" aria-hidden>
      {standings.map((standing) => (
        <Group key={standing} gap={5}>
          <ColorSwatch color={standingLooks[standing].fill} size={9} withShadow={false} />
          <Text fz={12} fw={500} c="dimmed">
            {standingName(standing)}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
