import { showClock, showPounds } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { feel } from '../device/haptics';
import { openPaymentPage } from '../device/payment-page';
import { checkoutObstacle, draftCheckout, planPickups, type Pickup } from '../rules/checkout';
import { chooseSlot, dismissChanges } from '../stores/basket';
import { asFailure, isOutcomeUnknown, OFFLINE_TEXT, refusal, type Failure } from '../stores/frame/failure';
import { useIsOffline } from '../stores/frame/network';
import { startPayment } from '../stores/payment';
import { catchUp, type ShopFloor } from '../stores/shop';
import { useAction } from './useAction';

export interface CheckoutControls {
  pickups: Pickup[];
  obstacle: string | null;
  asksAge: boolean;
  /** Pay was pressed without the 18+ confirmation. */
  ageMissing: boolean;
  pay: () => unknown;
  busy: boolean;
  failure: Failure | undefined;
}

function explain(failure: Failure, { menu, quote }: ShopFloor): Failure {
  if (isOutcomeUnknown(failure))
    return refusal(
      'no_answer',
      `${failure.kind === 'offline' ? OFFLINE_TEXT : 'The arena did not answer'}. Your basket is safe, and trying again cannot charge you twice.`,
    );
  const { outletId, nextSlotId, toPayPence } = failure.details;
  const outlet = menu.outlets.find(({ id }) => id === outletId);
  const next = outlet?.slots.find(({ id }) => id === nextSlotId);
  if (outlet && next)
    return refusal(
      failure.code,
      `${failure.message} Your time at lane ${outlet.laneCode} is now ${showClock(next.startsAt)}.`,
    );
  if (failure.code !== 'total_changed' || toPayPence === quote.toPayPence) return failure;
  return refusal(
    failure.code,
    `The total has changed from ${showPounds(quote.toPayPence)} to ${showPounds(Number(toPayPence))}. Nothing was charged.`,
  );
}

export function useCheckout(floor: ShopFloor): CheckoutControls {
  const { menu, basket, quote, nowMs } = floor;
  const navigation = useNavigation();
  const offline = useIsOffline();
  const [pressed, setPressed] = useState(false);
  const pickups = planPickups(menu, quote, basket.slotIds, nowMs);
  const asksAge = quote.lines.some(({ item }) => item.ageRestricted);
  const unconfirmed = asksAge && !basket.ageConfirmed;
  const obstacle = checkoutObstacle(menu, quote, pickups);

  async function recoverFrom(failure: Failure): Promise<void> {
    const { outletId, nextSlotId } = failure.details;
    if (typeof outletId === 'string' && typeof nextSlotId === 'string')
      chooseSlot(menu.eventId, outletId, nextSlotId);
    if (failure.kind === 'refused') await catchUp(floor);
  }

  const { run, busy, failure, clearFailure } = useAction(async () => {
    setPressed(true);
    if (unconfirmed) return feel('warning');
    if (offline) throw refusal('offline', `${OFFLINE_TEXT}. Your basket is saved for when you have signal.`);
    dismissChanges(menu.eventId);
    const checkout = await startPayment(draftCheckout(menu.eventId, quote, pickups, asksAge)).catch(
      async (error) => {
        await recoverFrom(asFailure(error));
        throw explain(asFailure(error), floor);
      },
    );
    navigation.navigate('CheckoutOutcome', { checkoutId: checkout.id });
    if (checkout.paymentPath) await openPaymentPage(checkout.paymentPath);
  });

  // The obstacle says it better, and the refusal must not outlast it.
  if (obstacle && failure) clearFailure();

  return {
    pickups,
    obstacle,
    asksAge,
    ageMissing: pressed && unconfirmed,
    pay: run,
    busy,
    failure,
  };
}
