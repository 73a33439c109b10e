import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, text } from '../core/fields';
import { LIMITS } from '../core/limits';
import { categorySchema } from '../shop/food-facts';
import { vatPercentSchema } from './records';

export const MENU_FILE_LIMITS = { bytes: 4_000_000, rows: 2000, columns: 1000 } as const;

/** What a file's columns can hold, under the headings that an export gives them. */
export const MENU_COLUMNS = {
  name: 'Name',
  price: 'Price',
  option: 'Size',
  section: 'Section',
  tillId: 'Till id',
  description: 'Description',
  ageRestricted: 'Age restricted',
  category: 'Kind',
  vatPercent: 'VAT rate',
  allergens: 'Allergens',
  diets: 'Diets',
  calories: 'Calories',
  available: 'Available',
  everyEvent: 'Every event',
  imageUrl: 'Picture',
  archived: 'Archived',
  sectionList: 'Other sections',
} as const;
export type MenuColumn = keyof typeof MENU_COLUMNS;
export const menuColumnSchema = z.enum(Object.keys(MENU_COLUMNS) as MenuColumn[]);

/** Positions in the file's header, from 0. Null means "not in this file". */
const columnMatchSchema = z.partialRecord(
  menuColumnSchema,
  z.int().min(0).max(MENU_FILE_LIMITS.columns).nullable(),
);
export type ColumnMatch = z.output<typeof columnMatchSchema>;

/** Null leaves each item as the file, or else the menu, has it. */
export const sectionChoiceSchema = z.object({
  name: text(LIMITS.nameLength),
  category: categorySchema.nullable(),
  vatPercent: vatPercentSchema.nullable(),
  ageRestricted: z.boolean().nullable(),
});
export type SectionChoice = z.output<typeof sectionChoiceSchema>;

const rowNoteSchema = z.object({ row: z.int(), reason: z.string() });
export type RowNote = z.output<typeof rowNoteSchema>;

const plannedItemSchema = z.object({
  /** Null for a size that is not in the file, and is restricted along with one that is. */
  row: z.int().nullable(),
  action: z.enum(['add', 'change', 'same']),
  label: z.string(),
  section: z.string(),
  pricePence: z.int(),
  ageRestricted: z.boolean(),
  changes: z.array(z.object({ what: z.string(), from: z.string(), to: z.string() })),
});
export type PlannedItem = z.output<typeof plannedItemSchema>;

const importPlanSchema = z.object({
  /** Changes whenever the outcome would. */
  tag: z.string(),
  sections: z.array(sectionChoiceSchema.extend({ rows: z.int(), examples: z.array(z.string()) })),
  items: z.array(plannedItemSchema),
  skipped: z.array(rowNoteSchema),
  warnings: z.array(rowNoteSchema),
  /** On the menu and not in the file. They stay. */
  leftAlone: z.array(z.string()),
});
export type ImportPlan = z.output<typeof importPlanSchema>;

const BASE64_BYTES = Math.ceil(MENU_FILE_LIMITS.bytes / 3) * 4;
const bodyBytes = BASE64_BYTES + 4 * LIMITS.bodyBytes;

const importRequestSchema = z.object({
  /** The file's bytes in base 64, so that the server decides what encoding they are in. */
  file: z
    .string()
    .max(BASE64_BYTES, 'That file is too large for a menu.')
    .regex(/^[A-Za-z0-9+/]*={0,2}$/),
  columns: columnMatchSchema.default({}),
  sections: z.array(sectionChoiceSchema).max(MENU_FILE_LIMITS.rows).default([]),
});

export const previewMenuImport = endpoint({
  method: 'POST',
  path: '/api/staff/outlets/:id/menu-preview',
  summary: "Say what importing a CSV file would do to an outlet's menu. Nothing changes",
  access: 'editor',
  params: byId,
  body: importRequestSchema,
  bodyBytes,
  response: z.object({
    headings: z.array(z.object({ heading: z.string(), example: z.string() })),
    columns: columnMatchSchema,
    /** Null until the name and price columns are matched. */
    plan: importPlanSchema.nullable(),
  }),
});

export const importMenu = endpoint({
  method: 'POST',
  path: '/api/staff/outlets/:id/menu-import',
  summary: 'Import the file whole or not at all, provided that it still does what the preview showed',
  access: 'editor',
  params: byId,
  body: importRequestSchema.extend({ tag: text(64) }),
  bodyBytes,
  response: importPlanSchema,
});

export const exportMenu = endpoint({
  method: 'GET',
  path: '/api/staff/outlets/:id/menu-export',
  summary: "Write an outlet's menu as CSV that imports back unchanged",
  access: 'editor',
  params: byId,
  response: z.object({ fileName: z.string(), csv: z.string() }),
});

export const countPlanned = (plan: Pick<ImportPlan, 'items'>, action: PlannedItem['action']): number =>
  plan.items.filter((item) => item.action === action).length;
