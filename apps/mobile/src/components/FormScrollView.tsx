import { createContext, use, type ReactNode, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** How much of the screen's footer shows above an open keyboard. */
export const RaisedFooterHeight = createContext(0);

interface Props extends ScrollViewProps {
  /** What is kept in view under the caret. */
  roomUnderCaret?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the caret clear of the keyboard, and of the footer that rides on it. */
export function FormScrollView({ roomUnderCaret = 48, ...props }: Props): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={use(RaisedFooterHeight) + roomUnderCaret}
      keyboardDismissMode="interactive"
    />
  );
}
