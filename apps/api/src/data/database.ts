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

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
