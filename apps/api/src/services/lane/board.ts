import type { Board, Held, LaneRef } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import { holdUntilChanged, topics } from '../watching';
import { findLane } from './lanes';

const CODES_SHOWN = 500;

const selectCodes = statement<{ orderCode: string; state: keyof Board }>(`
  select order_code, state from orders
  where event_id = $1 and outlet_id = $2 and state in ('preparing', 'ready')
  order by state desc, moved_at desc, seq desc limit ${CODES_SHOWN}`);

/** Anyone can read it, so it holds order codes alone: they cannot collect anything. */
export async function watchLaneBoard(
  arena: Arena,
  ref: LaneRef,
  seen: string | undefined,
): Promise<Held<Board>> {
  const { eventId, outletId } = await findLane(arena, ref);
  return holdUntilChanged(arena, { watch: [topics.lane(eventId, outletId)], seen }, async () => {
    const board: Board = { preparing: [], ready: [] };
    for (const { state, orderCode } of await selectCodes(arena.db, eventId, outletId))
      board[state].push(orderCode);
    return board;
  });
}
