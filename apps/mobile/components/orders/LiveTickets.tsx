import { ORDER_STATE_LOOK, type Order } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { isToCollect, linesKept, showLines, showWhen } from '../../rules/orders';
import { useLatestOrders } from '../../stores/orders';
import { useUnpaidCheckoutId } from '../../stores/shop';
import { palette } from '../../theme';
import { AppText, Card, Column, Icon, Row, Tag } from '..';
import { UnpaidNotice } from '../basket/UnpaidNotice';

/** The event's orders that are still to be collected, soonest first, and any payment left unfinished. */
export function LiveTickets({ eventId }: { eventId: string }): ReactNode {
  const nowMs = useServerNow();
  const unpaid = useUnpaidCheckoutId();
  const live = useLatestOrders()
    .filter((order) => order.eventId === eventId && isToCollect(order, nowMs))
    .sort((a, b) => Date.parse(a.slotStart) - Date.parse(b.slotStart));
  if (live.length === 0 && !unpaid) return null;
  return (
    <Column>
      <UnpaidNotice />
      {live.map((order) => (
        <TicketStub key={order.id} order={order} nowMs={nowMs} />
      ))}
    </Column>
  );
}

function TicketStub({ order, nowMs }: { order: Order; nowMs: number }): ReactNode {
  const navigation = useNavigation();
  const look = ORDER_STATE_LOOK[order.state];
  return (
    <Card
      stripe={look.tone}
      onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
      style={order.state === 'ready' && styles.ready}
    >
      <Row space="base">
        <Column grow space="hair">
          <Row wrap>
            <Tag {...look} />
            <AppText variant="strong">{`Lane ${order.laneCode} · ${showWhen(order.slotStart, nowMs)}`}</AppText>
            {order.slotMovedFrom && <Tag label="Time moved" tone="waiting" />}
          </Row>
          <AppText variant="hero" style={styles.code}>
            {order.collectionCode}
          </AppText>
          <AppText variant="small" numberOfLines={1}>
            {showLines(linesKept(order))}
          </AppText>
        </Column>
        <Icon name="qr-code-outline" size={36} ink="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ ready: { borderColor: palette.good }, code: { letterSpacing: 3 } });
