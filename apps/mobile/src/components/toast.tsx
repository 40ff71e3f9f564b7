import { colors, radii, sizes, tones } from '@tenon/brand';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { layout } from '../theme/layout';
import { Text } from './Text';

let current: ToastShowParams | undefined;
const forgetToast = (): void => (current = undefined);

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  current = { type, text1: message, visibilityTime: type === 'error' ? 6_000 : 2_500, onHide: forgetToast };
  Toast.show(current);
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

const hosts: ((onTop: boolean) => void)[] = [];

/**
 * The app has one host, and each overlay its own, since nothing else can be drawn over it. Only the top one
 * is mounted: among several, the library picks the one that was drawn last, which may be covered.
 */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keys = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const [onTop, setOnTop] = useState(true);

  useEffect(() => {
    forgetToast();
    hosts.at(-1)?.(false);
    hosts.push(setOnTop);
    return () => {
      hosts.splice(hosts.indexOf(setOnTop), 1);
      hosts.at(-1)?.(true);
    };
  }, []);

  // A toast outlives the overlay that it was shown on.
  useEffect(() => {
    if (onTop && current) Toast.show(current);
  }, [onTop]);

  // Above the tab pill and a form's buttons, so that it hides neither.
  const offset = Math.max(bottom, keys) + sizes.tabPill + 2 * sizes.tabInset;
  return onTop && <Toast config={config} position="bottom" bottomOffset={offset} avoidKeyboard={false} />;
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
