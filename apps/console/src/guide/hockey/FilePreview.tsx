import type { HockeyFile } from '@arena/shared';
import { Alert, AlertTitle, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import { Panel } from '../../frame';
import { FIXTURE_COLUMNS, TABLE_COLUMNS, type ShownColumn } from './columns';

const PROBLEMS_SHOWN = 50;

function Rows<Row>({ columns, rows }: { columns: ShownColumn<Row>[]; rows: Row[] }): ReactElement {
  return (
    <Panel flush title={`${rows.length} read from the file`}>
      <Table size="small">
        <TableHead>
          <TableRow>
            {columns.map(({ label }) => (
              <TableCell key={label}>{label}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, index) => (
            <TableRow key={index}>
              {columns.map(({ label, render }) => (
                <TableCell key={label}>{render(row)}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Panel>
  );
}

export function FilePreview({ found }: { found: HockeyFile }): ReactElement {
  const { problems } = found;
  if (problems.length > 0) {
    return (
      <Alert severity="error">
        <AlertTitle>Mend these rows, then choose the file again</AlertTitle>
        {problems.slice(0, PROBLEMS_SHOWN).map(({ row, reason }) => (
          <div key={row}>{`Row ${row}: ${reason}`}</div>
        ))}
        {problems.length > PROBLEMS_SHOWN && `And ${problems.length - PROBLEMS_SHOWN} more.`}
      </Alert>
    );
  }
  return found.part === 'table' ? (
    <Rows columns={TABLE_COLUMNS} rows={found.rows} />
  ) : (
    <Rows columns={FIXTURE_COLUMNS} rows={found.rows} />
  );
}
