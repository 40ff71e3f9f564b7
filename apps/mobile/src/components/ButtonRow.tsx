import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumn } from '../hooks/useColumn';
import { Button, type ButtonProps } from './Button';

/** Buttons side by side, or one under the other where the text is large. */
export function ButtonRow({ buttons, compact }: { buttons: ButtonProps[]; compact?: boolean }): ReactNode {
  const column = useColumn(compact ? 110 : 125);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} compact={compact} style={column} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
