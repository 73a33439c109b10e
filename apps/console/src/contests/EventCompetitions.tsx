import {
  COMPETITION_KINDS,
  competitionState,
  showPrize,
  type CompetitionRecord,
  type CompetitionState,
  type Tone,
} from '@arena/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { RecordList, RecordTable, Tag } from '../frame';
import { BY_EVENT, ClosesColumn } from './list-parts';

const Column = DataTable.Col<CompetitionRecord>;
const EMPTY = 'Add a question with a prize, or a ticket giveaway for a home game.';

const STATES: Record<CompetitionState, [label: string, tone: Tone]> = {
  upcoming: ['Opens later', 'waiting'],
  open: ['Open', 'good'],
  closed: ['Draw to come', 'waiting'],
  drawn: ['Drawn', 'info'],
};

const stateNow = (competition: CompetitionRecord): CompetitionState =>
  competitionState(competition, Date.now());

export function CompetitionTag({ competition }: { competition: CompetitionRecord }): ReactElement {
  const [label, tone] = STATES[stateNow(competition)];
  return <Tag tone={tone}>{label}</Tag>;
}

const TitleAndPrize = ({ title, kind, winnersCount, ...prize }: CompetitionRecord): ReactElement => (
  <>
    {title}
    <Typography variant="caption" component="p">
      {COMPETITION_KINDS[kind]} · {winnersCount} × {showPrize(prize)}
    </Typography>
  </>
);

const Columns = ({ withEvent }: { withEvent?: boolean }): ReactElement => (
  <>
    <Column source="title" render={(competition) => <TitleAndPrize {...competition} />} />
    {withEvent && <Column source="eventTitle" label="Event" />}
    <Column label="State" render={(competition) => <CompetitionTag competition={competition} />} />
    <ClosesColumn />
    <Column label="Entries" align="right" render={({ entryCount }) => entryCount.toLocaleString('en-GB')} />
  </>
);

export const CompetitionList = (): ReactElement => (
  <RecordList empty={EMPTY} {...BY_EVENT}>
    <Columns withEvent />
  </RecordList>
);

export const EventCompetitions = ({ eventId }: { eventId: string }): ReactElement => (
  <RecordTable resource="competitions" filter={{ eventId }} empty={EMPTY}>
    <Columns />
  </RecordTable>
);
