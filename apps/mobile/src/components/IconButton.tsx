import { colors, sizes } from '@tenon/brand';
import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Icon;
  /** What a screen reader says. */
  label: string;
  color?: string;
  /** Without the white disc. */
  plain?: boolean;
  dot?: boolean;
}

export function IconButton({
  icon: Glyph,
  label,
  color = colors.text,
  plain,
  dot,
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
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch / 2 },
  disc: { backgroundColor: colors.card },
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accentBright,
  },
});
