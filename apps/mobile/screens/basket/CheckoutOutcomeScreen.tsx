import { CANCEL_REASON_TEXT, MINUTE_MS, showPounds, sumOf, type Checkout } from '@arena/shared';
import { useEffect, type ReactNode } from 'react';
import { AppText, Button, Card, FailureNotice, Loaded, Screen, Spinner, Ticket } from '../../components';
import { Amount } from '../../components/orders/Amount';
import { feel } from '../../device/haptics';
import { closePaymentPage, openPaymentPage } from '../../device/payment-page';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { openOverTabs } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { inLaneOrder, showLines } from '../../rules/orders';
import { abandonPayment, absorbCheckout, checkouts, isFinal } from '../../stores/payment';
import { counted } from '../../utils/wording';

const ASK_EVERY_MS = 2000;

/** Asks our server what happened to a payment, however its page was left. */
export function CheckoutOutcomeScreen({ route }: ScreenProps<'CheckoutOutcome'>): ReactNode {
  const input = { params: { id: route.params.checkoutId } };
  const checkout = checkouts.useSaved(input);
  const final = checkout && isFinal(checkout);
  const copy = checkouts.useCopy(input, { everyMs: final ? undefined : ASK_EVERY_MS });

  useEffect(() => {
    if (!final) return;
    closePaymentPage();
    const [first] = inLaneOrder(absorbCheckout(checkout).orders);
    if (checkout.state !== 'paid' || !first) return;
    feel('success');
    openOverTabs('OrderStatus', { orderId: first.id });
  }, [final, checkout]);

  const footer =
    checkout?.state === 'cancelled' ? (
      <Button label="Back to basket" onPress={() => openOverTabs('Basket', undefined)} />
    ) : (
      checkout && !final && <UnpaidButtons checkout={checkout} />
    );
  return (
    <Screen onRefresh={copy.refresh} footer={footer}>
      <Loaded copy={copy}>
        {(data) => (data.state === 'paid' ? <Spinner /> : <Outcome checkout={data} />)}
      </Loaded>
    </Screen>
  );
}

function wordsFor(
  { state, cancelReason, expiresAt, paymentPath }: Checkout,
  nowMs: number,
): [title: string, text: string] {
  if (state === 'cancelled')
    return [
      'Your order was not placed',
      `${cancelReason ? CANCEL_REASON_TEXT[cancelReason] : ''} Your credit is unchanged.`,
    ];
  if (state === 'paying')
    return [
      'Confirming your payment',
      `${paymentPath ? 'We are waiting for your bank. ' : ''}There is no need to pay again.`,
    ];
  const minutes = Math.ceil((Date.parse(expiresAt) - nowMs) / MINUTE_MS);
  return minutes > 0
    ? [
        'Waiting for your payment',
        `Nothing has been charged yet. Your order is held for ${counted(minutes, 'more minute')}.`,
      ]
    : ['Checking your payment', 'The time to pay has run out.'];
}

function Outcome({ checkout }: { checkout: Checkout }): ReactNode {
  const [title, text] = wordsFor(checkout, useServerNow());
  const cancelled = checkout.state === 'cancelled';
  const orders = inLaneOrder(checkout.orders);
  const creditPence = sumOf(orders, (order) => order.creditUsedPence);
  return (
    <>
      <Ticket
        eyebrow={cancelled ? 'Cancelled' : 'Awaiting payment'}
        eyebrowInk={cancelled ? 'bad' : 'waiting'}
        title={title}
        facts={[]}
      >
        <AppText centred role={cancelled ? 'alert' : undefined}>
          {text}
        </AppText>
        <AppText
          variant="hero"
          centred
          ink={cancelled ? 'meta' : 'headline'}
          style={cancelled && { textDecorationLine: 'line-through' }}
        >
          {showPounds(sumOf(orders, (order) => order.paidPence))}
        </AppText>
      </Ticket>
      <Card>
        {orders.map((order) => (
          <Amount key={order.id} label={showLines(order.lines)} pence={order.subtotalPence} />
        ))}
        {creditPence > 0 && (
          <Amount label={cancelled ? 'Credit (not taken)' : 'Credit'} pence={-creditPence} />
        )}
      </Card>
    </>
  );
}

function UnpaidButtons({ checkout: { id, paymentPath } }: { checkout: Checkout }): ReactNode {
  const resume = useAction(async () => paymentPath && openPaymentPage(paymentPath));
  const abandon = useAction(() => abandonPayment(id));
  return (
    <>
      <FailureNotice failure={abandon.failure ?? resume.failure} />
      {paymentPath && <Button label="Continue to payment" busy={resume.busy} onPress={resume.run} />}
      <Button kind="secondary" label="Cancel this payment" busy={abandon.busy} onPress={abandon.run} />
    </>
  );
}
