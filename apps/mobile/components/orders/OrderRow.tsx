import { ORDER_STATE_LOOK, showDay, showPounds, type Order } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { showLines } from '../../rules/orders';
import { AppText, Card, Column, Row, Tag } from '..';

export function OrderRow({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  const look = ORDER_STATE_LOOK[order.state];
  return (
    <Card stripe={look.tone} onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}>
      <Row space="base">
        <Column grow space="hair">
          <AppText variant="heading" numberOfLines={2}>
            {showLines(order.lines)}
          </AppText>
          <AppText
            variant="small"
            numberOfLines={2}
          >{`${showDay(order.slotStart)} · ${order.eventTitle}`}</AppText>
        </Column>
        <Column space="hair" style={{ alignItems: 'flex-end' }}>
          <AppText variant="heading">{showPounds(order.subtotalPence)}</AppText>
          <Tag {...look} />
        </Column>
      </Row>
    </Card>
  );
}
