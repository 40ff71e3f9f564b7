import { ColorSwatch, Group, Text } from '@mantine/core';
import { standings, type Tally } from '@tenon/domain';
import type { ReactNode } from 'react';
import classes from './bars.module.css';
import { describeTally, standingLooks, standingName } from './standingLooks';

/** The colored parts that share out a bar, or a column. */
export function TallyParts({ tally }: { tally: Tally }): ReactNode {
  return standings
    .filter((standing) => tally[standing] > 0)
    .map((standing) => (
      <div key={standing} style={{ flex: tally[standing], background: standingLooks[standing].fill }} />
    ));
}

export function TallyBar({ tally }: { tally: Tally }): ReactNode {
  const description = describeTally(tally);
  return (
    <div role="img" aria-label={description} title={description} className={classes.track}>
      <TallyParts tally={tally} />
    </div>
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
