import { DefaultTheme, type Theme } from '@react-navigation/native';
import { colors, tones } from '@tenon/brand';
// Under its other name, MD3LightTheme, the default theme would bring all of Paper into the bundle.
import { configureFonts, DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';
import { fontFamilies } from './fonts';

export const backdropColor = 'rgba(28, 25, 23, 0.42)';

export const paperTheme: MD3Theme = {
  ...PaperDefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies[400], fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...PaperDefaultTheme.colors,
    primary: colors.accent,
    primaryContainer: tones.accent.ground,
    onPrimaryContainer: tones.accent.ink,
    secondary: colors.timber,
    secondaryContainer: colors.field,
    onSecondaryContainer: colors.text,
    background: colors.canvas,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.hairline,
    onSurfaceDisabled: colors.secondaryText,
    outline: colors.secondaryText,
    outlineVariant: colors.hairline,
    error: tones.late.ink,
    errorContainer: tones.late.ground,
    backdrop: backdropColor,
    elevation: {
      ...PaperDefaultTheme.colors.elevation,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accentBright,
  },
};
