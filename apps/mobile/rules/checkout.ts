import {
  isSlotOpen,
  showPounds,
  type CheckoutRequest,
  type Menu,
  type MenuOutlet,
  type PricedLine,
  type Quote,
  type Slot,
} from '@arena/shared';

/** What the fan picks up from one outlet: it becomes one order. */
export interface Pickup {
  outlet: MenuOutlet;
  lines: PricedLine[];
  /** Null when the outlet has no open slot. */
  slot: Slot | null;
  /** The slot that the fan had chosen, if it has since closed or filled. */
  lostSlot: Slot | null;
}

export type CheckoutDraft = Omit<CheckoutRequest, 'idempotencyKey'>;

/** Why an outlet cannot take an order now, in a word or two, or null. */
export function closedLabel(outlet: MenuOutlet, nowMs: number): string | null {
  if (outlet.paused) return 'Lane paused';
  return outlet.slots.some((slot) => isSlotOpen(slot, nowMs)) ? null : 'No slots left';
}

export function planPickups(
  menu: Menu,
  quote: Quote,
  chosenSlotIds: Record<string, string>,
  nowMs: number,
): Pickup[] {
  return menu.outlets.flatMap((outlet) => {
    const lines = quote.lines.filter(({ item }) => item.outletId === outlet.id);
    if (lines.length === 0) return [];
    const chosenAt = outlet.slots.findIndex(({ id }) => id === chosenSlotIds[outlet.id]);
    const isOpen = (slot: Slot): boolean => isSlotOpen(slot, nowMs);
    const slot = outlet.slots.slice(Math.max(chosenAt, 0)).find(isOpen) ?? outlet.slots.find(isOpen) ?? null;
    const chosen = outlet.slots[chosenAt];
    return [{ outlet, lines, slot, lostSlot: chosen && chosen !== slot ? chosen : null }];
  });
}

/** What stops this basket from being paid for, as a sentence, or null. */
export function checkoutObstacle(menu: Menu, quote: Quote, pickups: Pickup[]): string | null {
  if (!menu.takingOrders) return 'This event is no longer taking orders.';
  for (const { outlet, slot } of pickups) {
    if (outlet.paused) return `${outlet.name} has paused orders. Wait a little, or remove its items.`;
    if (!slot) return `${outlet.name} has no collection slots left. Remove its items to go on.`;
  }
  if (quote.toPayPence === 0) return null;
  if (menu.cardPayments === 'off') return 'Card payments are not available at the moment.';
  return quote.toPayPence < menu.minimumChargePence
    ? `The smallest card payment is ${showPounds(menu.minimumChargePence)}. Add something to go on.`
    : null;
}

export const draftCheckout = (
  eventId: string,
  quote: Quote,
  pickups: Pickup[],
  ageConfirmed: boolean,
): CheckoutDraft => ({
  eventId,
  lines: quote.lines.map(({ item, qty }) => ({ menuItemId: item.id, qty })),
  slotIds: pickups.flatMap(({ slot }) => slot?.id ?? []),
  ageConfirmed,
  shown: { creditUsedPence: quote.creditUsedPence, toPayPence: quote.toPayPence },
});

/** How offers and credit differ between two quotes. Prices are told line by line, by `matchMenu`. */
export function quoteChanges(before: Quote, after: Quote): string[] {
  const missingFrom = (other: Quote) => (saving: Quote['savings'][number]) =>
    other.savings.every(({ offerId }) => offerId !== saving.offerId);
  const credit = `Your credit now covers ${showPounds(after.creditUsedPence)}, not ${showPounds(before.creditUsedPence)}.`;
  return [
    ...before.savings.filter(missingFrom(after)).map(({ title }) => `“${title}” no longer applies.`),
    ...after.savings.filter(missingFrom(before)).map(({ title }) => `“${title}” now applies.`),
    ...(before.creditUsedPence === after.creditUsedPence ? [] : [credit]),
  ];
}
