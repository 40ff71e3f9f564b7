import { colors, radii, sizes } from '@tenon/brand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // Not a percentage: on iOS, Paper would take it of the dialog's own height, and cut off the last button.
  const maxHeight = useWindowDimensions().height - top - bottom - 2 * sizes.gutter;
  return (
    <Overlay {...overlay}>
      <View style={layout.fill}>
        <PaperModal
          visible
          overlayAccessibilityLabel={t('common.close')}
          onDismiss={overlay.onDismiss}
          contentContainerStyle={[styles.dialog, { maxHeight }]}
        >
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
        </PaperModal>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: sizes.gutter,
    paddingTop: 24,
    paddingBottom: sizes.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: 10, paddingHorizontal: sizes.gutter },
  actions: { gap: 8, marginTop: 8 },
});
