import { radii, sizes, tones, type Tone } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme/layout';

interface Props {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ icon: Glyph, tone = 'accent', size = sizes.iconSquare }: Props): ReactNode {
  const { ink, ground } = tones[tone];
  const borderRadius = (radii.icon * size) / sizes.iconSquare;
  return (
    <View
      aria-hidden
      style={[layout.centered, { width: size, height: size, borderRadius, backgroundColor: ground }]}
    >
      <Glyph size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}
