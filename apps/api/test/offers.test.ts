import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  getOffer,
  getReceiptLink,
  HOUR_MS,
  listEventOffers,
  MINUTE_MS,
  offerRecords,
  OFFERS_AT_ONCE,
  placeCheckout,
  refundAsEditor,
  shiftInstant,
} from '@arena/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { checkBooks } from '../src/services/books/check-books';
import { copyOffers, offerCards, shiftOffers } from '../src/services/offers';
import { serverUrl } from './support/databases';
import { refusalOf, START, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, pay, requestFor } from './support/ordering';

const t = useArena();
const ENDS = '2027-01-09T23:00:00Z';
let night;
let editor;
let fan;

beforeEach(async () => {
  night = await makeNight(t);
  [editor, fan] = [await t.person('editor'), await t.person()];
});

const these = (...items) => ({ menuItemIds: items.map(({ id }) => id), categories: [] });
const moneyOff = (rule) => ({
  items: { menuItemIds: [], categories: ['food', 'drink'] },
  minimumSpendPence: 0,
  includeAgeRestricted: false,
  ...rule,
});
const POUND_OFF = moneyOff({ kind: 'amount', amountPence: 100 });

const add = (fields = {}) =>
  editor.call(offerRecords.create, {
    body: {
      venueId: night.venue.id,
      eventId: night.event.id,
      title: 'A pound off',
      validUntil: ENDS,
      rule: POUND_OFF,
      ...fields,
    },
  });
const asEditor = ({ id }) => editor.call(offerRecords.read, { params: { id } });
const asFan = ({ id }) => t.guest.call(getOffer, { params: { id } });
const save = (offer, changes) =>
  editor.call(offerRecords.update, { params: { id: offer.id }, body: { ...offer, ...changes } });
const refund = (order, lines) =>
  editor.call(refundAsEditor, {
    params: { id: order.id },
    body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false, lines },
  });
const charged = (checkout) => checkout.orders[0].paidPence;

async function listed(event = night.event) {
  const { own, venueWide } = await t.guest.call(listEventOffers, { params: { eventId: event.id } });
  return [own, venueWide].map((offers) => offers.map(({ title }) => title));
}

const anotherEvent = (changes = {}) =>
  night.insert('events', { ...night.event, id: randomUUID(), ...changes });

describe('prices', () => {
  test('ten items at 345p with 10% off are 3105p in the basket, the charge and the receipt', async () => {
    const tea = await night.item({ name: 'Tea', pricePence: 345 });
    await add({ title: 'Ten per cent', rule: moneyOff({ kind: 'percent', percent: 10 }) });
    expect((await requestFor(t, fan, night, [[tea, 10]])).shown.toPayPence).toBe(3105);
    const checkout = await buy(t, fan, night, [[tea, 10]]);
    expect(charged(checkout)).toBe(3105);
    const { paymentRef } = await t.db
      .selectFrom('checkouts')
      .selectAll()
      .where('id', '=', checkout.id)
      .executeTakeFirstOrThrow();
    expect(await t.arena.processor.statement([paymentRef])).toMatchObject([{ capturedPence: 3105 }]);
    const { path } = await fan.call(getReceiptLink, { params: { id: checkout.orders[0].id } });
    const receipt = await (await fetch(t.url + path)).text();
    for (const words of ['£31.05', '£3.45', 'Ten per cent']) expect(receipt).toContain(words);
  });

  test('lines of 700p and 300p with 100p off are refunded as 630p, then 270p', async () => {
    await add();
    const [order] = (await buy(t, fan, night, [night.drink, night.hotDog])).orders;
    const lineOf = (item) => [
      { orderLineId: order.lines.find((line) => line.menuItemId === item.id).id, qty: 1 },
    ];
    expect((await refund(order, lineOf(night.drink))).refundedCardPence).toBe(630);
    expect(await refund(order, lineOf(night.hotDog))).toMatchObject({
      refundedCardPence: 630 + 270,
      state: 'refunded',
    });
    expect((await checkBooks(t.arena)).problems).toEqual([]);
  });

  test('a bundle spans outlets, and each order bears its share', async () => {
    const parts = [these(night.drink), these(night.shirt)];
    await add({ rule: { kind: 'bundle', parts, pricePence: 1100, includeAgeRestricted: false } });
    const { orders } = await buy(t, fan, night, [night.drink, night.shirt]);
    expect(orders.map((order) => order.paidPence).sort()).toEqual([350, 750]);
  });

  test('only this event’s and this venue’s running offers apply', async () => {
    await add({ eventId: (await anotherEvent()).id });
    await add({ eventId: null, venueId: (await makeNight(t)).venue.id });
    await add({ startsAt: '2027-01-09T18:00:00Z' });
    await add({ validUntil: '2027-01-09T17:00:00Z' });
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(700);
    await add({ eventId: null });
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(600);
  });

  test('an offer that ends while the fan looks at the basket charges nothing', async () => {
    await add({ validUntil: '2027-01-09T17:01:00Z' });
    const body = await requestFor(t, fan, night, [night.drink]);
    t.clock.advance(MINUTE_MS);
    expect((await refusalOf(fan.call(placeCheckout, { body }))).status).toBe(409);
    expect(await t.db.selectFrom('checkouts').where('userId', '=', fan.id).selectAll().execute()).toEqual([]);
  });
});

describe('limits', () => {
  test('a limit per person leaves other people theirs', async () => {
    await add({ perPersonLimit: 1 });
    const body = await requestFor(t, fan, night, [night.drink]);
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(600);
    expect((await refusalOf(fan.call(placeCheckout, { body }))).status).toBe(409);
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(700);
    expect(charged(await buy(t, await t.person(), night, [night.drink]))).toBe(600);
  });

  test.each([
    ['declined', (checkout) => pay(t, checkout, 'decline')],
    ['left to expire', () => (t.clock.advance(11 * MINUTE_MS), t.sweep())],
    ['refunded before it is started', (checkout) => pay(t, checkout).then(() => refund(checkout.orders[0]))],
  ])('a checkout that is %s gives its use back', async (_how, cancel) => {
    const offer = await add({ perPersonLimit: 1, totalLimit: 1 });
    const checkout = await checkOut(t, fan, night, [night.drink]);
    expect(await asEditor(offer)).toMatchObject({ used: 1, paidUses: 0, state: 'claimed' });
    await cancel(checkout);
    expect(await asEditor(offer)).toMatchObject({ used: 0, paidUses: 0, costPence: 0, state: 'running' });
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(600);
  });

  test.runIf(serverUrl)(
    'twenty simultaneous checkouts share three uses, and nobody pays more than they saw',
    async () => {
      const offer = await add({ totalLimit: 3 });
      const fans = await Promise.all(Array.from({ length: 20 }, () => t.person()));
      const bodies = await Promise.all(fans.map((one) => requestFor(t, one, night, [night.drink])));
      const outcomes = await Promise.all(
        fans.map((one, at) =>
          one.call(placeCheckout, { body: bodies[at] }).then(charged, (failure) => failure.status),
        ),
      );
      expect(outcomes.sort()).toEqual([...Array(17).fill(409), 600, 600, 600]);
      expect((await asEditor(offer)).used).toBe(3);
    },
  );

  test.runIf(serverUrl)('one person on several phones at once gets one use', async () => {
    const offer = await add({ perPersonLimit: 1 });
    // Credit pays at once, so no checkout replaces another.
    const rich = await t.person('visitor', { creditPence: 50_000 });
    const body = await requestFor(t, rich, night, [night.drink]);
    const tries = await Promise.allSettled(
      Array.from({ length: 8 }, () =>
        rich.call(placeCheckout, { body: { ...body, idempotencyKey: randomUUID() } }),
      ),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await asEditor(offer)).toMatchObject({ used: 1, paidUses: 1 });
  });
});

describe('what fans see', () => {
  test('an event has its own offers, apart from the venue’s, from their start until their end', async () => {
    const other = await anotherEvent();
    await add({ title: 'Other night', eventId: other.id });
    await add({ title: 'Everywhere', eventId: null });
    const brief = await add({
      title: 'Happy hour',
      startsAt: '2027-01-09T18:00:00Z',
      validUntil: '2027-01-09T19:00:00Z',
    });
    expect(await listed()).toEqual([[], ['Everywhere']]);
    expect((await refusalOf(asFan(brief))).status).toBe(404);
    t.clock.advance(HOUR_MS);
    expect(await listed()).toEqual([['Happy hour'], ['Everywhere']]);
    expect(await listed(other)).toEqual([['Other night'], ['Everywhere']]);
    t.clock.advance(HOUR_MS);
    expect(await listed()).toEqual([[], ['Everywhere']]);
    expect((await refusalOf(asFan(brief))).status).toBe(404);
  });

  test('an offer states its rule and its limits, and leaves the lists once it is all claimed', async () => {
    const offer = await add({
      rule: { ...POUND_OFF, items: these(night.drink) },
      totalLimit: 1,
      body: 'Go **on**',
    });
    expect(await asFan(offer)).toMatchObject({
      label: '£1 off',
      ruleText: '£1 off Lemonade.',
      summary: 'Go on',
      usesLeft: 1,
    });
    expect((await asFan(offer)).conditions).toContain('For the first order only.');
    await buy(t, fan, night, [night.drink]);
    t.clock.advance(1000);
    expect(await listed()).toEqual([[], []]);
    expect((await asFan(offer)).usesLeft).toBe(0);
  });

  test('a draft’s offers are only for the preview', async () => {
    const draft = await anotherEvent({ status: 'draft' });
    const offer = await add({ eventId: draft.id });
    expect((await refusalOf(listed(draft))).status).toBe(404);
    expect((await refusalOf(asFan(offer))).status).toBe(404);
    expect(await offerCards(t.arena, { venueId: night.venue.id, eventId: draft.id }, START)).toHaveLength(1);
  });
});

describe('the editor', () => {
  test('sees each offer’s paid uses and what they cost', async () => {
    const offer = await add({ rule: moneyOff({ kind: 'percent', percent: 10 }) });
    await buy(t, fan, night, [night.drink]);
    await buy(t, fan, night, [[night.hotDog, 3], night.beer]);
    await checkOut(t, fan, night, [night.drink]);
    const { data } = await editor.call(offerRecords.list, {
      query: { eventId: night.event.id, period: 'current' },
    });
    expect(data).toMatchObject([{ id: offer.id, used: 3, paidUses: 2, costPence: 70 + 90 }]);
    expect((await refusalOf(save(offer, { totalLimit: 2 }))).fields).toHaveProperty('totalLimit');
  });

  test('is told which field is wrong', async () => {
    const elsewhere = await makeNight(t);
    const covering = (...items) => ({ rule: { ...POUND_OFF, items: these(...items) } });
    const mistakes = [
      ['validUntil', { startsAt: ENDS }],
      ['eventId', { eventId: elsewhere.event.id }],
      ['venueId', { venueId: randomUUID() }],
      ['imageUrl', { imageUrl: `/media/${randomUUID()}` }],
      ['rule.percent', { rule: moneyOff({ kind: 'percent', percent: 101 }) }],
      ['rule.items.menuItemIds', covering()],
      ['rule.items.menuItemIds', covering(elsewhere.drink)],
      ['rule.items.menuItemIds', covering(night.beer)],
    ];
    for (const [field, fields] of mistakes)
      expect(Object.keys((await refusalOf(add(fields))).fields)).toEqual([field]);
    expect(await listed()).toEqual([[], []]);
  });

  test('cannot overwrite another’s save, and each change of price is recorded', async () => {
    const offer = await add();
    const renamed = await save(offer, { title: 'Renamed' });
    expect((await refusalOf(save(offer, { title: 'Late' }))).code).toBe('changed_meanwhile');
    await save(renamed, { rule: { ...POUND_OFF, amountPence: 250 } });
    const entries = await t.db
      .selectFrom('auditEntries')
      .select('summary')
      .where('subjectId', '=', offer.id)
      .execute();
    expect(entries.map(({ summary }) => summary)).toEqual([
      'Offer "A pound off": £1 off food and drink.',
      'Offer "Renamed": £2.50 off food and drink.',
    ]);
  });

  test('can delete a used offer, which stops it and leaves its orders as they were', async () => {
    const offer = await add();
    await buy(t, fan, night, [night.drink]);
    await editor.call(offerRecords.remove, { params: { id: offer.id } });
    expect(await listed()).toEqual([[], []]);
    expect(charged(await buy(t, fan, night, [night.drink]))).toBe(700);
    expect((await checkBooks(t.arena)).problems).toEqual([]);
  });

  test('can run only so many at once', async () => {
    for (let count = 0; count < OFFERS_AT_ONCE; count++) await add();
    expect((await refusalOf(add())).message).toContain(`already ${OFFERS_AT_ONCE}`);
    await add({ eventId: null });
  });

  test('copies and moves offers with their event', async () => {
    const offer = await add({ startsAt: '2027-01-09T12:00:00Z', totalLimit: 5 });
    await buy(t, fan, night, [night.drink]);
    const next = await anotherEvent();
    await copyOffers(t.arena, night.event.id, next.id, (at) => shiftInstant(at, 7 * DAY_MS));
    await shiftOffers(t.arena, night.event.id, (at) => shiftInstant(at, HOUR_MS));
    expect((await editor.call(offerRecords.list, { query: { eventId: next.id } })).data).toMatchObject([
      {
        startsAt: '2027-01-16T12:00:00.000Z',
        validUntil: '2027-01-16T23:00:00.000Z',
        rule: POUND_OFF,
        used: 0,
        totalLimit: 5,
      },
    ]);
    expect(await asEditor(offer)).toMatchObject({
      startsAt: '2027-01-09T13:00:00.000Z',
      validUntil: '2027-01-10T00:00:00.000Z',
      version: 2,
    });
  });
});
