import {
  articleRecords,
  competitionRecords,
  copyEvent,
  eventRecords,
  exclusiveRecords,
  getEvent,
  getEventChecklist,
  getHome,
  getLightshow,
  getMenu,
  HOME_BYTES,
  listEvents,
  moveEvent,
  offerRecords,
  pollRecords,
  previewHome,
  quizRecords,
  saveLightCues,
  setEventState,
  showClock,
  startLightshow,
} from '@arena/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusalOf, useArena, type Person } from './support/harness';
import { makeNight, type Night } from './support/night';
import { buy, reread } from './support/ordering';
import { CREDIT, makeQuiz } from './support/quizzing';

const t = useArena();
let night: Night;
let editor: Person;
beforeEach(async () => {
  night = await makeNight(t);
  editor = await t.person('editor');
});

const onEvent = (id = night.event.id) => ({ params: { id } });
const asFan = (eventId = night.event.id) => ({ params: { eventId } });
const homeOf = (eventId = night.event.id) => t.guest.call(getHome, asFan(eventId));
const setStatus = (id, status) => editor.call(setEventState, { ...onEvent(id), body: { status } });
const listedTitles = async () =>
  (await t.guest.call(listEvents, { params: { venueId: night.venue.id } })).map((event) => event.title);

const addEvent = (changes = {}) =>
  editor.call(eventRecords.create, {
    body: {
      venueId: night.venue.id,
      title: 'Home game',
      type: 'hockey',
      doorsAt: '2027-01-16T15:00:00Z',
      startsAt: '2027-01-16T16:00:00Z',
      endsAt: '2027-01-16T19:00:00Z',
      ...changes,
    },
  });
const addOffer = (changes = {}) =>
  editor.call(offerRecords.create, {
    body: {
      venueId: night.venue.id,
      eventId: night.event.id,
      title: 'Offer',
      validUntil: '2027-01-09T22:00:00Z',
      ...changes,
    },
  });
const addArticle = (changes = {}) =>
  editor.call(exclusiveRecords.create, {
    body: { eventId: night.event.id, kind: 'article', title: 'Set list', body: 'Secret', ...changes },
  });

const addPoll = () =>
  editor.call(pollRecords.create, {
    body: {
      eventId: night.event.id,
      question: 'Encore?',
      options: ['Yes', 'No'],
      closesAt: '2027-01-09T21:00:00Z',
    },
  });
const addCues = () =>
  editor.call(saveLightCues, {
    ...asFan(),
    body: { version: 0, repeats: false, cues: [{ colour: '#FF0000', effect: 'solid', durationMs: 1000 }] },
  });

describe('drafts and listings', () => {
  test('fans find a draft nowhere until it is published', async () => {
    const { id } = await addEvent();
    expect(await listedTitles()).toEqual(['Test Concert']);
    for (const path of [`/api/events/${id}`, `/api/events/${id}/home`, `/e/${id}`, `/e/${id}/poster`])
      expect((await fetch(t.url + path)).status, path).toBe(404);
    expect((await homeOf()).nextEvent).toBeNull();

    await setStatus(id, 'published');
    expect(await listedTitles()).toEqual(['Test Concert', 'Home game']);
    expect((await homeOf()).nextEvent?.id).toBe(id);
  });

  test("tonight's event is listed until it ends", async () => {
    t.clock.set('2027-01-09T22:59:00Z');
    expect(await listedTitles()).toEqual(['Test Concert']);
    t.clock.set('2027-01-09T23:00:00Z');
    expect(await listedTitles()).toEqual([]);
  });

  test.each([
    ['doorsAt', { doorsAt: '2027-01-16T16:01:00Z' }],
    ['endsAt', { endsAt: '2027-01-16T16:00:00Z' }],
    ['endsAt', { endsAt: '2027-02-16T19:00:00Z' }],
    ['isHomeGame', { type: 'concert', isHomeGame: true }],
    ['ticketUrl', { ticketUrl: 'javascript:alert(1)' }],
    ['venueId', { venueId: crypto.randomUUID() }],
  ])('a bad %s is refused beside its field', async (field, changes) => {
    expect(Object.keys((await refusalOf(addEvent(changes))).fields)).toEqual([field]);
  });

  test('an event with orders can be neither hidden nor deleted', async () => {
    await buy(t, await t.person(), night, [night.drink]);
    expect((await refusalOf(setStatus(night.event.id, 'draft'))).code).toBe('event_has_orders');
    expect((await refusalOf(editor.call(eventRecords.remove, onEvent()))).code).toBe('event_live');
  });

  test('the checklist names what is missing, and forgets what has been put right', async () => {
    const missing = async () =>
      (await editor.call(getEventChecklist, onEvent())).map((item) => [item.missing, item.essential]);
    await t.db.deleteFrom('slots').where('outletId', '=', night.stall.id).execute();
    expect(await missing()).toEqual([
      ['No collection slots at Merch Stall', true],
      ['Allergens not stated for some items at Main Bar', false],
      ['No artwork', false],
      ['No description', false],
      ['No ticket link', false],
      ['No offer for the night', false],
      ['No exclusive content', false],
    ]);
    await addOffer();
    await addArticle();
    expect((await missing()).at(-1)).toEqual(['No ticket link', false]);
  });

  test("the link and the poster show an editor's text as text", async () => {
    const { id } = await addEvent({ title: '<script>alert(1)</script> & "friends"' });
    await setStatus(id, 'published');
    const [link, poster] = await Promise.all(
      ['', '/poster'].map(async (below) => (await fetch(`${t.url}/e/${id}${below}`)).text()),
    );
    expect(link).toContain(`href="arena://e/${id}"`);
    expect(link).toContain(`href="/app/e/${id}"`);
    expect(poster).toContain('<svg');
    for (const page of [link, poster]) expect(page).toContain('&lt;script&gt;alert(1)');
    expect(link + poster).not.toContain('<script>alert');
  });
});

describe('Home', () => {
  test("has the event's own offers and content, and no others", async () => {
    const other = await addEvent();
    await addOffer({ title: 'Ours' });
    await addOffer({ title: 'Venue-wide', eventId: null });
    await addOffer({ title: 'Theirs', eventId: other.id });
    await addArticle({ title: 'Our set list' });
    await addArticle({ title: 'Their team sheet', eventId: other.id });
    const { offers, exclusives } = await homeOf();
    expect([...offers, ...exclusives].map((card) => card.title)).toEqual(['Ours', 'Our set list']);
  });

  test('has the latest three news items, and says whether there is a vote or a lightshow', async () => {
    expect(await homeOf()).toMatchObject({ news: [], hasPoll: false, hasLightshow: false });
    for (const day of ['05', '08', '06', '07', '10'])
      await editor.call(articleRecords.create, {
        body: {
          venueId: night.venue.id,
          section: 'news',
          title: day,
          body: 'News',
          publishedAt: `2027-01-${day}T09:00:00Z`,
        },
      });
    await addPoll();
    await addCues();
    t.clock.advance(5000);
    const { news, ...home } = await homeOf();
    expect(news.map(({ title }) => title)).toEqual(['08', '07', '06']);
    expect(home).toMatchObject({ hasPoll: true, hasLightshow: true });
    t.clock.set(night.event.endsAt);
    expect(await homeOf()).toMatchObject({ hasPoll: true, hasLightshow: false });
  });

  test("a draft's preview has its quiz's banner", async () => {
    const { eventId, id } = await makeQuiz(t, CREDIT, { event: { status: 'draft' } });
    const { banners } = await editor.call(previewHome, {
      ...onEvent(eventId),
      query: { at: '2027-01-09T17:00:00Z' },
    });
    expect(banners).toMatchObject([{ kind: 'quiz', id }]);
  });

  test('offers only the times that can still be ordered for', async () => {
    const closings = async () => (await homeOf()).orderBy.map((time) => showClock(time.closesAt));
    expect(await closings()).toEqual(['18:45', '20:45']);
    t.clock.set('2027-01-09T18:45:00Z');
    expect(await closings()).toEqual(['20:45']);

    await t.db.updateTable('slots').set({ taken: 100 }).where('id', '=', night.bar.late.id).execute();
    await night.insert('eventOutlets', { eventId: night.event.id, outletId: night.stall.id, paused: true });
    t.clock.advance(5000);
    expect(await closings()).toEqual([]);
  });

  test("an editor previews a draft's Home at a chosen time", async () => {
    const { id } = await addEvent();
    await addOffer({ eventId: id, startsAt: '2027-01-16T15:00:00Z', validUntil: '2027-01-16T17:00:00Z' });
    const offersAt = async (at) => (await editor.call(previewHome, { ...onEvent(id), query: { at } })).offers;
    expect(await offersAt('2027-01-16T14:59:00Z')).toHaveLength(0);
    expect(await offersAt('2027-01-16T15:00:00Z')).toHaveLength(1);
    expect(await offersAt('2027-01-16T17:00:00Z')).toHaveLength(0);
  });

  test.each([
    ['letters', 'W', 24],
    ['three-byte characters', '語', 20],
    ['characters that JSON escapes', '\u0001', 8],
  ])('stays within 15 KB with every field full of %s', async (_, character, cardsKept) => {
    const [title, words] = [character.repeat(120), character.repeat(140)];
    const address = `https://example.test/${'語'.repeat(1970)}`;
    const { id } = await addEvent({ title, artworkUrl: address, description: character.repeat(4000) });
    await setStatus(id, 'published');
    for (let count = 0; count < 12; count++) {
      await addOffer({ eventId: id, title, body: words, imageUrl: address });
      await addArticle({ eventId: id, title, teaser: words, coverUrl: address });
    }
    const body = await (await fetch(`${t.url}/api/events/${id}/home`)).text();
    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(HOME_BYTES);
    const { event, offers, exclusives } = JSON.parse(body);
    expect(event.title).toBe(title);
    expect(offers.length + exclusives.length).toBeGreaterThanOrEqual(cardsKept);
  });
});

describe('copying and moving', () => {
  const CLOCK_CHANGE_DAY = '2027-03-28T19:30:00+01:00';
  const SUMMER = '2027-04-03T19:30:00+01:00';
  beforeEach(async () => {
    await addOffer();
    await addArticle({ unlocks: 'time', unlocksAt: '2027-01-09T20:15:00Z' });
  });

  async function expectSameClockTimesInSummer(eventId: string) {
    const { event, orderBy, offers, exclusives } = await homeOf(eventId);
    expect([
      event.doorsAt,
      orderBy.map((time) => time.startsAt),
      exclusives[0]!.releaseAt,
      offers[0]!.validUntil,
      event.endsAt,
    ]).toEqual([
      '2027-04-03T18:30:00+01:00',
      ['2027-04-03T19:00:00+01:00', '2027-04-03T21:00:00+01:00'],
      '2027-04-03T20:15:00+01:00',
      '2027-04-03T22:00:00+01:00',
      '2027-04-03T23:00:00+01:00',
    ]);
  }

  test('a copy is a draft with the same set-up at the same clock times, and none of the sales', async () => {
    await night.setStock(night.drink, 5);
    await buy(t, await t.person(), night, [[night.drink, 2]]);
    const eventId = night.event.id;
    await night.insert('eventOutlets', { eventId, outletId: night.stall.id, listed: false });
    await night.insert('eventItems', { eventId, menuItemId: night.beer.id, listed: false });
    await night.insert('eventItems', { eventId, menuItemId: night.hotDog.id, soldOut: true });

    const copy = await editor.call(copyEvent, { ...onEvent(), body: { title: 'Again', startsAt: SUMMER } });
    expect(copy).toMatchObject({ title: 'Again', status: 'draft', movedFrom: null });
    await setStatus(copy.id, 'published');
    await expectSameClockTimesInSummer(copy.id);
    const { outlets, items } = await t.guest.call(getMenu, asFan(copy.id));
    expect(outlets.map((outlet) => [outlet.name, outlet.slots.length])).toEqual([['Main Bar', 2]]);
    expect(items.map((item) => [item.name, item.available, item.stockLeft]).sort()).toEqual([
      ['Hot dog', true, null],
      ['Lemonade', true, 5],
    ]);
    expect((await homeOf()).offers[0]!.validUntil).toBe('2027-01-09T22:00:00+00:00');
  });

  const inTheForm = async () =>
    editor.call(eventRecords.update, {
      ...onEvent(),
      body: {
        ...(await editor.call(eventRecords.read, onEvent())),
        doorsAt: '2027-04-03T18:30:00+01:00',
        startsAt: SUMMER,
        endsAt: '2027-04-03T23:00:00+01:00',
      },
    });
  const withMove = (startsAt = SUMMER) =>
    editor.call(moveEvent, { ...onEvent(), body: { startsAt, version: 1 } });

  test.each([
    ['Move', withMove],
    ['changing the start in the form', inTheForm],
  ])('%s carries slots, orders, offers and content along', async (_, move) => {
    const fan = await t.person();
    const checkout = await buy(t, fan, night, [night.drink]);
    await move();
    await expectSameClockTimesInSummer(night.event.id);
    expect((await t.guest.call(getEvent, asFan())).movedFrom).toBe('2027-01-09T19:30:00+00:00');
    const [order] = (await reread(fan, checkout)).orders;
    expect(order).toMatchObject({ state: 'paid', collectionCode: checkout.orders[0]!.collectionCode });
    expect(JSON.stringify(order)).toContain('2027-04-03T21:00:00+01:00');
  });

  test.each([
    [
      'a copy',
      async () =>
        (await editor.call(copyEvent, { ...onEvent(), body: { title: 'Again', startsAt: CLOCK_CHANGE_DAY } }))
          .id,
    ],
    ['a move', async () => (await withMove(CLOCK_CHANGE_DAY)).id],
  ])('in %s, what opens days earlier keeps its time of day across a clock change', async (_, change) => {
    await addOffer({ title: 'Early', startsAt: '2027-01-04T09:00:00Z' });
    await addArticle({ title: 'Early', unlocks: 'time', unlocksAt: '2027-01-04T09:00:00Z' });
    const query = { eventId: await change(), q: 'Early' };
    expect((await editor.call(offerRecords.list, { query })).data).toMatchObject([
      { startsAt: '2027-03-23T09:00:00.000Z', validUntil: '2027-03-28T21:00:00.000Z' },
    ]);
    expect((await editor.call(exclusiveRecords.list, { query })).data).toMatchObject([
      { unlocksAt: '2027-03-23T09:00:00.000Z' },
    ]);
  });

  test('a move carries quizzes, competitions, votes and the lightshow along', async () => {
    const contest = {
      ...CREDIT,
      eventId: night.event.id,
      title: 'Win',
      opensAt: '2027-01-09T18:00:00Z',
      closesAt: '2027-01-09T20:00:00Z',
    };
    await editor.call(quizRecords.create, { body: { ...contest, secondsPerQuestion: 10 } });
    await editor.call(competitionRecords.create, {
      body: { ...contest, kind: 'question', question: 'Who?', options: ['Us', 'Them'], rightAnswer: 'Us' },
    });
    await addPoll();
    await addCues();
    await editor.call(startLightshow, { ...asFan(), body: { at: '2027-01-09T19:25:00Z' } });

    await withMove();
    const listed = async ({ list }) => (await editor.call(list, { query: { eventId: night.event.id } })).data;
    const times = [{ opensAt: '2027-04-03T17:00:00.000Z', closesAt: '2027-04-03T19:00:00.000Z' }];
    expect(await listed(quizRecords)).toMatchObject(times);
    expect(await listed(competitionRecords)).toMatchObject(times);
    expect(await listed(pollRecords)).toMatchObject([{ closesAt: '2027-04-03T20:00:00.000Z' }]);
    expect((await t.guest.call(getLightshow, asFan())).startsAt).toBe('2027-04-03T18:25:00.000Z');
  });

  test('of two editors moving it at once, one is told, and it moves once', async () => {
    const outcomes = await Promise.allSettled([withMove(), withMove()]);
    expect(outcomes.map((outcome) => outcome.reason?.code ?? 'moved').sort()).toEqual([
      'changed_meanwhile',
      'moved',
    ]);
    await expectSameClockTimesInSummer(night.event.id);
  });

  test.each(['2026-01-09T19:30:00Z', '2999-12-31T23:59:00Z'])(
    'a move to %s is refused, and moves nothing',
    async (startsAt) => {
      expect((await refusalOf(withMove(startsAt))).fields).toHaveProperty('startsAt');
      expect((await homeOf()).orderBy[0]!.startsAt).toBe('2027-01-09T19:00:00+00:00');
    },
  );
});
