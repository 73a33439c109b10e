import { Option } from 'commander';
import { closeArena, openArena } from '../open-arena';
import type { RunningServer } from '../server';
import type { Arena } from '../services/arena';
import { readSettings } from '../settings';

export const demoOption = (): Option => new Option('--demo', "use the demo's data");

/** Opens the arena for one command, with the log kept out of the command's own output. */
export async function withArena<T>(
  { demo }: { demo?: boolean },
  work: (arena: Arena) => Promise<T>,
): Promise<T> {
  const arena = await openArena(readSettings({ ...process.env, ARENA_LOG_LEVEL: 'silent' }, { demo }));
  try {
    return await work(arena);
  } finally {
    await closeArena(arena);
  }
}

export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= server.stop().then(() => process.exit(0))));
  }
}
