import { colors, radii, sizes } from '@tenon/brand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between views of the same thing. */
export function Segments<Value extends string>({
  options,
  value: chosen,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onChange(value)}
          style={[layout.centered, styles.segment, value === chosen && styles.chosen]}
        >
          <Text size={14} weight={600} muted={value !== chosen} maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.hairline },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.hairline,
  },
  chosen: { backgroundColor: colors.card },
});
