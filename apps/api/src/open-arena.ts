import { pino } from 'pino';
import { openChangeFeed } from './data/change-feed';
import { migrate, openDatabase } from './data/database';
import type { Arena, Clock } from './services/arena';
import { chooseProcessor } from './services/payments/choose-processor';
import type { Settings } from './settings';

/** Database and processor errors carry row values and client secrets, so only these parts are logged. */
const safeError = ({ name, message, stack, code }: Error & { code?: string }): object => ({
  name,
  message,
  code,
  stack,
});

export async function openArena(settings: Settings, clock: Clock = Date): Promise<Arena> {
  const log = pino({ level: settings.ARENA_LOG_LEVEL, serializers: { err: safeError } });
  const db = await openDatabase(settings);
  try {
    await migrate(db);
    const processor = await chooseProcessor(db, settings);
    return { db, clock, settings, log, processor, changes: openChangeFeed(settings.DATABASE_URL) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeArena(arena: Arena): Promise<void> {
  await arena.changes.close();
  await arena.db.destroy();
}
