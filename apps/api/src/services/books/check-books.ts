import type { BooksCheck, BooksProblem } from '@arena/shared';
import { CompiledQuery, sql } from 'kysely';
import type { Db } from '../../data/database';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { comparePayments } from './compare-payments';
import { COUNTER_RULES } from './counter-rules';
import { ORDER_RULES } from './order-rules';
import { inEvent, ruleQuery } from './rule';

/** Of each kind of problem. The database does the adding up, so memory does not grow with the orders. */
const LISTED = 50;

async function checkOwnRecords(
  snapshot: Db,
  eventId: string | null,
): Promise<{ byRule: BooksProblem[][]; orders: number }> {
  const run = async <Row>(query: string): Promise<Row[]> =>
    (await snapshot.executeQuery<Row>(CompiledQuery.raw(query, [eventId]))).rows;
  await sql`select set_config('work_mem', '64MB', true), set_config('jit', 'off', true)`.execute(snapshot);
  const byRule: BooksProblem[][] = [];
  for (const rule of [...ORDER_RULES, ...COUNTER_RULES]) {
    const rows = await run<Omit<BooksProblem, 'area'>>(ruleQuery(rule, LISTED + 1));
    byRule.push(rows.map((row) => ({ area: rule.area, ...row })));
  }
  const [all] = await run<{ count: number }>(`select count(*) from orders where ${inEvent('event_id')}`);
  return { byRule, orders: all?.count ?? 0 };
}

/** Changes nothing and locks nothing, so it can run in the middle of an interval. */
export async function checkBooks(arena: Arena, { eventId }: { eventId?: string } = {}): Promise<BooksCheck> {
  if (eventId)
    found(
      await arena.db.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst(),
      'event',
    );
  const own = await arena.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((snapshot) => checkOwnRecords(snapshot, eventId ?? null));
  const payments = await comparePayments(arena, eventId, LISTED + 1);
  const kinds = [...own.byRule, payments.problems];
  return {
    problems: kinds.flatMap((problems) => problems.slice(0, LISTED)),
    more: kinds.some((problems) => problems.length > LISTED),
    checked: { orders: own.orders, payments: payments.compared },
  };
}
