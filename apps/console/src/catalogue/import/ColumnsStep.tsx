import {
  MENU_COLUMNS,
  menuColumnSchema,
  type MenuColumn,
  type previewMenuImport,
  type Reply,
} from '@arena/shared';
import { Alert, Box, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Panel } from '../../frame';
import { StepFooter } from './StepFooter';
import type { Wizard } from './use-menu-import';

const LABELS = {
  ...MENU_COLUMNS,
  ageRestricted: 'Alcohol or age restricted',
  sectionList: 'Fallback section',
};
const NEEDED: MenuColumn[] = ['name', 'price'];
const GRID = { display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))' };

interface ColumnsStepProps {
  wizard: Wizard;
  preview: Reply<typeof previewMenuImport>;
}

export function ColumnsStep({
  wizard,
  preview: { headings, plan, ...first },
}: ColumnsStepProps): ReactElement {
  const [columns, setColumns] = useState(first.columns);
  const missing = NEEDED.find((column) => columns[column] === null);

  function picker(column: MenuColumn): ReactElement {
    const example = headings[columns[column] ?? -1]?.example;
    return (
      <TextField
        key={column}
        select
        margin="none"
        label={LABELS[column]}
        required={NEEDED.includes(column)}
        value={columns[column] ?? ''}
        helperText={example ? `Such as ${example}` : ' '}
        onChange={({ target }) =>
          setColumns({ ...columns, [column]: target.value === '' ? null : Number(target.value) })
        }
        slotProps={{
          select: { native: true },
          inputLabel: { shrink: true },
          formHelperText: { sx: { whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis' } },
        }}
      >
        <option value="">Not in this file</option>
        {headings.map(({ heading }, index) => (
          <option key={index} value={index}>
            {heading || `Column ${index + 1}`}
          </option>
        ))}
      </TextField>
    );
  }

  return (
    <>
      <Alert severity={plan ? 'success' : 'info'}>
        {plan
          ? 'The columns were recognised. Change any that are wrong.'
          : 'This layout is new to Arena. Say which columns hold the name and the price.'}
      </Alert>
      <Panel>
        <Box sx={GRID}>{menuColumnSchema.options.map(picker)}</Box>
      </Panel>
      <StepFooter
        wizard={wizard}
        label="Use these columns"
        blockedBy={missing && `Match the ${missing} column.`}
        onNext={() => wizard.matchColumns(columns)}
      />
    </>
  );
}
