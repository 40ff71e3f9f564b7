import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const slop = 14;
const swipeLength = 48;
/** How far the content follows the finger. */
const give = 0.2;

/** A swipe to the left steps forward, and one to the right steps back. Scrolling up and down still works. */
export function Swipe({
  onStep,
  children,
}: {
  onStep(direction: number): void;
  children: ReactNode;
}): ReactNode {
  const reducedMotion = useReducedMotion();
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    opacity: 1 - Math.min(0.7, Math.abs(offset.get()) / swipeLength),
  }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-slop, slop])
    .failOffsetY([-slop, slop])
    .onUpdate(({ translationX }) => offset.set(reducedMotion ? 0 : translationX * give))
    .onEnd(({ translationX }, finished) => {
      if (!finished || Math.abs(translationX) < swipeLength) return;
      offset.set(-offset.get());
      onStep(-Math.sign(translationX));
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
