import { getBooksCheck, type BooksCheck } from '@arena/shared';
import BooksIcon from '@mui/icons-material/FactCheckOutlined';
import { Alert, Button, Stack, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import { NothingHere, Panel, Tag, useAction } from '../../frame';
import { EventPage } from '../EventPage';
import { counted } from '../parts';

function Findings({ check, scope }: { check: BooksCheck; scope: string }): ReactElement {
  const { problems, more, checked } = check;
  const covered = `Checked ${counted(checked.orders, 'order')} and ${counted(checked.payments, 'payment')} for ${scope}.`;
  if (problems.length === 0) return <Alert severity="success">The books agree. {covered}</Alert>;
  return (
    <>
      <Alert severity="error">
        {more && 'More than '}
        {counted(problems.length, 'problem')} found. {covered}
      </Alert>
      <Panel title="Problems" flush>
        <Table>
          <TableHead>
            <TableRow>
              <TableCell>Area</TableCell>
              <TableCell>Where</TableCell>
              <TableCell>What is wrong</TableCell>
            </TableRow>
          </TableHead>
          <TableBody>
            {problems.map(({ area, where, message }, index) => (
              <TableRow key={index}>
                <TableCell sx={{ textTransform: 'capitalize' }}>
                  <Tag tone="bad">{area}</Tag>
                </TableCell>
                <TableCell>{where}</TableCell>
                <TableCell>{message}</TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </Panel>
    </>
  );
}

/** It asks the processor about every payment, so it runs only when told to. */
function Checker({ eventId }: { eventId: string }): ReactElement {
  const check = useAction(getBooksCheck);
  const isOneEvent = Boolean(check.variables?.query.eventId);
  return (
    <>
      <NothingHere
        icon={BooksIcon}
        title="Prove that the books agree"
        action={
          <Stack direction="row" gap={1} mt={1}>
            <Button
              variant="contained"
              loading={check.isPending}
              onClick={() => check.mutate({ query: { eventId } })}
            >
              Check this event
            </Button>
            <Button disabled={check.isPending} onClick={() => check.mutate({ query: {} })}>
              Check every event
            </Button>
          </Stack>
        }
      >
        Sets orders, payments, refunds, credit, stock, slots and offers against each other. It changes
        nothing.
      </NothingHere>
      {check.error && <Alert severity="error">{check.error.message}</Alert>}
      {check.data && <Findings check={check.data} scope={isOneEvent ? 'this event' : 'every event'} />}
    </>
  );
}

export function BooksPage(): ReactElement {
  return <EventPage title="Books check">{({ id }) => <Checker key={id} eventId={id} />}</EventPage>;
}
