import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HelperText } from 'react-native-paper';
import { fontOf } from '../theme/fonts';
import { LargestTextScale, Text } from './Text';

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

/** Stands under a field. */
export function FieldNote(props: { type: 'info' | 'error'; children: string }): ReactNode {
  return (
    <HelperText {...props} padding="none" maxFontSizeMultiplier={use(LargestTextScale)} style={styles.note} />
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8, marginHorizontal: 4 },
  field: { textTransform: 'uppercase', letterSpacing: 0.3 },
  note: { ...fontOf('caption'), flexShrink: 1, paddingVertical: 0, lineHeight: 18 },
});
