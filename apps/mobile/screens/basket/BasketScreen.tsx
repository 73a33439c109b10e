import { nearDeal, showDay } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, Column, Loaded, NothingHere, Notice, Screen, StaleNotice } from '../../components';
import { BasketChanges } from '../../components/basket/BasketChanges';
import { PayFooter } from '../../components/basket/PayFooter';
import { PickupCard } from '../../components/basket/PickupCard';
import { Totals } from '../../components/basket/Totals';
import { UnpaidNotice } from '../../components/basket/UnpaidNotice';
import { ChooseEventPrompt } from '../../components/ChooseEventPrompt';
import { useAddToBasket } from '../../hooks/useAddToBasket';
import { useCheckout } from '../../hooks/useCheckout';
import { openTab } from '../../navigation/actions';
import { useBasketWatch } from '../../stores/basket-watch';
import { useChosenEvent, useChosenEventId } from '../../stores/choice';
import type { Copy } from '../../stores/frame/saved-copies';
import { useShopFloor, type ShopFloor } from '../../stores/shop';

export function BasketScreen(): ReactNode {
  const eventId = useChosenEventId();
  if (eventId) return <EventBasket eventId={eventId} />;
  return (
    <Screen>
      <ChooseEventPrompt things="menu and collection times" />
    </Screen>
  );
}

function EventBasket({ eventId }: { eventId: string }): ReactNode {
  const copy = useShopFloor(eventId);
  if (copy.data?.quote.lines.length) return <FilledBasket copy={copy} floor={copy.data} />;
  return (
    <Screen>
      <BasketChanges eventId={eventId} />
      <Loaded copy={copy} quiet>
        {() => (
          <NothingHere
            icon="basket-outline"
            title="Your basket is empty"
            message="Order ahead, and walk past the queue."
            action={{ label: 'Browse the menu', onPress: () => openTab('Shop') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function FilledBasket({ copy, floor }: { copy: Copy<ShopFloor>; floor: ShopFloor }): ReactNode {
  const { menu, quote, deals } = floor;
  const event = useChosenEvent().data;
  const checkout = useCheckout(floor);
  const { change, remark } = useAddToBasket(copy);
  useBasketWatch(menu.eventId);
  const hint = nearDeal(quote.lines, deals, menu.items);
  const footer = (
    <>
      {remark ? <Notice tone="waiting" text={remark} /> : <BasketChanges eventId={menu.eventId} />}
      <PayFooter floor={floor} checkout={checkout} />
    </>
  );
  return (
    <Screen onRefresh={copy.refresh} footer={footer}>
      <Column>
        {event && <AppText ink="meta">{`${showDay(event.startsAt)} · ${event.title}`}</AppText>}
        <StaleNotice copy={copy} />
        {!checkout.busy && <UnpaidNotice />}
        {checkout.pickups.length > 1 && (
          <AppText>{`One payment, and a collection code for each of ${checkout.pickups.length} lanes.`}</AppText>
        )}
      </Column>
      {checkout.pickups.map((pickup) => (
        <PickupCard key={pickup.outlet.id} pickup={pickup} floor={floor} onChange={change} />
      ))}
      <Column>
        {hint && (
          <Notice
            tone="accent"
            icon="pricetag-outline"
            text={hint.text}
            action={{ label: 'See items', onPress: () => openTab('Shop', { offerId: hint.offerId }) }}
          />
        )}
        <Totals quote={quote} />
        {menu.cardPayments === 'sandbox' && (
          <AppText variant="small" centred>
            Sandbox payments: no real money is taken.
          </AppText>
        )}
      </Column>
    </Screen>
  );
}
