import { SALES_HEADINGS, showPounds, type Sales } from '@arena/shared';
import { Table, TableBody, TableCell, TableFooter, TableHead, TableRow } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Panel } from '../../frame';

type Figures = Sales & { vatPence?: number };

interface SalesTableProps<Row> {
  title: string;
  heading: string;
  rows: Row[];
  nameOf(row: Row): ReactNode;
  /** With `vatPence`, the table gains a VAT column. */
  total: Figures;
}

export function SalesTable<Row extends Figures>({
  title,
  heading,
  rows,
  nameOf,
  total,
}: SalesTableProps<Row>): ReactElement {
  const columns = Object.entries({ ...SALES_HEADINGS, ...('vatPence' in total && { vatPence: 'VAT' }) });
  const cells = (row: Figures): ReactElement[] =>
    columns.map(([key]) => {
      const figure = row[key as keyof Figures] ?? 0;
      const shown = key.endsWith('Pence') ? showPounds(figure) : figure.toLocaleString('en-GB');
      return (
        <TableCell key={key} align="right" sx={figure === 0 ? { color: 'text.secondary' } : undefined}>
          {key === 'netPence' ? <strong>{shown}</strong> : shown}
        </TableCell>
      );
    });
  return (
    <Panel title={title} flush>
      <Table
        aria-label={title}
        sx={{ '& td, & th': { px: 1 }, '& tr > :first-child': { pl: 2 }, '& tr > :last-child': { pr: 2 } }}
      >
        <TableHead>
          <TableRow>
            <TableCell sx={{ width: '22%' }}>{heading}</TableCell>
            {columns.map(([key, label]) => (
              <TableCell key={key} align="right">
                {label}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, index) => (
            <TableRow key={index}>
              <TableCell>{nameOf(row)}</TableCell>
              {cells(row)}
            </TableRow>
          ))}
        </TableBody>
        <TableFooter>
          <TableRow>
            <TableCell>Total</TableCell>
            {cells(total)}
          </TableRow>
        </TableFooter>
      </Table>
    </Panel>
  );
}
