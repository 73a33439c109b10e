import {
  enterCompetition,
  getCompetition,
  getOwnEntry,
  listCompetitions,
  listOwnEntries,
} from '@arena/shared';
import { client } from '../../config/client';
import { asFailure, refusal } from '../frame/failure';
import { savedCopies } from '../frame/saved-copies';
import { noteDrawEntered } from '../prizes';
import { dropDraft } from './drafts';

export const competitionLists = savedCopies(listCompetitions, { keep: 3 });
export const competitions = savedCopies(getCompetition);
export const ownEntry = savedCopies(getOwnEntry);
export const ownEntries = savedCopies(listOwnEntries);

export async function submitEntry(id: string, answer: string | null): Promise<void> {
  const input = { params: { id } };
  const entered = (): void => {
    dropDraft(id);
    noteDrawEntered();
  };
  try {
    ownEntry.put(input, { entry: await client.call(enterCompetition, { ...input, body: { answer } }) });
    entered();
  } catch (error) {
    const { code, kind } = asFailure(error);
    // The question or the times may have changed.
    if (kind === 'refused') void competitions.refresh(input);
    if (code !== 'already_entered') throw error;
    // From another phone, or from this one with its reply lost.
    await ownEntry.refresh(input);
    entered();
    throw refusal(code, 'You have already entered. Your first entry stands.');
  }
}
