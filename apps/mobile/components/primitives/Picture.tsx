import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { onServer } from '../../config/settings';
import { palette } from '../../theme';

interface Props {
  address: string | null;
  /** About how wide it is shown, in points, so that the server sends no more than is needed. */
  width: number;
  /** What it shows. Left out, it is decoration. */
  label?: string;
  fit?: ImageContentFit;
  /** Drawn in the middle when there is no picture, or it cannot be loaded. */
  fallback?: ReactNode;
  /** Gives it its size: a height or an `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

const WIDTH_STEP = 160;
const WIDEST = 1600;

/** Widths are rounded up to a few steps, so that screens share what has been cached. */
export function pictureAddress(address: string, width: number): string {
  if (!address.startsWith('/media/')) return onServer(address);
  const pixels = Math.ceil(PixelRatio.getPixelSizeForLayoutSize(width) / WIDTH_STEP) * WIDTH_STEP;
  return onServer(`${address}?w=${Math.min(Math.max(pixels, WIDTH_STEP), WIDEST)}`);
}

export function Picture({ address, width, label, fit = 'cover', fallback, style }: Props): ReactNode {
  const [broken, setBroken] = useState<string | null>(null);
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {address && address !== broken ? (
        <Image
          source={{ uri: pictureAddress(address, width) }}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          cachePolicy="memory-disk"
          onError={() => setBroken(address)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
});
