import { getGlance, ORDER_STATE_LOOK, showPounds, sumOf, type Glance } from '@arena/shared';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { lazy, Suspense, type ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { Figure, Figures, Loaded, NothingHere, Panel, Section, useEndpoint } from '../../frame';
import { EventPage } from '../EventPage';
import { Columns, counted } from '../parts';
import { LaneCard } from './LaneCard';
import { OpenConflicts } from './LaneConflicts';
import { Meter } from './Meter';

const TakingsChart = lazy(() => import('./TakingsChart'));

const REFRESH_MS = 5000;

function ToDecide({ glance: { failedRefunds, uncollected } }: { glance: Glance }): ReactElement | null {
  if (failedRefunds + uncollected === 0) return null;
  return (
    <Stack gap={1}>
      {failedRefunds > 0 && (
        <Alert
          severity="error"
          action={
            <Button component={RouterLink} to="/refunds">
              See refunds
            </Button>
          }
        >
          {counted(failedRefunds, 'card refund')} failed.
        </Alert>
      )}
      {uncollected > 0 && (
        <Alert
          severity="warning"
          action={
            <Button component={RouterLink} to="/uncollected">
              Decide
            </Button>
          }
        >
          {counted(uncollected, 'order')} left uncollected at past events.
        </Alert>
      )}
    </Stack>
  );
}

function Headlines({ glance }: { glance: Glance }): ReactElement {
  const { cardPence, creditPence, refundedPence, paidOrders, lanes } = glance;
  const late = sumOf(lanes, (lane) => lane.late);
  const averagePence = Math.round((cardPence + creditPence + refundedPence) / paidOrders);
  return (
    <Figures>
      <Figure
        label="Takings"
        tone="accent"
        value={showPounds(cardPence + creditPence)}
        note={`${showPounds(cardPence)} card, ${showPounds(creditPence)} credit`}
      />
      <Figure
        label="Paid orders"
        value={paidOrders.toLocaleString('en-GB')}
        note={paidOrders > 0 && `${showPounds(averagePence)} on average`}
      />
      <Figure
        label="To make"
        tone={late > 0 ? 'bad' : undefined}
        value={sumOf(lanes, (lane) => lane.toMake).toLocaleString('en-GB')}
        note={late > 0 ? `${late} late` : 'None late'}
      />
      <Figure label="Refunded" value={showPounds(refundedPence)} note="Already taken off the takings" />
    </Figures>
  );
}

function Charts({ glance: { quarters, byState } }: { glance: Glance }): ReactElement {
  const most = Math.max(1, ...byState.map(({ orders }) => orders));
  return (
    <Columns>
      <Panel title="Paid each quarter hour">
        <Box sx={{ height: 244, display: 'grid', placeItems: 'center', gridTemplate: '100% / 100%' }}>
          {quarters.some(({ pence }) => pence > 0) ? (
            <Suspense>
              <TakingsChart quarters={quarters} />
            </Suspense>
          ) : (
            <Typography color="textSecondary">Nothing has been paid in the last six hours.</Typography>
          )}
        </Box>
      </Panel>
      <Panel title="Orders by state">
        <Stack gap={1}>
          {byState.map(({ state, orders }) => (
            <Meter
              key={state}
              {...ORDER_STATE_LOOK[state]}
              figure={<strong>{orders.toLocaleString('en-GB')}</strong>}
              share={orders / most}
            />
          ))}
        </Stack>
      </Panel>
    </Columns>
  );
}

function LiveFigures({ eventId }: { eventId: string }): ReactElement {
  const query = useEndpoint(getGlance, { params: { eventId } }, { everyMs: REFRESH_MS });
  return (
    <Loaded query={query}>
      {(glance) => (
        <>
          <ToDecide glance={glance} />
          <Headlines glance={glance} />
          <OpenConflicts everyMs={REFRESH_MS} />
          <Charts glance={glance} />
          <Section
            title="Lanes"
            actions={
              <Button size="small" component={RouterLink} to="/lane-conflicts">
                Lane conflicts
              </Button>
            }
          >
            {glance.lanes.length === 0 && (
              <NothingHere title="No outlet trades at this event">List some on the event’s page.</NothingHere>
            )}
            <Box
              sx={{ display: 'grid', gap: 1, gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))' }}
            >
              {glance.lanes.map((lane) => (
                <LaneCard key={lane.outletId} lane={lane} eventId={eventId} />
              ))}
            </Box>
          </Section>
        </>
      )}
    </Loaded>
  );
}

export function TonightPage(): ReactElement {
  return <EventPage title="At a glance">{({ id }) => <LiveFigures eventId={id} />}</EventPage>;
}
