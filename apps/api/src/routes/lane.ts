import {
  acknowledgeLaneConflict,
  boardPath,
  byLane,
  DONE,
  findByCollectionCode,
  listLaneConflicts,
  listLaneItems,
  listMyLanes,
  markSoldOut,
  pauseLane,
  resolveLaneConflict,
  sendLaneAction,
  watchBoard,
  watchLaneQueue,
  type LaneRef,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { boardPage } from '../pages/board';
import { sendErrorPage, sendPage } from '../pages/layout';
import { applyAction } from '../services/lane/actions';
import { laneItems, setPaused, setSoldOut } from '../services/lane/availability';
import { watchLaneBoard } from '../services/lane/board';
import { acknowledgeConflict, listConflicts, resolveConflict } from '../services/lane/conflicts';
import { matchCode } from '../services/lane/lane-orders';
import { enterLane, findLane, lanesFor } from '../services/lane/lanes';
import { watchQueue } from '../services/lane/queue';

export function laneRoutes({ arena, app, serve }: Edge): void {
  serve(listMyLanes, ({ actor }) => lanesFor(arena, actor));
  serve(watchLaneQueue, ({ actor, params, query }) => watchQueue(arena, actor, params, query));
  serve(sendLaneAction, async ({ actor, params, body }) =>
    applyAction(arena, actor, await enterLane(arena, actor, params), body),
  );
  serve(findByCollectionCode, async ({ actor, params, query }) =>
    matchCode(arena, await enterLane(arena, actor, params), query.code),
  );
  serve(listLaneItems, async ({ actor, params }) => laneItems(arena, await enterLane(arena, actor, params)));
  serve(markSoldOut, async ({ actor, params, body }) => {
    await setSoldOut(arena, await enterLane(arena, actor, params), params.id, body.soldOut);
    return DONE;
  });
  serve(pauseLane, async ({ actor, params, body }) => {
    await setPaused(arena, await enterLane(arena, actor, params), body.paused);
    return DONE;
  });
  serve(acknowledgeLaneConflict, async ({ actor, params }) => {
    await acknowledgeConflict(arena, await enterLane(arena, actor, params), params.id);
    return DONE;
  });

  serve(listLaneConflicts, ({ query }) => listConflicts(arena, query));
  serve(resolveLaneConflict, ({ actor, params, body }) =>
    resolveConflict(arena, actor, params.id, body.note),
  );

  serve(watchBoard, ({ params, query }) => watchLaneBoard(arena, params, query.seen));
  app.get<{ Params: LaneRef }>(
    boardPath({ eventId: ':eventId', outletId: ':outletId' }),
    { config: { access: 'public' }, schema: { hide: true, params: byLane }, errorHandler: sendErrorPage },
    async ({ params }, reply) => sendPage(reply, boardPage(await findLane(arena, params))),
  );
}
