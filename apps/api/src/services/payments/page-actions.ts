import type { PaymentProgress } from '@arena/shared';
import type { Arena } from '../arena';
import { notFound } from '../refusal';
import { answerSandboxChallenge } from './sandbox';
import { findByPageSecret, payWithToken, stopCheckout, toProgress } from './settle-checkout';

interface PageKey {
  id: string;
  secret: string;
}

export const storedProgress = async (arena: Arena, { id, secret }: PageKey): Promise<PaymentProgress> =>
  toProgress({ checkout: await findByPageSecret(arena, id, secret) });

export async function cancelPayment(arena: Arena, key: PageKey): Promise<PaymentProgress> {
  await findByPageSecret(arena, key.id, key.secret);
  await stopCheckout(arena, key.id, 'abandoned');
  return storedProgress(arena, key);
}

export async function playTheBank(
  arena: Arena,
  { id, secret }: PageKey,
  approved: boolean,
): Promise<PaymentProgress> {
  if (arena.processor?.name !== 'sandbox') throw notFound('address');
  const { paymentRef } = await findByPageSecret(arena, id, secret);
  if (paymentRef) await answerSandboxChallenge(arena.db, paymentRef, approved);
  return payWithToken(arena, id, secret);
}
