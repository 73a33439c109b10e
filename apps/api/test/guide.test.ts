import { randomUUID } from 'node:crypto';
import {
  ARTICLE_LIMITS,
  articleRecords,
  DAY_MS,
  getArticle,
  getHome,
  getVenueMap,
  HOUR_MS,
  listDiscover,
  listNews,
  mapPointRecords,
  pinCategorySchema,
  toInstant,
  venueRecords,
} from '@arena/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { sweepMedia } from '../src/services/media';
import { refusalOf, START, useArena } from './support/harness';
import { makeNight } from './support/night';
import { upload } from './support/uploads';

const t = useArena();
let night, editor, params;

beforeEach(async () => {
  night = await makeNight(t);
  editor = await t.person('editor');
  params = { venueId: night.venue.id };
});

const write = (title, fields = {}) =>
  editor.call(articleRecords.create, {
    body: { ...params, section: 'news', title, body: 'Words.', ...fields },
  });
const titles = (articles) => articles.map(({ title }) => title);
const news = (page = 1) => t.guest.call(listNews, { params, query: { page } });
const newsOnHome = async () => (await t.guest.call(getHome, { params: { eventId: night.event.id } })).news;
const statusOf = async (address) => (await fetch(t.url + address, { method: 'HEAD' })).status;

describe('articles', () => {
  test('Discover gives a venue’s own information whole, in order of title', async () => {
    const body = 'One **small** bag.\n\n## Leave at home';
    await write('Parking', { section: 'discover' });
    await write('bag policy', { section: 'discover', body });
    await write('A story');
    await write('Elsewhere', { section: 'discover', venueId: (await makeNight(t)).venue.id });
    expect(await t.guest.call(listDiscover, { params })).toMatchObject([
      { title: 'bag policy', body, opening: 'One small bag.' },
      { title: 'Parking' },
    ]);
  });

  test('news is paged, latest first, and Home has the latest three', async () => {
    for (let age = 0; age <= ARTICLE_LIMITS.newsPerPage; age++)
      await write(`Story ${age}`, { publishedAt: toInstant(START - age * DAY_MS) });
    await write('Parking', { section: 'discover' });
    const [first, second] = [await news(1), await news(2)];
    expect([first.items.length, first.hasOlder, first.items[0].title]).toEqual([20, true, 'Story 0']);
    expect(second).toMatchObject({ items: [{ title: 'Story 20' }], hasOlder: false });
    expect(titles(await newsOnHome())).toEqual(['Story 0', 'Story 1', 'Story 2']);
  });

  test('one dated in the future cannot be fetched until then, and nor can its picture', async () => {
    const picture = await upload(editor);
    const later = { publishedAt: toInstant(START + HOUR_MS), body: `![The new lane](${picture})` };
    const { id, scheduled } = await write('Signing', later);
    await write('New rules', { ...later, section: 'discover' });
    const read = () => t.guest.call(getArticle, { params: { id } });
    const listed = async () =>
      titles([
        ...(await news()).items,
        ...(await newsOnHome()),
        ...(await t.guest.call(listDiscover, { params })),
      ]);

    t.clock.advance(HOUR_MS - 1);
    expect(scheduled).toBe(true);
    expect(await listed()).toEqual([]);
    expect((await refusalOf(read())).status).toBe(404);
    expect(await statusOf(picture)).toBe(404);

    t.clock.advance(5000);
    expect(await listed()).toEqual(['Signing', 'Signing', 'New rules']);
    expect(await read()).toMatchObject({ body: later.body, publishedAt: '2027-01-09T18:00:00+00:00' });
    t.clock.advance(30 * DAY_MS);
    await sweepMedia(t.arena);
    expect(await statusOf(picture)).toBe(200);
  });

  test('a deleted one goes at once', async () => {
    const { id } = await write('Mistake');
    await t.guest.call(getArticle, { params: { id } });
    await editor.call(articleRecords.remove, { params: { id } });
    expect((await refusalOf(t.guest.call(getArticle, { params: { id } }))).status).toBe(404);
  });

  test('a save says which field is wrong', async () => {
    const wrong = async (fields) => Object.keys((await refusalOf(write('Title', fields))).fields);
    expect(await wrong({ venueId: randomUUID() })).toEqual(['venueId']);
    expect(await wrong({ body: `![](/media/${randomUUID()})` })).toEqual(['body']);
    for (let n = 0; n < ARTICLE_LIMITS.discoverPerVenue; n++)
      await write(`Tip ${n}`, { section: 'discover' });
    expect(await wrong({ section: 'discover' })).toEqual(['section']);
  });
});

describe('the map', () => {
  const pin = (fields) =>
    editor.call(mapPointRecords.create, {
      body: { ...params, category: 'bar', name: 'Bar', x: 0.25, y: 1, level: 0, ...fields },
    });

  test('has a venue’s own plan and its pins of every category, by level', async () => {
    const floorPlanUrl = await upload(editor);
    await editor.call(venueRecords.update, {
      params: { id: night.venue.id },
      body: { ...night.venue, floorPlanUrl },
    });
    for (const [index, category] of pinCategorySchema.options.entries())
      await pin({ category, level: 5 - index });
    await pin({ venueId: (await makeNight(t)).venue.id });

    const { venue, points } = await t.guest.call(getVenueMap, { params });
    expect(venue).toMatchObject({ floorPlanUrl, lat: 53, lng: -1.5 });
    expect(points.map(({ category }) => category)).toEqual(pinCategorySchema.options.toReversed());
    expect(points[0]).toMatchObject({ x: 0.25, y: 1, level: -1 });
    expect(await statusOf(floorPlanUrl)).toBe(200);
  });

  test('refuses a pin that is off the plan', async () => {
    expect((await refusalOf(pin({ x: 1.01 }))).fields).toHaveProperty('x');
  });
});

test('a deleted venue takes its map and articles with it', async () => {
  const { id } = await write('Last night');
  t.clock.advance(DAY_MS);
  await editor.call(venueRecords.remove, { params: { id: night.venue.id } });
  const calls = [
    () => news(),
    () => t.guest.call(listDiscover, { params }),
    () => t.guest.call(getVenueMap, { params }),
    () => t.guest.call(getArticle, { params: { id } }),
  ];
  for (const call of calls) expect((await refusalOf(call())).status).toBe(404);
});
