import type { AskedQuestion } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '..';
import { feel } from '../../device/haptics';
import { useNetwork } from '../../stores/frame/network';
import { palette } from '../../theme';
import { counted } from '../../utils/wording';

const HURRY_SECONDS = 3;

interface Props {
  question: AskedQuestion;
  now: number;
  running: boolean;
  compact: boolean;
}

export function QuestionClock({ question, now, running, compact }: Props): ReactNode {
  const duration = Math.max(0, question.endsAtMs - question.startsAtMs) / 1000;
  const remaining = Math.min(duration, Math.max(0, question.endsAtMs - now) / 1000);
  const seconds = Math.ceil(remaining);
  const hurry = seconds <= HURRY_SECONDS;
  const inForeground = useNetwork((state) => state.inForeground);

  useEffect(() => {
    if (!running || !hurry) return;
    feel('tick');
    if (seconds === HURRY_SECONDS) AccessibilityInfo.announceForAccessibility(`${seconds} seconds left`);
  }, [running, hurry, seconds]);

  return (
    <View accessible role="timer" aria-label={`${counted(seconds, 'second')} left`}>
      <CountdownCircleTimer
        // The circle stops while a phone is locked, so it starts again from the deadline.
        key={`${question.step} ${running} ${inForeground}`}
        isPlaying={now >= question.startsAtMs}
        duration={duration}
        initialRemainingTime={remaining}
        updateInterval={useReducedMotion() ? 1 : 0}
        colors={hurry ? palette.bad : palette.accent}
        trailColor={palette.chip}
        size={compact ? 56 : 76}
        strokeWidth={compact ? 5 : 7}
      >
        {() => (
          <AppText
            variant={compact ? 'figure' : 'title'}
            ink={hurry ? 'bad' : 'headline'}
            maxFontSizeMultiplier={1.1}
          >
            {seconds}
          </AppText>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
