import { canStillCancel, LIVE_STATES, lossOnDeletion, ROLE_NAMES } from '@arena/shared';
import { v5 as derivedId } from 'uuid';
import { atomically, type Arena } from '../../arena';
import { recordChange } from '../../audit/record-change';
import { addCredit } from '../../credit/ledger';
import { cancelUnpaid } from '../../orders/checkout-states';
import { recordRefund } from '../../orders/refund-order';
import { settleCheckout } from '../../payments/settle-checkout';
import { trySettleRefund } from '../../payments/settle-refund';
import { requireAnotherEditor } from '../../people/person-keeper';
import { removePhotosOf } from '../../photos';
import { badField, conflict } from '../../refusal';
import { topics } from '../../watching';
import { checkPassword, forgetGuesses } from '../credentials';
import { findUnpaid, readDeletionOutlook, readUncollected } from './outlook';
import { redactNotes } from './redact-notes';

const REASON = 'Account deleted';

/** The sweeps finish whatever this cannot. */
const orLeaveToSweep = (arena: Arena, work: Promise<void>): Promise<void> =>
  work.catch((err: unknown) => arena.log.warn({ err }, 'a step of deleting an account is left to the sweep'));

/** Returns the id of the checkout that it stopped, if there was one. */
async function stopPayment(tx: Arena, userId: string): Promise<string | undefined> {
  const unpaid = await findUnpaid(tx, userId);
  if (!unpaid || (await cancelUnpaid(tx, unpaid.id, 'abandoned'))) return unpaid?.id;
  throw conflict('payment_under_way', 'A payment of yours is still going through. Try again in a minute.');
}

/** Returns the refunds, whose card parts are still to be sent. */
async function refundWhatCanBeCancelled(tx: Arena, userId: string): Promise<string[]> {
  // So that no lane starts an order between our reading it and refunding it.
  await tx.db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('state', 'in', LIVE_STATES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const orders = await readUncollected(tx, userId);
  const refundIds: string[] = [];
  for (const { id } of orders.filter((order) => canStillCancel(order, tx.clock.now()))) {
    const request = { actorId: userId, idempotencyKey: derivedId(REASON, id), reason: REASON, restock: true };
    refundIds.push(await recordRefund(tx, id, request));
  }
  return refundIds;
}

/** All or nothing. Deleting the row takes the person's own records with it, and unlinks their orders. */
async function closeAccount(
  tx: Arena,
  userId: string,
  shownLossPence: number,
): Promise<{ stoppedId?: string; refundIds: string[] }> {
  // Of all locks, only this one holds back a new row that refers to the person, such as a checkout.
  const user = await tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return { refundIds: [] };
  if (user.role === 'editor') await requireAnotherEditor(tx, userId);
  const stoppedId = await stopPayment(tx, userId);
  const refundIds = await refundWhatCanBeCancelled(tx, userId);

  const left = await readDeletionOutlook(tx, userId);
  if (lossOnDeletion(left) > shownLossPence) {
    throw conflict(
      'loss_changed',
      'Your credit or orders have just changed, so nothing was deleted. Check what you would lose, and try again.',
    );
  }
  if (left.creditPence > 0)
    await addCredit(tx, {
      userId,
      kind: 'forfeit',
      changePence: -left.creditPence,
      sourceId: userId,
      note: REASON,
    });

  await redactNotes(tx, user);
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  await forgetGuesses(tx, user.email);
  const summary = `${ROLE_NAMES[user.role]}’s account deleted by its owner`;
  await recordChange(tx, { actorId: null, action: 'role', subjectId: userId, summary });
  // Leaderboards and the Photo Wall are cached.
  tx.changes.announce(topics.edited);
  return { stoppedId, refundIds };
}

/** For someone who has proved their password. A repeat finds nothing left to do. */
export async function eraseAccount(arena: Arena, userId: string, shownLossPence: number): Promise<void> {
  // Money that is being captured cannot be stopped, so it is seen through, and its orders are treated like any other.
  const unpaid = await findUnpaid(arena, userId);
  if (unpaid?.state === 'claimed') await orLeaveToSweep(arena, settleCheckout(arena, unpaid.id));

  const { stoppedId, refundIds } = await atomically(arena, (tx) => closeAccount(tx, userId, shownLossPence));
  await Promise.all([
    orLeaveToSweep(arena, removePhotosOf(arena, userId)),
    stoppedId && orLeaveToSweep(arena, settleCheckout(arena, stoppedId)),
    ...refundIds.map((id) => trySettleRefund(arena, id)),
  ]);
}

export async function eraseOwnAccount(
  arena: Arena,
  userId: string,
  { password, shownLossPence }: { password: string; shownLossPence: number },
): Promise<void> {
  const findUser = (): Promise<{ email: string } | undefined> =>
    arena.db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  const user = await findUser();
  if (!user) return;
  if (await checkPassword(arena, user.email, password)) return eraseAccount(arena, userId, shownLossPence);
  if (await findUser()) throw badField('password', 'That is not your password.');
  // A simultaneous repeat has just deleted it.
  await forgetGuesses(arena, user.email);
}
