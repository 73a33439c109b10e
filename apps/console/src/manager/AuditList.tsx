import type { AuditAction, AuditEntry, Tone } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import { RecordList, Tag } from '../frame';
import { NEWEST_FIRST, showUkTime } from './parts';

const KINDS: Record<AuditAction, { name: string; tone: Tone; resource?: string }> = {
  price: { name: 'Price', tone: 'info', resource: 'menu-items' },
  role: { name: 'Role', tone: 'staff' },
  credit: { name: 'Credit', tone: 'good' },
  refund: { name: 'Refund', tone: 'bad' },
  uncollected: { name: 'Uncollected', tone: 'waiting' },
  event: { name: 'Event', tone: 'meta', resource: 'events' },
  prize: { name: 'Prize', tone: 'meta' },
  moderation: { name: 'Moderation', tone: 'meta' },
};
const CHOICES = Object.entries(KINDS).map(([id, { name }]) => ({ id, name }));

function subjectPage({ action, subjectId, personName, isOrder }: AuditEntry): string | false {
  const resource = isOrder ? 'orders' : personName === null ? KINDS[action].resource : 'people';
  return resource ? `/${resource}/${subjectId}` : false;
}

const Column = DataTable.Col<AuditEntry>;

export function AuditList(): ReactElement {
  return (
    <RecordList
      title="Audit log"
      hint="Who changed a price, a role or a balance, and who refunded what. Entries cannot be changed."
      sort={NEWEST_FIRST}
      filters={[<SelectInput key="kind" source="action" label="Kind" choices={CHOICES} alwaysOn />]}
      rowLink={(entry) => subjectPage(entry as AuditEntry)}
    >
      <Column label="When" sx={{ whiteSpace: 'nowrap' }} render={({ at }) => showUkTime(at)} />
      <Column
        label="Who"
        sx={{ minWidth: 160 }}
        render={({ actorName }) => actorName ?? 'The system, or a deleted account'}
      />
      <Column
        label="Kind"
        render={({ action }) => <Tag tone={KINDS[action].tone}>{KINDS[action].name}</Tag>}
      />
      <Column
        label="What"
        sx={{ overflowWrap: 'anywhere' }}
        render={({ personName, summary }) => (
          <>
            {personName && <strong>{personName} · </strong>}
            {summary}
          </>
        )}
      />
    </RecordList>
  );
}
