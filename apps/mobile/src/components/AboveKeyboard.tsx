import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';

const gap = 12;

/** Shrinks to the room that the keyboard leaves. What was kept free for the home bar goes under the keys. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={Math.min(0, gap - bottom)}
      style={layout.fill}
    />
  );
}
