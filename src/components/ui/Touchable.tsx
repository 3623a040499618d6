import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationMs } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shrinks while pressed. Reanimated skips the animation under Reduce Motion. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => scale.set(withTiming(0.97, { duration: durationMs.press }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durationMs.press }))}
      style={[style, pressStyle]}
    />
  );
}

/** Dims while pressed. It costs less than `Touchable`, so it suits whatever a list repeats. */
export function FlatTouchable({ style, ...props }: TouchableProps): ReactElement {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && { opacity: 0.55 }]} />;
}
