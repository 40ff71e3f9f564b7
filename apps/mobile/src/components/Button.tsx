import { colors, radii, sizes, tones } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const looks = {
  primary: { ground: colors.accent, ink: colors.card },
  dark: { ground: colors.timber, ink: colors.card },
  soft: { ground: colors.field, ink: colors.text },
  danger: { ground: tones.late.ink, ink: colors.card },
  link: { ground: 'transparent', ink: colors.accent },
};

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof looks;
  icon?: Icon;
  /** Puts the label at the start and an arrow at the end, for a step that leads on. */
  arrow?: boolean;
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Glyph,
  arrow,
  compact = variant === 'link',
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const ink = disabled ? colors.secondaryText : looks[variant].ink;
  const backgroundColor = disabled && variant !== 'link' ? colors.hairline : looks[variant].ground;
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        Glyph && <Glyph size={20} color={ink} />
      )}
      <Text
        size={compact ? 14 : 16}
        weight={compact ? 600 : 700}
        color={ink}
        centered={!arrow}
        style={arrow ? layout.fill : styles.label}
      >
        {label}
      </Text>
      {arrow && (
        <View style={[layout.centered, styles.arrow]}>
          <ArrowRight2 size={16} color={ink} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.button,
    borderRadius: radii.card,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  compact: { minHeight: sizes.touch, borderRadius: radii.icon, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
  arrow: { width: 34, height: 34, borderRadius: radii.icon, backgroundColor: 'rgba(255, 255, 255, 0.16)' },
});
