import type { AskedQuestion, QuizAnswer } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Column, Picture } from '..';
import { feel } from '../../device/haptics';
import type { PlayPhase } from '../../hooks/useQuizPlay';
import { corner, palette } from '../../theme';
import { AnswerTiles } from './AnswerTiles';
import { QuestionClock } from './QuestionClock';

interface Props {
  question: AskedQuestion;
  phase: PlayPhase;
  unsent: QuizAnswer | null;
  now: number;
  onAnswer: (answer: QuizAnswer) => void;
}

const LONG_QUESTION = 70;
const SHORT_PHONE = 700;

function cueFor(phase: PlayPhase, unsent: QuizAnswer | null): string {
  if (unsent && unsent.choice !== null) return 'Locked in';
  if (phase === 'reading') return 'Get ready';
  return phase === 'time_up' ? "Time's up" : 'Pick one';
}

export function QuestionStage({ question, phase, unsent, now, onAnswer }: Props): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { step, number, text, imageUrl } = question;
  // Against the clock, scrolling costs time, so a short phone or large text gets smaller parts.
  const compact = height / fontScale < SHORT_PHONE;
  const isLong = text.length > LONG_QUESTION;
  const textSize = compact && isLong ? 'heading' : compact || isLong || imageUrl ? 'figure' : 'title';
  const space = compact ? 'tight' : 'base';
  const ranOut = phase === 'time_up' && !unsent;

  // With the options, so that nobody spends their seconds finding out what they are.
  const spoken = `Question ${number}. ${text} Options: ${question.options.join('; ')}.`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  useEffect(() => void (ranOut && feel('warning')), [ranOut]);

  function choose(choice: number): void {
    feel('tick');
    onAnswer({ step, choice });
  }

  return (
    <Column space={space} style={styles.stage}>
      <Column space={space} style={styles.question}>
        <QuestionClock
          compact={compact}
          question={question}
          now={now}
          running={phase === 'answering' && !unsent}
        />
        {imageUrl && (
          <Picture
            address={imageUrl}
            width={width}
            label="The picture for this question"
            fit="contain"
            fallback={<AppText ink="meta">The picture did not load</AppText>}
            style={styles.picture}
          />
        )}
        <AppText variant={textSize} role="heading" centred>
          {text}
        </AppText>
      </Column>
      <Column>
        <AppText variant="label" aria-live="polite" centred>
          {cueFor(phase, unsent)}
        </AppText>
        <AnswerTiles
          options={question.options}
          compact={compact}
          faceDown={phase === 'reading'}
          chosen={unsent ? unsent.choice : phase === 'time_up' ? null : undefined}
          onChoose={choose}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  picture: {
    alignSelf: 'stretch',
    flexGrow: 1,
    minHeight: 96,
    maxHeight: 260,
    borderRadius: corner.card,
    backgroundColor: palette.ground,
  },
});
