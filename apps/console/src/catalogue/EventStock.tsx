import {
  changeEventItems,
  listEventItems,
  listEventOutlets,
  showItemName,
  showPounds,
  type EventItem,
  type EventItemsChange,
} from '@arena/shared';
import {
  Card,
  Checkbox,
  Switch,
  Tab,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Tabs,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { Loaded, NothingHere, Section, Tag, useAction, useEndpoint } from '../frame';
import { ImportLink } from './menu-file-buttons';
import { StockCount } from './StockCount';

const LIVE = { everyMs: 10_000 };

function StockRow({ eventId, item }: { eventId: string; item: EventItem }): ReactElement {
  const action = useAction(changeEventItems);
  const notify = useNotify();
  const name = showItemName(item);
  const shown = { ...item, ...(action.isPending && action.variables.body) };
  const change = (values: Omit<EventItemsChange, 'itemIds'>): void =>
    action.mutate(
      { params: { eventId }, body: { itemIds: [item.id], ...values } },
      { onError: ({ message }) => notify(`${name} was not saved. ${message}`, { type: 'error' }) },
    );
  return (
    <TableRow sx={{ '& td': { py: 0.5, ...(!item.listed && { color: 'text.secondary' }) } }}>
      <TableCell>
        <Switch
          checked={shown.listed}
          onChange={(_, listed) => change({ listed })}
          slotProps={{ input: { role: 'switch', 'aria-label': `${name}: on sale` } }}
        />
      </TableCell>
      <TableCell>
        {name} {!item.available && <Tag tone="bad">Switched off everywhere</Tag>}
      </TableCell>
      <TableCell sx={{ whiteSpace: 'nowrap' }}>{item.section}</TableCell>
      <TableCell align="right">{showPounds(item.pricePence)}</TableCell>
      <TableCell align="right">{item.stockTaken}</TableCell>
      <TableCell>{item.listed && <StockCount eventId={eventId} item={item} />}</TableCell>
      <TableCell>
        {item.listed && (
          <Checkbox
            checked={shown.soldOut}
            onChange={(_, soldOut) => change({ soldOut })}
            slotProps={{ input: { 'aria-label': `${name}: sold out` } }}
          />
        )}
      </TableCell>
    </TableRow>
  );
}

const StockTable = ({ eventId, items }: { eventId: string; items: EventItem[] }): ReactElement => (
  <Card sx={{ overflowX: 'auto' }}>
    <Table sx={{ minWidth: 760 }}>
      <TableHead>
        <TableRow>
          <TableCell width={96}>On sale</TableCell>
          <TableCell>Item</TableCell>
          <TableCell>Section</TableCell>
          <TableCell align="right">Price</TableCell>
          <TableCell align="right">Ordered</TableCell>
          <TableCell width={140}>Left</TableCell>
          <TableCell width={120}>Sold out</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {items.map((item) => (
          <StockRow key={item.id} eventId={eventId} item={item} />
        ))}
      </TableBody>
    </Table>
  </Card>
);

export function EventStock({ eventId }: { eventId: string }): ReactElement {
  const outlets = useEndpoint(listEventOutlets, { params: { eventId } });
  const items = useEndpoint(listEventItems, { params: { eventId } }, LIVE);
  const [chosenId, choose] = useState<string>();
  const open = outlets.data?.outlets.filter(({ listed }) => listed) ?? [];
  const outletId = (open.find(({ id }) => id === chosenId) ?? open[0])?.id;

  function content(all: EventItem[]): ReactElement {
    if (!outletId) return <NothingHere title="No outlet is open">Open one for this event first.</NothingHere>;
    const own = all.filter((item) => item.outletId === outletId);
    return (
      <>
        <Tabs
          value={outletId}
          onChange={(_, id: string) => choose(id)}
          variant="scrollable"
          aria-label="Outlet"
        >
          {open.map(({ id, name }) => (
            <Tab key={id} value={id} label={name} />
          ))}
        </Tabs>
        {own.length > 0 ? (
          <StockTable eventId={eventId} items={own} />
        ) : (
          <NothingHere title="This outlet has no menu yet" action={<ImportLink outletId={outletId} />} />
        )}
      </>
    );
  }

  return (
    <Section
      title="Items and stock"
      hint="For this event only. Type how many are left to sell, or leave it empty."
    >
      <Loaded query={outlets}>{() => <Loaded query={items}>{content}</Loaded>}</Loaded>
    </Section>
  );
}
