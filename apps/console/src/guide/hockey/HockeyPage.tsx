import { getHockeySetUp, type FixtureRecord, type LeagueRowRecord } from '@arena/shared';
import { Tab, Tabs } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { DataTable } from 'react-admin';
import { Link } from 'react-router-dom';
import { Loaded, Page, RecordTable, useEndpoint } from '../../frame';
import { FIXTURE_COLUMNS, TABLE_COLUMNS } from './columns';
import { SourceStatus, TeamChoice } from './set-up';
import { UploadFile } from './UploadFile';

function HockeyPage({ path, children }: { path: string; children: ReactNode }): ReactElement {
  const setUp = useEndpoint(getHockeySetUp, undefined);
  return (
    <Page
      title="Hockey"
      subtitle="The fixtures and league table that fans see in the app."
      actions={<UploadFile />}
    >
      <Loaded query={setUp}>
        {({ source, team, teams }) => (
          <>
            {source && <SourceStatus {...source} />}
            {teams.length > 0 && <TeamChoice team={team} teams={teams} />}
          </>
        )}
      </Loaded>
      <Tabs value={path}>
        <Tab component={Link} label="Fixtures" value="/hockey" to="/hockey" />
        <Tab component={Link} label="Table" value="/hockey/table" to="/hockey/table" />
      </Tabs>
      {children}
    </Page>
  );
}

export const FixturesPage = (): ReactElement => (
  <HockeyPage path="/hockey">
    <RecordTable
      resource="fixtures"
      search="Search by team"
      sort={{ field: 'date', order: 'DESC' }}
      empty="Upload the season, or add its games one by one."
    >
      {FIXTURE_COLUMNS.map((column) => (
        <DataTable.Col<FixtureRecord> key={column.label} {...column} />
      ))}
    </RecordTable>
  </HockeyPage>
);

export const TablePage = (): ReactElement => (
  <HockeyPage path="/hockey/table">
    <RecordTable
      resource="table-rows"
      title="League table"
      empty="Upload the league’s table, or add each team."
    >
      {TABLE_COLUMNS.map((column) => (
        <DataTable.Col<LeagueRowRecord> key={column.label} {...column} />
      ))}
    </RecordTable>
  </HockeyPage>
);
