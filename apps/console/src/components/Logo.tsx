import { Group, Text } from '@mantine/core';
import { logoSvg } from '@tenon/brand';
import type { ReactNode } from 'react';

export const logoUrl = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;

export function Logo(): ReactNode {
  return (
    <Group gap={8} wrap="nowrap">
      <img src={logoUrl} alt="" width={44} height={44} />
      <Text fz={22} fw={700} lts={-0.4}>
        Tenon
      </Text>
    </Group>
  );
}
