import type { TestArena } from './harness';

/** A published concert tonight (doors 18:30, ends 23:00), a bar and a stall, each with slots at 19:00 and 21:00. */
export async function makeNight(t: TestArena, { event: eventChanges = {}, capacity = 100 } = {}) {
  const insert = (table: string, values: object): Promise<{ id: string } & Record<string, never>> =>
    t.db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
  const venue = await insert('venues', {
    name: 'Test Arena',
    address: '1 Rink Road, Testing TE1 1ST',
    sellerName: 'Test Arena Ltd',
    vatNumber: 'GB123456789',
    lat: 53,
    lng: -1.5,
  });
  const event = await insert('events', {
    venueId: venue.id,
    title: 'Test Concert',
    type: 'concert',
    status: 'published',
    doorsAt: '2027-01-09T18:30:00Z',
    startsAt: '2027-01-09T19:30:00Z',
    endsAt: '2027-01-09T23:00:00Z',
    ...eventChanges,
  });
  async function outlet(name: string, laneCode: string) {
    const row = await insert('outlets', { venueId: venue.id, name, laneCode });
    const slot = (slotName: string, startsAt: string) =>
      insert('slots', { eventId: event.id, outletId: row.id, name: slotName, startsAt, capacity });
    return {
      ...row,
      early: await slot('Before the show', '2027-01-09T19:00:00Z'),
      late: await slot('Interval', '2027-01-09T21:00:00Z'),
    };
  }
  const bar = await outlet('Main Bar', 'A');
  const stall = await outlet('Merch Stall', 'M');
  const item = (values: object) => insert('menuItems', { outletId: bar.id, category: 'drink', ...values });
  return {
    venue,
    event,
    bar,
    stall,
    item,
    insert,
    drink: await item({ name: 'Lemonade', pricePence: 700, allergens: [] }),
    beer: await item({ name: 'Lager', pricePence: 600, ageRestricted: true, allergens: ['gluten'] }),
    hotDog: await item({ name: 'Hot dog', category: 'food', pricePence: 300, vatPercent: 5 }),
    shirt: await item({
      name: 'Tour shirt',
      option: 'M',
      category: 'merch',
      outletId: stall.id,
      pricePence: 1500,
    }),
    setStock: (menuItem: { id: string }, stockTotal: number) =>
      insert('eventItems', { eventId: event.id, menuItemId: menuItem.id, stockTotal }),
  };
}

export type Night = Awaited<ReturnType<typeof makeNight>>;
