import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, Row } from '..';
import { onServer } from '../../config/settings';
import { corner, gap, palette } from '../../theme';
import { MOST_ZOOM, useZoom } from './useZoom';

interface Props {
  address: string;
  /** The smaller copy that is already on the phone. It shows until the full size arrives, and with no signal. */
  seen: string;
  aspectRatio: number;
  label: string;
  onClose: () => void;
}

export function PictureViewer({ address, seen, aspectRatio, label, onClose }: Props): ReactNode {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(screen.width, screen.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  const { gesture, style, level, zoomTo } = useZoom({ width: screen.width, height: screen.height }, size);
  const layer = {
    cachePolicy: 'memory-disk',
    allowDownscaling: false,
    draggable: false,
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <Modal aria-label={label} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.screen}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.stage}>
            <Animated.View role="img" aria-label={label} style={[size, style]}>
              <Image source={{ uri: seen }} accessibilityLabel="" {...layer} />
              {level > 1 && <Image source={{ uri: onServer(address) }} accessibilityLabel="" {...layer} />}
            </Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label="Close"
          onPress={onClose}
          style={[styles.floating, { top: insets.top + gap.tight, right: insets.right + gap.base }]}
        />
        <Row style={[styles.floating, styles.zoom, { bottom: insets.bottom + gap.base }]}>
          <IconButton
            icon="remove"
            label="Zoom out"
            disabled={level <= 1}
            onPress={() => zoomTo(level - 1)}
          />
          <AppText variant="strong" aria-live="polite">
            {Math.round(level * 100)}%
          </AppText>
          <IconButton
            icon="add"
            label="Zoom in"
            disabled={level >= MOST_ZOOM}
            onPress={() => zoomTo(level + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  floating: { position: 'absolute', borderRadius: corner.pill, backgroundColor: palette.chip },
  zoom: { alignSelf: 'center' },
});
