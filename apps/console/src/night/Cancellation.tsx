import { getEventOutstanding, setEventState, showPounds, type EventRecord } from '@arena/shared';
import { Alert, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton, Figure, Figures, Loaded, useAction, useEndpoint } from '../frame';

function Consequences({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useEndpoint(getEventOutstanding, { params: { id } })}>
      {({ uncollectedOrders, uncollectedPence }) => (
        <Typography>
          Payments under way are stopped, and every uncollected order is refunded: {uncollectedOrders} so far,
          worth {showPounds(uncollectedPence)}. This cannot be undone. If there will be a new date, move the
          event instead.
        </Typography>
      )}
    </Loaded>
  );
}

export function CancelButton({ event: { id, title } }: { event: EventRecord }): ReactElement {
  const change = useAction(setEventState, 'Event cancelled');
  return (
    <ConfirmButton
      label="Cancel event"
      question={`Cancel ${title}?`}
      onConfirm={() => change.mutateAsync({ params: { id }, body: { status: 'cancelled' } })}
    >
      <Consequences id={id} />
    </ConfirmButton>
  );
}

export function CancellationProgress({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useEndpoint(getEventOutstanding, { params: { id } }, { everyMs: 2000 })}>
      {(left) =>
        Object.values(left).every((count) => count === 0) ? (
          <Alert severity="success">This event is cancelled, and no order is waiting for a refund.</Alert>
        ) : (
          <Stack gap={1}>
            <Alert severity={left.refundsFailed > 0 ? 'error' : 'info'}>
              {left.refundsFailed > 0
                ? 'Some card refunds failed. Send them again from their orders.'
                : 'This event is cancelled. Refunds go on by themselves, so you can leave this page.'}
            </Alert>
            <Figures>
              <Figure
                label="Orders to refund"
                value={left.uncollectedOrders}
                note={showPounds(left.uncollectedPence)}
              />
              <Figure label="Payments to stop" value={left.paymentsUnderWay} />
              <Figure label="Refunds on their way" value={left.refundsPending} />
              <Figure
                label="Failed refunds"
                value={left.refundsFailed}
                tone={left.refundsFailed > 0 ? 'bad' : undefined}
              />
            </Figures>
          </Stack>
        )
      }
    </Loaded>
  );
}
