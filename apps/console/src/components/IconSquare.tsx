import { ThemeIcon } from '@mantine/core';
import { sizes, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

interface IconSquareProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconSquare({
  icon: Glyph,
  tone = 'accent',
  size = sizes.iconSquare,
}: IconSquareProps): ReactNode {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius={size * 0.32} aria-hidden>
      <Glyph size="52%" />
    </ThemeIcon>
  );
}
