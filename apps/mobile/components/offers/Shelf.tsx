import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { gap } from '../../theme';

/** A row of cards that scrolls sideways, out through the screen's margins, and comes to rest on a card. */
export function Shelf({ cardWidth, children }: { cardWidth: number; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + gap.tight}
      decelerationRate="fast"
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -gap.base },
  cards: { paddingHorizontal: gap.base, gap: gap.tight },
});
