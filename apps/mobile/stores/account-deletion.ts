import { deleteOwnAccount, getDeletionOutlook, lossOnDeletion, type DeletionOutlook } from '@arena/shared';
import { create } from 'zustand';
import { client } from '../config/client';
import { asFailure, isOutcomeUnknown } from './frame/failure';
import { savedCopies } from './frame/saved-copies';
import { dropToken, useToken } from './frame/token';

// Card refunds are sent before the answer.
const DELETION_TIMEOUT_MS = 30_000;

export const deletionOutlooks = savedCopies(getDeletionOutlook);

/** For Account to say, once signed out. `unknown` is a deletion whose reply never came. */
export const useDeletion = create(() => ({ outcome: null as 'deleted' | 'unknown' | null }));
useToken.subscribe(({ token }) => token && useDeletion.setState({ outcome: null }));

export async function deleteAccountShown(outlook: DeletionOutlook, password: string): Promise<void> {
  const body = { password, shownLossPence: lossOnDeletion(outlook) };
  try {
    await client.call(deleteOwnAccount, { body }, { timeoutMs: DELETION_TIMEOUT_MS });
  } catch (error) {
    if (isOutcomeUnknown(asFailure(error))) useDeletion.setState({ outcome: 'unknown' });
    void deletionOutlooks.refresh({});
    throw error;
  }
  useDeletion.setState({ outcome: 'deleted' });
  await dropToken({ refused: false });
}
