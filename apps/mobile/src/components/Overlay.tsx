import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AboveKeyboard } from './AboveKeyboard';
import { ToastHost } from './toast';

export interface OverlayProps {
  title: string;
  /** Open, unless told otherwise. */
  visible?: boolean;
  onDismiss(): void;
  children?: ReactNode;
}

/** Covers the app, holds the focus, keeps clear of the keyboard and closes on Android's back button. */
export function Overlay({ title, visible = true, onDismiss, children }: OverlayProps): ReactNode {
  const reducedMotion = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <AboveKeyboard onAccessibilityEscape={onDismiss}>{children}</AboveKeyboard>
      <ToastHost />
    </Modal>
  );
}
