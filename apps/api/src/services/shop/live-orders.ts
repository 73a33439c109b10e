import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { conflict } from '../refusal';

type Scope = Partial<Record<'id' | 'eventId' | 'outletId', string>>;

/** Fans who are paying, or have paid, must still find their lane and their slot. `scope` picks the slots. */
export async function refuseWhileOrdersWait(tx: Arena, scope: Scope, place: string): Promise<void> {
  // A checkout under way holds its slot's row, so this waits for it and the count then sees its order.
  const slots = await tx.db
    .selectFrom('slots')
    .select('id')
    .where((eb) => eb.and(scope))
    .where('eventId', 'in', tx.db.selectFrom('events').select('id').where('endsAt', '>', nowInstant(tx)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const { waiting } = await tx.db
    .selectFrom('orders')
    .select(sql<number>`count(*)`.as('waiting'))
    .where('slotId', '=', sql<string>`any(${slots.map(({ id }) => id)}::uuid[])`)
    .where('state', 'in', ['pending_payment', 'paid', 'preparing', 'ready'])
    .executeTakeFirstOrThrow();
  if (waiting > 0) {
    throw conflict(
      'has_live_orders',
      `${place} has ${waiting === 1 ? 'an order' : `${waiting} orders`} still to be collected. Hand over or refund ${waiting === 1 ? 'it' : 'them'} first.`,
    );
  }
}
