import { showItemName, type Order } from '@arena/shared';
import type { ReactNode } from 'react';
import { wasPaid } from '../../rules/orders';
import { AppText, Card, Column, Row, Rule, Section, Tag } from '..';
import { AllergenLine } from '../shop/AllergenLine';
import { Amount } from './Amount';

function HowPaid({ order }: { order: Order }): ReactNode {
  const { subtotalPence, creditUsedPence, paidPence } = order;
  if (!wasPaid(order)) return <Amount label="Not charged" pence={subtotalPence} ink="meta" />;
  if (paidPence === 0)
    return <Amount label={creditUsedPence > 0 ? 'Paid with credit' : 'Total'} pence={subtotalPence} total />;
  return (
    <>
      {creditUsedPence > 0 && <Amount label="Credit used" pence={-creditUsedPence} ink="good" />}
      <Amount label="Paid by card" pence={paidPence} total />
    </>
  );
}

export function OrderBill({ order }: { order: Order }): ReactNode {
  return (
    <Section label={order.eventTitle}>
      <Card>
        {order.lines.map((line) => (
          <Column key={line.id} space="hair">
            <Amount label={`${line.qty} × ${showItemName(line)}`} pence={line.unitPricePence * line.qty} />
            <AllergenLine category={line.category} allergens={line.allergens} />
            {line.refundedQty > 0 && order.state !== 'refunded' && (
              <Row>
                <Tag label={`${line.refundedQty} refunded`} tone="staff" />
              </Row>
            )}
          </Column>
        ))}
        <Rule />
        {order.discountPence > 0 && <Amount label="Offers" pence={-order.discountPence} ink="good" />}
        <HowPaid order={order} />
        {order.refundedCreditPence > 0 && (
          <Amount label="Refunded to your credit" pence={order.refundedCreditPence} ink="staff" />
        )}
        {order.refundedCardPence > 0 && (
          <>
            <Amount label="Refunded to your card" pence={order.refundedCardPence} ink="staff" />
            <AppText variant="small">A card refund can take 5 to 10 working days to show.</AppText>
          </>
        )}
      </Card>
    </Section>
  );
}
