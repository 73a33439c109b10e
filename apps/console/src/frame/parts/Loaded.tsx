import ProblemIcon from '@mui/icons-material/CloudOffOutlined';
import { Alert, Button, CircularProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { NothingHere } from './NothingHere';

export const Waiting = (): ReactElement => (
  <CircularProgress aria-label="Loading" size={28} sx={{ display: 'block', mx: 'auto', my: 6 }} />
);

interface LoadedProps<T> {
  query: { data: T | undefined; error: Error | null; refetch(): unknown };
  children(data: T): ReactNode;
}

/** A spinner, then the data or an error with a retry. Old data stays on screen when a refresh fails. */
export function Loaded<T>({ query: { data, error, refetch }, children }: LoadedProps<T>): ReactElement {
  const retry = <Button onClick={() => refetch()}>Try again</Button>;
  if (data === undefined) {
    return error ? (
      <NothingHere icon={ProblemIcon} title="This could not be loaded" action={retry}>
        {error.message}
      </NothingHere>
    ) : (
      <Waiting />
    );
  }
  return (
    <>
      {error && (
        <Alert severity="warning" action={retry}>
          This may be out of date. {error.message}
        </Alert>
      )}
      {children(data)}
    </>
  );
}
