import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import type { Arena } from '../../services/arena';
import { applyImport, planImport } from '../../services/menu-import';
import { missingColumns } from '../../services/menu-import/columns';
import { describePlan } from '../../services/menu-import/describe-plan';
import { mergeMenu } from '../../services/menu-import/merge-menu';
import { openMenuFile, readMenuRows, type MenuFile } from '../../services/menu-import/read-menu-file';
import { SetupProblem } from '../../settings';
import { findOutletId, parseColumns, parseSections } from '../menu-options';
import { reportNotes, reportPlan, reportRows } from '../menu-report';
import { demoOption, withArena } from '../with-arena';

interface Options {
  outlet?: string;
  venue?: string;
  column?: string[];
  section?: string[];
  yes?: boolean;
  dryRun?: boolean;
  json?: boolean;
  demo?: boolean;
}

async function openFile(path: string, { column = [] }: Options): Promise<MenuFile> {
  const bytes = await readFile(path).catch((cause: Error) => {
    throw new SetupProblem(`Could not read ${path}: ${cause.message}`, { cause });
  });
  const file = openMenuFile(bytes, parseColumns(column, openMenuFile(bytes).header));
  const [missing] = missingColumns(file.columns);
  if (!missing) return file;
  throw new SetupProblem(
    `No column was recognised as the ${missing}. Name it with --column "${missing}=HEADING". The headings are ${JSON.stringify(file.header)}.`,
  );
}

function showFile(file: MenuFile, { json }: Options): void {
  const read = readMenuRows(file);
  const rows = read.rows.map(({ row, name, option, pricePence }) => ({ row, name, option, pricePence }));
  if (json) return console.log(JSON.stringify({ rows, skipped: read.skipped }));
  const notes = reportNotes(describePlan(mergeMenu(read.rows, [], []), read));
  console.log(
    `${reportRows(rows)}${notes}${rows.length} read, ${read.skipped.length} skipped. Nothing was imported.`,
  );
}

async function importFile(arena: Arena, file: MenuFile, options: Options): Promise<void> {
  const outletId = await findOutletId(arena, options);
  const proposed = await planImport(arena, { outletId, file, sections: [] });
  const sections = parseSections(
    options.section ?? [],
    proposed.sections.map(({ name }) => name),
  );
  const request = { outletId, file, sections };
  const plan = await planImport(arena, request);
  const isUsable = plan.items.length > 0;
  const isConfirmed =
    options.yes || plan.sections.every(({ name }) => sections.some((choice) => choice.name === name));
  if (isUsable && isConfirmed && !options.dryRun) await applyImport(arena, null, request, plan.tag);

  console.log(options.json ? JSON.stringify(plan) : reportPlan(plan));
  if (options.dryRun) return console.error('Nothing was imported.');
  if (!isUsable) throw new SetupProblem('Nothing was imported, because no row could be used.');
  if (!isConfirmed)
    throw new SetupProblem(
      'Nothing was imported. Check the sections: correct any with --section, and confirm with --yes.',
    );
  console.error('Imported.');
}

const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

export function addImportMenu(program: Command): void {
  program
    .command('import-menu')
    .description("add to and update an outlet's menu from a till's CSV export")
    .argument('<file>', 'the CSV file')
    .option('--outlet <name>', "the outlet's name or lane")
    .option('--venue <name>', 'its venue, when two have such an outlet')
    .option('--column <field=heading>', 'match a column, as in "price=Sell at"', collect)
    .option('--section <name=settings>', 'confirm a section, as in "Beer=drink,20,18+"', collect)
    .option('--yes', 'confirm the other sections as they are proposed')
    .option('--dry-run', 'change nothing; without --outlet, only read the file')
    .option('--json', 'print JSON')
    .addOption(demoOption())
    .action(async (path: string, options: Options) => {
      const file = await openFile(path, options);
      if (options.dryRun && !options.outlet) showFile(file, options);
      else await withArena(options, (arena) => importFile(arena, file, options));
    });
}
