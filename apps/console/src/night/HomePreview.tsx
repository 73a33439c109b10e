import {
  HOME_PREVIEW,
  HOUR_MS,
  instant,
  MINUTE_MS,
  palette,
  previewHome,
  shiftInstant,
  type EventRecord,
  type HomePreview as Preview,
} from '@arena/shared';
import { Box, Button, Stack } from '@mui/material';
import { useEffect, useRef, type ReactElement } from 'react';
import { Form, RecordContextProvider } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { Loaded, Section, useEndpoint, VenueTimeInput } from '../frame';

const PHONE = { width: 360, height: 740 };

const momentsOf = ({
  doorsAt,
  startsAt,
  endsAt,
}: EventRecord): Record<'Before' | 'During' | 'After', string> => ({
  Before: shiftInstant(doorsAt, -3 * HOUR_MS),
  During: startsAt,
  After: shiftInstant(endsAt, 30 * MINUTE_MS),
});

/** The app's own web build, which is sent what to draw because it cannot fetch a draft. */
function Phone({ home, atMs }: Preview): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const app = frame.current?.contentWindow;
    const send = (): void => app?.postMessage({ home, atMs }, location.origin);
    const hear = ({ source, data }: MessageEvent): void => {
      if (source === app && data === HOME_PREVIEW.ready) send();
    };
    send();
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [home, atMs]);
  return (
    <Box
      component="iframe"
      ref={frame}
      title="Home, as fans will see it"
      src={`/app/${HOME_PREVIEW.path}`}
      sx={{
        ...PHONE,
        boxSizing: 'content-box',
        border: `6px solid ${palette.outline}`,
        borderRadius: '28px',
      }}
    />
  );
}

function PreviewAtTime({ event }: { event: EventRecord }): ReactElement {
  const moments = momentsOf(event);
  const { setValue } = useFormContext();
  const at = instant.safeParse(useWatch({ name: 'at' })).data ?? moments.Before;
  const query = useEndpoint(previewHome, { params: { id: event.id }, query: { at } }, { keepLast: true });
  return (
    <Stack>
      <Stack direction="row" gap={1}>
        {Object.entries(moments).map(([name, moment]) => (
          <Button
            key={name}
            sx={{ flex: 1 }}
            size="small"
            aria-pressed={at === moment}
            variant={at === moment ? 'contained' : 'outlined'}
            onClick={() => setValue('at', moment)}
          >
            {name}
          </Button>
        ))}
      </Stack>
      <VenueTimeInput
        source="at"
        label="Preview at"
        timeZone={event.timeZone}
        helperText=""
        sx={{ my: 1.5 }}
      />
      <Loaded query={query}>{(home) => <Phone home={home} atMs={Date.parse(at)} />}</Loaded>
    </Stack>
  );
}

export function HomePreview({ event }: { event: EventRecord }): ReactElement {
  return (
    <Box sx={{ width: PHONE.width + 12, flex: 'none' }}>
      <Section title="Preview of Home, as saved">
        <RecordContextProvider value={undefined}>
          <Form
            key={event.startsAt}
            defaultValues={{ at: momentsOf(event).Before }}
            onSubmit={() => undefined}
          >
            <PreviewAtTime event={event} />
          </Form>
        </RecordContextProvider>
      </Section>
    </Box>
  );
}
