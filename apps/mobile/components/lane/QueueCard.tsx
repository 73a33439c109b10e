import {
  awaitsCollection,
  awaitsMaking,
  needsIdCheck,
  ORDER_STATE_LOOK,
  showClock,
  whyNotCollectable,
  type LaneOrder,
} from '@arena/shared';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askForId, markCollected, markReady, startOrder, undoMarking } from '../../stores/lane/work';
import { gap } from '../../theme';
import { AppText, Card, Column, Notice, Row, Tag } from '..';
import { OrderLines } from './OrderLines';
import { TapButton } from './TapButton';

interface Props {
  order: LaneOrder;
  late: boolean;
  undoable: boolean;
  /** Found by its code, so the fan is at the counter: it can be handed over from any state. */
  atCounter: boolean;
}

const handOver = async (order: LaneOrder): Promise<unknown> =>
  needsIdCheck(order) ? askForId(order.id) : markCollected(order);

function Buttons({ order, undoable, atCounter }: Omit<Props, 'late'>): ReactNode {
  const collectable = order.state === 'ready' || (atCounter && awaitsCollection(order));
  if (!awaitsCollection(order) && !undoable) return null;
  return (
    <Row wrap style={styles.buttons}>
      {undoable && (
        <TapButton kind="secondary" label="Undo" order={order} act={undoMarking} style={styles.lesser} />
      )}
      {order.state === 'paid' && !atCounter && (
        <TapButton kind="secondary" label="Start" order={order} act={startOrder} style={styles.lesser} />
      )}
      {awaitsMaking(order) && (
        <TapButton
          kind={collectable ? 'secondary' : 'primary'}
          label="Mark ready"
          order={order}
          act={markReady}
          style={collectable ? styles.lesser : styles.main}
        />
      )}
      {collectable && <TapButton label="Mark collected" order={order} act={handOver} style={styles.main} />}
    </Row>
  );
}

function Outcome({ order, atCounter }: Pick<Props, 'order' | 'atCounter'>): ReactNode {
  const reason = whyNotCollectable(order);
  if (reason && atCounter) return <Notice tone="bad" text={reason} />;
  if (order.state !== 'collected') return null;
  return (
    <AppText ink="meta">
      Handed over at {showClock(order.markedAt)}
      {order.collectedBy && ` by ${order.collectedBy}`}
    </AppText>
  );
}

export const QueueCard = memo(function QueueCard({ order, late, undoable, atCounter }: Props): ReactNode {
  const { label, tone } = ORDER_STATE_LOOK[order.state];
  return (
    <View role="group" aria-label={`Order ${order.collectionCode}`} style={styles.place}>
      <Card stripe={late ? 'bad' : tone}>
        <Row wrap spread style={styles.top}>
          <Column style={styles.codes}>
            <AppText variant="title" style={styles.code}>
              {order.collectionCode}
            </AppText>
            <AppText ink="meta">
              Order {order.orderCode} · paid {showClock(order.paidAt)}
            </AppText>
          </Column>
          <Row wrap space="hair" style={styles.tags}>
            {late && <Tag tone="bad" icon="time" label="Late" />}
            <Tag tone={tone} label={label} />
          </Row>
        </Row>
        <Outcome order={order} atCounter={atCounter} />
        <OrderLines lines={order.lines} />
        {awaitsCollection(order) && needsIdCheck(order) && (
          <Notice tone="staff" icon="id-card" text="Check ID: 18 or over" />
        )}
        <Buttons order={order} undoable={undoable} atCounter={atCounter} />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { paddingBottom: gap.tight },
  top: { alignItems: 'flex-start', rowGap: gap.hair },
  codes: { gap: 0, flexShrink: 1 },
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
  tags: { paddingTop: gap.hair },
  buttons: { marginTop: gap.hair },
  lesser: { flexGrow: 1 },
  main: { flexGrow: 4 },
});
