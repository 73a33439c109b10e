import {
  CATEGORY_NAMES,
  countPlanned,
  showItemName,
  showPounds,
  type ImportPlan,
  type RowNote,
} from '@arena/shared';
import type { MenuRow } from '../services/menu-import/read-menu-file';

/** A file's text must not be able to send commands to the terminal. */
const printable = (line: string): string => line.replace(/\p{Cc}/gu, ' ');

const part = (title: string, lines: string[]): string =>
  lines.length === 0 ? '' : `${title}\n${lines.map((line) => `  ${printable(line)}\n`).join('')}\n`;

const notes = (title: string, list: RowNote[]): string =>
  part(
    title,
    list.map(({ row, reason }) => `Row ${row}: ${reason}`),
  );

export const reportNotes = ({ warnings, skipped }: Pick<ImportPlan, 'warnings' | 'skipped'>): string =>
  notes('Worth a look', warnings) + notes('Skipped', skipped);

export const reportRows = (rows: MenuRow[]): string =>
  part(
    'Read',
    rows.map((item) => `Row ${item.row}: ${showItemName(item)}, ${showPounds(item.pricePence)}`),
  );

function showSection({ name, category, vatPercent, ageRestricted }: ImportPlan['sections'][number]): string {
  const age = ageRestricted === null ? 'some are 18+' : ageRestricted ? '18+' : 'any age';
  const vat = vatPercent === null ? 'VAT varies' : `${vatPercent}% VAT`;
  return `${name || '(no section)'}: ${category ? CATEGORY_NAMES[category].toLowerCase() : 'mixed kinds'}, ${vat}, ${age}`;
}

export function reportPlan(plan: ImportPlan): string {
  const added = plan.items.filter(({ action }) => action === 'add');
  const changes = plan.items.flatMap(({ label, changes }) =>
    changes.map(({ what, from, to }) => `${label}: ${what} from “${from}” to “${to}”`),
  );
  return [
    part(
      'New',
      added.map(({ label, pricePence }) => `${label}, ${showPounds(pricePence)}`),
    ),
    part('Changed', changes),
    part('Sections', plan.sections.map(showSection)),
    reportNotes(plan),
    `${added.length} new, ${countPlanned(plan, 'change')} changed, ${countPlanned(plan, 'same')} the same, ${plan.skipped.length} skipped.`,
  ].join('');
}
