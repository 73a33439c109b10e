import type { MarkedQuestion } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Card, Column, Icon, Row, Tag, type IconName } from '..';
import { feel } from '../../device/haptics';
import { corner, palette, type Tone } from '../../theme';
import { TickerTape } from '../prizes/TickerTape';
import { PopIn } from './PopIn';

function markOf({ choice, correctChoice, voidReason }: MarkedQuestion): {
  label: string;
  tone: Tone;
  icon: IconName;
} {
  if (voidReason !== null) return { label: 'Not counted', tone: 'meta', icon: 'remove' };
  if (choice === null) return { label: 'No answer in time', tone: 'waiting', icon: 'time-outline' };
  return choice === correctChoice
    ? { label: 'Correct', tone: 'good', icon: 'checkmark' }
    : { label: 'Wrong', tone: 'bad', icon: 'close' };
}

/** One question of the review. */
export function MarkedAnswer({ marked }: { marked: MarkedQuestion }): ReactNode {
  const { text, options, choice, correctChoice, explanation, voidReason } = marked;
  const mark = markOf(marked);
  return (
    <Card stripe={mark.tone}>
      <Row>
        <Tag {...mark} />
      </Row>
      <AppText variant="heading">{text}</AppText>
      {voidReason === null ? (
        <Column space="hair">
          {choice !== null && choice !== correctChoice && <AppText>You said: {options[choice]}</AppText>}
          <AppText variant="strong" ink="good">
            Answer: {options[correctChoice]}
          </AppText>
          {explanation ? <AppText ink="meta">{explanation}</AppText> : null}
        </Column>
      ) : (
        <AppText ink="meta">Taken out of every score: {voidReason}</AppText>
      )}
    </Card>
  );
}

/** Right or wrong, filling the screen between questions. */
export function Verdict({ marked }: { marked: MarkedQuestion }): ReactNode {
  const { label, tone, icon } = markOf(marked);
  const answer = marked.options[marked.correctChoice];
  useEffect(() => {
    feel(tone === 'good' ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(`${label}. The answer is ${answer}.`);
  }, [label, tone, answer]);
  return (
    <Column space="base" style={styles.verdict}>
      <PopIn>
        <View style={[styles.disc, { backgroundColor: palette[tone] }]}>
          <Icon name={icon} size={64} ink="ground" />
        </View>
      </PopIn>
      <AppText variant="hero" ink={tone} role="heading" centred>
        {label}
      </AppText>
      <Column space="hair">
        <AppText ink="meta" centred>
          {marked.text}
        </AppText>
        <AppText variant="figure" centred>
          Answer: {answer}
        </AppText>
      </Column>
      {marked.explanation ? <AppText centred>{marked.explanation}</AppText> : null}
      {tone === 'good' && <TickerTape />}
    </Column>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 112,
    height: 112,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
