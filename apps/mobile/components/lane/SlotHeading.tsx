import { showClock, totalsToMake, type LaneOrder, type LaneSlot } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette } from '../../theme';
import { counted } from '../../utils/wording';
import { AppText, Column, Row, Touchable } from '..';

const TOTALS_AT_FIRST = 5;

function Totals({ orders }: { orders: readonly LaneOrder[] }): ReactNode {
  const [all, setAll] = useState(false);
  const totals = totalsToMake(orders);
  // "1 more" would take as much room as the one that it hides.
  const hidden = totals.length > TOTALS_AT_FIRST + 1 ? totals.length - TOTALS_AT_FIRST : 0;
  if (totals.length === 0 || orders.length === 1) return null;
  const chips = (
    <Row wrap space="hair" role="group" aria-label="Totals to make">
      {totals.slice(0, all ? undefined : totals.length - hidden).map(({ name, qty }) => (
        <View key={name} style={styles.total}>
          <AppText>
            <AppText variant="heading">{qty}</AppText> {name}
          </AppText>
        </View>
      ))}
      {hidden > 0 && (
        <AppText variant="strong" ink="accent" style={styles.more}>
          {all ? 'Show fewer' : `${hidden} more`}
        </AppText>
      )}
    </Row>
  );
  return hidden > 0 ? (
    <Touchable aria-expanded={all} onPress={() => setAll(!all)}>
      {chips}
    </Touchable>
  ) : (
    chips
  );
}

interface Props {
  slot: LaneSlot | undefined;
  orders: readonly LaneOrder[];
  withTotals: boolean;
}

/** With its totals, so that staff can pour a whole slot ahead. */
export function SlotHeading({ slot, orders, withTotals }: Props): ReactNode {
  return (
    <Column style={styles.heading}>
      <Row spread>
        <AppText variant="label" ink="headline" role="heading" style={styles.name}>
          {slot ? [showClock(slot.startsAt), slot.name].filter(Boolean).join(' · ') : 'New slot'}
        </AppText>
        <AppText ink="meta">{counted(orders.length, 'order')}</AppText>
      </Row>
      {withTotals && <Totals orders={orders} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: gap.tight },
  name: { flexShrink: 1 },
  total: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: gap.hair,
    borderRadius: corner.control,
    backgroundColor: palette.chip,
  },
  more: { paddingHorizontal: gap.tight, paddingVertical: gap.hair },
});
