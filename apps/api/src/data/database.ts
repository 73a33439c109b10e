import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import type { Settings } from '../settings';
import { openEmbeddedPool } from './embedded';
import { MIGRATIONS } from './migrations';
import { openServerPool } from './server-pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export async function openDatabase(settings: Settings): Promise<Db> {
  const pool = settings.DATABASE_URL
    ? openServerPool(settings.DATABASE_URL)
    : await openEmbeddedPool(settings.ARENA_DATA_DIR);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

const migratorFor = (db: Db): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });

/** Brings the schema up to date, or as far as the migration named. */
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const { error } = await (upTo ? migratorFor(db).migrateTo(upTo) : migratorFor(db).migrateToLatest());
  if (error) throw error;
}

export const latestAppliedMigration = async (db: Db): Promise<string | undefined> =>
  (await migratorFor(db).getMigrations()).findLast((migration) => migration.executedAt)?.name;
