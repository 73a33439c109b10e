import { getStaffLightshow } from '@arena/shared';
import { Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { client, Loaded, useEndpoint } from '../frame';
import { CueForm } from './CueForm';
import { ShowControls } from './ShowControls';

export function EventLightshow({ eventId }: { eventId: string }): ReactElement {
  const input = { params: { eventId } };
  const live = useEndpoint(getStaffLightshow, input, { everyMs: 2000 });
  // The form has its own copy, so that another editor's save does not wipe what is being typed.
  const opened = useQuery({
    queryKey: ['light-cues', eventId],
    queryFn: () => client.call(getStaffLightshow, input),
  });
  return (
    <Stack gap={3} maxWidth={880}>
      <Loaded query={live}>{(show) => <ShowControls eventId={eventId} show={show} />}</Loaded>
      {live.data && (
        <Loaded query={opened}>
          {(show) => <CueForm key={`${eventId} ${show.version}`} eventId={eventId} show={show} />}
        </Loaded>
      )}
    </Stack>
  );
}
