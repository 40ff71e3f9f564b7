import { tones, type Tone } from '@tenon/brand';
import { initialsOf } from '@tenon/domain';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { fontOf } from '../theme/fonts';

const avatarTones: Tone[] = ['accent', 'center', 'exam', 'done', 'company'];

/** A person keeps their color from screen to screen. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarTones[sum % avatarTones.length] ?? 'accent';
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const { ink, ground } = tones[toneOf(name)];
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={ink}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: ground }}
      labelStyle={fontOf('row', 700, Math.round(size * 0.34))}
    />
  );
}
