import { keepUncollected, showPounds, sumOf, type OrderRow } from '@arena/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ResourceContextProvider, TextInput, useListContext, useNotify } from 'react-admin';
import { FormDialog, RecordList, useAction } from '../../frame';
import { counted, eventFilter } from '../parts';
import { orderColumns } from './OrderList';

interface KeepProps {
  label: string;
  orderIds: string[];
  pence: number;
}

export function KeepMoney({ label, orderIds, pence }: KeepProps): ReactElement {
  const keep = useAction(keepUncollected);
  const notify = useNotify();
  return (
    <FormDialog
      label={label}
      title={`Keep ${showPounds(pence)} for ${counted(orderIds.length, 'order')}?`}
      schema={keepUncollected.body.pick({ reason: true })}
      submitLabel="Keep the money"
      onSubmit={async ({ reason }) => {
        const { kept } = await keep.mutateAsync({ body: { orderIds, reason } });
        notify(`${counted(kept, 'order')} taken off the list`, { type: 'success' });
      }}
    >
      <Typography mb={2}>
        The decision goes on the record under your name. You can still refund an order afterwards.
      </Typography>
      <TextInput source="reason" />
    </FormDialog>
  );
}

function KeepThoseShown(): ReactElement | null {
  const { data = [] } = useListContext<OrderRow>();
  if (data.length === 0) return null;
  return (
    <KeepMoney
      label={`Keep the money for the ${data.length} shown`}
      orderIds={data.map((order) => order.id)}
      pence={sumOf(data, (order) => order.subtotalPence - order.refundedPence)}
    />
  );
}

export function UncollectedPage(): ReactElement {
  return (
    <ResourceContextProvider value="orders">
      <RecordList
        title="Uncollected"
        hint="Paid for, but not collected by the end of the event. Open an order to refund it or keep the money."
        search="Either code, or email"
        filter={{ uncollected: true }}
        filters={[eventFilter]}
        perPage={50}
        storeKey="uncollected"
        actions={<KeepThoseShown />}
        emptyTitle="Nothing to decide"
        empty="Every paid order from a past event has been collected, refunded or decided."
      >
        {orderColumns()}
      </RecordList>
    </ResourceContextProvider>
  );
}
