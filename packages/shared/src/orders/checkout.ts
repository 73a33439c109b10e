import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import { sumOf } from '../core/money';
import type { Menu } from '../shop/menu';
import { cancelReasonSchema, orderSchema } from './order';

/** `open` waits for a card. `paying` has one, and its outcome is not known yet. */
export const checkoutSchema = z.object({
  id: uuid,
  eventId: uuid,
  state: z.enum(['open', 'paying', 'paid', 'cancelled']),
  cancelReason: cancelReasonSchema.nullable(),
  expiresAt: venueTime,
  /** The payment page on this server, while there is something to pay. */
  paymentPath: z.string().nullable(),
  savings: z.array(z.object({ offerId: uuid, title: z.string(), savingPence: z.int() })),
  orders: z.array(orderSchema),
});
export type Checkout = z.output<typeof checkoutSchema>;

const amount = z.int32().min(0);

export const checkoutRequestSchema = z.object({
  idempotencyKey: uuid,
  eventId: uuid,
  lines: z
    .array(
      z.object({
        menuItemId: uuid,
        qty: z.int().min(1).max(LIMITS.qtyPerItem, `You can order at most ${LIMITS.qtyPerItem} of an item.`),
      }),
    )
    .min(1, 'Your basket is empty.')
    .max(LIMITS.basketLines, `A basket holds at most ${LIMITS.basketLines} different items.`)
    .refine(
      (lines) => new Set(lines.map((line) => line.menuItemId)).size === lines.length,
      'List each item once.',
    ),
  /** One for each outlet in the basket. */
  slotIds: z.array(uuid).min(1).max(LIMITS.basketLines),
  ageConfirmed: z.boolean(),
  /** The figures on the fan's screen. If ours differ, nothing is charged. */
  shown: z.object({ creditUsedPence: amount, toPayPence: amount }),
});
export type CheckoutRequest = z.output<typeof checkoutRequestSchema>;

/**
 * Refusals, none of which stores anything, with their `details`:
 * `item_unavailable` {menuItemIds}, `not_enough_stock` {menuItemId, stockLeft}, `outlet_paused` {outletId},
 * `slot_closed` and `slot_full` {outletId, nextSlotId}, `total_changed` {subtotalPence, creditUsedPence, toPayPence},
 * `payment_under_way` {checkoutId}, `age_not_confirmed`, `basket_too_big`, `slot_missing`, `event_closed`,
 * `key_reused`, `below_minimum` and `card_payments_off`.
 */
export const placeCheckout = endpoint({
  method: 'POST',
  path: '/api/checkouts',
  summary:
    'Make one order per outlet and hold their stock, places and credit. Safe to repeat with the same key',
  access: 'signed_in',
  body: checkoutRequestSchema,
  response: checkoutSchema,
});

export const getCheckout = endpoint({
  method: 'GET',
  path: '/api/checkouts/:id',
  summary: 'Find out what happened to a checkout',
  access: 'signed_in',
  urgent: true,
  params: byId,
  response: checkoutSchema,
});

export const abandonCheckout = endpoint({
  method: 'POST',
  path: '/api/checkouts/:id/abandon',
  summary:
    'Give up an unpaid checkout and release its holds. One that is already being captured stays as it is',
  access: 'signed_in',
  urgent: true,
  params: byId,
  response: checkoutSchema,
});

/** The menu as one person may order from it: what their own unpaid checkout holds is still theirs. */
export function withOwnHolds(menu: Menu, checkout: Checkout | null): Menu {
  if (checkout?.eventId !== menu.eventId || checkout.state === 'paid' || checkout.state === 'cancelled')
    return menu;
  const lines = checkout.orders.flatMap((order) => order.lines);
  return {
    ...menu,
    items: menu.items.map((item) => ({
      ...item,
      stockLeft:
        item.stockLeft === null
          ? null
          : item.stockLeft + sumOf(lines, (line) => (line.menuItemId === item.id ? line.qty : 0)),
    })),
    outlets: menu.outlets.map((outlet) => ({
      ...outlet,
      slots: outlet.slots.map((slot) =>
        slot.room === 'full' && checkout.orders.some((order) => order.slotId === slot.id)
          ? { ...slot, room: 'nearly_full' }
          : slot,
      ),
    })),
    deals: menu.deals.map((deal) =>
      deal.usesLeft === 0 && checkout.savings.some((saving) => saving.offerId === deal.id)
        ? { ...deal, usesLeft: 1 }
        : deal,
    ),
  };
}
