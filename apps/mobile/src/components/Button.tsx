import { colors, radii, sizes, tones } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, Button as PaperButton } from 'react-native-paper';
import { usePress } from '../hooks/usePress';
import { layout } from '../theme/layout';
import { Text } from './Text';

const looks = {
  primary: { mode: 'contained' },
  dark: { mode: 'contained', buttonColor: colors.timber },
  soft: { mode: 'contained-tonal' },
  danger: { mode: 'contained', buttonColor: tones.late.ink },
  link: { mode: 'text' },
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof looks;
  icon?: Icon;
  /** Puts the label at the start and an arrow at the end, for a step that leads on. */
  arrow?: boolean;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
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
  onPress,
}: ButtonProps): ReactNode {
  const { handlers, feedback } = usePress();

  // Paper cuts its own label after one line. Drawn with the icon, ours can wrap.
  const face = ({ color }: { color: string }): ReactNode => (
    <View style={[layout.row, styles.face]}>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        Glyph && <Glyph size={20} color={color} />
      )}
      <Text
        size={compact ? 14 : 16}
        weight={compact ? 600 : 700}
        color={color}
        centered={!arrow}
        style={arrow ? styles.leading : styles.label}
      >
        {label}
      </Text>
      {arrow && (
        <View style={[layout.centered, styles.arrow]}>
          <ArrowRight2 size={16} color={color} />
        </View>
      )}
    </View>
  );

  return (
    <Animated.View aria-busy={busy} style={[style, feedback]}>
      <PaperButton
        {...looks[variant]}
        {...(!busy && { ...handlers, onPress })}
        compact
        disabled={disabled}
        icon={face}
        rippleColor="transparent"
        style={{ borderRadius: compact ? radii.icon : radii.card }}
        contentStyle={[styles.content, compact && styles.compact]}
        labelStyle={styles.unused}
      >
        {null}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'column',
    alignItems: 'stretch',
    minHeight: sizes.button,
    paddingVertical: 6,
    paddingRight: 8,
  },
  compact: { minHeight: sizes.touch, paddingVertical: 3 },
  face: { justifyContent: 'center', gap: 8, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  leading: { flex: 1, marginLeft: 4 },
  arrow: { width: 34, height: 34, borderRadius: radii.icon, backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  unused: { display: 'none' },
});
