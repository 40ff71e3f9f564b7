import { colors, radii } from '@tenon/brand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { Text } from '../../components/Text';
import { useColumn } from '../../hooks/useColumn';

interface Props {
  label?: string;
  /** The one that counts, among several. */
  outlined?: boolean;
  action?: Action;
  children: ReactNode;
}

/** Sets off, inside a card, something that a person wrote. */
export function Inset({ label, outlined, action, children }: Props): ReactNode {
  return (
    <View style={[styles.inset, outlined && styles.outlined]}>
      <View style={[useColumn(130), styles.words]}>
        {!!label && (
          <Text variant="caption" size={12}>
            {label}
          </Text>
        )}
        {children}
      </View>
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  outlined: { borderColor: colors.accentBright, backgroundColor: colors.card },
  words: { gap: 2 },
  action: { marginRight: -10 },
});
