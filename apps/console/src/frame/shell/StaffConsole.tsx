import type { Profile } from '@arena/shared';
import { Button, CssBaseline, ThemeProvider } from '@mui/material';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Admin, CustomRoutes, memoryStore, Resource, type LayoutProps } from 'react-admin';
import { Navigate, Route } from 'react-router-dom';
import type { ConsoleArea } from '../area';
import { NothingHere } from '../parts/NothingHere';
import { Page } from '../parts/Page';
import { queryClient } from '../server/client';
import { dataProvider } from '../server/data-provider';
import { FrontDoor } from './FrontDoor';
import { Shell } from './Shell';
import { SideMenu } from './SideMenu';
import { theme } from './theme';

// Searches hold fans' email addresses, so list settings last only as long as the tab.
const listSettings = memoryStore();

function NoSuchPage(): ReactElement {
  return (
    <Page title="Page not found">
      <NothingHere title="There is nothing at this address" action={<Button href="#/">Go to Tonight</Button>}>
        The link may be out of date.
      </NothingHere>
    </Page>
  );
}

function Areas({ areas, editor }: { areas: ConsoleArea[]; editor: Profile }): ReactElement {
  const [layout] = useState(() => {
    const menu = <SideMenu entries={areas.flatMap((area) => area.menu)} editor={editor} />;
    return function ConsoleLayout({ children }: LayoutProps) {
      return <Shell menu={menu}>{children}</Shell>;
    };
  });
  return (
    <Admin
      disableTelemetry
      {...{ dataProvider, queryClient, layout, theme }}
      darkTheme={null}
      store={listSettings}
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

const ToTonight = (): ReactElement => <Navigate to="/tonight" replace />;

export function StaffConsole({ areas }: { areas: ConsoleArea[] }): ReactElement {
  return (
    <ThemeProvider theme={theme}>
      <CssBaseline enableColorScheme />
      <QueryClientProvider client={queryClient}>
        <FrontDoor>{(editor) => <Areas areas={areas} editor={editor} />}</FrontDoor>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
