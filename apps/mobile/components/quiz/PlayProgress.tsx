import type { QuizTurn } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, IconButton, Row, Tag } from '..';
import { corner, gap, palette } from '../../theme';

export function PlayProgress({
  turn,
  number,
  onLeave,
}: {
  turn: QuizTurn;
  number: number;
  onLeave: () => void;
}): ReactNode {
  const label = `Question ${number} of ${turn.outOf}`;
  return (
    <Row style={styles.row}>
      <Column grow>
        <Row spread wrap>
          <AppText variant="strong">{label}</AppText>
          {turn.score !== null && <Tag tone="accent" icon="flash" label={`${turn.score} right`} />}
        </Row>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuenow={number}
          aria-valuemax={turn.outOf}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${(100 * number) / turn.outOf}%` }]} />
        </View>
      </Column>
      <IconButton
        icon="close"
        label="Leave. This question's clock keeps running"
        ink="meta"
        onPress={onLeave}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -gap.tight, marginVertical: -gap.tight },
  track: { height: 6, borderRadius: corner.pill, backgroundColor: palette.chip },
  done: { height: 6, borderRadius: corner.pill, backgroundColor: palette.accent },
});
