import {
  addSlots,
  changeEventItems,
  changeSlots,
  eventRecords,
  getOrder,
  listEventItems,
  listVenues,
  menuItemRecords,
  outletRecords,
  removeSlots,
  setEventOutlet,
  showClock,
  slotRecords,
  venueRecords,
} from '@arena/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { topics } from '../src/services/watching';
import { refusalOf, useArena, type Person } from './support/harness';
import { makeNight, type Night } from './support/night';
import { buy, checkOut, freshMenu } from './support/ordering';

const t = useArena();
let night: Night, editor: Person, fan: Person, params: { eventId: string };

beforeEach(async () => {
  [night, editor, fan] = [await makeNight(t), await t.person('editor'), await t.person()];
  params = { eventId: night.event.id };
});

const read = (records, { id }) => editor.call(records.read, { params: { id } });
const remove = (records, { id }) => editor.call(records.remove, { params: { id } });
const save = async (records, row, changes) =>
  editor.call(records.update, {
    params: { id: row.id },
    body: { ...(await read(records, row)), ...changes },
  });
const slotsAt = async ({ id }) =>
  (await editor.call(slotRecords.list, { query: { ...params, outletId: id } })).data;
const onSale = async ({ id }, where = night) =>
  (await freshMenu(t, where)).items.find((item) => item.id === id);
const orderNow = ({ orders }) => fan.call(getOrder, { params: { id: orders[0].id } });

async function nextWeek() {
  const { venue, insert } = night;
  const times = {
    doorsAt: '2027-01-16T18:30:00Z',
    startsAt: '2027-01-16T19:30:00Z',
    endsAt: '2027-01-16T23:00:00Z',
  };
  const event = await insert('events', {
    venueId: venue.id,
    title: 'Next',
    type: 'concert',
    status: 'published',
    ...times,
  });
  return { ...night, event };
}

describe('records', () => {
  test('a change of price is logged with who made it, and other edits are not', async () => {
    await save(menuItemRecords, night.beer, { description: 'Cold' });
    await save(menuItemRecords, night.beer, { pricePence: 650 });
    const log = await t.db
      .selectFrom('auditEntries')
      .selectAll()
      .where('subjectId', '=', night.beer.id)
      .execute();
    expect(log).toMatchObject([{ action: 'price', actorId: editor.id, summary: 'Lager: £6.00 to £6.50' }]);
  });

  test('an age restriction holds for all the sizes of an item, and is lifted from them together', async () => {
    const body = {
      outletId: night.bar.id,
      category: 'drink',
      name: 'Lager',
      option: 'Half',
      pricePence: 320,
    } as const;
    const half = await editor.call(menuItemRecords.create, { body });
    expect(half.ageRestricted).toBe(true);
    await save(menuItemRecords, half, { ageRestricted: false });
    expect((await read(menuItemRecords, night.beer)).ageRestricted).toBe(false);
  });

  test('deleting an item retires it if it was ordered, and erases it if not', async () => {
    const checkout = await buy(t, fan, night, [night.drink]);
    await remove(menuItemRecords, night.drink);
    await remove(menuItemRecords, night.hotDog);
    expect((await read(menuItemRecords, night.drink)).retired).toBe(true);
    expect((await refusalOf(read(menuItemRecords, night.hotDog))).status).toBe(404);
    expect(await onSale(night.drink)).toBeUndefined();
    expect((await orderNow(checkout)).lines[0].name).toBe('Lemonade');
  });

  test('an outlet, a slot and a venue stay while an order waits there, and retire afterwards', async () => {
    const checkout = await buy(t, fan, night, [night.drink]);
    const closing = editor.call(setEventOutlet, {
      params: { ...params, outletId: night.bar.id },
      body: { listed: false },
    });
    expect((await refusalOf(closing)).code).toBe('has_live_orders');
    expect((await refusalOf(remove(outletRecords, night.bar))).message).toContain(
      'Main Bar has an order still',
    );
    expect((await refusalOf(remove(slotRecords, night.bar.late))).code).toBe('has_live_orders');
    expect((await refusalOf(remove(venueRecords, night.venue))).code).toBe('in_use');
    await save(outletRecords, night.bar, { everyEvent: false });
    expect(await onSale(night.drink)).toBeDefined();

    t.clock.set('2027-01-10T09:00:00Z');
    await remove(slotRecords, night.bar.late);
    await remove(outletRecords, night.bar);
    await remove(venueRecords, night.venue);
    expect((await t.guest.call(listVenues)).map(({ id }) => id)).not.toContain(night.venue.id);
    expect(await orderNow(checkout)).toMatchObject({ outletName: 'Main Bar', state: 'paid' });
  });

  test('bad values are refused beside their fields', async () => {
    const elsewhere = await makeNight(t);
    const slot = { ...params, outletId: night.bar.id, startsAt: '2027-01-09T20:00:00Z', capacity: 5 };
    const attempts = {
      laneCode: () => save(outletRecords, night.stall, { laneCode: 'a' }),
      venueId: () => save(outletRecords, night.stall, { venueId: elsewhere.venue.id }),
      timeZone: () => save(venueRecords, night.venue, { timeZone: 'Europe/Nowhere' }),
      imageUrl: () => save(menuItemRecords, night.drink, { imageUrl: `/media/${crypto.randomUUID()}` }),
      outletId: () => editor.call(slotRecords.create, { body: { ...slot, outletId: elsewhere.bar.id } }),
      startsAt: () =>
        editor.call(slotRecords.create, { body: { ...slot, startsAt: '2027-02-09T20:00:00Z' } }),
    };
    for (const [field, attempt] of Object.entries(attempts))
      expect(Object.keys((await refusalOf(attempt())).fields)).toEqual([field]);
  });
});

describe('one event', () => {
  test('a new game gets named slots, by the clocks of the day that they go forward', async () => {
    const times = {
      doorsAt: '2027-03-28T15:00+01:00',
      startsAt: '2027-03-28T16:00+01:00',
      endsAt: '2027-03-28T19:00+01:00',
    };
    const body = Object.fromEntries(
      Object.entries(times).map(([key, time]) => [key, new Date(time).toISOString()]),
    );
    const game = await editor.call(eventRecords.create, {
      body: { ...body, venueId: night.venue.id, title: 'Game', type: 'hockey' },
    });
    params = { eventId: game.id };
    expect((await slotsAt(night.bar)).map(({ name, startsAt }) => [name, startsAt])).toEqual([
      ['As doors open', '2027-03-28T14:15:00.000Z'],
      ['Before face-off', '2027-03-28T14:45:00.000Z'],
      ['First interval', '2027-03-28T15:35:00.000Z'],
      ['Second interval', '2027-03-28T16:30:00.000Z'],
    ]);
  });

  test('an outlet gets slots when it is added or newly listed, once', async () => {
    const add = (values) =>
      editor.call(outletRecords.create, { body: { venueId: night.venue.id, name: 'New', ...values } });
    expect(await slotsAt(await add({ laneCode: 'B' }))).toHaveLength(4);
    const popUp = await add({ laneCode: 'C', everyEvent: false });
    expect(await slotsAt(popUp)).toEqual([]);
    const open = () =>
      editor.call(setEventOutlet, { params: { ...params, outletId: popUp.id }, body: { listed: true } });
    await Promise.all([open(), open()]);
    expect(await slotsAt(popUp)).toHaveLength(4);
    expect(await slotsAt(night.bar)).toHaveLength(2);
  });

  test("the band's shirt is sold only at its concert", async () => {
    const other = await nextWeek();
    await save(menuItemRecords, night.shirt, { everyEvent: false });
    await editor.call(changeEventItems, { params, body: { itemIds: [night.shirt.id], listed: true } });
    expect(await onSale(night.shirt)).toBeDefined();
    expect(await onSale(night.shirt, other)).toBeUndefined();
  });

  test('a count is how many are left, whatever has been sold, and belongs to that night', async () => {
    const other = await nextWeek();
    const count = (stockLeft) =>
      editor.call(changeEventItems, { params, body: { itemIds: [night.shirt.id], stockLeft } });
    await buy(t, fan, night, [[night.shirt, 4]]);
    await count(3);
    await buy(t, fan, night, [night.shirt]);
    const stock = (await editor.call(listEventItems, { params })).find(({ id }) => id === night.shirt.id);
    expect(stock).toMatchObject({ stockLeft: 2, stockTaken: 5, listed: true });
    expect((await refusalOf(checkOut(t, fan, night, [[night.shirt, 3]]))).status).toBe(409);
    expect((await onSale(night.shirt, other))!.stockLeft).toBeNull();
    await count(null);
    expect((await onSale(night.shirt))!.stockLeft).toBeNull();
  });

  test("another venue's item cannot be counted here", async () => {
    const itemIds = [night.shirt.id, (await makeNight(t)).shirt.id];
    expect(
      (await refusalOf(editor.call(changeEventItems, { params, body: { itemIds, stockLeft: 1 } }))).status,
    ).toBe(404);
    expect((await onSale(night.shirt))!.stockLeft).toBeNull();
  });
});

describe('slots in bulk', () => {
  const lateSlots = () => [night.bar.late, night.stall.late].map(({ id, version }) => ({ id, version }));

  test('moving them tells fans and lanes, and happens once if sent twice', async () => {
    const checkout = await buy(t, fan, night, [night.drink]);
    const heard = new Set();
    const stops = [topics.timetable, topics.lane(night.event.id, night.bar.id)].map((topic) =>
      t.arena.changes.listen([topic], () => heard.add(topic)),
    );
    const move = () => editor.call(changeSlots, { params, body: { slots: lateSlots(), moveMinutes: 20 } });
    await move();
    expect((await refusalOf(move())).code).toBe('changed_meanwhile');
    await expect.poll(() => heard.size).toBe(2);
    stops.forEach((stop) => stop());
    expect(showClock((await orderNow(checkout)).slotStart)).toBe('21:20');
    expect((await freshMenu(t, night)).outlets[1].slots.map(({ startsAt }) => showClock(startsAt))).toEqual([
      '19:00',
      '21:20',
    ]);
  });

  test('capacity cannot go under what is taken, and then no slot changes', async () => {
    await buy(t, fan, night, [night.drink]);
    await checkOut(t, await t.person(), night, [night.drink]);
    const resize = (capacity) => editor.call(changeSlots, { params, body: { slots: lateSlots(), capacity } });
    expect((await refusalOf(resize(1))).fields).toEqual({
      capacity: 'Main Bar at 21:00 already has 2 orders, so its capacity cannot go below 2.',
    });
    expect((await refusalOf(save(slotRecords, night.bar.late, { capacity: 1 }))).fields).toHaveProperty(
      'capacity',
    );
    expect((await read(slotRecords, night.stall.late)).capacity).toBe(100);
    await resize(2);
    expect((await freshMenu(t, night)).outlets.map(({ slots }) => slots[1].room)).toEqual(['full', 'plenty']);
  });

  test('they are added together, and deleted all or none', async () => {
    await buy(t, fan, night, [night.drink]);
    const outletIds = [night.bar.id, night.stall.id];
    const body = { outletIds, name: 'Encore', startsAt: '2027-01-09T22:30:00Z', capacity: 9 };
    await editor.call(addSlots, { params, body });
    expect((await refusalOf(editor.call(addSlots, { params, body }))).fields).toHaveProperty('startsAt');
    const slotIds = (await slotsAt(night.bar)).map(({ id }) => id);
    expect((await refusalOf(editor.call(removeSlots, { params, body: { slotIds } }))).message).toContain(
      '“Interval”',
    );
    expect(await slotsAt(night.bar)).toHaveLength(3);
    await editor.call(removeSlots, {
      params,
      body: { slotIds: [night.stall.early.id, night.stall.late.id] },
    });
    expect(await slotsAt(night.stall)).toMatchObject([{ name: 'Encore', capacity: 9 }]);
  });
});
