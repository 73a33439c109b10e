import {
  changeCredit,
  creditChangeSchema,
  palette,
  showPounds,
  type CreditChangeRequest,
  type CreditKind,
  type LedgerEntry,
  type PersonRecord,
} from '@arena/shared';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, TextInput } from 'react-admin';
import { FormDialog, PoundsInput, RecordTable, useAction } from '../../frame';
import { IdempotencyKey, NEWEST_FIRST, showUkTime } from '../parts';

const KIND_NAMES: Record<CreditKind, string> = {
  grant: 'Granted',
  prize: 'Prize',
  spend: 'Spent',
  refund: 'Refunded',
  forfeit: 'Taken back',
};

const WORDS = {
  grant: { label: 'Grant credit', done: 'Credit granted' },
  take_back: { label: 'Take back credit', done: 'Credit taken back' },
};

function ChangeCredit(props: {
  person: PersonRecord;
  direction: CreditChangeRequest['direction'];
}): ReactElement {
  const { person, direction } = props;
  const { label, done } = WORDS[direction];
  const change = useAction(changeCredit, done);
  return (
    <FormDialog
      label={label}
      title={label}
      button={direction === 'take_back' ? { variant: 'text', disabled: person.creditPence === 0 } : {}}
      schema={creditChangeSchema}
      defaultValues={{ direction }}
      submitLabel={label}
      onSubmit={(body) => change.mutateAsync({ params: { id: person.id }, body })}
    >
      <Typography mb={2}>
        {person.displayName} has <strong>{showPounds(person.creditPence)}</strong>.
      </Typography>
      <IdempotencyKey />
      <PoundsInput source="amountPence" label="Amount" />
      <TextInput source="reason" helperText="They see this in their credit history." />
    </FormDialog>
  );
}

const showChange = ({ changePence }: LedgerEntry): ReactElement | string =>
  changePence > 0 ? (
    <span style={{ color: palette.good }}>+{showPounds(changePence)}</span>
  ) : (
    showPounds(changePence)
  );

const Column = DataTable.Col<LedgerEntry>;

export function CreditLedger({ person }: { person: PersonRecord }): ReactElement {
  return (
    <RecordTable
      resource="credit-entries"
      title="Credit history"
      emptyTitle="No credit yet"
      filter={{ userId: person.id }}
      sort={NEWEST_FIRST}
      perPage={10}
      actions={
        <>
          <ChangeCredit person={person} direction="take_back" />
          <ChangeCredit person={person} direction="grant" />
        </>
      }
    >
      <Column label="When" render={({ at }) => showUkTime(at)} />
      <Column label="What" render={({ kind }) => KIND_NAMES[kind]} />
      <Column label="Reason" sx={{ overflowWrap: 'anywhere' }} render={({ note }) => note} />
      <Column label="Change" align="right" render={showChange} />
      <Column label="Balance" align="right" render={({ balancePence }) => showPounds(balancePence)} />
    </RecordTable>
  );
}
