import { Alert } from '@mantine/core';
import { tones, type Tone } from '@tenon/brand';
import { Danger, InfoCircle, type Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

interface NoticeProps {
  tone?: Tone;
  icon?: Icon;
  children: ReactNode;
}

/** A tinted line of advice, or with the `late` tone, an error. */
export function Notice({ tone = 'center', icon, children }: NoticeProps): ReactNode {
  const Glyph = icon ?? (tone === 'late' ? Danger : InfoCircle);
  return (
    <Alert
      color={tone}
      icon={<Glyph size={20} aria-hidden />}
      py="sm"
      styles={{ message: { color: tones[tone].ink, fontWeight: 500 } }}
    >
      {children}
    </Alert>
  );
}
