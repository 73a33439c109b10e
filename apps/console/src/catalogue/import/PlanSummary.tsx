import { countPlanned, type ImportPlan, type RowNote } from '@arena/shared';
import { Alert, AlertTitle, Box, type AlertColor } from '@mui/material';
import type { ReactElement } from 'react';
import { Figure, Figures } from '../../frame';

interface RowNotesProps {
  severity: AlertColor;
  title: string;
  notes: RowNote[];
}

export function RowNotes({ severity, title, notes }: RowNotesProps): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Alert severity={severity}>
      <AlertTitle>{title}</AlertTitle>
      <Box component="ul" sx={{ m: 0, p: 0, listStyle: 'none' }}>
        {notes.map(({ row, reason }) => (
          <li key={`${row}${reason}`}>
            <b>Row {row}:</b> {reason}
          </li>
        ))}
      </Box>
    </Alert>
  );
}

export const PlanSummary = ({ plan }: { plan: ImportPlan }): ReactElement => (
  <>
    <Figures>
      <Figure label="New" value={countPlanned(plan, 'add')} />
      <Figure label="Changed" value={countPlanned(plan, 'change')} />
      <Figure label="The same" value={countPlanned(plan, 'same')} />
      <Figure
        label="Skipped"
        value={plan.skipped.length}
        tone={plan.skipped.length > 0 ? 'waiting' : undefined}
      />
    </Figures>
    <RowNotes severity="warning" title="Skipped rows" notes={plan.skipped} />
    <RowNotes severity="info" title="Worth a look" notes={plan.warnings} />
  </>
);
