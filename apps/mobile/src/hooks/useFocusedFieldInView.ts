import { useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const roomForLabel = 32;

/** For a scroll view that shrinks above the keyboard, which on iOS leaves a low field out of sight. */
export function useFocusedFieldInView(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const watch = KeyboardEvents.addListener('keyboardDidShow', () => {
      const frame = scrollRef.current?.getNativeScrollRef();
      if (!frame) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(frame, (_, top) =>
        scrollRef.current?.scrollTo({ y: top - roomForLabel }),
      );
    });
    return () => watch.remove();
  }, []);

  return scrollRef;
}
