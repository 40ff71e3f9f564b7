import { colors } from '@tenon/brand';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import type { ReactNode } from 'react';
import { field } from '../theme/field';
import { ListItem } from './ListItem';
import { Text } from './Text';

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
  const box = role === 'checkbox' && <Stop size={22} color={colors.secondaryText} />;
  return (
    <ListItem
      role={role}
      aria-checked={checked}
      leading={leading}
      trailing={checked ? <Tick size={22} variant="Bold" color={colors.accent} /> : box}
      onPress={onPress}
      style={[field.box, checked && field.chosen, invalid && field.invalid]}
    >
      <Text variant="input">{label}</Text>
      {!!caption && <Text variant="caption">{caption}</Text>}
    </ListItem>
  );
}
