import { dealLabel, showPounds, type OfferRecord, type OfferState, type Tone } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput, useGetOne } from 'react-admin';
import { choicesFrom, PickByName, RecordList, RecordTable, showInZone, Tag } from '../frame';
import { EVENT_PICKER } from './event-picker';
import { TitleCell } from './TitleCell';

const Column = DataTable.Col<OfferRecord>;

const STATES: Record<OfferState, [label: string, tone: Tone]> = {
  scheduled: ['Starts later', 'waiting'],
  running: ['Running', 'good'],
  claimed: ['All claimed', 'info'],
  ended: ['Ended', 'meta'],
};

function showUses({ rule, paidUses, totalLimit }: OfferRecord): string {
  if (!rule && paidUses === 0) return '–';
  return totalLimit ? `${paidUses} of ${totalLimit}` : String(paidUses);
}

function Columns({ withEvent }: { withEvent?: boolean }): ReactElement {
  return (
    <>
      <Column
        source="title"
        render={({ imageUrl, title, rule }) => (
          <TitleCell picture={imageUrl} title={title} note={rule ? dealLabel(rule) : 'No price change'} />
        )}
      />
      {withEvent && (
        <Column source="eventTitle" label="Event" render={(offer) => offer.eventTitle ?? 'Venue-wide'} />
      )}
      <Column label="State" render={({ state }) => <Tag tone={STATES[state][1]}>{STATES[state][0]}</Tag>} />
      <Column
        source="validUntil"
        label="Valid until"
        sx={{ whiteSpace: 'nowrap' }}
        render={(offer) => showInZone(offer.validUntil, offer.timeZone)}
      />
      <Column label="Uses" align="right" sx={{ whiteSpace: 'nowrap' }} render={showUses} />
      <Column
        label="Cost"
        align="right"
        render={({ rule, costPence }) => (rule || costPence ? showPounds(costPence) : '–')}
      />
    </>
  );
}

export function EventOffers({ eventId }: { eventId: string }): ReactElement {
  const { data: event } = useGetOne('events', { id: eventId });
  return (
    <RecordTable
      resource="offers"
      filter={{ eventId }}
      prefill={{ eventId, venueId: event?.venueId, validUntil: event?.endsAt }}
      empty="Add a deal or an announcement for this event’s Home."
    >
      <Columns />
    </RecordTable>
  );
}

const PERIODS = choicesFrom({ current: 'Running or to come', ended: 'Ended' });

export const OfferList = (): ReactElement => (
  <RecordList
    hint="A use is one paid checkout. The cost is what came off those checkouts."
    empty="Add a deal or an announcement, for one event or a whole venue."
    filterDefaultValues={{ period: 'current' }}
    filters={[
      <PickByName key="event" source="eventId" {...EVENT_PICKER} sx={{ minWidth: 340 }} alwaysOn />,
      <SelectInput key="period" source="period" label="Show" choices={PERIODS} emptyText="All" alwaysOn />,
    ]}
  >
    <Columns withEvent />
  </RecordList>
);
