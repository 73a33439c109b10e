import {
  EVENT_TYPE_WORDS,
  instant,
  MINUTE_MS,
  shiftInstant,
  type EventRecord,
  type EventType,
} from '@arena/shared';
import { Alert } from '@mui/material';
import { useEffect, type ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow, Panel, VenueTimeInput } from '../frame';

const USUAL_MINUTES_FROM_START = { doorsAt: -60, endsAt: 210 };

/** Doors and the end keep their distance from the start, until the editor types in them. */
function useFollowStart(startsAt: string | undefined, saved: EventRecord | undefined): void {
  const { getFieldState, setValue, formState } = useFormContext();
  useEffect(() => {
    if (!startsAt) return;
    for (const name of ['doorsAt', 'endsAt'] as const) {
      if (getFieldState(name).isTouched) continue;
      const distanceMs = saved
        ? Date.parse(saved[name]) - Date.parse(saved.startsAt)
        : USUAL_MINUTES_FROM_START[name] * MINUTE_MS;
      setValue(name, shiftInstant(startsAt, distanceMs), { shouldValidate: formState.isSubmitted });
    }
  }, [startsAt, saved, getFieldState, setValue, formState.isSubmitted]);
}

export function EventTimes({ type }: { type: EventType }): ReactElement {
  const saved = useRecordContext<EventRecord>();
  const startsAt = instant.safeParse(useWatch({ name: 'startsAt' })).data;
  useFollowStart(startsAt, saved);
  return (
    <Panel title="Times">
      <FieldRow>
        <VenueTimeInput source="startsAt" label={EVENT_TYPE_WORDS[type].start} />
        <VenueTimeInput source="doorsAt" label="Doors" />
        <VenueTimeInput source="endsAt" label="Ends" />
      </FieldRow>
      {saved && startsAt !== saved.startsAt && (
        <Alert severity="info">
          Saving moves the event, with its slots, orders and all that is timed to it.
        </Alert>
      )}
    </Panel>
  );
}
