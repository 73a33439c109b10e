import { DECIDED_NAMES, showDay, type FixtureInput, type LeagueRow, type VenueTime } from '@arena/shared';

/** How rows are shown, both in the lists and in an upload's preview. */
export interface ShownColumn<Row> {
  label: string;
  /** The field to sort by, where the list can be. */
  source?: string;
  render(row: Row): string | number;
}

export const FIXTURE_COLUMNS: ShownColumn<FixtureInput>[] = [
  { label: 'Date', source: 'date', render: ({ date }) => showDay(date as VenueTime, 'EEE d MMM yyyy') },
  { label: 'Face-off', render: ({ time }) => time ?? '' },
  { label: 'Home', source: 'homeTeam', render: ({ homeTeam }) => homeTeam },
  { label: 'Away', source: 'awayTeam', render: ({ awayTeam }) => awayTeam },
  {
    label: 'Score',
    render: ({ homeScore, awayScore }) => (homeScore === null ? '' : `${homeScore}–${awayScore}`),
  },
  { label: 'Decided in', render: ({ decided }) => (decided ? DECIDED_NAMES[decided] : '') },
];

const TABLE_LABELS = {
  rank: 'Rank',
  team: 'Team',
  played: 'Played',
  won: 'Won',
  lost: 'Lost',
  points: 'Points',
};

export const TABLE_COLUMNS: ShownColumn<LeagueRow>[] = Object.entries(TABLE_LABELS).map(
  ([source, label]) => ({
    label,
    source,
    render: (row) => row[source as keyof LeagueRow],
  }),
);
