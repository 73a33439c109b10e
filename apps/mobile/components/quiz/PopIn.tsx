import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Springs to its full size as it appears. Reanimated skips this on a phone set to reduce motion. */
export function PopIn({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.8);
  useEffect(() => scale.set(withTiming(1, { duration: 260, easing: Easing.out(Easing.back(2)) })), [scale]);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  return <Animated.View style={[style, popping]}>{children}</Animated.View>;
}
