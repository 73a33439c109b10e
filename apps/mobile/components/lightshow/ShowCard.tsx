import type { Lightshow } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Column } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { gap } from '../../theme';
import { showProgress } from './show-words';

/** The show's colours, standing still, and how far along it is. */
export function ShowCard({ show }: { show: Lightshow }): ReactNode {
  const nowMs = useServerNow(500);
  return (
    <Card flush>
      <View style={styles.colours}>
        {show.cues.map(({ seq, colour, durationMs }) => (
          <View key={seq} style={{ flex: durationMs, backgroundColor: colour }} />
        ))}
      </View>
      <Column space="hair" style={styles.words}>
        <AppText variant="figure">{showProgress(show, nowMs)}</AppText>
        <AppText ink="meta">
          Join, then hold your phone up with its screen facing out. It changes colour in step with the whole
          arena.
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  colours: { flexDirection: 'row', height: 72 },
  words: { padding: gap.base },
});
