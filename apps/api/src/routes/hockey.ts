import {
  chooseArenaTeam,
  DONE,
  fetchHockeyNow,
  fixtureRecords,
  getHockeySetUp,
  getLeague,
  importHockeyFile,
  leagueRowRecords,
  previewHockeyFile,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import {
  chooseTeam,
  fetchNow,
  fixtureKeeper,
  importFile,
  leagueRowKeeper,
  readHockeyFile,
  readLeague,
  readSetUp,
} from '../services/hockey';

const bytesOf = ({ file }: { file: string }): Buffer => Buffer.from(file, 'base64');

export function hockeyRoutes({ arena, serve, serveShared, serveRecords }: Edge): void {
  serveShared(getLeague, () => readLeague(arena));

  serveRecords(fixtureRecords, fixtureKeeper);
  serveRecords(leagueRowRecords, leagueRowKeeper);
  serve(getHockeySetUp, () => readSetUp(arena));
  serve(chooseArenaTeam, ({ body }) => chooseTeam(arena, body.team).then(() => DONE));
  serve(fetchHockeyNow, () => fetchNow(arena));
  serve(previewHockeyFile, async ({ body }) => readHockeyFile(bytesOf(body)));
  serve(importHockeyFile, ({ body }) => importFile(arena, bytesOf(body)).then(() => DONE));
}
