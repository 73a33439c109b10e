import { LIMITS, ORDER_STATE_LOOK, showPounds, type OrderRow } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput, useListContext } from 'react-admin';
import { RecordList } from '../../frame';
import { Buyer, counted, eventFilter, showDated, StateTag, TwoLines } from '../parts';

const STATES = Object.entries(ORDER_STATE_LOOK)
  .filter(([state]) => state !== 'draft')
  .map(([id, { label }]) => ({ id, name: label }));

const Column = DataTable.Col<OrderRow>;

export const orderColumns = ({ withBuyer = true } = {}): ReactElement => (
  <>
    <Column
      label="Order"
      sx={{ whiteSpace: 'nowrap' }}
      render={(order) => (
        <TwoLines under={showDated(order.createdAt)}>
          <strong>{order.orderCode}</strong>
        </TwoLines>
      )}
    />
    {withBuyer && <Column label="Fan" render={(order) => <Buyer of={order} />} />}
    <Column
      label="Outlet"
      render={(order) => (
        <TwoLines clip={240} under={order.eventTitle}>
          {order.outletName}
        </TwoLines>
      )}
    />
    <Column label="State" render={({ state }) => <StateTag state={state} />} />
    <Column
      label="Total"
      align="right"
      sx={{ whiteSpace: 'nowrap' }}
      render={({ subtotalPence, refundedPence }) => (
        <TwoLines under={refundedPence > 0 && `${showPounds(refundedPence)} refunded`}>
          {showPounds(subtotalPence)}
        </TwoLines>
      )}
    />
  </>
);

function HowMany(): string {
  const { total } = useListContext();
  return total === undefined || total >= LIMITS.listLength
    ? 'Newest first'
    : `${counted(total, 'order')}, newest first`;
}

export function OrderList(): ReactElement {
  return (
    <RecordList
      hint={<HowMany />}
      search="Either code, or email"
      empty="Orders appear here as soon as a fan checks out."
      filters={[
        eventFilter,
        <SelectInput key="state" source="state" label="State" choices={STATES} alwaysOn />,
      ]}
    >
      {orderColumns()}
    </RecordList>
  );
}
