import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import {
  allowMediaPreviews,
  DAY_MS,
  endSession,
  exclusiveRecords,
  EXCLUSIVES_PER_EVENT,
  getExclusive,
  HOUR_MS,
  MEDIA_LIMITS,
  offerRecords,
  shiftInstant,
  UPLOAD_PATH,
} from '@arena/shared';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { copyContent, exclusiveCards, shiftContent } from '../src/services/content';
import { storeMedia, sweepMedia } from '../src/services/media';
import { mediaFolder, scratchFolder } from '../src/services/media/files';
import { mediaUses } from '../src/services/media/uses';
import { topics } from '../src/services/watching';
import { refusalOf, START, useArena } from './support/harness';
import { makeNight } from './support/night';
import { CLIP, plainPicture, upload } from './support/uploads';

const t = useArena();
const DOORS = '2027-01-09T18:30:00Z';
let night;
let editor;

beforeEach(async () => {
  night = await makeNight(t);
  editor = await t.person('editor');
});

const add = (fields) =>
  editor.call(exclusiveRecords.create, {
    body: { eventId: night.event.id, kind: 'article', title: 'Backstage', body: 'Words', ...fields },
  });
const read = ({ id }) => t.guest.call(getExclusive, { params: { id } });
const get = (address, headers = {}) => fetch(t.url + address, { headers });
const statusOf = async (address, headers = {}) =>
  (await fetch(t.url + address, { method: 'HEAD', headers })).status;
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const filesOf = async (address) =>
  (await readdir(mediaFolder(t.arena))).filter((name) => name.startsWith(path.basename(address)));

async function published(file, kind = 'image') {
  const mediaUrl = await upload(editor, file);
  await add({ kind, mediaUrl });
  return mediaUrl;
}

async function changeEvent(changes) {
  await t.db.updateTable('events').set(changes).where('id', '=', night.event.id).execute();
  t.arena.changes.announce(topics.edited);
}

describe('uploads', () => {
  test('a photo is turned upright, made smaller, and loses its metadata', async () => {
    const photo = await plainPicture(3000, 1500)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Private Person' } })
      .jpeg()
      .toBuffer();
    expect(photo.includes('Private Person')).toBe(true);
    const response = await get(await published(photo));
    const served = await bytesOf(response);
    expect(response.headers.get('content-type')).toBe('image/webp');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(await sharp(served).metadata()).toMatchObject({ width: 1200, height: 2400 });
    expect((await sharp(served).metadata()).exif).toBeUndefined();
    expect(served.includes('Private Person')).toBe(false);
  });

  test('widths snap to a few files, and a picture is never enlarged', async () => {
    const address = await published();
    const widthAt = async (w) =>
      (await sharp(await bytesOf(await get(`${address}?w=${w}`))).metadata()).width;
    expect(await Promise.all([1, 161, 200, 320, 640, 641, 5000].map(widthAt))).toEqual([
      160, 320, 320, 320, 640, 800, 800,
    ]);
    expect(await filesOf(address)).toHaveLength(4);
    for (const w of ['0', '-1', 'wide', '1e9']) expect(await statusOf(`${address}?w=${w}`)).toBe(400);
  });

  test('a video is served whole or by range', async () => {
    const address = await published(CLIP, 'video');
    expect((await bytesOf(await get(`${address}?w=320`))).equals(CLIP)).toBe(true);
    const part = await get(address, { range: 'bytes=1000-1999' });
    expect(part.status).toBe(206);
    expect(part.headers.get('content-type')).toBe('video/mp4');
    expect(part.headers.get('content-range')).toBe(`bytes 1000-1999/${CLIP.length}`);
    expect((await bytesOf(part)).equals(CLIP.subarray(1000, 2000))).toBe(true);
    const beyond = await get(address, { range: 'bytes=99999999-' });
    expect([beyond.status, beyond.headers.get('cache-control')]).toEqual([416, 'no-store']);
  });

  test('a file is judged by its content, and a refused one leaves nothing behind', async () => {
    const png = await plainPicture().png().toBuffer();
    await upload(editor, png, 'text/plain');
    const before = await readdir(mediaFolder(t.arena), { recursive: true });
    const refused = [
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'), 'wrong_type'],
      [Buffer.from('<html>'.repeat(500_000)), 'wrong_type'],
      [Buffer.alloc(0), 'wrong_type'],
      [png.subarray(0, png.length / 2), 'damaged'],
      [CLIP.subarray(0, 20_000), 'damaged'],
      [await plainPicture(7100, 7100).png().toBuffer(), 'too_large'],
      [Buffer.concat([png, Buffer.alloc(MEDIA_LIMITS.bytes.image)]), 'too_large'],
    ];
    for (const [file, code] of refused)
      expect((await refusalOf(upload(editor, file, 'image/png'))).code).toBe(code);
    expect(await readdir(mediaFolder(t.arena), { recursive: true })).toEqual(before);
  });

  test('a file declared too large is refused before any of it is sent', async () => {
    const headers = {
      authorization: `Bearer ${editor.token}`,
      'content-type': 'video/mp4',
      'content-length': MEDIA_LIMITS.bytes.video + 1,
    };
    const sending = request(t.url + UPLOAD_PATH, { method: 'POST', headers });
    const response = await new Promise((resolve) => sending.on('response', resolve).flushHeaders());
    sending.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('an upload that is cut off leaves nothing behind', async () => {
    const headers = { authorization: `Bearer ${editor.token}`, 'content-type': 'video/mp4' };
    const sending = request(t.url + UPLOAD_PATH, { method: 'POST', headers }).on('error', () => {});
    sending.write(CLIP);
    const underWay = () => readdir(scratchFolder(t.arena));
    await expect.poll(underWay, { timeout: 20_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(underWay, { timeout: 20_000 }).toHaveLength(0);
  });

  test('a stream of unstated length is cut off at the limit', async () => {
    const png = await plainPicture().png().toBuffer();
    function* endless() {
      for (yield png; ;) yield Buffer.alloc(1024 * 1024);
    }
    await expect(storeMedia(t.arena, Readable.from(endless()))).rejects.toMatchObject({ code: 'too_large' });
  });

  test('only editors upload', async () => {
    expect((await refusalOf(upload(t.guest))).status).toBe(401);
    expect((await refusalOf(upload(await t.person('lane_staff')))).status).toBe(403);
  });

  test('what nothing has used for a week is swept away, with what a crash left', async () => {
    const [kept, dropped, inArticle, stray] = [
      await published(),
      await upload(editor),
      await upload(editor),
      await upload(editor),
    ];
    const item = await add({ kind: 'image', mediaUrl: dropped });
    await add({ body: `![a](${inArticle})`, unlocks: 'time', unlocksAt: '2028-01-01T00:00:00Z' });
    await get(`${dropped}?w=160`);
    const halfWritten = path.join(scratchFolder(t.arena), 'half');
    await writeFile(halfWritten, 'x');
    await utimes(halfWritten, new Date(START), new Date(START));
    const left = () =>
      Promise.all([kept, inArticle, dropped, stray].map(async (one) => (await filesOf(one)).length));
    const sweepAfter = async (days) => (t.clock.advance(days * DAY_MS), sweepMedia(t.arena));

    await sweepAfter(6);
    await editor.call(exclusiveRecords.remove, { params: { id: item.id } });
    expect(await left()).toEqual([1, 1, 2, 1]);
    await sweepAfter(2);
    expect(await left()).toEqual([1, 1, 2, 0]);
    await sweepAfter(6);
    expect(await left()).toEqual([1, 1, 0, 0]);
    expect(await readdir(scratchFolder(t.arena))).toEqual([]);
  });

  test('every column that can hold an upload is known to the sweep', async () => {
    const { rows } = await sql`
      select table_name, column_name from information_schema.columns join information_schema.tables using (table_schema, table_name)
      where table_schema = 'public' and table_type = 'BASE TABLE' and column_name like '%\\_url' and column_name <> 'ticket_url'
    `.execute(t.db);
    const uses = mediaUses.compile(t.db).sql.split('union all');
    const isKnown = ({ tableName, columnName }) =>
      uses.some((use) => use.includes(tableName) && use.includes(columnName));
    expect(rows.length).toBeGreaterThan(5);
    expect(rows.filter((row) => !isKnown(row))).toEqual([]);
  });
});

describe('a timed release', () => {
  test('keeps the words and every file from fans until its very moment', async () => {
    const [coverUrl, picture, mediaUrl] = [
      await upload(editor),
      await upload(editor),
      await upload(editor, CLIP),
    ];
    const item = await add({
      kind: 'video',
      unlocks: 'doors',
      teaser: 'Soon',
      coverUrl,
      mediaUrl,
      body: `Secret ![a](${picture})`,
    });
    const fan = { authorization: `Bearer ${(await t.person()).token}` };
    const reachable = () =>
      Promise.all([coverUrl, picture, `${picture}?w=160`, mediaUrl].map((one) => statusOf(one, fan)));

    t.clock.set(Date.parse(DOORS) - 1);
    const teaser = await read(item);
    expect(teaser).toMatchObject({
      teaser: 'Soon',
      coverUrl,
      releaseAt: '2027-01-09T18:30:00+00:00',
      content: null,
    });
    expect(JSON.stringify(teaser)).not.toMatch(new RegExp(`Secret|${picture}|${mediaUrl}`));
    expect(await reachable()).toEqual([200, 404, 404, 404]);

    t.clock.advance(1);
    expect((await read(item)).content).toEqual({ mediaUrl, body: `Secret ![a](${picture})` });
    expect(await reachable()).toEqual([200, 200, 200, 200]);
  });

  test('an image is its own cover only once it is out, and what is out comes first', async () => {
    const mediaUrl = await upload(editor);
    await add({ title: 'Last', unlocks: 'end' });
    await add({ title: 'Print', kind: 'image', mediaUrl, unlocks: 'doors' });
    await add({ title: 'Always' });
    const cardsAt = async (ms) =>
      (await exclusiveCards(t.arena, night.event.id, ms)).map((card) => [card.title, card.coverUrl]);
    expect(await cardsAt(START)).toEqual([
      ['Always', null],
      ['Print', null],
      ['Last', null],
    ]);
    expect(await cardsAt(Date.parse(DOORS))).toEqual([
      ['Print', mediaUrl],
      ['Always', null],
      ['Last', null],
    ]);
  });

  test('follows the doors, and a set time moves with a moved or copied event', async () => {
    const [atDoors, atTime] = [
      await add({ unlocks: 'doors' }),
      await add({ unlocks: 'time', unlocksAt: '2027-01-09T21:00:00Z' }),
    ];
    const other = await makeNight(t);
    await copyContent(t.arena, night.event.id, other.event.id, (at) => shiftInstant(at, DAY_MS));
    await shiftContent(t.arena, night.event.id, (at) => shiftInstant(at, HOUR_MS));
    await changeEvent({ doorsAt: '2027-01-09T19:00:00Z' });
    expect([(await read(atDoors)).releaseAt, (await read(atTime)).releaseAt]).toEqual([
      '2027-01-09T19:00:00+00:00',
      '2027-01-09T22:00:00+00:00',
    ]);
    expect((await exclusiveCards(t.arena, other.event.id, START)).map((card) => card.releaseAt)).toEqual([
      '2027-01-09T18:30:00+00:00',
      '2027-01-10T21:00:00+00:00',
    ]);
  });
});

describe('a draft', () => {
  test('hides its content, artwork and offer pictures until it is published', async () => {
    const [artworkUrl, coverUrl, imageUrl] = [
      await upload(editor),
      await upload(editor),
      await upload(editor),
    ];
    await changeEvent({ status: 'draft', artworkUrl });
    const item = await add({ coverUrl });
    await editor.call(offerRecords.create, {
      body: { venueId: night.venue.id, eventId: night.event.id, title: 'Deal', validUntil: DOORS, imageUrl },
    });
    const reachable = () => Promise.all([artworkUrl, coverUrl, imageUrl].map((one) => statusOf(one)));
    expect((await refusalOf(read(item))).status).toBe(404);
    expect(await reachable()).toEqual([404, 404, 404]);
    await changeEvent({ status: 'published' });
    expect((await read(item)).title).toBe('Backstage');
    expect(await reachable()).toEqual([200, 200, 200]);
  });

  test('can be previewed by an editor’s browser, uncached, until they sign out', async () => {
    const address = await upload(editor);
    const allowed = await fetch(t.url + allowMediaPreviews.path, {
      method: 'POST',
      headers: { authorization: `Bearer ${editor.token}` },
    });
    const [cookie, ...attributes] = allowed.headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['Path=/media', 'HttpOnly', 'SameSite=Strict']));
    const preview = await get(address, { cookie });
    expect([preview.status, preview.headers.get('cache-control')]).toEqual([200, 'no-store']);
    expect(await statusOf(exclusiveRecords.list.path, { cookie })).toBe(401);
    await editor.call(endSession);
    expect(await statusOf(address, { cookie })).toBe(404);
  });
});

describe('saving an item', () => {
  test('says which field is wrong', async () => {
    const [picture, video] = [await upload(editor), await upload(editor, CLIP)];
    const mistakes = [
      ['body', { body: '' }],
      ['body', { body: `![a](/media/${night.event.id})` }],
      ['mediaUrl', { kind: 'video' }],
      ['mediaUrl', { kind: 'video', mediaUrl: picture }],
      ['mediaUrl', { kind: 'image', mediaUrl: 'javascript:alert(1)' }],
      ['mediaUrl', { kind: 'image', mediaUrl: `/media/${'-'.repeat(36)}` }],
      ['coverUrl', { coverUrl: video }],
      ['unlocksAt', { unlocks: 'time' }],
      ['eventId', { eventId: night.venue.id }],
    ];
    for (const [field, fields] of mistakes)
      expect(Object.keys((await refusalOf(add(fields))).fields)).toEqual([field]);
    expect(await exclusiveCards(t.arena, night.event.id, START)).toEqual([]);
  });

  test('an address elsewhere is passed on as it is', async () => {
    const mediaUrl = 'https://video.example.test/clip.mp4';
    expect((await read(await add({ kind: 'video', mediaUrl }))).content.mediaUrl).toBe(mediaUrl);
  });

  test('an event holds only as many as Home can carry', async () => {
    const tries = await Promise.allSettled(Array.from({ length: EXCLUSIVES_PER_EVENT + 2 }, () => add({})));
    const added = tries.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
    expect(added).toHaveLength(EXCLUSIVES_PER_EVENT);
    await editor.call(exclusiveRecords.update, {
      params: { id: added[0].id },
      body: { ...added[0], title: 'Changed' },
    });
    expect((await read(added[0])).title).toBe('Changed');
  });
});
