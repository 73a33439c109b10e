import { canUndo, groupBySlot, isOverdue, type LaneOrder } from '@arena/shared';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { refreshQueue, useQueue } from '../../stores/lane/queue';
import { gap } from '../../theme';
import { usePullToRefresh } from '..';
import { QueueCard } from './QueueCard';
import { SlotHeading } from './SlotHeading';

interface Props {
  orders: LaneOrder[];
  empty: ReactElement;
  /** One run in the order given, in place of a section for each slot. */
  ungrouped?: boolean;
  atCounter?: boolean;
}

export function QueueList({ orders, empty, ungrouped = false, atCounter = false }: Props): ReactNode {
  const now = useServerNow();
  const slots = useQueue((state) => state.copy?.head.slots);
  const groups =
    ungrouped && orders.length > 0 ? [{ slot: undefined, orders }] : groupBySlot(orders, slots ?? []);
  return (
    <SectionList
      sections={groups.map(({ slot, orders: data }) => ({ key: slot?.id ?? 'rest', slot, data }))}
      keyExtractor={(order) => order.id}
      renderSectionHeader={({ section: { slot, data } }) =>
        ungrouped ? null : <SlotHeading slot={slot} orders={data} withTotals={!atCounter} />
      }
      renderItem={({ item: order, section: { slot } }) => (
        <QueueCard
          order={order}
          late={slot !== undefined && isOverdue(order, slot, now)}
          undoable={canUndo(order, now)}
          atCounter={atCounter}
        />
      )}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh(refreshQueue)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: gap.base } });
