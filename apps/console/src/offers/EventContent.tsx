import { EXCLUSIVE_KIND_NAMES, UNLOCKS_NAMES, type ExclusiveRecord } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { PickByName, RecordList, RecordTable, showInZone } from '../frame';
import { EVENT_PICKER } from './event-picker';
import { TitleCell } from './TitleCell';

const Column = DataTable.Col<ExclusiveRecord>;
const EMPTY = 'Add a video, an article or an image that only this event’s fans get.';

function Columns({ withEvent }: { withEvent?: boolean }): ReactElement {
  return (
    <>
      <Column
        source="title"
        render={(item) => (
          <TitleCell
            picture={item.coverUrl ?? (item.kind === 'image' ? item.mediaUrl : null)}
            title={item.title}
            note={EXCLUSIVE_KIND_NAMES[item.kind]}
          />
        )}
      />
      {withEvent && <Column source="eventTitle" label="Event" />}
      <Column
        source="releaseAt"
        label="Unlocks"
        render={({ unlocks, releaseAt, timeZone }) =>
          `${UNLOCKS_NAMES[unlocks]}${releaseAt ? ` (${showInZone(releaseAt, timeZone)})` : ''}`
        }
      />
    </>
  );
}

export const EventContent = ({ eventId }: { eventId: string }): ReactElement => (
  <RecordTable resource="exclusives" title="Exclusive content" filter={{ eventId }} empty={EMPTY}>
    <Columns />
  </RecordTable>
);

export const ExclusiveList = (): ReactElement => (
  <RecordList
    title="Exclusive content"
    empty={EMPTY}
    sort={{ field: 'position', order: 'DESC' }}
    filters={[<PickByName key="event" source="eventId" {...EVENT_PICKER} sx={{ minWidth: 340 }} alwaysOn />]}
  >
    <Columns withEvent />
  </RecordList>
);
