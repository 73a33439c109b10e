import './no-eval';
import { CssBaseline, ThemeProvider } from '@mui/material';
import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { Waiting } from './frame/parts/Loaded';
import { queryClient } from './frame/server/client';
import { FrontDoor } from './frame/shell/FrontDoor';
import { theme } from './frame/shell/theme';

// The sign-in page does not wait for react-admin, which loads behind it.
const loadingAreas = import('./AllAreas');
const AllAreas = lazy(() => loadingAreas);

createRoot(document.getElementById('root')!).render(
  <ThemeProvider theme={theme}>
    <CssBaseline enableColorScheme />
    <QueryClientProvider client={queryClient}>
      <Suspense fallback={<Waiting />}>
        <FrontDoor>{(editor) => <AllAreas editor={editor} />}</FrontDoor>
      </Suspense>
    </QueryClientProvider>
  </ThemeProvider>,
);
