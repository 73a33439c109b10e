import { MINUTE_MS, type LeaguePart } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { Loaded, Screen, Segments } from '../../components';
import { Fixtures } from '../../components/hockey/Fixtures';
import { LastUpdated } from '../../components/hockey/LastUpdated';
import { LeagueTable } from '../../components/hockey/LeagueTable';
import { leagueCopies } from '../../stores/hockey';

const TABS = [
  { value: 'fixtures', label: 'Fixtures' },
  { value: 'table', label: 'Table' },
] as const;

const EMPTY = {
  fixtures: {
    icon: 'calendar-outline',
    title: 'No fixtures yet',
    message: 'Look again when the season is announced.',
  },
  table: { icon: 'trophy-outline', title: 'No table yet', message: 'Look again after the first games.' },
} as const;

export function HockeyScreen(): ReactNode {
  const [part, setPart] = useState<LeaguePart>('fixtures');
  const copy = leagueCopies.useCopy({}, { everyMs: MINUTE_MS });
  return (
    <Screen onRefresh={copy.refresh}>
      <Segments<LeaguePart> label="Show" options={TABS} value={part} onChange={setPart} />
      <LastUpdated copy={copy} part={part} />
      <Loaded copy={copy} quiet empty={EMPTY[part]} isEmpty={(league) => league[part].rows.length === 0}>
        {({ team, fixtures, table }) =>
          part === 'fixtures' ? (
            <Fixtures games={fixtures.rows} team={team} />
          ) : (
            <LeagueTable rows={table.rows} team={team} />
          )
        }
      </Loaded>
    </Screen>
  );
}
