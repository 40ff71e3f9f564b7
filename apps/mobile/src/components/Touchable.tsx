import type { ReactNode } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePress } from '../hooks/usePress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Makes anything tappable. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  const { handlers, feedback } = usePress();
  return <AnimatedPressable {...props} {...handlers} role={role} style={[style, feedback]} />;
}
