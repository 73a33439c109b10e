import { boardPath, palette, showClock, showPounds, type LaneLoad } from '@arena/shared';
import OutsideIcon from '@mui/icons-material/OpenInNew';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Tag } from '../../frame';
import { Meter } from './Meter';

const BUSY_SHARE = 0.8;

function SlotLoad({
  slot: { name, startsAt, taken, capacity },
}: {
  slot: LaneLoad['slots'][number];
}): ReactElement {
  const share = capacity === 0 ? 1 : taken / capacity;
  return (
    <Meter
      label={`${showClock(startsAt)} ${name}`}
      figure={`${share === 1 ? 'Full, ' : ''}${taken} of ${capacity}`}
      share={share}
      tone={share === 1 ? 'bad' : share >= BUSY_SHARE ? 'waiting' : 'accent'}
    />
  );
}

export function LaneCard({ lane, eventId }: { lane: LaneLoad; eventId: string }): ReactElement {
  const counts = { 'To make': lane.toMake, Ready: lane.ready, Collected: lane.collected };
  return (
    <Stack component={Card} role="group" aria-label={lane.name} gap={1.5} p={2} pb={1}>
      <Stack direction="row" alignItems="flex-start" gap={1}>
        <Box flex={1} minWidth={0}>
          <Typography variant="h3">{lane.name}</Typography>
          <Typography variant="caption">
            Lane {lane.laneCode} · {showPounds(lane.takingsPence)}
          </Typography>
        </Box>
        {lane.paused && <Tag tone="waiting">Paused</Tag>}
        {lane.late > 0 && <Tag tone="bad">{lane.late} late</Tag>}
      </Stack>
      <Stack direction="row" sx={{ py: 1, borderRadius: 1, bgcolor: palette.inset, textAlign: 'center' }}>
        {Object.entries(counts).map(([label, count]) => (
          <Box key={label} flex={1}>
            <Typography variant="h6" component="p" lineHeight={1.3}>
              {count.toLocaleString('en-GB')}
            </Typography>
            <Typography variant="caption">{label}</Typography>
          </Box>
        ))}
      </Stack>
      <Stack gap={1} flex={1}>
        {lane.slots.map((slot) => (
          <SlotLoad key={slot.id} slot={slot} />
        ))}
        {lane.slots.length === 0 && (
          <Typography color="textSecondary">No slots, so fans cannot order here.</Typography>
        )}
      </Stack>
      <Button
        href={boardPath({ eventId, outletId: lane.outletId })}
        target="_blank"
        endIcon={<OutsideIcon />}
      >
        Collection board
      </Button>
    </Stack>
  );
}
