import { readableAccent, type Photo } from '@arena/shared';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { corner, palette } from '../../theme';
import { BAND_HEIGHT, FRAMES } from './frames';

export interface Size {
  width: number;
  height: number;
}

export const PORTRAIT: Size = { width: 3, height: 4 };

/** The largest size of that shape which fits. A panorama is given some height, so that its frame has room. */
export function fitWithin(shape: Size, room: Size): Size {
  const ratio = Math.min(Math.max(shape.width / shape.height, 9 / 16), 16 / 9);
  // Whole points, or a sliver of the picture would show beside its frame.
  const width = Math.floor(Math.min(room.width, room.height * ratio));
  return { width, height: Math.round(width / ratio) };
}

interface Props {
  look: Pick<Photo, 'frameId' | 'eventTitle' | 'accent'>;
  size: Size;
  /** The picture or the viewfinder, filling the frame. */
  children: ReactNode;
}

export function Framed({ look: { frameId, eventTitle, accent }, size, children }: Props): ReactNode {
  // Someone with a newer app may have used a frame that this one lacks.
  const { draw, ink } = FRAMES[frameId] ?? FRAMES.ticket;
  const unit = Math.min(size.width, size.height) / 100;
  const [w, h] = [size.width / unit, size.height / unit];
  const artwork = useMemo(() => draw({ w, h, accent: readableAccent(accent) }), [draw, w, h, accent]);
  return (
    <View style={[styles.frame, size]}>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg {...size} viewBox={`0 0 ${w} ${h}`}>
          {artwork}
        </Svg>
        <View style={[styles.band, { height: BAND_HEIGHT * unit, paddingHorizontal: 8 * unit }]}>
          {/* The title is part of the artwork, so it scales with the picture. */}
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.title, { color: ink, fontSize: 7 * unit, lineHeight: 8.4 * unit }]}
          >
            {eventTitle}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
  overlay: { pointerEvents: 'none' },
  band: { position: 'absolute', left: 0, right: 0, bottom: 0, justifyContent: 'center' },
  title: { fontWeight: '800', textAlign: 'center' },
});
