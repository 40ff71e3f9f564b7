import { useState, type ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped. It springs under the thumb, or only dims for those who ask for less motion. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  const reducedMotion = useReducedMotion();
  const [{ pressure, feedback }] = useState(() => {
    const pressure = new Animated.Value(0);
    const downTo = (pressed: number) =>
      pressure.interpolate({ inputRange: [0, 1], outputRange: [1, pressed] });
    return {
      pressure,
      feedback: reducedMotion ? { opacity: downTo(0.85) } : { transform: [{ scale: downTo(0.97) }] },
    };
  });

  function press(toValue: number): void {
    if (reducedMotion) pressure.setValue(toValue);
    else Animated.spring(pressure, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => press(1)}
      onPressOut={() => press(0)}
      style={[style, feedback]}
    />
  );
}
