import type { Profile } from '@arena/shared';
import { Alert, Box, Button, Card, CircularProgress, Stack, Typography } from '@mui/material';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { tokenStore } from '../server/client';
import { findSignedIn, signOut, startSignIn } from '../server/sign-in';
import { Brand } from './Brand';

function Doorway({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', p: 2 }}>
      <Stack component={Card} gap={2} sx={{ p: 4, width: '100%', maxWidth: 420 }}>
        <Brand />
        <Typography variant="h1" mt={2}>
          {title}
        </Typography>
        {children}
      </Stack>
    </Box>
  );
}

/** Lets editors through, and tells anyone else what to do. */
export function FrontDoor({ children }: { children: (editor: Profile) => ReactElement }): ReactElement {
  const person = useQuery({ queryKey: ['signed-in'], queryFn: findSignedIn, retry: false });
  const signIn = useMutation({ mutationFn: startSignIn });
  const problem = (signIn.error ?? person.error)?.message;

  if (person.isPending)
    return <CircularProgress aria-label="Loading" sx={{ display: 'block', m: '40vh auto' }} />;
  if (person.data?.role === 'editor') return children(person.data);
  if (person.data) {
    return (
      <Doorway title="For editors only">
        <Typography>
          You are signed in as <strong>{person.data.email}</strong>, which is not an editor’s account. An
          editor can change your role under People.
        </Typography>
        <Button variant="contained" href="/app/">
          Open the Arena app
        </Button>
        <Button onClick={signOut}>Sign out</Button>
      </Doorway>
    );
  }
  const isCutOff = person.isError && tokenStore.read() !== null;
  return (
    <Doorway title="Run the night">
      <Typography>Events, menus, orders and takings, for the arena’s editors.</Typography>
      {problem && <Alert severity="error">{problem}</Alert>}
      <Button variant="contained" onClick={() => (isCutOff ? person.refetch() : signIn.mutate())}>
        {isCutOff ? 'Try again' : 'Sign in'}
      </Button>
    </Doorway>
  );
}
