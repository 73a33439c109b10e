import type { ComponentType } from 'react';
import type { RaRecord } from 'react-admin';
import type { z } from 'zod';

export const MENU_GROUPS = ['Tonight', 'Programme', 'Shop', 'Fans', 'Money', 'Set-up'] as const;

export interface MenuEntry {
  group: (typeof MENU_GROUPS)[number];
  label: string;
  to: string;
  icon: ComponentType;
}

/** Anything listed at `/api/staff/<name>`. */
export interface ConsoleResource {
  /** The result of `staffRecords()`, or just `{ name }` for a list with no form. */
  records: { name: string; input?: z.ZodObject };
  /** In lower case: "menu item". */
  noun: string;
  /** Only where adding an "s" is wrong. */
  plural?: string;
  /** The field that names a record, or a function of the record. The default is `name`. */
  nameOf?: string | ((record: RaRecord) => string);
  /** At `/<name>`. */
  list?: ComponentType;
  /** At `/<name>/create` and `/<name>/:id`. It renders a `RecordForm`. */
  form?: ComponentType;
  /** At `/<name>/:id`, in place of `form`. */
  detail?: ComponentType;
}

/** One part of the console. */
export interface ConsoleArea {
  resources: ConsoleResource[];
  pages: { path: string; page: ComponentType }[];
  menu: MenuEntry[];
}
