import {
  checkServerTime,
  DONE,
  getLightshow,
  getStaffLightshow,
  saveLightCues,
  startLightshow,
  stopLightshow,
  watchLightshow,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import {
  readLightshow,
  readStaffLightshow,
  saveCues,
  startShow,
  stopShow,
  watchSignal,
} from '../services/lightshow';

export function lightshowRoutes({ arena, serve, serveShared }: Edge): void {
  serveShared(getLightshow, ({ params }) => readLightshow(arena, params.eventId));
  serve(watchLightshow, ({ params, query }) => watchSignal(arena, params.eventId, query.seen));
  serve(checkServerTime, async () => DONE);

  serve(getStaffLightshow, ({ params }) => readStaffLightshow(arena, params.eventId));
  serve(saveLightCues, ({ params, body }) => saveCues(arena, params.eventId, body));
  serve(startLightshow, ({ actor, params, body }) => startShow(arena, actor, params.eventId, body.at));
  serve(stopLightshow, ({ actor, params }) => stopShow(arena, actor, params.eventId));
}
