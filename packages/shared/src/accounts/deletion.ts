import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { showPounds, sumOf } from '../core/money';
import { typedPassword } from './profile';

const ordersSchema = z.array(z.object({ orderCode: z.string(), pence: z.int() }));

const deletionOutlookSchema = z.object({
  /** The balance, and the credit that paid for the orders in `refunded`. */
  creditPence: z.int(),
  /** Orders that can still be cancelled, each with what goes back to the card. */
  refunded: ordersSchema,
  /** Uncollected orders that are past cancelling, each with its worth. */
  unrefunded: ordersSchema,
  unclaimedPrizes: z.int(),
  paymentUnderWay: z.boolean(),
});
export type DeletionOutlook = z.output<typeof deletionOutlookSchema>;

export const lossOnDeletion = ({ creditPence, unrefunded }: DeletionOutlook): number =>
  creditPence + sumOf(unrefunded, (order) => order.pence);

export const WHAT_DELETION_DOES = {
  removed:
    'Your name, contact details, sign-ins, photos, competition entries, votes and quiz scores are removed for good.',
  kept: 'Past orders stay in the arena’s accounts, with nothing to say who made them. Save any receipts that you need first.',
} as const;

export interface DeletionWarning {
  tone: 'waiting' | 'info';
  text: string;
}

/** What the app and the web page both say before asking for the password. */
export function deletionWarnings(outlook: DeletionOutlook): DeletionWarning[] {
  const { creditPence, refunded, unrefunded, unclaimedPrizes, paymentUnderWay } = outlook;
  const losses = [
    creditPence > 0 && `You will lose ${showPounds(creditPence)} of credit. It cannot be paid out.`,
    ...unrefunded.map(
      ({ orderCode, pence }) =>
        `Order ${orderCode} (${showPounds(pence)}) is uncollected and too late to cancel, so it will not be refunded. Collect it first.`,
    ),
    unclaimedPrizes > 0 &&
      `You will lose ${unclaimedPrizes === 1 ? 'a prize' : `${unclaimedPrizes} prizes`} that you have not claimed.`,
  ];
  const notes = [
    ...refunded.map(
      ({ orderCode, pence }) =>
        `Order ${orderCode} will be cancelled${pence > 0 ? `, and ${showPounds(pence)} will go back to your card` : ''}.`,
    ),
    paymentUnderWay && 'A payment that you have started will be stopped.',
  ];
  return [
    ...losses.flatMap((text) => (text ? [{ tone: 'waiting' as const, text }] : [])),
    ...notes.flatMap((text) => (text ? [{ tone: 'info' as const, text }] : [])),
  ];
}

export const getDeletionOutlook = endpoint({
  method: 'GET',
  path: '/api/me/deletion',
  summary: 'Read what deleting your account would lose and refund',
  access: 'signed_in',
  response: deletionOutlookSchema,
});

export const deleteOwnAccount = endpoint({
  method: 'POST',
  path: '/api/me/deletion',
  summary: 'Delete your account, unless that would now lose more than `shownLossPence`',
  access: 'signed_in',
  body: z.object({ password: typedPassword, shownLossPence: z.int32().min(0) }),
  response: done,
});
