import { tones, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import classes from './chips.module.css';

interface ToneChipProps {
  tone: Tone;
  icon?: Icon;
  children: ReactNode;
}

export function ToneChip({ tone, icon: Glyph, children }: ToneChipProps): ReactNode {
  return (
    <span className={classes.chip} style={{ color: tones[tone].ink, background: tones[tone].ground }}>
      {Glyph && <Glyph size={14} aria-hidden />}
      {children}
    </span>
  );
}
