import { palette, type FrameId } from '@arena/shared';
import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

/** A frame is drawn in hundredths of the picture's shorter side, so it fits any shape and size. */
interface Canvas {
  w: number;
  h: number;
  accent: string;
}

interface Frame {
  name: string;
  draw: (canvas: Canvas) => ReactNode;
  /** The colour of the title, which sits on the band at the foot of the frame. */
  ink: string;
}

export const BAND_HEIGHT = 21;

const WHITE = palette.headline;
const [ICE, RED_LINE] = ['#F0F6FC', '#E5484D'];

const spotlight = ({ w, h, accent }: Canvas): ReactNode => (
  <>
    {[0, w].map((x) => (
      <G key={x} transform={`translate(${x} 0) scale(${x ? -1 : 1} 1)`}>
        <Path d={`M0 0L17 ${h}H0Z`} fill={accent} opacity={0.3} />
        <Path d="M0 0L44 0L40 9Z M0 0L30 17L23 25Z" fill={accent} opacity={0.45} />
        <Circle r={10} fill={accent} />
        <Circle r={6} fill={WHITE} />
      </G>
    ))}
    <Rect y={h - BAND_HEIGHT} width={w} height={BAND_HEIGHT} fill={palette.card} />
    <Rect y={h - BAND_HEIGHT - 1.2} width={w} height={1.2} fill={accent} />
  </>
);

function ticket({ w, h, accent }: Canvas): ReactNode {
  const tear = h - BAND_HEIGHT;
  return (
    <>
      <Path d={`M0 0H${w}V${h}H0Z M4 4V${tear - 4}H${w - 4}V4Z`} fill={accent} fillRule="evenodd" />
      <Line
        x1={6}
        x2={w - 6}
        y1={tear}
        y2={tear}
        stroke={palette.ground}
        strokeWidth={0.7}
        strokeDasharray="2 2"
      />
      {[0, w].map((x) => (
        <Circle key={x} cx={x} cy={tear} r={3.2} fill={palette.ground} />
      ))}
    </>
  );
}

/** Scattered the same way every time, along the top and sides, where there is no face to cover. */
function confetti({ w, h, accent }: Canvas): ReactNode {
  const pieces = Array.from({ length: 42 }, (_, index) => {
    const [along, inward] = [(index * 0.618) % 1, 2 + ((index * 7) % 10)];
    const down = along * (h - BAND_HEIGHT);
    const place = [`${along * w} ${inward * 1.3}`, `${inward} ${down}`, `${w - inward} ${down}`][index % 3];
    return (
      <Rect
        key={index}
        width={4}
        height={1.8}
        fill={[accent, WHITE, accent, '#FFD33D'][index % 4]}
        transform={`translate(${place}) rotate(${index * 47})`}
      />
    );
  });
  return (
    <>
      {pieces}
      <Path d={`M0 ${h - BAND_HEIGHT + 1}L${w} ${h - BAND_HEIGHT - 4}V${h}H0Z`} fill={accent} />
    </>
  );
}

function rink({ w, h, accent }: Canvas): ReactNode {
  const boards = h - BAND_HEIGHT - 1;
  const corner = (x: number, y: number): string => `a14 14 0 0 1 ${x} ${y}`;
  const opening = `M18 4H${w - 18}${corner(14, 14)}V${boards - 14}${corner(-14, 14)}H18${corner(-14, -14)}V18${corner(14, -14)}Z`;
  return (
    <>
      <Path d={`M0 0H${w}V${h}H0Z ${opening}`} fill={ICE} fillRule="evenodd" />
      <Path d={opening} fill="none" stroke={accent} strokeWidth={1.8} />
      <Path d={`M0 ${boards / 2}h3M${w} ${boards / 2}h-3`} stroke={RED_LINE} strokeWidth={3} />
      {[0, w].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={h} r={9} fill="none" stroke={RED_LINE} strokeWidth={0.9} />
          <Circle cx={x} cy={h} r={3} fill={RED_LINE} />
        </G>
      ))}
    </>
  );
}

export const FRAMES: Record<FrameId, Frame> = {
  spotlight: { name: 'Spotlight', draw: spotlight, ink: WHITE },
  ticket: { name: 'Ticket', draw: ticket, ink: palette.ground },
  confetti: { name: 'Confetti', draw: confetti, ink: palette.ground },
  rink: { name: 'Rink', draw: rink, ink: palette.ground },
};
