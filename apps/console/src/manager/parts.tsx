import {
  DEFAULT_TIME_ZONE,
  inZone,
  ORDER_STATE_LOOK,
  showClock,
  showDay,
  type EventRecord,
  type OrderState,
  type VenueTime,
} from '@arena/shared';
import { Box, Typography } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useInput } from 'react-admin';
import { PickByName, Tag } from '../frame';

export const NEWEST_FIRST = { field: 'createdAt', order: 'DESC' } as const;

/** 9 Jan 2027, 19:45 */
export const showDated = (time: VenueTime): string => `${showDay(time, 'd MMM yyyy')}, ${showClock(time)}`;

/** For moments that belong to no venue. */
export const showUkTime = (instant: string): string => showDated(inZone(instant, DEFAULT_TIME_ZONE));

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`;

/** A team plays many nights under one title, so the date is part of the name. */
export const eventName = (event: EventRecord): string =>
  `${event.title} · ${showDay(inZone(event.startsAt, event.timeZone), 'd MMM yyyy')}`;

export const LATEST_EVENTS = { field: 'startsAt', order: 'DESC' } as const;

export const eventFilter = (
  <PickByName
    key="event"
    alwaysOn
    source="eventId"
    reference="events"
    label="Event"
    optionText={eventName}
    sort={LATEST_EVENTS}
    helperText={false}
    sx={{ width: 300 }}
  />
);

export function StateTag({ state }: { state: OrderState }): ReactElement {
  const { tone, label } = ORDER_STATE_LOOK[state];
  return <Tag tone={tone}>{label}</Tag>;
}

interface TwoLinesProps {
  children: ReactNode;
  under: ReactNode;
  /** Cuts each line short at this width, in place of wrapping it. */
  clip?: number;
}

export function TwoLines({ children, under, clip }: TwoLinesProps): ReactElement {
  const noWrap = clip !== undefined;
  return (
    <Box sx={{ overflowWrap: 'anywhere', maxWidth: clip }}>
      <Typography component="div" noWrap={noWrap}>
        {children}
      </Typography>
      <Typography variant="caption" component="div" noWrap={noWrap}>
        {under}
      </Typography>
    </Box>
  );
}

export const Buyer = ({
  of,
}: {
  of: { buyerName: string | null; buyerEmail: string | null };
}): ReactElement => (
  <TwoLines clip={220} under={of.buyerEmail}>
    {of.buyerName ?? 'Deleted account'}
  </TwoLines>
);

/** A wide column and a narrow one, which stack on a small screen. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box sx={{ display: 'grid', gap: 3, gridTemplateColumns: { xs: '100%', lg: 'minmax(0, 1fr) 320px' } }}>
      {children}
    </Box>
  );
}

/** Gives a form one key for as long as it is open, so that sending it again moves no money twice. */
export function IdempotencyKey(): null {
  const [key] = useState(() => crypto.randomUUID());
  useInput({ source: 'idempotencyKey', defaultValue: key });
  return null;
}
