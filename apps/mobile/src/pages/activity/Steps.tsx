import { colors, sizes } from '@tenon/brand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { field } from '../../theme/field';

interface Props<Step> {
  label: string;
  steps: readonly Step[];
  value: unknown;
  /** What the first and the last step mean. */
  ends: [string, string];
  invalid?: boolean;
  /** What a screen reader says for a step, when its number is not enough. */
  nameOf?(step: Step): string;
  onPress(step: Step): void;
}

/** A row of numbers to choose one from. */
export function Steps<Step extends number>({
  label,
  steps,
  value,
  ends,
  invalid,
  nameOf,
  onPress,
}: Props<Step>): ReactNode {
  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {steps.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === value}
            aria-label={nameOf?.(step)}
            onPress={() => onPress(step)}
            style={[field.box, styles.step, step === value && styles.chosen, invalid && field.invalid]}
          >
            <Text weight={700} color={step === value ? colors.card : colors.text}>
              {step}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.ends}>
        {ends.map((end) => (
          <Text key={end} variant="caption" size={12} style={styles.end}>
            {end}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 4 },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: 16, marginHorizontal: 2 },
  end: { flexShrink: 1 },
  steps: { flexDirection: 'row', gap: 8 },
  step: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touch + 2,
    paddingHorizontal: 0,
    borderRadius: 14,
  },
  chosen: { backgroundColor: colors.accent },
});
