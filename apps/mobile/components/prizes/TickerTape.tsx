import { OPTION_HUES } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const PIECES = Array.from({ length: 30 }, (_, index) => index);
const GOLDEN_ANGLE = 2.39996;

function Piece({ index, flight }: { index: number; flight: SharedValue<number> }): ReactNode {
  const reach = 60 + index * 5;
  const [x, y] = [Math.cos(index * GOLDEN_ANGLE) * reach, Math.sin(index * GOLDEN_ANGLE) * reach * 0.6];
  const flying = useAnimatedStyle(() => ({
    opacity: 1 - flight.value ** 4,
    transform: [
      { translateX: x * flight.value },
      { translateY: y * flight.value + 70 * flight.value ** 3 },
      { rotate: `${flight.value * (200 + index * 25)}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: OPTION_HUES[index % OPTION_HUES.length] }, flying]}
    />
  );
}

/** One burst over its parent. A phone set to reduce motion gets none. */
export function TickerTape(): ReactNode {
  const flight = useSharedValue(0);
  useEffect(() => flight.set(withTiming(1, { duration: 1600, easing: Easing.out(Easing.quad) })), [flight]);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      {PIECES.map((index) => (
        <Piece key={index} index={index} flight={flight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
