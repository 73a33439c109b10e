import { canOrder, getMenu, type Menu } from '@arena/shared';
import { useCallback, useState } from 'react';
import { client } from '../config/client';
import { useRefreshInView } from '../hooks/useRefreshInView';
import { withItems } from '../rules/basket';
import { readBasket } from './basket';
import { asFailure, pauseAfter, type Failure } from './frame/failure';
import { MENU_REFRESH_MS, menus } from './menu';

const availabilityIn = (menu: Menu): string =>
  withItems(readBasket(menu.eventId).lines, menu)
    .map(({ item }) => `${canOrder(item)} ${menu.outlets.find(({ id }) => id === item.outletId)?.paused}`)
    .join();

async function checkAvailability(eventId: string): Promise<undefined> {
  const input = { params: { eventId } };
  const fresh = await client.call(getMenu, input);
  const shown = menus.read(input);
  if (shown && availabilityIn(shown) !== availabilityIn(fresh)) menus.put(input, fresh);
}

/**
 * Takes a new menu only when something in the basket sells out, or its lane pauses or resumes. Prices and times
 * otherwise stay as they are under the fan's thumb, and if they are out of date, Pay stops and says how.
 */
export function useBasketWatch(eventId: string): void {
  const [failure, setFailure] = useState<Failure>();
  const check = useCallback(
    async () => setFailure(await checkAvailability(eventId).catch(asFailure)),
    [eventId],
  );
  useRefreshInView(check, { everyMs: pauseAfter(failure, MENU_REFRESH_MS) });
}
