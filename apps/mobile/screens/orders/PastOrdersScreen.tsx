import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../components';
import { MorePages } from '../../components/account/MorePages';
import { OrderRow } from '../../components/orders/OrderRow';
import { openTab } from '../../navigation/actions';
import { fetchOrdersAfter, pastOrders } from '../../stores/orders';

export function PastOrdersScreen(): ReactNode {
  const copy = pastOrders.useCopy({ query: {} });
  return (
    <Screen onRefresh={copy.refresh}>
      <Loaded
        copy={copy}
        isEmpty={({ orders }) => orders.length === 0}
        empty={{
          icon: 'receipt-outline',
          title: 'No orders yet',
          message: 'Your tickets and receipts will be kept here.',
          action: { label: 'Browse the menu', onPress: () => openTab('Shop') },
        }}
      >
        {({ orders, more }) => (
          <MorePages
            first={{ rows: orders, more }}
            fetchAfter={fetchOrdersAfter}
            renderRow={(order) => <OrderRow key={order.id} order={order} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
