import { showSeconds, type QuizPlacing } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '..';
import { corner, gap, palette, tint } from '../../theme';

const MEDALS = ['#F2C14E', '#C9D1D9', '#E0A070'];

export function PlacingRow({
  placing,
  outOf,
  mine,
}: {
  placing: QuizPlacing;
  outOf: number;
  mine?: boolean;
}): ReactNode {
  const { rank, name, score, timeMs } = placing;
  const medal = MEDALS[rank - 1];
  const detail = `${mine ? 'You · ' : ''}${showSeconds(timeMs)}`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`Rank ${rank}: ${name}${mine ? ' (you)' : ''}, ${score} out of ${outOf} in ${showSeconds(timeMs)}`}
      style={[styles.row, mine && styles.mine]}
    >
      <View style={[styles.rank, { backgroundColor: medal }]}>
        <AppText variant="heading" ink={medal ? 'ground' : 'body'}>
          {rank.toLocaleString('en-GB')}
        </AppText>
      </View>
      <Column grow style={styles.words}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small">{detail}</AppText>
      </Column>
      <AppText variant="figure" ink="accent">{`${score}/${outOf}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: gap.tight,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  words: { gap: 0 },
  mine: { backgroundColor: tint(palette.accent) },
  rank: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: gap.hair,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
