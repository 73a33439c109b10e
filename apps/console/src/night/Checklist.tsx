import { getEventChecklist, type ChecklistItem, type EventRecord } from '@arena/shared';
import EssentialIcon from '@mui/icons-material/ErrorOutline';
import AdvisableIcon from '@mui/icons-material/RadioButtonUnchecked';
import { Alert, Link, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { Loaded, Panel, Tag, useEndpoint } from '../frame';

interface ItemsProps {
  items: ChecklistItem[];
  onOpen?: (part: ChecklistItem['part']) => void;
}

export const MissingItems = ({ items, onOpen }: ItemsProps): ReactElement => (
  <Stack
    component="ul"
    direction={onOpen ? 'row' : 'column'}
    flexWrap="wrap"
    columnGap={3}
    rowGap={1}
    sx={{ m: 0, p: 0 }}
  >
    {items.map(({ part, essential, missing }) => (
      <Stack key={missing} component="li" direction="row" alignItems="center" gap={1}>
        {essential ? (
          <EssentialIcon color="error" fontSize="small" />
        ) : (
          <AdvisableIcon color="action" fontSize="small" />
        )}
        {onOpen && part !== 'server' ? (
          <Link component="button" textAlign="left" sx={{ font: 'inherit' }} onClick={() => onOpen(part)}>
            {missing}
          </Link>
        ) : (
          missing
        )}
        {essential && <Tag tone="bad">Stops orders</Tag>}
      </Stack>
    ))}
  </Stack>
);

export function Checklist({
  event,
  onOpen,
}: Pick<ItemsProps, 'onOpen'> & { event: EventRecord }): ReactElement {
  const isDraft = event.status === 'draft';
  return (
    <Loaded query={useEndpoint(getEventChecklist, { params: { id: event.id } })}>
      {(items) =>
        items.length > 0 ? (
          <Panel title={isDraft ? 'Before it goes live' : 'Still missing'}>
            <MissingItems items={items} onOpen={onOpen} />
          </Panel>
        ) : (
          isDraft && <Alert severity="success">Nothing is missing. Publish it when you are ready.</Alert>
        )
      }
    </Loaded>
  );
}
