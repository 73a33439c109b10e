import { showDayAndClock, type ExclusiveCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { gap } from '../../theme';
import { Countdown } from '../events/Countdown';
import { msToRelease, showRelease } from './release-words';

export function ReleaseCountdown({ item }: { item: ExclusiveCard }): ReactNode {
  const waitMs = msToRelease(item, useServerNow(500));
  return (
    <Card style={styles.card}>
      <AppText variant="heading" centred aria-live="polite">
        {waitMs > 0 ? showRelease(item) : 'Unlocking…'}
      </AppText>
      <Countdown remainingMs={waitMs} />
      <AppText ink="meta" centred>
        {item.releaseAt && item.unlocks !== 'time' ? `${showDayAndClock(item.releaseAt)}. ` : ''}It opens here
        by itself.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: gap.base, paddingVertical: gap.section } });
