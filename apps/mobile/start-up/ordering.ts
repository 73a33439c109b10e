import { CANCEL_REASON_TEXT, type Checkout } from '@arena/shared';
import { useEffect, useRef } from 'react';
import { setReminders } from '../device/notices';
import { navigationRef } from '../navigation/actions';
import { slotReminders } from '../rules/orders';
import { serverNow } from '../stores/frame/clock';
import { asFailure } from '../stores/frame/failure';
import { onWake } from '../stores/frame/network';
import { announce, showBanner } from '../stores/messages';
import { orderPushSource, useLatestOrders } from '../stores/orders';
import { followAttempt, isFinal, usePayment } from '../stores/payment';
import type { PushSource } from '../stores/push-channel';

/** Polled by the `PushChannel` while someone is signed in. */
export const orderingPushSources: PushSource[] = [orderPushSource];

const currentScreen = (): string | undefined => navigationRef.getCurrentRoute()?.name;

/** The app was closed in the middle of paying. Finds out what happened, and says so. */
async function recoverPayment(): Promise<void> {
  const { attempt } = usePayment.getState();
  if (!attempt || attempt.reportedLost) return;
  const checkoutId = attempt.checkoutId ?? (await followAttempt())?.id;
  if (checkoutId) return navigationRef.navigate('CheckoutOutcome', { checkoutId });
  if (usePayment.getState().attempt !== attempt) return;
  usePayment.setState({ attempt: { ...attempt, reportedLost: true } });
  showBanner({
    id: 'payment',
    title: 'Your order was not placed',
    body: 'Nothing was charged, and your basket is as you left it.',
    link: 'basket',
  });
}

function tellOutcome(checkout: Checkout | null): void {
  if (!checkout || !isFinal(checkout) || ['CheckoutOutcome', 'OrderStatus'].includes(currentScreen() ?? ''))
    return;
  if (currentScreen() === 'Basket')
    return navigationRef.navigate('CheckoutOutcome', { checkoutId: checkout.id });
  void announce({
    id: 'payment',
    title: checkout.state === 'paid' ? 'Your order is paid for' : 'Your order was cancelled',
    body: checkout.cancelReason
      ? CANCEL_REASON_TEXT[checkout.cancelReason]
      : 'Your collection code is ready.',
    link: `checkout/${checkout.id}`,
  });
}

export function useOrderingStartUp(): void {
  const orders = useLatestOrders();
  const savedOrders = useRef(orders);

  useEffect(() => {
    let stopWaking = (): void => {};
    const recover = (): void => {
      stopWaking();
      recoverPayment().catch((error) => {
        if (asFailure(error).kind !== 'refused') stopWaking = onWake(recover);
      });
    };
    recover();
    return () => stopWaking();
  }, []);

  // A payment can also end while the fan is on another screen. A failure here waits for the next change.
  useEffect(() => {
    if (orders !== savedOrders.current) followAttempt().then(tellOutcome, asFailure);
  }, [orders]);

  useEffect(() => {
    const phoneAheadMs = Date.now() - serverNow();
    const due = slotReminders(orders, serverNow());
    setReminders(due.map((reminder) => ({ ...reminder, atMs: reminder.atMs + phoneAheadMs }))).catch(
      asFailure,
    );
  }, [orders]);
}
