import { mixColours, readableAccent, type EventOutline, type EventType } from '@arena/shared';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Picture } from '..';
import { palette } from '../../theme';

const BEAMS = [
  'M20-10 120 200h90Z',
  'M85-10 20 200h75Z',
  'M150-10 110 200h80Z',
  'M215-10 205 200h75Z',
  'M280-10 90 200h90Z',
];

const MOTIFS: Record<EventType, ReactNode> = {
  concert: BEAMS.map((beam) => <Path key={beam} d={beam} fill={palette.headline} opacity={0.16} />),
  hockey: (
    <G fill="none" stroke={palette.headline} strokeWidth={3} opacity={0.4} transform="rotate(-14 150 100)">
      <Path d="M150-60v320" />
      <Path d="M70-60v320M230-60v320" strokeWidth={7} />
      <Circle cx={150} cy={100} r={44} />
      <Circle cx={150} cy={100} r={6} fill={palette.headline} />
      <Circle cx={5} cy={100} r={36} />
      <Circle cx={295} cy={100} r={36} />
    </G>
  ),
};

/** Stage light or rink markings in the event's colour, for when there is no picture or it cannot be fetched. */
function DrawnArtwork({ event }: { event: EventOutline }): ReactNode {
  const accent = readableAccent(event.accent);
  return (
    <LinearGradient
      colors={[mixColours(accent, palette.ground, 0.25), mixColours(accent, palette.ground, 0.8)]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 300 200" preserveAspectRatio="xMidYMid slice">
        {MOTIFS[event.type]}
      </Svg>
    </LinearGradient>
  );
}

interface Props {
  event: EventOutline;
  width: number;
  style: StyleProp<ViewStyle>;
}

export function EventArtwork({ event, width, style }: Props): ReactNode {
  return (
    // The key keeps the last event's picture from showing while this one's loads.
    <Picture
      key={event.id}
      address={event.artworkUrl}
      width={width}
      style={style}
      fallback={<DrawnArtwork event={event} />}
    />
  );
}
