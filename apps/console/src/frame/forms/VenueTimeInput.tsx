import { DEFAULT_TIME_ZONE, fromWallTime, inZone, showDayAndClock } from '@arena/shared';
import type { ReactElement } from 'react';
import { useGetOne } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { TypedInput, type TypedInputProps } from './TypedInput';

/** Sat 9 Jan, 19:45, by the venue's clocks. */
export const showInZone = (instant: string, zone: string = DEFAULT_TIME_ZONE): string =>
  showDayAndClock(inZone(instant, zone));

/** The zone of the form's `eventId`, or else of its `venueId`. Undefined while that is being fetched. */
function useFormTimeZone(enabled: boolean): string | undefined {
  const [eventId, venueId, ownZone] = useWatch({ name: ['eventId', 'venueId', 'timeZone'] });
  const id = eventId || venueId;
  const { data } = useGetOne(eventId ? 'events' : 'venues', { id }, { enabled: enabled && Boolean(id) });
  return data?.timeZone ?? ownZone ?? (id ? undefined : DEFAULT_TIME_ZONE);
}

/** Typed as the venue's clocks read, wherever the editor is, and held in UTC. */
export function VenueTimeInput({
  timeZone,
  ...props
}: TypedInputProps & { timeZone?: string }): ReactElement {
  const formZone = useFormTimeZone(!timeZone);
  const knownZone = timeZone ?? formZone;
  const zone = knownZone ?? DEFAULT_TIME_ZONE;
  return (
    <TypedInput<string>
      helperText={`${zone.split('/').at(-1)?.replaceAll('_', ' ')} time`}
      {...props}
      disabled={props.disabled || !knownZone}
      type="datetime-local"
      toText={(instant) => inZone(instant, zone).slice(0, 16)}
      fromText={(wall) => fromWallTime(wall, zone)}
      whyUnusable="That time does not exist: the clocks go forward then."
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2999-12-31T23:59' } }}
    />
  );
}
