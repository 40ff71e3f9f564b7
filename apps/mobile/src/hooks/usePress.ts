import { useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Press {
  handlers: { onPressIn(): void; onPressOut(): void };
  /** For an animated view. */
  feedback: Animated.WithAnimatedValue<ViewStyle>;
}

/** Makes a control spring under the thumb, or only dim for those who ask for less motion. */
export function usePress(): Press {
  const reducedMotion = useReducedMotion();
  const [press] = useState((): Press => {
    const level = new Animated.Value(1);
    const moveTo = (toValue: number): void =>
      reducedMotion
        ? level.setValue(toValue)
        : Animated.spring(level, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
    return {
      handlers: { onPressIn: () => moveTo(reducedMotion ? 0.85 : 0.97), onPressOut: () => moveTo(1) },
      feedback: reducedMotion ? { opacity: level } : { transform: [{ scale: level }] },
    };
  });
  return press;
}
