import { listLaneConflicts, resolveLaneConflict, type LaneConflict } from '@arena/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, TextInput } from 'react-admin';
import { FormDialog, RecordList, RecordTable, useAction, useEndpoint } from '../../frame';
import { eventFilter, showDated, TwoLines } from '../parts';

function Resolution({ conflict }: { conflict: LaneConflict }): ReactElement {
  const resolve = useAction(resolveLaneConflict, 'Conflict closed');
  if (conflict.resolvedAt) {
    return (
      <TwoLines under={conflict.resolution}>Closed by {conflict.resolvedBy ?? 'a deleted account'}</TwoLines>
    );
  }
  return (
    <FormDialog
      label="Close"
      button={{ size: 'small' }}
      title={`Close the conflict on order ${conflict.orderCode}`}
      schema={resolveLaneConflict.body}
      submitLabel="Close conflict"
      onSubmit={(body) => resolve.mutateAsync({ params: { id: conflict.id }, body })}
    >
      <Typography mb={2}>{conflict.message} Closing it moves no money.</Typography>
      <TextInput source="note" label="What was done" />
    </FormDialog>
  );
}

const Column = DataTable.Col<LaneConflict>;

const TABLE = {
  rowLink: ({ orderId }: Record<string, unknown>): string => `/orders/${orderId}`,
  children: (
    <>
      <Column
        label="Order"
        render={({ orderCode, handedOverAt }) => (
          <TwoLines clip={140} under={showDated(handedOverAt)}>
            <strong>{orderCode}</strong>
          </TwoLines>
        )}
      />
      <Column
        label="Lane"
        render={(row) => (
          <TwoLines clip={180} under={row.eventTitle}>
            {row.outletName}
          </TwoLines>
        )}
      />
      <Column
        label="What happened"
        render={(row) => <TwoLines under={row.staffName}>{row.message}</TwoLines>}
      />
      <Column label="Outcome" render={(row) => <Resolution conflict={row} />} />
    </>
  ),
};

/** From every event, so that last night's are not forgotten. */
export function OpenConflicts({ everyMs }: { everyMs: number }): ReactElement | null {
  const total = useEndpoint(listLaneConflicts, { query: { status: 'open', perPage: 1 } }, { everyMs }).data
    ?.total;
  if (!total) return null;
  return (
    <RecordTable
      resource="lane-conflicts"
      filter={{ status: 'open' }}
      perPage={5}
      everyMs={everyMs}
      {...TABLE}
    />
  );
}

export function ConflictList(): ReactElement {
  return (
    <RecordList
      hint="Orders that a lane handed over while offline, and that had been refunded or collected meanwhile."
      search={false}
      filters={[eventFilter]}
      emptyTitle="No conflicts"
      {...TABLE}
    />
  );
}
