import { awaitsCollection, awaitsMaking, type LaneOrder } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gap, palette } from '../../theme';
import { AppText, Column, NothingHere, Segments } from '..';
import { QueueList } from './QueueList';

const PILE_WIDTH = 340;

const PILES = {
  make: {
    name: 'To make',
    holds: awaitsMaking,
    empty: {
      icon: 'cafe-outline',
      title: 'Nothing to make',
      message: 'Orders appear here as soon as they are paid for.',
    },
  },
  ready: {
    name: 'Ready',
    holds: (order: LaneOrder) => order.state === 'ready',
    empty: {
      icon: 'bag-check-outline',
      title: 'Nothing is waiting',
      message: 'Orders wait here once you mark them ready.',
    },
  },
  done: {
    name: 'Done',
    holds: (order: LaneOrder) => !awaitsCollection(order),
    empty: {
      icon: 'checkmark-done-outline',
      title: 'Nothing in the last ten minutes',
      message: 'To find an earlier order, type its collection code.',
    },
  },
} as const;

type Pile = keyof typeof PILES;

const COLUMNS: Pile[][][] = [
  [['make', 'ready', 'done']],
  [['make'], ['ready', 'done']],
  [['make'], ['ready'], ['done']],
];

const newestFirst = (a: LaneOrder, b: LaneOrder): number => Date.parse(b.markedAt) - Date.parse(a.markedAt);

function PileColumn({ piles, orders }: { piles: Pile[]; orders: LaneOrder[] }): ReactNode {
  const [pile, setPile] = useState(piles[0]!);
  const title = (one: Pile): string =>
    one === 'done' ? PILES.done.name : `${PILES[one].name} (${orders.filter(PILES[one].holds).length})`;
  const shown = orders.filter(PILES[pile].holds);
  return (
    <Column grow>
      {piles.length > 1 ? (
        <Segments
          label="Orders to show"
          options={piles.map((value) => ({ value, label: title(value) }))}
          value={pile}
          onChange={setPile}
        />
      ) : (
        <View style={styles.title}>
          <AppText variant="figure" role="heading">
            {title(pile)}
          </AppText>
        </View>
      )}
      <QueueList
        key={pile}
        orders={pile === 'done' ? shown.sort(newestFirst) : shown}
        ungrouped={pile === 'done'}
        empty={<NothingHere {...PILES[pile].empty} />}
      />
    </Column>
  );
}

/** One pile at a time on a phone, and side by side as far as a tablet has room. Hidden, it keeps its place. */
export function QueuePiles({ orders, hidden }: { orders: LaneOrder[]; hidden: boolean }): ReactNode {
  const fits = Math.floor(useWindowDimensions().width / PILE_WIDTH);
  const columns = COLUMNS[Math.min(Math.max(fits, 1), COLUMNS.length) - 1]!;
  return (
    <View style={[styles.columns, hidden && styles.hidden]}>
      {columns.map((piles) => (
        <PileColumn key={piles.join()} piles={piles} orders={orders} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: gap.base },
  hidden: { display: 'none' },
  title: {
    minHeight: 48,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
});
