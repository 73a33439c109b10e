import {
  ORDER_STATE_LOOK,
  palette,
  showDayAndClock,
  showItemName,
  showPounds,
  type OrderFile,
  type TimelineEntry,
  type Tone,
} from '@arena/shared';
import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Panel } from '../../frame';
import { RefundStatus, showShares } from '../money/RefundStatus';

const LOOKS: Record<TimelineEntry['what'], { label: string; tone: Tone }> = {
  ...ORDER_STATE_LOOK,
  pending_payment: { label: 'Checked out', tone: 'meta' },
  refund: { label: 'Refund', tone: 'staff' },
  kept: { label: 'Not collected: money kept', tone: 'waiting' },
};

const STEP = {
  position: 'relative',
  pl: 3,
  pb: 2,
  ml: 0.75,
  borderLeft: `1px solid ${palette.outline}`,
  overflowWrap: 'anywhere',
  '&:last-child': { pb: 0, borderColor: 'transparent' },
};
const DOT = { position: 'absolute', left: -6, top: 4, width: 11, height: 11, borderRadius: '50%' };

function Step({ entry, order }: { entry: TimelineEntry; order: OrderFile }): ReactElement {
  const { refund, actorName, note } = entry;
  const { label, tone } = LOOKS[entry.what];
  const items = order.lines.flatMap((line) => {
    const qty = refund?.lines.find((part) => part.orderLineId === line.id)?.qty;
    return qty ? `${qty} × ${showItemName(line)}` : [];
  });
  return (
    <Box component="li" sx={STEP}>
      <Box sx={{ ...DOT, bgcolor: palette[tone] }} />
      <Stack direction="row" justifyContent="space-between" gap={2}>
        <span>
          <strong>
            {refund ? `${label} of ${showPounds(refund.cardPence + refund.creditPence)}` : label}
          </strong>
          {actorName && ` by ${actorName}`}
        </span>
        <Typography variant="caption" flexShrink={0}>
          {showDayAndClock(entry.at)}
        </Typography>
      </Stack>
      {refund && <Typography>{`${items.join(', ')}: ${showShares(refund)}`}</Typography>}
      {note && <Typography color="textSecondary">{note}</Typography>}
      {refund && refund.state !== 'succeeded' && <RefundStatus refund={refund} />}
    </Box>
  );
}

export function Timeline({ order }: { order: OrderFile }): ReactElement {
  return (
    <Panel title="Timeline">
      <Box component="ol" aria-label="Timeline" sx={{ listStyle: 'none', m: 0, p: 0 }}>
        {order.timeline.map((entry, index) => (
          <Step key={index} entry={entry} order={order} />
        ))}
      </Box>
    </Panel>
  );
}
