import { listEventOutlets, setEventOutlet, type EventOutlet } from '@arena/shared';
import { Alert, Box, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { AddButton, Loaded, NothingHere, Panel, Tag, useAction, useEndpoint } from '../frame';

const OutletName = ({ outlet }: { outlet: EventOutlet }): ReactElement => (
  <Stack direction="row" alignItems="center" flexWrap="wrap" columnGap={1} component="span">
    {outlet.name}
    <Typography variant="caption">Lane {outlet.laneCode}</Typography>
    {outlet.paused && <Tag tone="waiting">Paused by the lane</Tag>}
  </Stack>
);

export function EventOutlets({ eventId }: { eventId: string }): ReactElement {
  const query = useEndpoint(listEventOutlets, { params: { eventId } });
  const set = useAction(setEventOutlet, 'Outlets saved');
  return (
    <Loaded query={query}>
      {({ outlets }) =>
        outlets.length === 0 ? (
          <NothingHere title="This venue has no outlets" action={<AddButton resource="outlets" />}>
            Fans can order once it has a bar or a stand.
          </NothingHere>
        ) : (
          <Panel title="Outlets" hint="Those open at this event. One that you open gets the usual slots.">
            <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))' }}>
              {outlets.map((outlet) => (
                <FormControlLabel
                  key={outlet.id}
                  label={<OutletName outlet={outlet} />}
                  checked={outlet.listed}
                  onChange={(_, listed) =>
                    set.mutate({ params: { eventId, outletId: outlet.id }, body: { listed } })
                  }
                  control={<Switch />}
                />
              ))}
            </Box>
            {set.error && (
              <Alert severity="error" sx={{ mt: 1 }}>
                {set.error.message}
              </Alert>
            )}
          </Panel>
        )
      }
    </Loaded>
  );
}
