import { colors, sizes } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Badge, IconButton as PaperIconButton } from 'react-native-paper';
import { usePress } from '../hooks/usePress';
import { fontOf } from '../theme/fonts';

interface Props {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: string;
  /** Without the white disc. */
  plain?: boolean;
  /** Shows as a badge. Say it in the label too. */
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon: Glyph,
  label,
  color = colors.text,
  plain,
  count = 0,
  style,
  ...props
}: Props): ReactNode {
  const { handlers, feedback } = usePress();
  return (
    <Animated.View style={[styles.frame, !plain && styles.disc, style, feedback]}>
      <PaperIconButton
        {...props}
        {...handlers}
        accessibilityLabel={label}
        icon={() => <Glyph size={21} color={props.disabled ? colors.onTimberInactive : color} />}
        rippleColor="transparent"
        style={styles.button}
      />
      {count > 0 && (
        <Badge aria-hidden size={19} allowFontScaling={false} style={styles.badge}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch / 2 },
  disc: { backgroundColor: colors.card },
  button: { width: '100%', height: '100%', margin: 0 },
  badge: {
    ...fontOf('chip', 700, 11),
    position: 'absolute',
    top: -3,
    right: -3,
    paddingHorizontal: 5,
    lineHeight: 19,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
