import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Arena } from '../../src/services/arena';

export type Moment = 'before' | 'after';

/**
 * The arena as a process would see it if it died just before or after its nth step, a step being one SQL statement
 * or one call to the processor. From then on nothing it does has any effect, and its open transaction is rolled back.
 */
export function dyingAt(arena: Arena, fatalStep: number, moment: Moment) {
  const life = { steps: 0, diedAt: null as string | null };

  async function step<T>(name: string, work: () => Promise<T>) {
    if (life.diedAt) throw new Error('The process is dead.');
    if (++life.steps < fatalStep) return work();
    life.diedAt = `${moment} step ${life.steps}: ${name.trim()}`;
    if (moment === 'after') await work();
    throw new Error('The process has died.');
  }

  const connect = () =>
    new Promise<PostgresPoolClient>((lend) =>
      arena.db.getExecutor().provideConnection(
        (connection) =>
          new Promise((release) => {
            async function run(text: string, values: unknown[]) {
              const { rows, numAffectedRows } = await connection.executeQuery(
                CompiledQuery.raw(text, values),
              );
              return { command: 'UPDATE', rows, rowCount: Number(numAffectedRows ?? 0) };
            }
            lend({
              query: (text: string, values: unknown[]) => step(text, () => run(text, values)),
              release: () => (life.diedAt ? run('rollback', []).then(release) : release(null)),
            });
          }),
      ),
    );

  const db = new Kysely({
    dialect: new PostgresDialect({ pool: { connect, end: async () => {} } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const processor = Object.fromEntries(
    Object.entries(arena.processor!).map(([name, member]) => [
      name,
      typeof member === 'function' ? (...given: unknown[]) => step(name, () => member(...given)) : member,
    ]),
  );
  return { arena: { ...arena, db, processor } as Arena, life };
}
