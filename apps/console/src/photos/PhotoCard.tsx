import {
  palette,
  REPORT_REASONS,
  showDayAndClock,
  smallCopyOf,
  type PhotoState,
  type PhotoVerdict,
  type QueuedPhoto,
  type Tone,
} from '@arena/shared';
import { Alert, Box, Button, Card, Link, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { Tag } from '../frame';

export type Outcome = PhotoState | 'deleted';

const TAGS: Record<Outcome, { tone: Tone; label: string }> = {
  pending: { tone: 'waiting', label: 'Waiting' },
  approved: { tone: 'good', label: 'On the wall' },
  rejected: { tone: 'bad', label: 'Rejected' },
  deleted: { tone: 'meta', label: 'Deleted' },
};

const BUTTONS: Record<PhotoState, Record<PhotoVerdict, string>> = {
  pending: { rejected: 'Reject', approved: 'Approve' },
  approved: { rejected: 'Take down', approved: 'Keep' },
  rejected: { rejected: 'Reject', approved: 'Approve' },
};

interface PhotoCardProps {
  photo: QueuedPhoto;
  /** What it became after a decision on this page. */
  outcome: Outcome | undefined;
  onDrawn(): void;
  onDecide(from: PhotoState, to: PhotoVerdict): Promise<void>;
}

export function PhotoCard({ photo, outcome, onDrawn, onDecide }: PhotoCardProps): ReactElement {
  const state = outcome ?? photo.state;
  const action = useMutation({ mutationFn: (to: PhotoVerdict) => onDecide(state as PhotoState, to) });
  const isReported = photo.reports.length > 0 && !outcome;
  const name = `Photo by ${photo.posterName}`;

  // Both buttons stay where they are, so that a double click cannot land on the other.
  const verdictButton = (verdict: PhotoVerdict): ReactElement => (
    <Button
      size="small"
      variant="outlined"
      color={verdict === 'rejected' ? 'error' : 'primary'}
      disabled={state === 'deleted' || (state === verdict && !isReported) || action.isPending}
      onClick={() => action.mutate(verdict)}
      sx={{ flex: 1, px: 0 }}
    >
      {BUTTONS[photo.state][verdict]}
    </Button>
  );

  return (
    <Stack component={Card} role="group" aria-label={name}>
      <a href={photo.imageUrl} target="_blank" rel="noreferrer" title="Open the full size">
        <Box
          component="img"
          src={smallCopyOf(photo.imageUrl)}
          alt={name}
          onLoad={onDrawn}
          sx={{
            display: 'block',
            width: '100%',
            aspectRatio: '6 / 7',
            objectFit: 'contain',
            bgcolor: palette.inset,
            opacity: outcome ? 0.35 : 1,
          }}
        />
      </a>
      <Stack gap={1} p={1.5} flex={1}>
        <Stack direction="row" alignItems="flex-start" justifyContent="space-between" gap={1}>
          <Box minWidth={0}>
            <Link
              component={RouterLink}
              to={`/people/${photo.posterId}`}
              display="block"
              noWrap
              fontWeight={600}
            >
              {photo.posterName}
            </Link>
            <Typography variant="caption" color="textSecondary" noWrap>
              {showDayAndClock(photo.createdAt)}
            </Typography>
          </Box>
          <Tag tone={TAGS[state].tone}>{TAGS[state].label}</Tag>
        </Stack>
        {photo.reports.map(({ reason, count }) => (
          <Typography key={reason} variant="body2" color="error">
            {count} × {REPORT_REASONS[reason]}
          </Typography>
        ))}
        {action.error && <Alert severity="error">{action.error.message}</Alert>}
        <Stack direction="row" gap={1} mt="auto">
          {verdictButton('rejected')}
          {verdictButton('approved')}
        </Stack>
      </Stack>
    </Stack>
  );
}
