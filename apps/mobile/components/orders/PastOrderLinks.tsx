import type { ReactNode } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { isToCollect, wasPaid } from '../../rules/orders';
import { useLatestOrders } from '../../stores/orders';
import { Section } from '..';
import { OrderRow } from './OrderRow';

/** The event's finished orders, which lead to their receipts. */
export function PastOrderLinks({ eventId }: { eventId: string }): ReactNode {
  const nowMs = useServerNow();
  const orders = useLatestOrders().filter(
    (order) => order.eventId === eventId && wasPaid(order) && !isToCollect(order, nowMs),
  );
  if (orders.length === 0) return null;
  return (
    <Section label="Your orders and receipts">
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </Section>
  );
}
