import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** Heads a group of cards. */
export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="caption" weight={600} style={styles.section}>
      {children}
    </Text>
  );
}

/** Stands above a field. */
export function FieldLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="chip" weight={700} muted style={styles.field}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8, marginHorizontal: 4 },
  field: { textTransform: 'uppercase', letterSpacing: 0.3 },
});
