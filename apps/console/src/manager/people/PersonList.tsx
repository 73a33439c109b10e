import { ROLE_NAMES, showPounds, type PersonRecord, type Role, type Tone } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import { choicesFrom, RecordList, Tag } from '../../frame';

const ROLE_TONES: Record<Role, Tone> = { visitor: 'meta', lane_staff: 'info', editor: 'staff' };

function showLanes({ role, outletNames }: PersonRecord): ReactElement | string {
  if (role === 'lane_staff' && outletNames.length === 0) return <Tag tone="waiting">No lane yet</Tag>;
  const [first, ...others] = outletNames;
  return others.length > 1 ? `${first} and ${others.length} more` : outletNames.join(', ');
}

const Column = DataTable.Col<PersonRecord>;

export function PersonList(): ReactElement {
  return (
    <RecordList
      hint="To add staff, ask them to make an account in the app, then find them here and change their role."
      search="Name or email"
      filters={[
        <SelectInput key="role" source="role" label="Role" choices={choicesFrom(ROLE_NAMES)} alwaysOn />,
      ]}
    >
      <Column
        source="displayName"
        label="Name"
        render={({ displayName }) => <strong>{displayName}</strong>}
      />
      <Column source="email" sx={{ overflowWrap: 'anywhere', width: '30%' }} />
      <Column source="role" render={({ role }) => <Tag tone={ROLE_TONES[role]}>{ROLE_NAMES[role]}</Tag>} />
      <Column label="Lanes" sx={{ minWidth: 200 }} render={showLanes} />
      <Column
        source="creditPence"
        label="Credit"
        align="right"
        render={({ creditPence }) => showPounds(creditPence)}
      />
    </RecordList>
  );
}
