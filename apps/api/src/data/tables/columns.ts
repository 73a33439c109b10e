import type { ColumnType, Generated } from 'kysely';

/** A timestamptz, as UTC text. Inside JSON built by SQL it has another form, so parse it there before comparing. */
export type Instant = string;

/** A jsonb column. Write it with `JSON.stringify`. */
export type Json<T> = ColumnType<T, null extends T ? string | null | undefined : string, string | null>;

/** A row that editors save through a console form. */
export interface Edited {
  id: Generated<string>;
  version: Generated<number>;
}

/** Such a row, hidden in place of being deleted while something refers to it. */
export interface Retirable extends Edited {
  retired: Generated<boolean>;
}
