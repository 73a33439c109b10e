import { EVENT_STATE_LOOK, showEventKind, type EventRecord } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import { choicesFrom, PickByName, RecordList } from '../frame';
import { TitleCell } from '../offers/TitleCell';
import { showStart, StateTag } from './event-words';

const Column = DataTable.Col<EventRecord>;

const PERIODS = choicesFrom({ false: 'Still to come', true: 'Ended' });
const STATES = Object.entries(EVENT_STATE_LOOK).map(([id, { label }]) => ({ id, name: label }));

export const EventList = (): ReactElement => (
  <RecordList
    hint="An event is a draft until you publish it. For a season, set up one night and copy it."
    empty="Add a concert or a hockey night."
    filterDefaultValues={{ ended: 'false' }}
    sort={{ field: 'startsAt', order: 'ASC' }}
    prefill={{}}
    filters={[
      <PickByName key="venue" source="venueId" reference="venues" label="Venue" alwaysOn />,
      <SelectInput key="status" source="status" label="State" choices={STATES} emptyText="Any" alwaysOn />,
      <SelectInput key="ended" source="ended" label="Show" choices={PERIODS} emptyText="All" alwaysOn />,
    ]}
  >
    <Column
      source="title"
      label="Event"
      render={(event) => (
        <TitleCell picture={event.artworkUrl} title={event.title} note={showEventKind(event)} />
      )}
    />
    <Column source="startsAt" label="Starts" sx={{ whiteSpace: 'nowrap' }} render={showStart} />
    <Column source="venueName" label="Venue" />
    <Column source="status" label="State" render={(event) => <StateTag event={event} />} />
  </RecordList>
);
