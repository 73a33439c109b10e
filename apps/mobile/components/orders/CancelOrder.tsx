import { canStillCancel, showPounds, sumOf, type Order } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { showWhen } from '../../rules/orders';
import { cancelOrder } from '../../stores/orders';
import { AppText, Button, ConfirmDialog, FailureNotice } from '..';

interface Props {
  order: Order;
  /** Every order of its checkout. */
  siblings: Order[];
  nowMs: number;
}

function describeRefund(orders: Order[]): string {
  const card = sumOf(orders, (order) => order.paidPence - order.refundedCardPence);
  const credit = sumOf(orders, (order) => order.creditUsedPence - order.refundedCreditPence);
  const parts = [
    card > 0 && `${showPounds(card)} to your card`,
    credit > 0 && `${showPounds(credit)} to your credit`,
  ].filter(Boolean);
  const together =
    orders.length > 1
      ? `An offer covers all ${orders.length} of your orders, so they are cancelled together. `
      : '';
  return `${together}${parts.length > 0 ? `We will return ${parts.join(' and ')}.` : 'There is nothing to refund.'}`;
}

export function CancelOrder({ order, siblings, nowMs }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const cancel = useAction(async () => {
    await cancelOrder(order.id);
    setAsking(false);
  });
  // The lane may start the order while the question is on screen.
  if (!order.cancellableUntil || !canStillCancel(order, nowMs))
    return order.state === 'refunded' ? null : <FailureNotice failure={cancel.failure} />;
  return (
    <>
      <Button kind="danger" label="Cancel order" onPress={() => setAsking(true)} />
      <AppText variant="small" centred>
        {`You can cancel for a refund until ${showWhen(order.cancellableUntil, nowMs)}, unless the lane starts it first.`}
      </AppText>
      {asking && (
        <ConfirmDialog
          title="Cancel this order?"
          message={describeRefund(
            order.cancelsTogether ? siblings.filter(({ state }) => state !== 'refunded') : [order],
          )}
          confirmLabel="Cancel and refund"
          keepLabel="Keep my order"
          busy={cancel.busy}
          failure={cancel.failure}
          onConfirm={cancel.run}
          onKeep={() => setAsking(false)}
        />
      )}
    </>
  );
}
