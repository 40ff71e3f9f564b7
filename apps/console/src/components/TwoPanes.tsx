import { Flex, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

interface TwoPanesProps {
  /** The least width of each, in rem. They share the rest in proportion, and stack when both do not fit. */
  widths: [number, number];
  first: ReactNode;
  second: ReactNode;
}

// Not Mantine's grids: they rewrite a style sheet at each render, which restyles the page at each keystroke.
export function TwoPanes({ widths, first, second }: TwoPanesProps): ReactNode {
  return (
    <Flex gap="md" wrap="wrap">
      {[first, second].map((pane, index) => (
        <Stack key={index} flex={`${widths[index]} 1 ${widths[index]}rem`} miw={0}>
          {pane}
        </Stack>
      ))}
    </Flex>
  );
}
