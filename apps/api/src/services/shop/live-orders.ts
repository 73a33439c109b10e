import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { conflict } from '../refusal';

type Scope = Partial<Record<'eventId' | 'outletId' | 'slotId', string>>;

/** Fans who are paying, or have paid, must still find their lane and their slot. */
export async function refuseWhileOrdersWait(tx: Arena, scope: Scope, place: string): Promise<void> {
  const { waiting } = await tx.db
    .selectFrom('orders')
    .select(sql<number>`count(*)`.as('waiting'))
    .where((eb) => eb.and(scope))
    .where('eventId', 'in', tx.db.selectFrom('events').select('id').where('endsAt', '>', nowInstant(tx)))
    .where('state', 'in', ['pending_payment', 'paid', 'preparing', 'ready'])
    .executeTakeFirstOrThrow();
  if (waiting > 0) {
    throw conflict(
      'has_live_orders',
      `${place} has ${waiting === 1 ? 'an order' : `${waiting} orders`} still to be collected. Hand over or refund ${waiting === 1 ? 'it' : 'them'} first.`,
    );
  }
}
