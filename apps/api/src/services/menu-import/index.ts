import {
  MENU_COLUMNS,
  type exportMenu,
  type ImportPlan,
  type previewMenuImport,
  type Reply,
  type SectionChoice,
} from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { checkUpload } from '../media';
import { conflict, found, Refusal } from '../refusal';
import { auditPrice } from '../shop/item-keeper';
import { writeCsv } from '../spreadsheets/write-csv';
import { topics } from '../watching';
import { quote, shorten } from './cells';
import { missingColumns } from './columns';
import { changesIn, describePlan } from './describe-plan';
import { EXPORTED_COLUMNS, itemCells } from './item-cells';
import { mergeMenu, type Merged, type SavedItem } from './merge-menu';
import { readMenuRows, type MenuFile, type MenuRows } from './read-menu-file';

export interface MenuImport {
  outletId: string;
  file: MenuFile;
  sections: SectionChoice[];
}

const INSERTED_TOGETHER = 500;

/** In a transaction it locks what it reads, so that two imports take turns and no editor's save is overwritten. */
async function readOutletMenu(
  { db }: Arena,
  outletId: string,
): Promise<{ name: string; items: SavedItem[] }> {
  const outlet = await db
    .selectFrom('outlets')
    .select('name')
    .where('id', '=', outletId)
    .where('retired', '=', false)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  const items = await db
    .selectFrom('menuItems')
    .selectAll()
    .where('outletId', '=', outletId)
    .where('retired', '=', false)
    .orderBy('position')
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .execute();
  return { name: found(outlet, 'outlet').name, items };
}

/** An export from another server names uploads that this one does not have. */
async function dropMissingPictures(arena: Arena, { rows, warnings }: MenuRows): Promise<void> {
  for (const item of rows) {
    try {
      await checkUpload(arena, 'imageUrl', item.imageUrl ?? null, 'image');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      warnings.push({
        row: item.row,
        reason: `${quote(item.name)} names a picture that is not on this server.`,
      });
      item.imageUrl = undefined;
    }
  }
}

async function workOut(
  arena: Arena,
  { outletId, file, sections }: MenuImport,
): Promise<[Merged[], ImportPlan]> {
  const { items } = await readOutletMenu(arena, outletId);
  const read = readMenuRows(file);
  await dropMissingPictures(arena, read);
  const merged = mergeMenu(read.rows, items, sections);
  return [merged, describePlan(merged, read)];
}

export const planImport = async (arena: Arena, request: MenuImport): Promise<ImportPlan> =>
  (await workOut(arena, request))[1];

export async function previewImport(
  arena: Arena,
  request: MenuImport,
): Promise<Reply<typeof previewMenuImport>> {
  const { header, rows, columns } = request.file;
  return {
    columns,
    headings: header.map((heading, index) => ({
      heading: shorten(heading),
      example: shorten(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    })),
    plan: missingColumns(columns).length > 0 ? null : await planImport(arena, request),
  };
}

/** `tag` is that of the plan which the editor saw. */
export const applyImport = (
  arena: Arena,
  actor: Actor | null,
  request: MenuImport,
  tag: string,
): Promise<ImportPlan> =>
  atomically(arena, async (tx) => {
    const [merged, plan] = await workOut(tx, request);
    if (plan.tag !== tag) {
      throw conflict(
        'preview_stale',
        'This menu has changed since the preview, so nothing was imported. Check the preview again.',
      );
    }
    for (const item of merged) {
      const { before, after } = item;
      if (!before || changesIn(item).length === 0) continue;
      await tx.db
        .updateTable('menuItems')
        .set({ ...after, version: sql`version + 1` })
        .where('id', '=', before.id)
        .execute();
      await auditPrice(tx, actor, { ...after, id: before.id }, before.pricePence);
    }
    const added = merged
      .filter(({ before }) => !before)
      .map(({ after }) => ({ ...after, outletId: request.outletId }));
    while (added.length > 0)
      await tx.db.insertInto('menuItems').values(added.splice(0, INSERTED_TOGETHER)).execute();
    tx.changes.announce(topics.edited);
    return plan;
  });

export async function writeMenu(arena: Arena, outletId: string): Promise<Reply<typeof exportMenu>> {
  const { name, items } = await readOutletMenu(arena, outletId);
  const rows = items.map(itemCells).map((cells) => EXPORTED_COLUMNS.map((column) => cells[column]));
  return {
    fileName: `${name.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-')}-menu.csv`,
    csv: writeCsv([EXPORTED_COLUMNS.map((column) => MENU_COLUMNS[column]), ...rows]),
  };
}
