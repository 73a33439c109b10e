import { showSeconds, type QuizResult } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText, Card, Row } from '..';
import { gap, palette } from '../../theme';
import { TickerTape } from '../prizes/TickerTape';
import { PopIn } from './PopIn';

const SIZE = 148;
const STROKE = 12;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const ROUND = 2 * Math.PI * RING.r;

function cheer(share: number): string {
  if (share === 1) return 'Full marks!';
  if (share >= 0.7) return 'Great score!';
  return share >= 0.4 ? 'Good effort' : 'Thanks for playing';
}

export function ScoreCard({ title, result }: { title: string; result: QuizResult }): ReactNode {
  const { score, outOf, rank, players, timeMs } = result;
  const share = score / outOf;
  const facts = {
    Rank: `${rank.toLocaleString('en-GB')} of ${players.toLocaleString('en-GB')}`,
    Time: showSeconds(timeMs),
  };
  return (
    <Card style={styles.card}>
      <AppText variant="label" centred>
        {title}
      </AppText>
      <PopIn>
        <View accessible role="img" aria-label={`You scored ${score} out of ${outOf}`} style={styles.ring}>
          <Svg width={SIZE} height={SIZE} style={styles.dial}>
            <Circle {...RING} stroke={palette.chip} />
            {score > 0 && (
              <Circle
                {...RING}
                stroke={palette.accent}
                strokeLinecap="round"
                strokeDasharray={[ROUND * share, ROUND]}
              />
            )}
          </Svg>
          <AppText variant="hero" maxFontSizeMultiplier={1} style={styles.score}>
            {score}
          </AppText>
          <AppText ink="meta" maxFontSizeMultiplier={1.3}>
            out of {outOf}
          </AppText>
        </View>
      </PopIn>
      <AppText variant="title" role="heading" centred>
        {cheer(share)}
      </AppText>
      <Row style={styles.facts}>
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <AppText variant="small" centred>
              {label}
            </AppText>
            <AppText variant="figure" centred>
              {value}
            </AppText>
          </View>
        ))}
      </Row>
      {share >= 0.7 && <TickerTape />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingVertical: gap.section },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 52, lineHeight: 56 },
  facts: { alignSelf: 'stretch' },
  fact: { flex: 1 },
});
