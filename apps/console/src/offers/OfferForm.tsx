import { showPounds, type OfferRecord } from '@arena/shared';
import { useEffect, type ReactElement } from 'react';
import { TextInput, useGetOne } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { FieldRow, Figure, Figures, Panel, PickByName, RecordForm, VenueTimeInput } from '../frame';
import { EVENT_PICKER } from './event-picker';
import { MediaInput } from './MediaInput';
import { RuleBuilder } from './RuleBuilder';

function PlaceAndTimeInputs(): ReactElement {
  const { getValues, setValue } = useFormContext();
  const [venueId, eventId] = useWatch({ name: ['venueId', 'eventId'] });
  const { data: event } = useGetOne('events', { id: eventId }, { enabled: Boolean(eventId) });
  useEffect(() => {
    if (!event) return;
    if (!getValues('venueId')) setValue('venueId', event.venueId);
    if (!getValues('validUntil')) setValue('validUntil', event.endsAt);
  }, [event, getValues, setValue]);
  return (
    <>
      <FieldRow>
        <PickByName
          source="eventId"
          {...EVENT_PICKER}
          filter={venueId ? { venueId } : {}}
          helperText="Empty means every event at the venue."
        />
        <PickByName source="venueId" reference="venues" label="Venue" />
      </FieldRow>
      <FieldRow>
        <VenueTimeInput
          source="startsAt"
          label="Starts"
          helperText="Hidden until then. Empty means straight away."
        />
        <VenueTimeInput source="validUntil" label="Valid until" />
      </FieldRow>
    </>
  );
}

function Results({ offer }: { offer: OfferRecord }): ReactElement | null {
  const { rule, used, paidUses, costPence, totalLimit } = offer;
  if (!rule && paidUses === 0) return null;
  return (
    <div style={{ maxWidth: 880 }}>
      <Figures>
        <Figure
          label="Uses"
          value={paidUses}
          note={used > paidUses && `${used - paidUses} more awaiting payment`}
        />
        <Figure
          label="Cost"
          value={showPounds(costPence)}
          note={paidUses > 0 && `${showPounds(Math.round(costPence / paidUses))} a use`}
        />
        <Figure label="Left" value={totalLimit === null ? 'No limit' : totalLimit - used} />
      </Figures>
    </div>
  );
}

export function OfferForm(): ReactElement {
  return (
    <RecordForm
      defaultValues={{ rule: null }}
      deleteWarning="It stops at once, and leaves this list. Orders that used it keep their saving. To keep its figures here, end it instead."
      around={(form, offer) => (
        <>
          <Results offer={offer as OfferRecord} />
          {form}
        </>
      )}
    >
      <Panel title="Offer">
        <TextInput source="title" />
        <TextInput source="body" label="Description" multiline minRows={2} />
        <MediaInput source="imageUrl" label="Picture" helperText="Wide pictures work best." />
        <TextInput
          source="terms"
          multiline
          helperText="Optional. Limits and exclusions set below are stated for you."
        />
      </Panel>
      <Panel title="Where and when">
        <PlaceAndTimeInputs />
      </Panel>
      <Panel title="Price">
        <RuleBuilder />
      </Panel>
    </RecordForm>
  );
}
