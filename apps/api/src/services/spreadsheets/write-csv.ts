import Papa from 'papaparse';

/** Text that a spreadsheet would run as a formula, or that already looks guarded against that. */
export const NEEDS_GUARD = /^'*[=+\-@\t\r]/;

/**
 * Rows, the header first, as CSV that Excel opens as UTF-8. Text stays text: what would run as a formula gets a
 * leading apostrophe, which `readTable` takes off again. Pass figures as numbers, so that a minus sign is left alone.
 */
export const writeCsv = (rows: (string | number | null)[][]): string =>
  `\uFEFF${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`;
