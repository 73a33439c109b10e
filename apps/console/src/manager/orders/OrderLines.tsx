import { showItemName, showPounds, sumOf, type Order } from '@arena/shared';
import { Stack, Table, TableBody, TableCell, TableFooter, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import { Panel, Tag } from '../../frame';

const amounts = (...pence: number[]): ReactElement[] =>
  pence.map((amount, column) => (
    <TableCell key={column} align="right">
      {showPounds(amount)}
    </TableCell>
  ));

export function OrderLines({ order }: { order: Order }): ReactElement {
  const { lines, refundedCardPence, refundedCreditPence } = order;
  const grossPence = sumOf(lines, (line) => line.qty * line.unitPricePence);
  return (
    <Panel title="Items" flush>
      <Table sx={{ minWidth: 540 }}>
        <TableHead>
          <TableRow>
            <TableCell>Item</TableCell>
            {['Price', 'Discount', 'Credit', 'Card'].map((heading) => (
              <TableCell key={heading} align="right">
                {heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {lines.map((line) => (
            <TableRow key={line.id}>
              <TableCell>
                <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
                  {line.qty} × {showItemName(line)}
                  {line.ageRestricted && <Tag tone="waiting">18+</Tag>}
                  {line.refundedQty > 0 && <Tag tone="staff">{line.refundedQty} refunded</Tag>}
                </Stack>
              </TableCell>
              {amounts(line.qty * line.unitPricePence, -line.discountPence, line.creditPence, line.cardPence)}
            </TableRow>
          ))}
        </TableBody>
        <TableFooter>
          <TableRow>
            <TableCell>Total {showPounds(order.subtotalPence)}</TableCell>
            {amounts(grossPence, -order.discountPence, order.creditUsedPence, order.paidPence)}
          </TableRow>
          {refundedCardPence + refundedCreditPence > 0 && (
            <TableRow>
              <TableCell colSpan={3}>
                Refunded {showPounds(refundedCardPence + refundedCreditPence)}
              </TableCell>
              {amounts(-refundedCreditPence, -refundedCardPence)}
            </TableRow>
          )}
        </TableFooter>
      </Table>
    </Panel>
  );
}
