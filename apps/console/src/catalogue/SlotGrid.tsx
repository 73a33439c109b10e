import { inZone, showClock, type EventOutlet, type SlotRecord } from '@arena/shared';
import {
  Card,
  Checkbox,
  FormControlLabel,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface SlotGridProps {
  slots: SlotRecord[];
  outlets: EventOutlet[];
  chosenIds: string[];
  onChoose(ids: string[]): void;
}

const timeOf = (slot: SlotRecord): string => showClock(inZone(slot.startsAt, slot.timeZone));
const rowKey = (slot: SlotRecord): string => `${slot.startsAt} ${slot.name}`;

/** Times down the side and outlets across the top. A tick chooses one slot, a row, a column or all of them. */
export function SlotGrid({ slots, outlets, chosenIds, onChoose }: SlotGridProps): ReactElement {
  const rows = [...new Set(slots.map(rowKey))]
    .sort()
    .map((key) => slots.filter((slot) => rowKey(slot) === key));

  function tick(group: SlotRecord[], label: ReactNode, spokenName?: string): ReactElement {
    const ids = group.map(({ id }) => id);
    const others = chosenIds.filter((id) => !ids.includes(id));
    return (
      <FormControlLabel
        key={ids[0]}
        disableTypography
        label={label}
        disabled={ids.length === 0}
        checked={ids.length > 0 && ids.every((id) => chosenIds.includes(id))}
        onChange={(_, isOn) => onChoose(isOn ? [...others, ...ids] : others)}
        control={<Checkbox size="small" slotProps={{ input: { 'aria-label': spokenName } }} />}
        sx={{ mr: 0 }}
      />
    );
  }

  function cell(slot: SlotRecord): ReactElement {
    const load = `${slot.taken} of ${slot.capacity}`;
    const label = (
      <Typography component="span" noWrap color={slot.taken >= slot.capacity ? 'warning' : 'textSecondary'}>
        {slot.taken >= slot.capacity ? `Full: ${load}` : load}
      </Typography>
    );
    return tick([slot], label, `${slot.outletName} at ${timeOf(slot)}: ${load}`);
  }

  return (
    <Card sx={{ overflowX: 'auto' }}>
      <Table size="small" sx={{ '& td, & th': { py: 0.5 } }}>
        <TableHead>
          <TableRow>
            <TableCell>{tick(slots, 'All slots')}</TableCell>
            {outlets.map(({ id, name }) => (
              <TableCell key={id}>
                {tick(
                  slots.filter(({ outletId }) => outletId === id),
                  name,
                )}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <TableRow key={rowKey(row[0]!)}>
              <TableCell component="th" scope="row" sx={{ whiteSpace: 'nowrap' }}>
                {tick(
                  row,
                  <span>
                    <b>{timeOf(row[0]!)}</b> {row[0]!.name}
                  </span>,
                )}
              </TableCell>
              {outlets.map(({ id }) => (
                <TableCell key={id}>{row.filter(({ outletId }) => outletId === id).map(cell)}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Card>
  );
}
