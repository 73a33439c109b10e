import { UNLIT, type Light, type Lightshow } from '@arena/shared';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { feel } from '../device/haptics';
import { createLightPlayer } from '../rules/light-player';
import { serverNow } from '../stores/frame/clock';

const steadied = (show: Lightshow): Lightshow => ({
  ...show,
  cues: show.cues.map((cue) => ({ ...cue, effect: 'solid' })),
});

/** What the phone should give out now. With reduced motion, strobes and pulses hold their colour. */
export function useShowLight(show: Lightshow): Light {
  const [light, setLight] = useState(UNLIT);
  const [play] = useState(() =>
    createLightPlayer({ serverNow, onLight: setLight, onCue: () => feel('tick') }),
  );
  const steady = useReducedMotion();
  useEffect(() => play(steady ? steadied(show) : show), [play, show, steady]);
  return light;
}
