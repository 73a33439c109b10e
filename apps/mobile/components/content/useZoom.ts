import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

interface Size {
  width: number;
  height: number;
}

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  /** Where it last came to rest. */
  level: number;
  zoomTo(level: number): void;
}

/** Pinch, drag and double-tap for a `picture` centred in a `frame`. Its edges never come away from the frame's. */
export function useZoom(frame: Size, picture: Size): Zoom {
  const [level, setLevel] = useState(1);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function within(offset: number, side: keyof Size, atScale: number): number {
    'worklet';
    const slack = Math.max(0, (picture[side] * atScale - frame[side]) / 2);
    return clamp(offset, -slack, slack);
  }

  // What is under the focus stays under it.
  function zoomAbout(wanted: number, focusX: number, focusY: number, glide: boolean): void {
    'worklet';
    const next = clamp(wanted, 1, MOST_ZOOM);
    const growth = next / scale.get();
    const fromCentreX = focusX - frame.width / 2;
    const fromCentreY = focusY - frame.height / 2;
    const nextX = within(fromCentreX + (x.get() - fromCentreX) * growth, 'width', next);
    const nextY = within(fromCentreY + (y.get() - fromCentreY) * growth, 'height', next);
    x.set(glide ? withTiming(nextX) : nextX);
    y.set(glide ? withTiming(nextY) : nextY);
    scale.set(glide ? withTiming(next) : next);
    if (glide) scheduleOnRN(setLevel, next);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAbout(scale.get() * scaleChange, focalX, focalY, false),
    )
    .onEnd(() => scheduleOnRN(setLevel, scale.get()));
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, 'width', scale.get()));
      y.set(within(y.get() + changeY, 'height', scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd((tap) => zoomAbout(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM, tap.x, tap.y, true));

  return {
    level,
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    zoomTo: (wanted) => zoomAbout(wanted, frame.width / 2, frame.height / 2, true),
  };
}
