import { Group, Paper, Text } from '@mantine/core';
import { tones, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode, Ref } from 'react';

interface ActionNoticeProps {
  tone: Tone;
  icon: Icon;
  text: string;
  ref?: Ref<HTMLDivElement>;
  /** The buttons that answer it. */
  children: ReactNode;
}

export function ActionNotice({ tone, icon: Glyph, text, ref, children }: ActionNoticeProps): ReactNode {
  return (
    <Paper ref={ref} radius="lg" px="md" py="xs" bg={tones[tone].ground} c={tones[tone].ink}>
      <Group gap="sm">
        <Glyph size={20} aria-hidden />
        <Text role="status" size="sm" fw={500} flex="1 1 14rem">
          {text}
        </Text>
        {children}
      </Group>
    </Paper>
  );
}
