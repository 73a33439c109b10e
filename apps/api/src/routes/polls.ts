import { castVote, getPolls, listOwnVotes, pollRecords } from '@arena/shared';
import type { Edge } from '../http/edge';
import { readEvent } from '../services/events/listing';
import { ownVotes, pollKeeper, readPolls, vote } from '../services/polls';

export function pollsRoutes({ arena, serve, serveShared, serveRecords }: Edge): void {
  serveShared(getPolls, ({ params }) => readPolls(arena, params.eventId));
  serve(listOwnVotes, async ({ actor, params }) =>
    ownVotes(arena, actor.id, (await readEvent(arena, params.eventId)).id),
  );
  serve(castVote, ({ actor, params, body }) => vote(arena, actor.id, params.id, body.option));
  serveRecords(pollRecords, pollKeeper);
}
