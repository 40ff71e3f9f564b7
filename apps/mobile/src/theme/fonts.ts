import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { typeScale } from '@tenon/brand';
import type { TextStyle } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is a family of its own: with `fontWeight`, Android would fall back to the system's font. */
export const fontFamilies = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typeScale;

export function fontOf(
  variant: TextVariant,
  weight: FontWeight = typeScale[variant].weight,
  size: number = typeScale[variant].size,
): TextStyle {
  return { fontFamily: fontFamilies[weight], fontSize: size, letterSpacing: typeScale[variant].tracking };
}
