import { listCreditHistory, type Reply } from '@arena/shared';
import { client } from '../config/client';
import { savedCopies } from './frame/saved-copies';

export type CreditEntry = Reply<typeof listCreditHistory>['entries'][number];

export const creditHistory = savedCopies(listCreditHistory);

export async function fetchCreditAfter(after: string): Promise<{ rows: CreditEntry[]; more: boolean }> {
  const { entries, more } = await client.call(listCreditHistory, { query: { after } });
  return { rows: entries, more };
}
