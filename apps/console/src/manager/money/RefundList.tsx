import { inZone, showPounds, type RefundRow } from '@arena/shared';
import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { useSearchParams } from 'react-router-dom';
import { Page, RecordTable } from '../../frame';
import { Buyer, NEWEST_FIRST, showDated, TwoLines } from '../parts';
import { RefundStatus, showShares } from './RefundStatus';

const VIEWS = [
  {
    key: 'unsettled',
    title: 'Not yet returned',
    hint: 'Pending refunds are followed up automatically. A failed one waits for you to send it again.',
    filter: { unsettled: true },
    emptyTitle: 'Every refund has been returned',
  },
  {
    key: 'cancelled',
    title: 'Payments for cancelled orders',
    hint: 'A card was charged after its orders had been cancelled. Each is refunded automatically, in full.',
    filter: { withoutOrder: true },
    emptyTitle: 'No card has been charged for a cancelled order',
  },
  {
    key: 'all',
    title: 'All refunds',
    hint: 'To make a refund, open its order.',
    filter: {},
    search: 'Order code or email',
  },
] as const;

const Column = DataTable.Col<RefundRow>;

export function RefundList(): ReactElement {
  const [params, setParams] = useSearchParams();
  const { key, ...view } = VIEWS.find((each) => each.key === params.get('view')) ?? VIEWS[0];
  return (
    <Page title="Refunds">
      <Tabs value={key} onChange={(_, chosen) => setParams({ view: chosen })}>
        {VIEWS.map((each) => (
          <Tab key={each.key} value={each.key} label={each.title} />
        ))}
      </Tabs>
      <RecordTable
        key={key}
        resource="refunds"
        sort={NEWEST_FIRST}
        rowLink={({ orderId }) => Boolean(orderId) && `/orders/${orderId}`}
        {...view}
      >
        <Column
          label="Order"
          sx={{ minWidth: 150 }}
          render={(refund) => (
            <TwoLines under={showDated(inZone(refund.createdAt, refund.timeZone))}>
              <strong>{refund.orderCode ?? refund.paymentRef}</strong>
            </TwoLines>
          )}
        />
        <Column label="Fan" render={(refund) => <Buyer of={refund} />} />
        <Column
          label="Reason"
          render={({ reason, actorName }) => <TwoLines under={actorName ?? 'Automatic'}>{reason}</TwoLines>}
        />
        <Column
          label="Amount"
          align="right"
          sx={{ minWidth: 130 }}
          render={(refund) => (
            <TwoLines under={showShares(refund)}>
              {showPounds(refund.cardPence + refund.creditPence)}
            </TwoLines>
          )}
        />
        <Column label="State" render={(refund) => <RefundStatus refund={refund} />} />
      </RecordTable>
    </Page>
  );
}
