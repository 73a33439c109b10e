import { statement } from '../data/statement';
import type { Arena } from './arena';
import { batched } from './batched';

type Values = { id: string } & Record<string, unknown>;

/**
 * A write to one row, sharing its round trip and commit with simultaneous ones. It must be safe to repeat.
 * `source` reads each call's values from `asked`, whose `columns` include `id`, and returns an `asked_id` for each row.
 */
export function rowWrite<Row>(
  columns: string,
  source: string,
): (arena: Pick<Arena, 'db'>, values: Values) => Promise<Row | undefined> {
  const write = statement<Row & { askedId: string }>(
    `with asked as (select * from json_to_recordset($1::text::json) as asked (${columns})) ${source}`,
  );
  return batched(async ({ db }: Pick<Arena, 'db'>, calls: readonly Values[]) => {
    const results = new Map<Values, Row | undefined>();
    // A statement can change a row only once, so a second call about the same row waits for the next.
    for (let waiting = calls; waiting.length > 0; waiting = waiting.filter((call) => !results.has(call))) {
      const first = new Map(waiting.toReversed().map((call) => [call.id, call]));
      const rows = await write(db, JSON.stringify([...first.values()]));
      for (const [id, call] of first)
        results.set(
          call,
          rows.find((row) => row.askedId === id),
        );
    }
    return calls.map((call) => results.get(call));
  });
}

/** Joins `asked` to a table by its key, in a way that uses the index however small the table was when planned. */
export const isAsked = (key: string): string =>
  `${key} = asked.id and ${key} = any(array(select id from asked))`;
