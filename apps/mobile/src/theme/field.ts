import { colors, radii, sizes, tones } from '@tenon/brand';
import { Platform, StyleSheet } from 'react-native';

export const inputColors = {
  placeholderTextColor: colors.secondaryText,
  cursorColor: colors.accent,
  selectionHandleColor: colors.accent,
  // iOS draws the caret in this color and thins it for a selection. Android uses it as it is.
  selectionColor: Platform.OS === 'ios' ? colors.accent : `${colors.accentBright}55`,
};

/** The box of whatever takes an answer. Its border is always there, so that showing it moves nothing. */
export const field = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.field,
  },
  onCanvas: { backgroundColor: colors.card },
  focused: { borderColor: colors.accentBright, backgroundColor: colors.card },
  chosen: { borderColor: colors.accentBright, backgroundColor: tones.accent.ground },
  invalid: { borderColor: tones.late.ink },
});
