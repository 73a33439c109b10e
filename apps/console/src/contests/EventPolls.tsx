import { sumOf, type PollRecord, type Tone } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { RecordList, RecordTable, Tag } from '../frame';
import { BY_EVENT, ClosesColumn } from './list-parts';

const Column = DataTable.Col<PollRecord>;
const WORDS = {
  hint: 'Fans see one poll at a time: the open one that closes soonest.',
  empty: 'Add a question for the crowd to vote on.',
};

const STATES: Record<PollRecord['state'], [label: string, tone: Tone]> = {
  current: ['Current', 'good'],
  waiting: ['Waiting its turn', 'waiting'],
  closed: ['Closed', 'info'],
};

export const PollTag = ({ state }: Pick<PollRecord, 'state'>): ReactElement => (
  <Tag tone={STATES[state][1]}>{STATES[state][0]}</Tag>
);

const Columns = ({ withEvent }: { withEvent?: boolean }): ReactElement => (
  <>
    <Column source="question" />
    {withEvent && <Column source="eventTitle" label="Event" />}
    <Column label="State" render={({ state }) => <PollTag state={state} />} />
    <ClosesColumn />
    <Column
      label="Votes"
      align="right"
      render={({ counts }) => sumOf(counts, Number).toLocaleString('en-GB')}
    />
  </>
);

export const PollList = (): ReactElement => (
  <RecordList {...WORDS} {...BY_EVENT}>
    <Columns withEvent />
  </RecordList>
);

export const EventPolls = ({ eventId }: { eventId: string }): ReactElement => (
  <RecordTable resource="polls" filter={{ eventId }} {...WORDS}>
    <Columns />
  </RecordTable>
);
