import type { ReactNode } from 'react';
import { Animated, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { List } from 'react-native-paper';
import { usePress } from '../hooks/usePress';

const AnimatedItem = Animated.createAnimatedComponent(List.Item);

export interface ListItemProps extends AccessibilityProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A tappable line of a menu or of a set of options. */
export function ListItem({ leading, trailing, children, style, ...props }: ListItemProps): ReactNode {
  const { handlers, feedback } = usePress();
  return (
    <AnimatedItem
      role="button"
      {...props}
      {...handlers}
      left={() => leading}
      title={() => children}
      right={() => trailing}
      rippleColor="transparent"
      style={[styles.item, style, feedback]}
      containerStyle={styles.line}
      contentStyle={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center', paddingLeft: 14, paddingRight: 14 },
  line: { alignItems: 'center', gap: 12, marginVertical: 0 },
  words: { flexBasis: 0, paddingLeft: 0 },
});
