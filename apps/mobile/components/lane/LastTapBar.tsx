import { canUndo, UNDO_MS, type LaneOrder } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { clearLastTap, undoMarking, useCounter } from '../../stores/lane/work';
import { gap } from '../../theme';
import { Notice } from '..';

/** A failure stays until it is dismissed or the next tap. A success stays for as long as it can be undone. */
export function LastTapBar({ orders }: { orders: LaneOrder[] }): ReactNode {
  const now = useServerNow();
  const lastTap = useCounter((state) => state.lastTap);
  const undo = useAction(undoMarking);
  if (!lastTap || (!lastTap.failed && now - lastTap.at > UNDO_MS)) return null;
  const order = orders.find(({ id, state }) => id === lastTap.orderId && state === lastTap.marked);
  return (
    <View style={styles.bar}>
      <Notice
        tone={lastTap.failed ? 'bad' : 'good'}
        text={lastTap.text}
        action={
          order && canUndo(order, now)
            ? { label: undo.busy ? 'Undoing…' : 'Undo', onPress: () => undo.run(order) }
            : undefined
        }
        onDismiss={clearLastTap}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: gap.tight } });
