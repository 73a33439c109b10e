import { showVoteCount, sumOf, votePercentages, type Poll } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText, Card, Column, Row, Tag } from '..';
import { corner, gap, palette, useAccent } from '../../theme';

function Share({ option, percent, own }: { option: string; percent: number; own: boolean }): ReactNode {
  const accent = useAccent();
  const length = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <Column
      accessible
      role="listitem"
      space="hair"
      aria-label={`${option}, ${percent}%${own ? ', your vote' : ''}`}
    >
      <Row>
        <Row grow wrap>
          <AppText variant="strong" style={styles.words}>
            {option}
          </AppText>
          {own && <Tag label="Your vote" tone="accent" icon="checkmark" />}
        </Row>
        <AppText variant="figure">{percent}%</AppText>
      </Row>
      <View style={styles.track}>
        <Animated.View
          style={[styles.bar, { backgroundColor: own ? accent : palette.fieldOutline }, length]}
        />
      </View>
    </Column>
  );
}

export function PollResults({ poll, ownIndex }: { poll: Poll; ownIndex: number | undefined }): ReactNode {
  const percentages = votePercentages(poll.counts);
  return (
    <Card style={styles.card}>
      <AppText variant="figure" role="heading">
        {poll.question}
      </AppText>
      <Column role="list" space="base">
        {poll.options.map((option, index) => (
          <Share key={option} option={option} percent={percentages[index] ?? 0} own={index === ownIndex} />
        ))}
      </Column>
      <AppText ink="meta">{showVoteCount(sumOf(poll.counts, Number))}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: gap.base },
  words: { flexShrink: 1 },
  track: { height: 8, borderRadius: corner.tag, backgroundColor: palette.chip, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: corner.tag },
});
