import {
  priceBasket,
  usableDeals,
  withOwnHolds,
  type Deal,
  type Menu,
  type Profile,
  type Quote,
} from '@arena/shared';
import { useEffect, useMemo } from 'react';
import { useServerNow } from '../hooks/useServerNow';
import { withItems } from '../rules/basket';
import { quoteChanges } from '../rules/checkout';
import { matchBasketToMenu, noteChanges, readBasket, useBasket, type Basket } from './basket';
import { serverNow } from './frame/clock';
import type { Copy } from './frame/saved-copies';
import { menus } from './menu';
import { useLatestOrders } from './orders';
import { checkouts, useJustReleased, usePayment } from './payment';
import { profiles, refreshProfile, useProfileCopy } from './session';

/** An event's menu and basket, as this fan may order from them now. */
export interface ShopFloor {
  menu: Menu;
  basket: Basket;
  deals: Deal[];
  quote: Quote;
  nowMs: number;
}

function openFloor(menu: Menu, basket: Basket, profile: Profile | undefined, nowMs: number): ShopFloor {
  const deals = usableDeals(menu.deals, profile?.usedUpOfferIds ?? [], nowMs);
  const terms = {
    deals,
    creditPence: profile?.creditPence ?? 0,
    minimumChargePence: menu.minimumChargePence,
  };
  return { menu, basket, deals, quote: priceBasket(withItems(basket.lines, menu), terms), nowMs };
}

/** The fan's checkout that is waiting for payment, made on this phone or another. */
export function useUnpaidCheckoutId(): string | undefined {
  const mine = usePayment(({ attempt }) => attempt?.checkoutId);
  const waiting = useLatestOrders().find(({ state }) => state === 'pending_payment');
  return mine ?? waiting?.checkoutId;
}

export function useShopFloor(eventId: string, options?: { everyMs: number }): Copy<ShopFloor> {
  const copy = menus.useCopy({ params: { eventId } }, options);
  const profile = useProfileCopy();
  const basket = useBasket(eventId);
  const nowMs = useServerNow();

  const unpaidId = useUnpaidCheckoutId();
  const unpaid = checkouts.useCopy(unpaidId ? { params: { id: unpaidId } } : null).data;
  const holds = useJustReleased((state) => state.checkout) ?? unpaid ?? null;
  const menu = useMemo(() => copy.data && withOwnHolds(copy.data, holds), [copy.data, holds]);

  // Until an attempt is answered, stock that looks gone may be held by the fan's own checkout.
  const undecided = usePayment(
    ({ attempt }) => attempt !== null && !attempt.checkoutId && !attempt.reportedLost,
  );
  useEffect(() => {
    if (menu?.takingOrders && !undecided) matchBasketToMenu(menu);
  }, [menu, undecided, basket.lines]);

  const data = useMemo(
    () => menu && openFloor(menu, basket, profile.data, nowMs),
    [menu, basket, profile.data, nowMs],
  );
  return { ...copy, data, refresh: () => Promise.all([copy.refresh(), profile.refresh()]) };
}

/** After a refused checkout: fetches today's terms, and notes how offers and credit differ from those shown. */
export async function catchUp({ menu: { eventId }, quote }: ShopFloor): Promise<void> {
  const [menu] = await Promise.all([menus.refresh({ params: { eventId } }), refreshProfile()]);
  if (!menu) return;
  noteChanges(
    eventId,
    quoteChanges(quote, openFloor(menu, readBasket(eventId), profiles.read({}), serverNow()).quote),
  );
}
