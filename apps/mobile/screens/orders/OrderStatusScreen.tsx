import { showClock, type Order } from '@arena/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Column, Loaded, Notice, Screen, Segments } from '../../components';
import { UnpaidNotice } from '../../components/basket/UnpaidNotice';
import { CancelOrder } from '../../components/orders/CancelOrder';
import { CollectionTicket } from '../../components/orders/CollectionTicket';
import { NoticesHint } from '../../components/orders/NoticesHint';
import { OrderBill } from '../../components/orders/OrderBill';
import { ReceiptButtons } from '../../components/orders/ReceiptButtons';
import { SameAgainButton } from '../../components/orders/SameAgain';
import { noteCrashContext } from '../../device/crash-reports';
import { lightUp } from '../../device/ticket-light';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { inLaneOrder, isToCollect, wasPaid } from '../../rules/orders';
import { useChosenEventId } from '../../stores/choice';
import { useNetwork } from '../../stores/frame/network';
import { useLatestOrders, useOrder } from '../../stores/orders';

export function OrderStatusScreen({ route, navigation }: ScreenProps<'OrderStatus'>): ReactNode {
  const { orderId } = route.params;
  const copy = useOrder(orderId);
  useEffect(() => noteCrashContext({ orderId }), [orderId]);
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded copy={copy}>
        {(order) => <OrderStatus order={order} onSwitch={(id) => navigation.setParams({ orderId: id })} />}
      </Loaded>
    </Screen>
  );
}

function useTicketLight(wanted: boolean): void {
  const inView = useIsFocused();
  const inForeground = useNetwork((state) => state.inForeground);
  const lit = wanted && inView && inForeground;
  useEffect(() => (lit ? lightUp() : undefined), [lit]);
}

function OrderStatus({ order, onSwitch }: { order: Order; onSwitch: (orderId: string) => void }): ReactNode {
  const nowMs = useServerNow();
  const eventId = useChosenEventId();
  const toCollect = isToCollect(order, nowMs);
  const siblings = inLaneOrder(useLatestOrders().filter(({ checkoutId }) => checkoutId === order.checkoutId));
  useTicketLight(toCollect);

  return (
    <>
      <Column>
        {siblings.length > 1 && (
          <Segments
            label="Your orders from this payment"
            options={siblings.map(({ id, laneCode, state }) => ({
              value: id,
              label: `Lane ${laneCode}${state === 'ready' ? ' · Ready' : ''}`,
            }))}
            value={order.id}
            onChange={onSwitch}
          />
        )}
        {order.state === 'pending_payment' && <UnpaidNotice />}
        {toCollect && order.slotMovedFrom && (
          <Notice
            tone="waiting"
            icon="time-outline"
            text={`Your collection time has moved from ${showClock(order.slotMovedFrom)} to ${showClock(order.slotStart)}.`}
          />
        )}
        <CollectionTicket order={order} nowMs={nowMs} />
        {toCollect && <NoticesHint />}
      </Column>
      <OrderBill order={order} />
      {wasPaid(order) && (
        <Column key={order.id}>
          {eventId && <SameAgainButton eventId={eventId} order={order} />}
          <ReceiptButtons order={order} />
          <CancelOrder order={order} siblings={siblings} nowMs={nowMs} />
        </Column>
      )}
    </>
  );
}
