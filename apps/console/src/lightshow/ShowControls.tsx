import {
  instant,
  lengthOfCues,
  LIGHTSHOW_LIMITS,
  startLightshow,
  stopLightshow,
  type ShowPhase,
  type StaffLightshow,
  type Tone,
} from '@arena/shared';
import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ConfirmButton, FormDialog, Panel, showInZone, Tag, useAction, VenueTimeInput } from '../frame';

const PHASES: Record<ShowPhase, [label: string, tone: Tone]> = {
  stopped: ['Stopped', 'meta'],
  upcoming: ['Waiting to start', 'waiting'],
  playing: ['Playing', 'good'],
  finished: ['Finished', 'meta'],
};

const scheduleSchema = z.object({ at: instant });

function describeShow({ cues, repeats, startsAt, phase, timeZone }: StaffLightshow): string {
  if (cues.length === 0) return 'Save some cues, and fans will find the lightshow on Home.';
  const length = `${lengthOfCues(cues) / 1000} seconds, ${repeats ? 'repeating until stopped' : 'played once'}.`;
  if (!startsAt) return length;
  return `${phase === 'upcoming' ? 'Starts' : 'Started'} ${showInZone(startsAt, timeZone)}. ${length}`;
}

export function ShowControls({ eventId, show }: { eventId: string; show: StaffLightshow }): ReactElement {
  const params = { eventId };
  const start = useAction(startLightshow);
  const stop = useAction(stopLightshow, 'The lightshow is stopped');
  const [label, tone] = PHASES[show.phase];
  return (
    <Panel title="Show">
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        <Box role="status" sx={{ flex: '1 1 280px' }}>
          <Tag tone={tone}>{label}</Tag>
          <Typography color="textSecondary" mt={0.5}>
            {describeShow(show)}
          </Typography>
        </Box>
        {show.phase !== 'playing' && (
          <>
            <FormDialog
              label="Set a time"
              title="When should the lightshow start?"
              button={{ disabled: show.cues.length === 0 }}
              schema={scheduleSchema}
              submitLabel="Set the time"
              onSubmit={(body) => start.mutateAsync({ params, body })}
            >
              <VenueTimeInput source="at" label="Starts" timeZone={show.timeZone} />
            </FormDialog>
            <ConfirmButton
              label="Start now"
              color="primary"
              variant="contained"
              disabled={show.cues.length === 0}
              question="Start the lightshow?"
              onConfirm={() => start.mutateAsync({ params, body: { at: null } })}
            >
              The saved cues play on every phone that has joined, after a countdown of{' '}
              {LIGHTSHOW_LIMITS.countdownMs / 1000} seconds. Warn the crowd about flashing lights first.
            </ConfirmButton>
          </>
        )}
        {/* It asks no question, because it may be needed in a hurry. */}
        {(show.phase === 'playing' || show.phase === 'upcoming') && (
          <Button
            variant="contained"
            color="error"
            loading={stop.isPending}
            onClick={() => stop.mutate({ params })}
          >
            Stop the show
          </Button>
        )}
      </Stack>
      {stop.error && (
        <Alert severity="error" sx={{ mt: 2 }}>
          The show may still be playing. {stop.error.message}
        </Alert>
      )}
    </Panel>
  );
}
