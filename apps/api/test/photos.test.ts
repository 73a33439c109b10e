import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import {
  allowMediaPreviews,
  blockPoster,
  countPhotoPiles,
  DAY_MS,
  deletePhoto,
  getWall,
  getWallForMe,
  liftPhotoBlock,
  listAuditEntries,
  listOwnPhotos,
  listPhotoBlocks,
  listPhotoPile,
  moderatePhotos,
  PHOTO_LIMITS,
  postPhoto,
  reportPhoto,
  smallCopyOf,
  toInstant,
} from '@arena/shared';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { mediaFolder, scratchFolder } from '../src/services/media/files';
import { removePhotosOf, sweepPhotos } from '../src/services/photos';
import { serverUrl } from './support/databases';
import { refusalOf, START, useArena } from './support/harness';
import { makeNight } from './support/night';
import { CLIP, plainPicture, upload } from './support/uploads';

const t = useArena();
const JPEG = await plainPicture(300, 400).jpeg().toBuffer();
let eventId, fan, other, editor;

beforeEach(async () => {
  eventId = (await makeNight(t)).event.id;
  [fan, other, editor] = [await t.person(), await t.person(), await t.person('editor')];
});

const posting = (changes = {}) => ({
  eventId,
  key: randomUUID(),
  frameId: 'ticket',
  terms: 'accepted',
  ...changes,
});
const post = (person = fan, data = JPEG, changes = {}) =>
  person.send({
    method: 'POST',
    url: postPhoto.path,
    params: posting(changes),
    data,
    headers: { 'content-type': 'image/jpeg' },
  });
const decide = (photos, from, to) =>
  editor.call(moderatePhotos, { body: { ids: photos.map(({ id }) => id), from, to } });
async function postApproved(person = fan) {
  const photo = await post(person);
  t.clock.advance(1000);
  await decide([photo], 'pending', 'approved');
  return photo;
}

const idsOf = ({ photos }) => photos.map(({ id }) => id);
const wallFor = async (person) =>
  idsOf(await (person ?? t.guest).call(person ? getWallForMe : getWall, { params: { eventId }, query: {} }));
const pile = (name, query = {}) => editor.call(listPhotoPile, { params: { eventId, pile: name }, query });
const ownPhotos = (person = fan) => person.call(listOwnPhotos, { query: {} });
const fetchAs = (person, address, headers = {}) =>
  fetch(t.url + address, {
    headers: { ...headers, ...(person && { authorization: `Bearer ${person.token}` }) },
  });
const bytesAs = async (person, address) => Buffer.from(await (await fetchAs(person, address)).arrayBuffer());
const allFiles = async () =>
  (await readdir(mediaFolder(t.arena), { recursive: true })).filter((name) => name.includes('/')).sort();
const filesOf = async ({ id }) => (await allFiles()).filter((name) => name.includes(id));

/** Which of these can fetch both sizes. The rest must be told that there is no such photo. */
async function whoCanFetch({ imageUrl }) {
  const people = { guest: null, other, lane: await t.person('lane_staff'), owner: fan, editor };
  const allowed = [];
  for (const [name, person] of Object.entries(people)) {
    const statuses = [];
    for (const address of [imageUrl, smallCopyOf(imageUrl)])
      statuses.push((await fetchAs(person, address)).status);
    if (statuses[0] === 200) allowed.push(name);
    expect(statuses).toEqual(statuses[0] === 200 ? [200, 200] : [404, 404]);
  }
  return allowed;
}

describe('posting', () => {
  test('a portrait stored sideways is served upright, at most 1600 px, and without its location', async () => {
    // The stored picture's left edge is the top of the portrait.
    const sky = await plainPicture(600, 1800).linear([0, 0, 0], [0, 0, 255]).png().toBuffer();
    const sideways = await plainPicture(2400, 1800)
      .composite([{ input: sky, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 22/1 0/1', GPSMapDatum: 'Home Street' },
      })
      .jpeg()
      .toBuffer();
    const tagged = Buffer.concat([sideways, Buffer.from('Home Street, after the picture')]);
    expect((await sharp(tagged).metadata()).exif.includes('Home Street')).toBe(true);

    const photo = await post(fan, tagged);
    expect(photo).toMatchObject({
      state: 'pending',
      frameId: 'ticket',
      width: 1200,
      height: 1600,
      own: true,
    });
    for (const [address, shape] of [
      [photo.imageUrl, { format: 'jpeg', width: 1200, height: 1600 }],
      [smallCopyOf(photo.imageUrl), { format: 'webp', width: 480, height: 640 }],
    ]) {
      const served = await bytesAs(fan, address);
      const { exif, xmp, iptc, orientation, ...facts } = await sharp(served).metadata();
      expect(facts).toMatchObject(shape);
      expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
      expect(served.includes('Home Street')).toBe(false);
      const topRight = { left: shape.width - 1, top: 0, width: 1, height: 1 };
      expect((await sharp(served).extract(topRight).raw().toBuffer())[2]).toBeGreaterThan(240);
    }
  });

  test('only a real JPEG of up to 10 MB is taken, with its terms, and a refusal leaves nothing', async () => {
    const padded = (bytes) => Buffer.concat([JPEG, Buffer.alloc(bytes - JPEG.length)]);
    expect(await post(fan, padded(PHOTO_LIMITS.bytes))).toMatchObject({ width: 300, height: 400 });
    const before = await allFiles();
    const eventIn = async (status) => ({ eventId: (await makeNight(t, { event: { status } })).event.id });
    const refused = [
      ['too_large', padded(PHOTO_LIMITS.bytes + 1)],
      ['too_large', await plainPicture(7100, 7100).jpeg().toBuffer()],
      ['wrong_type', await plainPicture().png().toBuffer()],
      ['wrong_type', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
      ['wrong_type', Buffer.alloc(0)],
      ['damaged', JPEG.subarray(0, JPEG.length / 2)],
      ['damaged', Buffer.concat([JPEG.subarray(0, 4), Buffer.from('only words')])],
      ['invalid', JPEG, { terms: undefined }],
      ['invalid', JPEG, { frameId: 'gilt' }],
      ['not_found', JPEG, { eventId: randomUUID() }],
      ['not_found', JPEG, await eventIn('draft')],
      ['event_cancelled', JPEG, await eventIn('cancelled')],
    ];
    for (const [code, file, changes] of refused)
      expect((await refusalOf(post(fan, file, changes))).code).toBe(code);
    expect(await allFiles()).toEqual(before);
    expect((await ownPhotos()).photos).toHaveLength(1);
  });

  test('a repeat makes one photo, and cannot swap the picture after approval', async () => {
    const key = randomUUID();
    const [first, second] = await Promise.all([post(fan, JPEG, { key }), post(fan, JPEG, { key })]);
    expect(second.id).toBe(first.id);
    await decide([first], 'pending', 'approved');
    const [files, approved] = [await allFiles(), await bytesAs(null, first.imageUrl)];

    const swapped = await post(fan, await plainPicture(50, 50).jpeg().toBuffer(), { key });
    expect(swapped).toMatchObject({ id: first.id, state: 'approved', width: 300 });
    expect((await bytesAs(null, first.imageUrl)).equals(approved)).toBe(true);
    expect(await allFiles()).toEqual(files);
    expect(idsOf(await ownPhotos())).toEqual([first.id]);
    expect((await post(other, JPEG, { key })).id).not.toBe(first.id);
  });

  test('an upload that is cut off leaves nothing, and its key still works', async () => {
    const query = posting();
    const headers = { authorization: `Bearer ${fan.token}`, 'content-type': 'image/jpeg' };
    const address = `${t.url}${postPhoto.path}?${new URLSearchParams(query)}`;
    const sending = request(address, { method: 'POST', headers }).on('error', () => {});
    sending.write(JPEG);
    const underWay = () => readdir(scratchFolder(t.arena));
    await expect.poll(underWay, { timeout: 20_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(underWay, { timeout: 20_000 }).toHaveLength(0);
    expect((await ownPhotos()).photos).toEqual([]);
    expect((await post(fan, JPEG, query)).state).toBe('pending');
  });

  test('a person has ten photos for each event', async () => {
    for (let count = 0; count < PHOTO_LIMITS.perEvent; count++) await post();
    expect((await refusalOf(post())).code).toBe('too_many_photos');
    await post(fan, JPEG, { eventId: (await makeNight(t)).event.id });
    await post(other);
  });

  test.runIf(serverUrl)('two uploads at once cannot both take the last place', async () => {
    for (let count = 1; count < PHOTO_LIMITS.perEvent; count++) await post();
    const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let rush;
    // Holding the event stops each upload just short of its insert.
    await t.db.transaction().execute(async (tx) => {
      await tx.selectFrom('events').where('id', '=', eventId).select('id').forUpdate().execute();
      rush = Promise.allSettled([post(), post()]);
      await expect.poll(async () => (await blocked.execute(t.db)).rows, { timeout: 20_000 }).toHaveLength(2);
    });
    expect((await rush).map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('who sees a photo', () => {
  test('only its owner and editors until it is approved, and only editors once it is rejected', async () => {
    const photo = await post();
    expect(await whoCanFetch(photo)).toEqual(['owner', 'editor']);
    expect((await fetchAs(fan, photo.imageUrl)).headers.get('cache-control')).toBe('no-store');
    expect([await wallFor(null), await wallFor(other), await wallFor(fan)]).toEqual([[], [], []]);

    await decide([photo], 'pending', 'approved');
    expect(await whoCanFetch(photo)).toEqual(['guest', 'other', 'lane', 'owner', 'editor']);
    expect([await wallFor(null), await wallFor(other)]).toEqual([[photo.id], [photo.id]]);
    const { headers } = await fetchAs(null, photo.imageUrl);
    expect(headers.get('cache-control')).toBe('no-cache');
    const cached = { 'if-none-match': headers.get('etag'), 'cache-control': 'max-age=0' };
    expect((await fetchAs(null, photo.imageUrl, cached)).status).toBe(304);

    await decide([photo], 'approved', 'rejected');
    expect(await whoCanFetch(photo)).toEqual(['editor']);
    expect((await fetchAs(null, photo.imageUrl, cached)).status).toBe(404);
    expect([await wallFor(null), await wallFor(other)]).toEqual([[], []]);
    expect((await ownPhotos()).photos).toMatchObject([{ state: 'rejected' }]);
  });

  test("the console's cookie shows a waiting photo, and the wall never says who posted", async () => {
    const photo = await post();
    const allowed = await fetch(t.url + allowMediaPreviews.path, {
      method: 'POST',
      headers: { authorization: `Bearer ${editor.token}` },
    });
    const cookie = allowed.headers.get('set-cookie').split(';')[0];
    expect((await fetchAs(null, photo.imageUrl, { cookie })).status).toBe(200);
    await decide([photo], 'pending', 'approved');
    const wall = JSON.stringify(await other.call(getWallForMe, { params: { eventId }, query: {} }));
    expect([wall.includes(photo.id), wall.includes(fan.id), wall.includes('Sam')]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('pages miss and repeat nothing, though photos share a moment and come and go', async () => {
    const rows = Array.from({ length: 60 }, (_, index) => ({
      ...{
        id: randomUUID(),
        eventId,
        userId: fan.id,
        uploadKey: randomUUID(),
        frameId: 'rink',
        state: 'approved',
      },
      ...{ width: 3, height: 4, createdAt: toInstant(START), stateAt: toInstant(START - (index % 3)) },
    }));
    await t.db.insertInto('photos').values(rows).execute();
    const seen = [];
    for (let query = {}; query;) {
      const page = await t.guest.call(getWall, { params: { eventId }, query });
      seen.push(...idsOf(page));
      await fan.call(deletePhoto, { params: { id: seen.at(-1) } });
      await postApproved(other);
      query = page.next;
    }
    expect(seen.toSorted()).toEqual(rows.map(({ id }) => id).sort());
    const halfBookmark = { params: { eventId }, query: { id: seen[0] } };
    expect((await refusalOf(t.guest.call(getWall, halfBookmark))).status).toBe(400);
  });
});

describe('deleting', () => {
  test('only the owner deletes a photo, in any state, and its files go with it', async () => {
    const photos = [await post(), await postApproved(), await post()];
    await decide([photos[2]], 'pending', 'rejected');
    expect(await wallFor(null)).toHaveLength(1);
    for (const photo of photos) {
      const params = { id: photo.id };
      expect((await refusalOf(other.call(deletePhoto, { params }))).status).toBe(404);
      expect(await filesOf(photo)).toHaveLength(2);
      await fan.call(deletePhoto, { params });
      expect([await filesOf(photo), await whoCanFetch(photo)]).toEqual([[], []]);
    }
    expect([await wallFor(null), idsOf(await ownPhotos())]).toEqual([[], []]);
    expect(await decide(photos, 'pending', 'approved')).toEqual([]);
  });

  test("a deleted account's photos vanish at once, and a sweep removes what a crash left", async () => {
    const [removed, stranded, kept] = [await postApproved(), await postApproved(other), await post(editor)];
    await removePhotosOf(t.arena, fan.id);
    expect(await filesOf(removed)).toEqual([]);

    await t.db.deleteFrom('users').where('id', '=', other.id).execute();
    expect([await whoCanFetch(stranded), await wallFor(fan)]).toEqual([[], []]);
    await sweepPhotos(t.arena);
    expect(await filesOf(stranded)).toEqual([]);
    const left = await t.db.selectFrom('photos').select('id').where('eventId', '=', eventId).execute();
    expect(left).toEqual([{ id: kept.id }]);
  });

  test('a rejected photo is kept for a week, and no longer', async () => {
    const [rejected, waiting] = [await post(), await post()];
    await decide([rejected], 'pending', 'rejected');
    t.clock.advance(PHOTO_LIMITS.rejectedDays * DAY_MS);
    await sweepPhotos(t.arena);
    expect(await filesOf(rejected)).toHaveLength(2);
    t.clock.advance(1);
    await sweepPhotos(t.arena);
    expect([await filesOf(rejected), idsOf(await ownPhotos())]).toEqual([[], [waiting.id]]);
  });
});

describe('moderating', () => {
  test('the queue is oldest first, is counted, and points to other events', async () => {
    const first = await post();
    t.clock.advance(1000);
    const second = await post(other);
    const elsewhere = (await makeNight(t)).event.id;
    await post(fan, JPEG, { eventId: elsewhere });
    expect((await pile('pending')).photos).toMatchObject([
      { id: first.id, posterId: fan.id, posterName: 'Sam', reports: [] },
      { id: second.id },
    ]);
    await decide([first], 'pending', 'rejected');
    const counts = await editor.call(countPhotoPiles, { params: { eventId } });
    expect(counts.piles).toEqual({ pending: 1, reported: 0, approved: 0, rejected: 1 });
    expect(counts.elsewhere).toContainEqual({ eventId: elsewhere, title: 'Test Concert', toCheck: 1 });
  });

  test("a colleague's rejection survives an approval from a stale page, and each decision is logged", async () => {
    const [bad, good] = [await post(), await post()];
    await decide([bad], 'pending', 'rejected');
    expect(await decide([bad, good], 'pending', 'approved')).toContainEqual({
      id: bad.id,
      state: 'rejected',
    });
    expect(await wallFor(other)).toEqual([good.id]);
    expect(await decide([good], 'pending', 'rejected')).toEqual([{ id: good.id, state: 'rejected' }]);
    await decide([good], 'rejected', 'approved');
    const log = await editor.call(listAuditEntries, { query: { subjectId: good.id, order: 'ASC' } });
    expect(log.data.map(({ summary }) => summary)).toEqual(
      ['Approved', 'Took down', 'Put back'].map((deed) => `${deed} a photo for Test Concert`),
    );
  });

  test('a report hides the photo from its maker, counts once, and stays open until an editor answers', async () => {
    const [photo, waiting] = [await postApproved(), await post()];
    const report = (person, { id }, reason) => person.call(reportPhoto, { params: { id }, body: { reason } });
    expect((await refusalOf(report(fan, photo, 'spam'))).code).toBe('own_photo');
    expect((await refusalOf(report(other, waiting, 'spam'))).status).toBe(404);
    for (const person of [other, other, await t.person()]) await report(person, photo, 'shows_me');
    expect([await wallFor(other), await wallFor(fan)]).toEqual([[], [photo.id]]);
    expect((await pile('reported')).photos).toMatchObject([{ reports: [{ reason: 'shows_me', count: 2 }] }]);
    expect((await editor.call(countPhotoPiles, { params: { eventId } })).piles.reported).toBe(1);

    await decide([photo], 'approved', 'approved');
    await report(other, photo, 'spam');
    expect([idsOf(await pile('reported')), await wallFor(other)]).toEqual([[], []]);
    await report(await t.person(), photo, 'spam');
    expect((await pile('reported')).photos).toMatchObject([{ reports: [{ reason: 'spam', count: 1 }] }]);
  });

  test("a block hides that person's photos, later ones too, until it is lifted", async () => {
    const [theirs, anothers] = [await postApproved(), await postApproved(editor)];
    const params = { id: theirs.id };
    expect((await refusalOf(fan.call(blockPoster, { params }))).code).toBe('own_photo');
    await other.call(blockPoster, { params });
    await other.call(blockPoster, { params });
    const later = await postApproved();
    expect(await wallFor(other)).toEqual([anothers.id]);
    expect(await other.call(listPhotoBlocks)).toMatchObject([{ imageUrl: theirs.imageUrl }]);

    await fan.call(deletePhoto, { params });
    const [{ id, imageUrl }] = await other.call(listPhotoBlocks);
    expect([imageUrl, await wallFor(other)]).toEqual([null, [anothers.id]]);
    expect((await refusalOf(fan.call(liftPhotoBlock, { params: { id } }))).status).toBe(404);
    await other.call(liftPhotoBlock, { params: { id } });
    expect(await wallFor(other)).toEqual([later.id, anothers.id]);
  });
});

test("an editor's video loses its tags wherever they are, and nothing else in it moves", async () => {
  function box(type, ...parts) {
    const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
    const header = Buffer.from(`....${type}`, 'latin1');
    header.writeUInt32BE(8 + content.length);
    return Buffer.concat([header, content]);
  }
  const PLACE = '+53.3811-001.4701/';
  const video = (tag) =>
    Buffer.concat([
      CLIP.subarray(0, CLIP.readUInt32BE(0)),
      box('moov', box('trak', box('tkhd', 'a track'), tag('udta')), tag('udta'), tag('meta')),
      box('mdat', 'pictures that mention udta'),
      tag('uuid'),
    ]);
  const served = await bytesAs(
    editor,
    await upload(
      editor,
      video((type) => box(type, box('©xyz', PLACE))),
    ),
  );
  expect(served.equals(video(() => box('free', Buffer.alloc(8 + PLACE.length))))).toBe(true);
});
