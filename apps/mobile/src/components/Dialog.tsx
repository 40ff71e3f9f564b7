import { colors, radii, sizes } from '@tenon/brand';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog, Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontOf } from '../theme/fonts';
import { layout } from '../theme/layout';
import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { LargestTextScale, Text } from './Text';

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
          <ScrollView keyboardShouldPersistTaps="handled">
            <PaperDialog.Title maxFontSizeMultiplier={use(LargestTextScale)} style={styles.title}>
              {overlay.title}
            </PaperDialog.Title>
            <PaperDialog.Content style={styles.content}>
              {!!message && <Text muted>{message}</Text>}
              {children}
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </View>
            </PaperDialog.Content>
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
  title: {
    ...fontOf('heading'),
    lineHeight: 23,
    marginHorizontal: sizes.gutter,
    marginTop: 0,
    marginBottom: 10,
  },
  content: { gap: 10, paddingHorizontal: sizes.gutter, paddingBottom: 0 },
  actions: { gap: 8, marginTop: 8 },
});
