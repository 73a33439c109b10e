import {
  byId,
  competitionLinkPath,
  competitionRecords,
  enterCompetition,
  getCompetition,
  getOwnEntry,
  listCompetitions,
  listOwnEntries,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { competitionLinkPage } from '../pages/competition-link';
import { sendErrorPage, sendPage } from '../pages/layout';
import {
  competitionKeeper,
  enter,
  ownEntries,
  ownEntry,
  readCompetition,
  readCompetitions,
} from '../services/competitions';
import { readEvent } from '../services/events/listing';
import { publicUrl } from '../settings';

export function competitionsRoutes({ arena, app, serve, serveShared, serveRecords }: Edge): void {
  serveShared(listCompetitions, ({ params }) => readCompetitions(arena, params.eventId));
  serveShared(getCompetition, ({ params }) => readCompetition(arena, params.id));
  serve(enterCompetition, ({ actor, params, body }) => enter(arena, actor, params.id, body.answer));
  serve(getOwnEntry, async ({ actor, params }) => {
    const { id } = await readCompetition(arena, params.id);
    return { entry: await ownEntry(arena, actor, id) };
  });
  serve(listOwnEntries, ({ actor }) => ownEntries(arena, actor.id));
  serveRecords(competitionRecords, competitionKeeper);

  app.get<{ Params: { id: string } }>(
    competitionLinkPath(':id'),
    { config: { access: 'public' }, schema: { hide: true, params: byId }, errorHandler: sendErrorPage },
    async ({ params }, reply) => {
      const competition = await readCompetition(arena, params.id);
      const event = await readEvent(arena, competition.eventId);
      const link = publicUrl(arena.settings) + competitionLinkPath(competition.id);
      return sendPage(reply, competitionLinkPage(competition, event, link));
    },
  );
}
