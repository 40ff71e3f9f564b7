import { radii, sizes } from '@tenon/brand';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { layout } from '../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends OverlayProps {
  message?: string;
  /** One under the other, so that long labels fit. */
  actions: ButtonProps[];
}

export function Dialog({ message, actions, children, ...overlay }: Props): ReactNode {
  return (
    <Overlay {...overlay}>
      <View style={layout.fill}>
        <PaperDialog visible onDismiss={overlay.onDismiss} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {overlay.title}
            </Text>
            {!!message && <Text muted>{message}</Text>}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </PaperDialog>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet, marginHorizontal: sizes.gutter },
  content: { gap: 10, paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter },
  actions: { gap: 8, marginTop: 8 },
});
