import { colors, radii, sizes, tones } from '@tenon/brand';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { layout } from '../theme/layout';
import { Text } from './Text';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6_000 : 2_500 });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const Glyph = type === 'error' ? Warning2 : TickCircle;
  return (
    isVisible && (
      <View
        role="status"
        style={[layout.row, layout.floating, styles.toast, type === 'error' && styles.error]}
      >
        <Glyph size={20} variant="Bold" color={colors.card} />
        <Text size={14} weight={600} color={colors.card} style={styles.message}>
          {text1}
        </Text>
      </View>
    )
  );
}

const config = { success: renderToast, error: renderToast };

/** Toasts show above the tab pill and a form's buttons, so that they hide neither. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast config={config} position="bottom" bottomOffset={bottom + sizes.tabPill + 2 * sizes.tabInset} />
  );
}

const styles = StyleSheet.create({
  toast: {
    gap: 8,
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: tones.late.ink },
  message: { flexShrink: 1 },
});
