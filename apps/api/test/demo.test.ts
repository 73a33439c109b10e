import { rmSync } from 'node:fs';
import { canOrder, getMenu, isSlotOpen, listEvents, listVenues, showClock } from '@arena/shared';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { topUpDemo } from '../src/demo';
import { accountsFile, loadAccounts } from '../src/demo/accounts';
import { passwordMatches } from '../src/services/accounts/passwords';
import { useArena } from './support/harness';
import { requestFor } from './support/ordering';

describe('the demo', { timeout: 120_000 }, () => {
  const t = useArena();
  const topUp = async () => topUpDemo(t.arena, await loadAccounts(t.arena));
  const count = async (table) => (await t.db.selectFrom(table).select('id').execute()).length;
  const user = (role) =>
    t.db.selectFrom('users').selectAll().where('role', '=', role).executeTakeFirstOrThrow();

  async function openNights() {
    const [venue] = await t.guest.call(listVenues);
    const events = await t.guest.call(listEvents, { params: { venueId: venue.id } });
    const nights = await Promise.all(
      events.map(async (event) => ({
        event,
        menu: await t.guest.call(getMenu, { params: { eventId: event.id } }),
      })),
    );
    return nights.filter(({ menu }) =>
      menu.outlets.every(({ slots }) => slots.some((slot) => isSlotOpen(slot, t.clock.now()))),
    );
  }

  test('seeding that fails at its last step leaves nothing, and succeeds next time', async () => {
    await t.db.schema
      .alterTable('laneAssignments')
      .addCheckConstraint('broken', sql`false`)
      .execute();
    await expect(topUp()).rejects.toThrow('broken');
    expect([await count('venues'), await count('users')]).toEqual([0, 0]);
    await t.db.schema.alterTable('laneAssignments').dropConstraint('broken').execute();

    await topUp();
    const events = await count('events');
    await topUp();
    expect([await count('venues'), await count('users'), await count('events')]).toEqual([2, 3, events]);
  });

  test('its fan pays 1700p for the cooler and the shirt at every event', async () => {
    for (const night of await openNights()) {
      const basket = ['Blueberry Ice Cooler', 'Arena Logo T-shirt'].map((name) =>
        night.menu.items.find((item) => item.name === name)!,
      );
      expect(basket.every(canOrder)).toBe(true);
      expect((await requestFor(t, await user('visitor'), night, basket)).shown).toEqual({
        creditUsedPence: 500,
        toPayPence: 1700,
      });
    }
  });

  test("each band's shirts are sold at its own concert only", async () => {
    for (const { event, menu } of await openNights()) {
      const bands = menu.items.flatMap(({ name }) => /^(.*) Tour T-shirt$/.exec(name)?.[1] ?? []);
      expect([...new Set(bands)]).toEqual(event.type === 'concert' ? [event.title.split(':')[0]] : []);
    }
  });

  test.each(['2027-01-09T21:00:00Z', '2027-01-10T23:59:00Z', '2027-10-31T01:30:00Z'])(
    'at %s a concert and a home game are open within days, in the evening',
    async (time) => {
      t.clock.set(time);
      await topUp();
      const soon = (await openNights()).filter(
        ({ event }) => Date.parse(event.doorsAt) < t.clock.now() + 3 * 86_400_000,
      );
      expect(soon.map(({ event }) => `${event.type} ${showClock(event.startsAt)}`)).toEqual(
        expect.arrayContaining(['concert 19:30', 'hockey 19:00']),
      );
      expect(soon.at(-1)!.menu.items.some(({ stockLeft }) => stockLeft === 3)).toBe(true);
    },
  );

  test('it books nothing once an editor has closed every outlet', async () => {
    await t.db.updateTable('outlets').set({ everyEvent: false }).execute();
    const events = await count('events');
    t.clock.set('2029-01-01T12:00:00Z');
    await topUp();
    expect(await count('events')).toBe(events);
  });

  test('a lost accounts file is replaced with passwords that work', async () => {
    const [before] = await loadAccounts(t.arena);
    rmSync(accountsFile(t.arena));
    const [fan] = await loadAccounts(t.arena);
    expect(fan.password).not.toBe(before.password);
    expect(await passwordMatches((await user('visitor')).passwordHash, fan.password)).toBe(true);
  });
});
