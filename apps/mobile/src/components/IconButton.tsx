import { colors, sizes } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: string;
  /** Without the white disc. */
  plain?: boolean;
  /** Shows as a badge. Say it in the label too. */
  count?: number;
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
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[layout.centered, styles.button, !plain && styles.disc, style]}
    >
      <Glyph size={21} color={props.disabled ? colors.onTimberInactive : color} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text size={11} weight={700} color={colors.card} centered maxFontSizeMultiplier={1.3}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch / 2 },
  disc: { backgroundColor: colors.card },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
});
