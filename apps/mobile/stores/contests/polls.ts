import { castVote, getPolls, listOwnVotes } from '@arena/shared';
import { client } from '../../config/client';
import { asFailure, refusal } from '../frame/failure';
import { savedCopies } from '../frame/saved-copies';
import { dropDraft } from './drafts';

export const eventPolls = savedCopies(getPolls, { keep: 3 });
export const ownVotes = savedCopies(listOwnVotes, { keep: 3 });

export async function submitVote(eventId: string, pollId: string, option: string): Promise<void> {
  const input = { params: { eventId } };
  try {
    const { optionIndex, poll } = await client.call(castVote, { params: { id: pollId }, body: { option } });
    const shown = eventPolls.read(input);
    if (shown?.current?.id === pollId) eventPolls.put(input, { ...shown, current: poll });
    ownVotes.put(input, [...(ownVotes.read(input) ?? []), { pollId, optionIndex }]);
    dropDraft(pollId);
  } catch (error) {
    const { code, kind } = asFailure(error);
    if (kind === 'refused') await Promise.all([eventPolls.refresh(input), ownVotes.refresh(input)]);
    if (code !== 'already_entered') throw error;
    dropDraft(pollId);
    throw refusal(code, 'You have already entered. Your first vote stands.');
  }
}
