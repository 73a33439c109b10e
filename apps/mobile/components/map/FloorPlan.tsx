import { BUNDLED_PLAN, PIN_CATEGORIES, type MapPoint } from '@arena/shared';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { IconButton, NothingHere, Row, Touchable } from '..';
import { onServer } from '../../config/settings';
import { useContentWidth } from '../../hooks/useContentWidth';
import { corner, gap, palette, TOUCH_TARGET } from '../../theme';
import { MOST_ZOOM, useZoom } from '../content/useZoom';
import { PinMark } from './PinMark';

interface Props {
  /** The venue's own plan, or null for the bundled one. */
  address: string | null;
  points: MapPoint[];
  onOpen: (point: MapPoint) => void;
  /** Beside the zoom buttons. */
  action: ReactNode;
}

/** Room around the plan for a pin that is on its very edge. */
const MARGIN = gap.base;

export function FloorPlan({ address, points, onOpen, action }: Props): ReactNode {
  const fullWidth = useContentWidth();
  const [frame, setFrame] = useState({ width: fullWidth, height: fullWidth });
  const [aspectRatio, setAspectRatio] = useState(BUNDLED_PLAN.aspectRatio);
  const [broken, setBroken] = useState(false);
  const width = Math.max(0, Math.min(frame.width - 2 * MARGIN, (frame.height - 2 * MARGIN) * aspectRatio));
  const plan = { width, height: width / aspectRatio };
  const sheet = { width: plan.width + 2 * MARGIN, height: plan.height + 2 * MARGIN };
  const { gesture, style, level: zoom, zoomTo } = useZoom(frame, sheet);

  // The pins were placed on the venue's own plan, and would mislead on the bundled one.
  if (broken) {
    return (
      <NothingHere
        icon="map-outline"
        title="The floor plan did not load"
        message="Try again when you have signal."
        action={{ label: 'Try again', onPress: () => setBroken(false) }}
      />
    );
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
          style={styles.frame}
        >
          <Animated.View style={[sheet, styles.sheet, style]}>
            <View role="img" aria-label="Floor plan" style={plan}>
              {address ? (
                <Image
                  source={{ uri: onServer(address) }}
                  accessibilityLabel=""
                  cachePolicy="memory-disk"
                  allowDownscaling={false}
                  draggable={false}
                  onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                  onError={() => setBroken(true)}
                  style={plan}
                />
              ) : (
                <SvgXml xml={BUNDLED_PLAN.svg} {...plan} />
              )}
            </View>
            {points.map((point) => (
              <Touchable
                key={point.id}
                aria-label={`${point.name}, ${PIN_CATEGORIES[point.category].one}`}
                onPress={() => onOpen(point)}
                // Pins keep their size, so that zooming in parts those that are close.
                style={[
                  styles.pin,
                  {
                    left: point.x * plan.width,
                    top: point.y * plan.height,
                    transform: [{ scale: 1 / zoom }],
                  },
                ]}
              >
                <PinMark category={point.category} />
              </Touchable>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row spread wrap style={styles.controls}>
        {action}
        <Row space="hair" style={styles.zoom}>
          <IconButton icon="remove" label="Zoom out" disabled={zoom <= 1} onPress={() => zoomTo(zoom - 1)} />
          <IconButton
            icon="add"
            label="Zoom in"
            disabled={zoom >= MOST_ZOOM}
            onPress={() => zoomTo(zoom + 1)}
          />
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: -gap.base,
  },
  sheet: { alignItems: 'center', justifyContent: 'center' },
  pin: {
    position: 'absolute',
    margin: MARGIN - TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  controls: { marginBottom: gap.base },
  zoom: { borderRadius: corner.control, backgroundColor: palette.chip },
});
