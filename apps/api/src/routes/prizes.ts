import {
  checkClaimCode,
  DONE,
  getDraw,
  getDrawRecord,
  getDrawWinners,
  listMyWins,
  markPrizeClaimed,
  redrawPrize,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { claimPrize, findClaim } from '../services/prizes/claims';
import { readDraw, readDrawRecord } from '../services/prizes/published-draw';
import { redraw } from '../services/prizes/run-draw';
import { drawWinners, winsOf } from '../services/prizes/wins';

export function prizesRoutes({ arena, serve, serveShared }: Edge): void {
  serveShared(getDraw, ({ params }) => readDraw(arena, params.id));
  serveShared(getDrawRecord, ({ params }) => readDrawRecord(arena, params.id));
  serve(listMyWins, ({ actor }) => winsOf(arena, actor.id));

  serve(checkClaimCode, ({ body }) => findClaim(arena, body.code));
  serve(markPrizeClaimed, ({ actor, body }) => claimPrize(arena, actor.id, body.code));
  serve(getDrawWinners, ({ params }) => drawWinners(arena, params.id));
  serve(redrawPrize, ({ actor, params, body }) =>
    redraw(arena, actor.id, params.id, body.reason).then(() => DONE),
  );
}
