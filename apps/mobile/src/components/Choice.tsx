import { colors } from '@tenon/brand';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { field } from '../theme/field';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  caption?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  checked: boolean;
  invalid?: boolean;
  onPress(): void;
}

/** One option among several, on a card or a sheet. */
export function Choice({
  label,
  caption,
  leading,
  role = 'radio',
  checked,
  invalid,
  onPress,
}: Props): ReactNode {
  const Tick = role === 'radio' ? TickCircle : TickSquare;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[field.box, checked && field.chosen, invalid && field.invalid]}
    >
      {leading}
      <View style={styles.words}>
        <Text variant="input">{label}</Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
      {checked && <Tick size={22} variant="Bold" color={colors.accent} />}
      {!checked && role === 'checkbox' && <Stop size={22} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: 8 },
});
