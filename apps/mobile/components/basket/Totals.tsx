import { showPounds, type Quote } from '@arena/shared';
import type { ReactNode } from 'react';
import { useProfile } from '../../stores/session';
import { AppText, Card, Rule } from '..';
import { Amount } from '../orders/Amount';

export function Totals({ quote }: { quote: Quote }): ReactNode {
  const creditPence = useProfile()?.creditPence ?? 0;
  const hasMerch = quote.lines.some(({ item }) => item.category === 'merch');
  return (
    <Card>
      {quote.savings.length > 0 && <Amount label="Items" pence={quote.subtotalPence + quote.discountPence} />}
      {quote.savings.map(({ offerId, title, savingPence }) => (
        <Amount key={offerId} label={title} pence={-savingPence} ink="good" />
      ))}
      <Amount label="Subtotal" pence={quote.subtotalPence} />
      {quote.creditUsedPence > 0 && <Amount label="Credit used" pence={-quote.creditUsedPence} ink="good" />}
      {hasMerch && creditPence > quote.creditUsedPence + quote.creditKeptBackPence && (
        <AppText variant="small">Credit pays for food and drink, but not for merchandise.</AppText>
      )}
      {quote.creditKeptBackPence > 0 && (
        <AppText variant="small">
          {`The smallest card payment is ${showPounds(quote.toPayPence)}, so you keep ${showPounds(quote.creditKeptBackPence)} of your credit.`}
        </AppText>
      )}
      <Rule />
      <Amount label="To pay" pence={quote.toPayPence} total />
    </Card>
  );
}
