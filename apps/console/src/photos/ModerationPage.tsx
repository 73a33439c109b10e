import { countPhotoPiles, photoPileSchema, type PhotoPile } from '@arena/shared';
import { Alert, Link, Stack, Tab, Tabs } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { useEndpoint } from '../frame';
import { EventPage } from '../manager/EventPage';
import { Pile } from './Pile';
import { PILES } from './piles';

function Queue({ eventId }: { eventId: string }): ReactElement {
  const [pile, setPile] = useState<PhotoPile>('pending');
  const counts = useEndpoint(countPhotoPiles, { params: { eventId } }, { everyMs: 5000 });
  const { piles, elsewhere = [] } = counts.data ?? {};
  return (
    <Stack gap={2}>
      {elsewhere.length > 0 && (
        <Alert severity="info">
          Also to check:
          {elsewhere.map((event) => (
            <Link
              key={event.eventId}
              component={RouterLink}
              to={`?eventId=${event.eventId}`}
              underline="always"
              ml={1.5}
            >
              {event.title} ({event.toCheck.toLocaleString('en-GB')})
            </Link>
          ))}
        </Alert>
      )}
      <Tabs value={pile} onChange={(_, chosen) => setPile(chosen)} variant="scrollable" aria-label="Photos">
        {photoPileSchema.options.map((name) => (
          <Tab
            key={name}
            value={name}
            label={`${PILES[name].label}${piles ? ` (${piles[name].toLocaleString('en-GB')})` : ''}`}
            sx={name === 'reported' && piles?.reported ? { color: 'error.main' } : undefined}
          />
        ))}
      </Tabs>
      <Pile key={pile} eventId={eventId} pile={pile} onDecided={counts.refetch} />
    </Stack>
  );
}

export default function ModerationPage(): ReactElement {
  return <EventPage title="Photo Wall">{({ id }) => <Queue key={id} eventId={id} />}</EventPage>;
}
