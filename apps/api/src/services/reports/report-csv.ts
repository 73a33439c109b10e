import {
  PAYMENT_HEADINGS,
  SALES_HEADINGS,
  sumOf,
  type EventReport,
  type PaymentTotals,
  type Sales,
} from '@arena/shared';
import { writeCsv } from '../spreadsheets/write-csv';

type Line = Partial<Sales & { outletName: string; itemName: string; vatPercent: number; vatPence: number }>;

const COLUMNS: Record<keyof Line, string> = {
  outletName: 'Outlet',
  itemName: 'Item',
  vatPercent: 'VAT rate',
  ...SALES_HEADINGS,
  vatPence: 'VAT',
};

/** One table, in pounds, whose Section column lets a spreadsheet filter it. */
export function reportAsCsv(report: EventReport): string {
  const section = (name: string, lines: Line[]): (string | number | null)[][] =>
    lines.map((line) => [
      report.eventTitle,
      report.startsAt.slice(0, 10),
      name,
      ...Object.keys(COLUMNS).map((key) => {
        const value = line[key as keyof Line] ?? null;
        return typeof value === 'number' && key.endsWith('Pence') ? value / 100 : value;
      }),
    ]);
  const payments = Object.entries(PAYMENT_HEADINGS).map(([key, itemName]) => ({
    itemName,
    netPence: report.payments[key as keyof PaymentTotals],
  }));
  return writeCsv([
    ['Event', 'Date', 'Section', ...Object.values(COLUMNS)],
    ...section('Total', [{ ...report.total, vatPence: sumOf(report.byVatRate, (rate) => rate.vatPence) }]),
    ...section('Outlet', report.byOutlet),
    ...section('VAT rate', report.byVatRate),
    ...section('Item', report.byItem),
    ...section('Payments', payments),
    ...section('Sales less payments', [report.difference]),
  ]);
}
