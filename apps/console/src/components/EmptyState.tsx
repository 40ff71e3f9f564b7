import { Group, Stack, Text, Title } from '@mantine/core';
import type { Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { IconSquare } from './IconSquare';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  hint: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap={6} py={56} px="md" my="auto">
      <IconSquare icon={icon} tone={tone} size={60} />
      <Title order={2} mt="sm">
        {title}
      </Title>
      <Text size="sm" c="dimmed" maw="28rem" style={{ textWrap: 'balance' }}>
        {hint}
      </Text>
      {children && (
        <Group justify="center" gap="sm" mt="md">
          {children}
        </Group>
      )}
    </Stack>
  );
}
