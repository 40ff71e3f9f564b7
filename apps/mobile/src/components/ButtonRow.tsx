import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from './Button';

/** Buttons side by side, or one under the other where the text is large. */
export function ButtonRow({ buttons, compact }: { buttons: ButtonProps[]; compact?: boolean }): ReactNode {
  const share = { flexGrow: 1, flexBasis: (compact ? 110 : 125) * useWindowDimensions().fontScale };
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} compact={compact} style={share} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
