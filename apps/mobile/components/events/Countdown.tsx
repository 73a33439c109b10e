import { countdownParts } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '..';

/** Three large figures, which a screen reader hears as one length of time. */
export function Countdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const parts = countdownParts(remainingMs);
  const spoken = parts.map(({ value, unit }) => `${value} ${unit}`).join(', ');
  return (
    <Row accessible role="timer" aria-label={spoken} style={styles.figures}>
      {parts.map(({ value, unit }, place) => (
        <View key={place} style={styles.figure}>
          <AppText variant="hero" ink="accent" centred>
            {String(value).padStart(2, '0')}
          </AppText>
          <AppText variant="small" maxFontSizeMultiplier={1.5} centred>
            {unit}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'center' }, figure: { minWidth: 68 } });
