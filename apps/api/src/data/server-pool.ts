import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { preparedName } from './statement';
import { TYPE_PARSERS } from './type-parsers';

const POOL_SIZE = 16;

/** A database whose machine goes down closes no connections, and by default the system takes two hours to notice. */
export const CONNECTION_CHECKS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export function openServerPool(connectionString: string): PostgresPool {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    ...CONNECTION_CHECKS,
    idleTimeoutMillis: 60_000,
    // Plans are kept while tables grow, so they must favour indexes from the start. No query is long enough for JIT to pay.
    options: '-c random_page_cost=1.1 -c jit=off',
    types: {
      getTypeParser: (id: number) => TYPE_PARSERS[id] ?? pg.types.getTypeParser(id),
    } as pg.CustomTypesConfig,
  });
  // A lost connection fails the query that was using it, and the pool opens another.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[]) => client.query({ text, values, name: preparedName(text) }),
        release: () => client.release(),
      } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
