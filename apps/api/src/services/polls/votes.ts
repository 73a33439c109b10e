import type { castVote, listOwnVotes, Reply } from '@arena/shared';
import { statement } from '../../data/statement';
import { atomically, nowInstant, type Arena } from '../arena';
import { alreadyEntered, badField, conflict, found } from '../refusal';
import { recountPoll } from './results';

// As in a competition: an editor's save comes wholly before the first vote, or is refused after it.
const freeze = statement(`update polls set frozen = true where id = $1 and not frozen`);

const selectPoll = statement<{ options: string[]; closesAt: string; status: string; hasVoted: boolean }>(`
  select p.options, p.closes_at, e.status, exists (select from votes where user_id = $2 and poll_id = $1) as has_voted
  from polls p join events e on e.id = p.event_id where p.id = $1 and e.status <> 'draft'`);

const insertVote = statement(`
  insert into votes (poll_id, user_id, option_index) values ($1, $2, $3) on conflict do nothing returning poll_id`);

export async function vote(
  arena: Arena,
  userId: string,
  pollId: string,
  option: string,
): Promise<Reply<typeof castVote>> {
  const optionIndex = await atomically(arena, async (tx) => {
    await freeze(tx.db, pollId);
    const poll = found((await selectPoll(tx.db, pollId, userId))[0], 'poll');
    if (poll.hasVoted) throw alreadyEntered();
    if (poll.status === 'cancelled') throw conflict('event_cancelled', 'This event has been cancelled.');
    if (poll.closesAt <= nowInstant(tx)) throw conflict('closed', 'Voting has closed.');
    const index = poll.options.indexOf(option);
    if (index < 0) throw badField('option', 'Choose one of the options.');
    if ((await insertVote(tx.db, pollId, userId, index)).length === 0) throw alreadyEntered();
    return index;
  });
  return { optionIndex, poll: found(await recountPoll(arena, pollId), 'poll') };
}

export const ownVotes = (
  arena: Arena,
  userId: string,
  eventId: string,
): Promise<Reply<typeof listOwnVotes>> =>
  arena.db
    .selectFrom('votes')
    .innerJoin('polls', 'polls.id', 'votes.pollId')
    .select(['pollId', 'optionIndex'])
    .where('userId', '=', userId)
    .where('eventId', '=', eventId)
    .execute();
