import {
  OPTION_HUES,
  QUIZ_TIMING,
  scoreToPass,
  showClockOrDay,
  showWinnersCount,
  type Quiz,
} from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row, Section, Ticket, type IconName } from '..';
import { corner, gap, palette } from '../../theme';
import { OPTION_SHAPES } from './AnswerTiles';

const TILTS = ['-9deg', '6deg', '-4deg', '10deg'];

const Tiles = (): ReactNode => (
  <Row aria-hidden style={styles.tiles}>
    {TILTS.map((rotate, index) => (
      <View
        key={rotate}
        style={[styles.tile, { backgroundColor: OPTION_HUES[index], transform: [{ rotate }] }]}
      >
        <Icon name={OPTION_SHAPES[index]!} size={22} ink="ground" />
      </View>
    ))}
  </Row>
);

export function showPassRule({ passMark, questionCount }: Quiz): string {
  if (passMark === 0) return 'Everyone who plays is in the draw';
  return `Get ${scoreToPass(passMark, questionCount)} of ${questionCount} right to be in the draw`;
}

export function QuizTicket({ quiz, now }: { quiz: Quiz; now: number }): ReactNode {
  const { draw } = quiz;
  return (
    <Ticket
      top={<Tiles />}
      eyebrow={quiz.eventTitle}
      title={quiz.title}
      facts={[
        { label: 'Questions', value: String(quiz.questionCount) },
        { label: 'Seconds each', value: String(quiz.secondsPerQuestion) },
        { label: 'Attempts', value: '1' },
      ]}
    >
      <AppText variant="label" centred>
        {draw ? `Prize · ${showWinnersCount(draw.winnersCount)}` : 'No prize'}
      </AppText>
      <AppText variant="figure" ink="accent" centred>
        {draw?.prize ?? 'Play for the leaderboard'}
      </AppText>
      {draw && <AppText centred>{showPassRule(quiz)}.</AppText>}
      <AppText variant="small" centred>
        {`Opens ${showClockOrDay(quiz.opensAt, now)} · Closes ${showClockOrDay(quiz.closesAt, now)}`}
        {draw && `\nDrawn ${showClockOrDay(draw.drawsAt, now)}`}
      </AppText>
    </Ticket>
  );
}

export function HowToPlay({ quiz }: { quiz: Quiz }): ReactNode {
  const tips: [IconName, string][] = [
    [
      'flash-outline',
      `One point for each right answer. Speed breaks ties on the leaderboard${quiz.draw ? ', and makes no difference to the draw' : ''}.`,
    ],
    [
      'cellular-outline',
      `Poor signal? An answer is kept and sent again, and counts up to ${QUIZ_TIMING.graceMs / 1000} seconds late.`,
    ],
    [
      'lock-closed-outline',
      "If you leave, that question's clock keeps running. The rest wait until the quiz closes.",
    ],
  ];
  return (
    <Section label="How to play">
      <Card>
        {tips.map(([icon, tip]) => (
          <Row key={icon} style={styles.tip}>
            <Icon name={icon} />
            <AppText style={styles.words}>{tip}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'center', gap: 12, paddingVertical: gap.base, backgroundColor: palette.inset },
  tile: { width: 48, height: 48, borderRadius: corner.card, alignItems: 'center', justifyContent: 'center' },
  tip: { alignItems: 'flex-start', gap: 12 },
  words: { flex: 1 },
});
