import { canOrder, type Menu, type Order } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { showLines, wasPaid } from '../../rules/orders';
import { repeatOrder } from '../../stores/basket';
import { menus } from '../../stores/menu';
import { useLatestOrders } from '../../stores/orders';
import { Button, ListRow } from '..';

const canRepeat = (order: Order, menu: Menu): boolean =>
  menu.takingOrders &&
  wasPaid(order) &&
  order.lines.some((line) => menu.items.some((item) => item.id === line.menuItemId && canOrder(item)));

/** Fills the basket from the first of these orders that the event's menu can repeat, and opens it. */
function useRepeat(eventId: string, orders: Order[]): { order: Order; repeat: () => void } | null {
  const navigation = useNavigation();
  const menu = menus.useSaved({ params: { eventId } });
  const order = menu && orders.find((candidate) => canRepeat(candidate, menu));
  if (!order) return null;
  return {
    order,
    repeat() {
      repeatOrder(menu, order);
      navigation.navigate('Basket');
    },
  };
}

/** The last round of food or drink, from this night or an earlier one. Nobody wants the same shirt again. */
export function SameAgain({ eventId }: { eventId: string }): ReactNode {
  const rounds = useLatestOrders().filter(
    ({ state, lines }) => state !== 'refunded' && lines.some(({ category }) => category !== 'merch'),
  );
  const found = useRepeat(eventId, rounds);
  return (
    found && (
      <ListRow
        icon="repeat"
        title="Same again"
        detail={showLines(found.order.lines)}
        onPress={found.repeat}
      />
    )
  );
}

export function SameAgainButton({ eventId, order }: { eventId: string; order: Order }): ReactNode {
  const found = useRepeat(eventId, [order]);
  return found && <Button kind="secondary" icon="repeat" label="Same again" onPress={found.repeat} />;
}
