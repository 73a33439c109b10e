import { getOrderFile, ORDER_MOVES, showDayAndClock, type OrderFile } from '@arena/shared';
import { Alert, Box, Link, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink, useParams } from 'react-router-dom';
import { Loaded, Page, Panel, useEndpoint, useWayBack } from '../../frame';
import { Columns, StateTag, TwoLines } from '../parts';
import { OrderLines } from './OrderLines';
import { RefundDialog } from './RefundDialog';
import { Timeline } from './Timeline';
import { KeepMoney } from './UncollectedPage';

function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    children && (
      <div>
        <Typography variant="caption" component="dt">
          {label}
        </Typography>
        <Box component="dd" sx={{ m: 0, overflowWrap: 'anywhere' }}>
          {children}
        </Box>
      </div>
    )
  );
}

function Facts({ order }: { order: OrderFile }): ReactElement {
  return (
    <Stack component="dl" gap={1.5} m={0}>
      <Fact label="Collection code">
        {order.collectionCode && (
          <Typography variant="h6" component="span" letterSpacing={3}>
            {order.collectionCode}
          </Typography>
        )}
      </Fact>
      <Fact label="Fan">
        <TwoLines under={order.buyerEmail}>
          {order.userId ? (
            <Link component={RouterLink} to={`/people/${order.userId}`}>
              {order.buyerName}
            </Link>
          ) : (
            'Deleted account'
          )}
        </TwoLines>
      </Fact>
      <Fact label="Lane">{`${order.laneCode} · ${order.outletName}`}</Fact>
      <Fact label="Slot">
        {[order.slotName, showDayAndClock(order.slotStart)].filter(Boolean).join(' · ')}
      </Fact>
      <Fact label="Age">{order.ageConfirmed && 'Confirmed 18 or over at checkout'}</Fact>
      <Fact label="Payment reference">{order.paymentRef}</Fact>
      {order.paidWith.map(({ id, orderCode, outletName }) => (
        <Fact key={id} label="In the same payment">
          <Link component={RouterLink} to={`/orders/${id}`}>{`${orderCode} · ${outletName}`}</Link>
        </Fact>
      ))}
    </Stack>
  );
}

function OrderActions({ order }: { order: OrderFile }): ReactElement {
  const heldPence = order.subtotalPence - order.refundedCardPence - order.refundedCreditPence;
  return (
    <>
      {order.awaitsDecision && <KeepMoney label="Keep the money" orderIds={[order.id]} pence={heldPence} />}
      {ORDER_MOVES[order.state].includes('refunded') && <RefundDialog order={order} />}
    </>
  );
}

export function OrderPage(): ReactElement {
  const query = useEndpoint(getOrderFile, { params: { id: useParams().id! } }, { everyMs: 10_000 });
  const back = useWayBack();
  return (
    <Loaded query={query}>
      {(order) => (
        <Page
          title={`Order ${order.orderCode}`}
          subtitle={
            <Stack direction="row" alignItems="center" gap={1}>
              <StateTag state={order.state} />
              {order.eventTitle}
            </Stack>
          }
          back={back}
          actions={<OrderActions order={order} />}
        >
          {order.awaitsDecision && (
            <Alert severity="warning">This order was not collected. Refund it, or keep the money.</Alert>
          )}
          <Columns>
            <Stack gap={3}>
              <OrderLines order={order} />
              <Timeline order={order} />
            </Stack>
            <div>
              <Panel title="Details">
                <Facts order={order} />
              </Panel>
            </div>
          </Columns>
        </Page>
      )}
    </Loaded>
  );
}
