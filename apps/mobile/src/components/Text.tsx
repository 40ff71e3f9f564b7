import { colors, tones, typeScale, type Tone } from '@tenon/brand';
import { createContext, use, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { fontOf, type FontWeight, type TextVariant } from '../theme/fonts';

/** How far text follows the phone's setting. Beyond double, which iOS offers, words no longer fit on a line. */
export const LargestTextScale = createContext(2);

interface Props extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  weight?: FontWeight;
  size?: number;
  /** Captions are muted unless told otherwise. */
  muted?: boolean;
  tone?: Tone;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  size = typeScale[variant].size,
  muted = variant === 'caption',
  tone,
  color = tone && tones[tone].ink,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const look = {
    color: color ?? (muted ? colors.secondaryText : colors.text),
    lineHeight: Math.round(size * (size > 18 ? 1.22 : 1.38)),
  };
  return (
    <PaperText
      maxFontSizeMultiplier={use(LargestTextScale)}
      {...props}
      style={[fontOf(variant, weight, size), look, centered && { textAlign: 'center' }, style]}
    />
  );
}
