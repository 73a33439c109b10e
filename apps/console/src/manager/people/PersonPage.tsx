import {
  personRecords,
  ROLE_NAMES,
  showPounds,
  type OutletRecord,
  type PersonRecord,
  type Role,
} from '@arena/shared';
import { Alert, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useParams } from 'react-router-dom';
import {
  choicesFrom,
  Figure,
  Figures,
  FormDialog,
  Loaded,
  Page,
  PickByName,
  RecordTable,
  useAction,
  useEndpoint,
  useWayBack,
} from '../../frame';
import { orderColumns } from '../orders/OrderList';
import { showUkTime } from '../parts';
import { CreditLedger } from './CreditLedger';

const ROLE_MEANINGS: Record<Role, string> = {
  visitor: 'Orders and takes part in the app.',
  lane_staff: 'Also sees and hands over the orders of the lanes chosen below. Cannot win prizes.',
  editor:
    'Can do everything in this console, including refunds and roles, and work any lane. Cannot win prizes.',
};

const outletName = ({ name, laneCode, venueName }: OutletRecord): string =>
  `${name} (${laneCode}), ${venueName}`;

function RoleFields({ person }: { person: PersonRecord }): ReactElement {
  const role: Role = useWatch({ name: 'role' });
  return (
    <Stack gap={1} pb={1}>
      <RadioButtonGroupInput
        source="role"
        choices={choicesFrom(ROLE_NAMES)}
        helperText={ROLE_MEANINGS[role]}
      />
      {role === 'lane_staff' && (
        <PickByName multiple source="outletIds" reference="outlets" label="Lanes" optionText={outletName} />
      )}
      {role !== 'visitor' && person.role === 'visitor' && !person.emailConfirmed && (
        <Alert severity="warning">
          Nobody has confirmed {person.email}. Ask your colleague whether they made this account.
        </Alert>
      )}
    </Stack>
  );
}

function ChangeRole({ person }: { person: PersonRecord }): ReactElement {
  const save = useAction(personRecords.update, 'Role saved');
  return (
    <FormDialog
      label="Change role"
      title={`Role of ${person.displayName}`}
      schema={personRecords.update.body}
      record={person}
      submitLabel="Save"
      onSubmit={(body) => save.mutateAsync({ params: { id: person.id }, body })}
    >
      <RoleFields person={person} />
    </FormDialog>
  );
}

export function PersonPage(): ReactElement {
  const query = useEndpoint(personRecords.read, { params: { id: useParams().id! } });
  const back = useWayBack();
  return (
    <Loaded query={query}>
      {(person) => (
        <Page
          title={person.displayName}
          subtitle={[person.email, person.phone, `Joined ${showUkTime(person.createdAt)}`]
            .filter(Boolean)
            .join(' · ')}
          back={back}
          actions={<ChangeRole person={person} />}
        >
          <Figures>
            <Figure label="Role" value={ROLE_NAMES[person.role]} note={person.outletNames.join(', ')} />
            <Figure
              label="Credit balance"
              value={showPounds(person.creditPence)}
              note={
                person.creditHeldPence > 0 &&
                `${showPounds(person.creditHeldPence)} held by a payment under way`
              }
            />
          </Figures>
          <CreditLedger person={person} />
          <RecordTable resource="orders" filter={{ userId: person.id }} perPage={10}>
            {orderColumns({ withBuyer: false })}
          </RecordTable>
        </Page>
      )}
    </Loaded>
  );
}
