import type { Profile } from '@arena/shared';
import { Box, Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  Admin,
  CustomRoutes,
  memoryStore,
  Resource,
  useResourceDefinitions,
  type LayoutProps,
} from 'react-admin';
import { Link as RouterLink, Navigate, Route } from 'react-router-dom';
import type { ConsoleArea } from '../area';
import { NothingHere } from '../parts/NothingHere';
import { Page } from '../parts/Page';
import { queryClient } from '../server/client';
import { dataProvider } from '../server/data-provider';
import { Shell } from './Shell';
import { SideMenu } from './SideMenu';
import { theme } from './theme';

// Searches hold fans' email addresses, so list settings last only as long as the tab.
const listSettings = memoryStore();

function NoSuchPage(): ReactElement {
  return (
    <Page title="Page not found">
      <NothingHere
        title="There is nothing at this address"
        action={
          <Button component={RouterLink} to="/">
            See tonight at a glance
          </Button>
        }
      >
        The link may be out of date.
      </NothingHere>
    </Page>
  );
}

function Broken(): ReactElement {
  return (
    <Box component="main" sx={{ maxWidth: 560, mx: 'auto', mt: '20vh' }}>
      <NothingHere
        title="This page could not be shown"
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        The connection may have dropped, or the console may have been updated since you opened it.
      </NothingHere>
    </Box>
  );
}

const ToTonight = (): ReactElement => <Navigate to="/tonight" replace />;

export function StaffConsole({ areas, editor }: { areas: ConsoleArea[]; editor: Profile }): ReactElement {
  const [layout] = useState(() => {
    const menu = <SideMenu entries={areas.flatMap((area) => area.menu)} editor={editor} />;
    return function ConsoleLayout({ children }: LayoutProps) {
      // Resources are registered after the first render, and pages look theirs up.
      const isReady = Object.keys(useResourceDefinitions()).length > 0;
      return <Shell menu={menu}>{isReady && children}</Shell>;
    };
  });
  return (
    <Admin
      disableTelemetry
      {...{ dataProvider, queryClient, layout, theme }}
      darkTheme={null}
      store={listSettings}
      error={Broken}
      catchAll={NoSuchPage}
      dashboard={ToTonight}
    >
      {areas
        .flatMap((area) => area.resources)
        .map((resource) => (
          <Resource
            key={resource.records.name}
            name={resource.records.name}
            list={resource.list}
            create={resource.form}
            edit={resource.detail ?? resource.form}
            recordRepresentation={resource.nameOf ?? 'name'}
            options={{ resource }}
          />
        ))}
      <CustomRoutes>
        {areas
          .flatMap((area) => area.pages)
          .map(({ path, page: AreaPage }) => (
            <Route key={path} path={path} element={<AreaPage />} />
          ))}
      </CustomRoutes>
    </Admin>
  );
}
