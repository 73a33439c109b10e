import { showItemName, showPounds, type MenuItemInput, type MenuItemRecord } from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import type { Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { checkUpload } from '../media';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { requireOutlet } from './outlet-keeper';

type Priced = Pick<MenuItemInput, 'name' | 'option' | 'pricePence'>;

export async function auditPrice(
  tx: Arena,
  actor: Actor | null,
  item: Priced & { id: string },
  wasPence: number,
): Promise<void> {
  if (item.pricePence === wasPence) return;
  await recordChange(tx, {
    actorId: actor?.id ?? null,
    action: 'price',
    subjectId: item.id,
    summary: `${showItemName(item)}: ${showPounds(wasPence)} to ${showPounds(item.pricePence)}`,
  });
}

/** If one size of an item needs ID, they all do. */
export async function restrictAllSizes(tx: Arena, outletId: string): Promise<void> {
  await sql`
    update menu_items set age_restricted = true, version = version + 1
    where outlet_id = ${outletId} and not retired and not age_restricted
      and name in (select name from menu_items where outlet_id = ${outletId} and not retired and age_restricted)
  `.execute(tx.db);
}

export const itemKeeper = recordKeeper<'menuItems', MenuItemInput, MenuItemRecord>({
  table: 'menuItems',
  noun: 'menu item',
  select: ({ db }) =>
    db
      .selectFrom('menuItems as i')
      .innerJoin('outlets as o', 'o.id', 'i.outletId')
      .selectAll('i')
      .select([
        'o.name as outletName',
        'o.venueId',
        sql<string>`i.name || case i.option when '' then '' else ' (' || i.option || ')' end`.as('label'),
      ]),
  search: ['label', 'section', 'outletName'],
  sort: ['position', 'name', 'label', 'section', 'category', 'pricePence', 'outletName'],
  retires: true,
  constraints: { one_item_per_till_id: ['tillId', 'Another item at this outlet has that till id.'] },
  async beforeSave(tx, { input, before }) {
    if (before && before.outletId !== input.outletId)
      throw badField('outletId', 'An item cannot move to another outlet. Copy it there instead.');
    await requireOutlet(tx, input.outletId);
    await checkUpload(tx, 'imageUrl', input.imageUrl, 'image');
    return {
      ...input,
      allergens: input.allergens && [...new Set(input.allergens)],
      diets: [...new Set(input.diets)],
    };
  },
  async afterSave(tx, { id, actor, input, before }) {
    if (before) await auditPrice(tx, actor, { ...input, id }, before.pricePence);
    if (before?.ageRestricted && !input.ageRestricted && before.name === input.name) {
      await tx.db
        .updateTable('menuItems')
        .set({ ageRestricted: false, version: sql`version + 1` })
        .where((eb) => eb.and({ outletId: input.outletId, name: input.name, ageRestricted: true }))
        .execute();
    }
    await restrictAllSizes(tx, input.outletId);
  },
});
