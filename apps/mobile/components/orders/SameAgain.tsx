import { canOrder, type Order, type OrderLine } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { roundsOf, showLines } from '../../rules/orders';
import { repeatLines } from '../../stores/basket';
import { menus } from '../../stores/menu';
import { useLatestOrders } from '../../stores/orders';
import { Button, ListRow } from '..';

/** Fills the basket from the first of these rounds that the event's menu can repeat, and opens it. */
function useRepeat(
  eventId: string,
  rounds: OrderLine[][],
): { lines: OrderLine[]; repeat: () => void } | null {
  const navigation = useNavigation();
  const menu = menus.useSaved({ params: { eventId } });
  if (!menu?.takingOrders) return null;
  const isOnSale = ({ menuItemId }: OrderLine): boolean =>
    menu.items.some((item) => item.id === menuItemId && canOrder(item));
  const lines = rounds.find((round) => round.some(isOnSale));
  if (!lines) return null;
  return {
    lines,
    repeat() {
      repeatLines(menu, lines);
      navigation.navigate('Basket');
    },
  };
}

/** The last round, from this night or an earlier one. */
export function SameAgain({ eventId }: { eventId: string }): ReactNode {
  const found = useRepeat(eventId, roundsOf(useLatestOrders()));
  return (
    found && (
      <ListRow icon="repeat" title="Same again" detail={showLines(found.lines)} onPress={found.repeat} />
    )
  );
}

export function SameAgainButton({ eventId, order }: { eventId: string; order: Order }): ReactNode {
  const found = useRepeat(eventId, [order.lines]);
  return found && <Button kind="secondary" icon="repeat" label="Same again" onPress={found.repeat} />;
}
