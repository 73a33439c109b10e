import { phaseOfShow, UNLIT, type Lightshow } from '@arena/shared';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Column } from '..';
import { keepAwake, lightUp } from '../../device/ticket-light';
import { Torch } from '../../device/torch';
import { useServerNow } from '../../hooks/useServerNow';
import { useShowLight } from '../../hooks/useShowLight';
import { OFFLINE_TEXT } from '../../stores/frame/failure';
import { useIsOffline, useNetwork } from '../../stores/frame/network';
import { gap } from '../../theme';
import type { LightChoice } from './LightChoices';
import { showProgress } from './show-words';

interface Props {
  show: Lightshow;
  choice: LightChoice;
}

/** Fills the screen for as long as it is rendered. */
export function LightStage({ onLeave, ...props }: Props & { onLeave: () => void }): ReactNode {
  const inForeground = useNetwork((state) => state.inForeground);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Lightshow" onRequestClose={onLeave}>
      <StatusBar hidden />
      <View style={[styles.stage, { paddingBottom: bottom + gap.section }]}>
        {inForeground && <Lights {...props} />}
        <BetweenShows show={props.show} />
        <Button kind="secondary" icon="close" label="Leave the lightshow" onPress={onLeave} />
      </View>
    </Modal>
  );
}

/** Unmounting it, as leaving the screen or the app does, puts the brightness back and the torch out. */
function Lights({ show, choice }: Props): ReactNode {
  const { colour, torch, fadeMs } = useShowLight(show);
  useEffect(() => (choice.brighten ? lightUp() : keepAwake()), [choice.brighten]);
  return (
    <>
      {choice.torch && <Torch on={torch} />}
      <Animated.View
        testID="light-surface"
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colour, transitionProperty: 'backgroundColor', transitionDuration: fadeMs },
        ]}
      />
    </>
  );
}

function BetweenShows({ show }: { show: Lightshow }): ReactNode {
  const nowMs = useServerNow(100);
  const offline = useIsOffline();
  const phase = phaseOfShow(show, nowMs);
  const advice = {
    upcoming: 'Hold your phone up when it starts.',
    stopped: offline ? `${OFFLINE_TEXT}. It needs signal to start.` : 'Keep this open. It starts by itself.',
    finished: 'Thank you for lighting up the arena.',
  };
  return (
    <Column style={styles.words}>
      {phase !== 'playing' && (
        <>
          <AppText variant="hero" centred>
            {showProgress(show, nowMs)}
          </AppText>
          <AppText centred>{advice[phase]}</AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', paddingHorizontal: gap.section, backgroundColor: UNLIT.colour },
  words: { flex: 1, justifyContent: 'center' },
});
