import { countdownParts, showDayAndClock, type ExclusiveCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { gap } from '../../theme';
import { msToRelease, showRelease } from './release-words';

export function ReleaseCountdown({ item }: { item: ExclusiveCard }): ReactNode {
  const waitMs = msToRelease(item, useServerNow(500));
  return (
    <Card style={styles.card}>
      <AppText variant="heading" centred aria-live="polite">
        {waitMs > 0 ? showRelease(item) : 'Unlocking…'}
      </AppText>
      <Row role="timer">
        {countdownParts(waitMs).map(({ value, unit }, index) => (
          <Column key={index} grow space="hair">
            <AppText variant="hero" ink="accent" centred>
              {String(value).padStart(2, '0')}
            </AppText>
            <AppText variant="small" centred>
              {unit}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText ink="meta" centred>
        {item.releaseAt && item.unlocks !== 'time' ? `${showDayAndClock(item.releaseAt)}. ` : ''}It opens here
        by itself.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: gap.base, paddingVertical: gap.section } });
