import {
  getLightshow,
  getStaffLightshow,
  HOUR_MS,
  saveLightCues,
  startLightshow,
  stopLightshow,
  watchLightshow,
} from '@arena/shared';
import { expect, test, vi } from 'vitest';
import { atomically } from '../src/services/arena';
import { hasLightshow, shiftCues } from '../src/services/lightshow';
import { serverUrl } from './support/databases';
import { launch, refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';

const t = useArena();

const CUES = [
  { colour: '#ff0000', effect: 'solid', durationMs: 1500 },
  { colour: '#0000FF', effect: 'strobe', durationMs: 2000 },
];

async function makeShow(event = {}) {
  const [night, editor] = [await makeNight(t, { event }), await t.person('editor')];
  const params = { eventId: night.event.id };
  const save = (cues = CUES, version = 0) =>
    editor.call(saveLightCues, { params, body: { cues, repeats: false, version } });
  return {
    params,
    editor,
    save,
    start: (at: string | null = null) => editor.call(startLightshow, { params, body: { at } }),
    stop: () => editor.call(stopLightshow, { params }),
    read: () => t.guest.call(getLightshow, { params }),
  };
}

test('cues can be fetched ahead, are timed by a start, and play to their end', async () => {
  const show = await makeShow();
  expect(await show.read()).toEqual({ version: 0, repeats: false, startsAt: null, cues: [] });
  expect((await refusalOf(show.start())).code).toBe('no_cues');
  expect(await hasLightshow(t.arena, show.params.eventId)).toBe(false);
  await show.save();
  expect(await hasLightshow(t.arena, show.params.eventId)).toBe(true);
  expect((await show.read()).cues).toMatchObject([
    { seq: 1, colour: '#FF0000', startAt: null },
    { seq: 2, effect: 'strobe', startAt: null },
  ]);

  expect((await show.start()).phase).toBe('upcoming');
  expect((await show.read()).cues.map((cue) => cue.startAt)).toEqual([
    '2027-01-09T17:00:05.000Z',
    '2027-01-09T17:00:06.500Z',
  ]);
  const phaseAfter = async (ms: number) => {
    t.clock.advance(ms);
    return (await show.editor.call(getStaffLightshow, { params: show.params })).phase;
  };
  expect([await phaseAfter(5000), await phaseAfter(3500)]).toEqual(['playing', 'finished']);
  expect(await show.save([], 1)).toMatchObject({ phase: 'stopped', startsAt: null, cues: [] });
});

test('cues that flash too quickly together, or overwrite another editor’s, are refused whole', async () => {
  const show = await makeShow();
  await show.save();
  const flicker = Array(6).fill({ colour: '#FFFFFF', effect: 'strobe', durationMs: 300 });
  expect(await refusalOf(show.save(flicker, 1))).toMatchObject({
    status: 400,
    fields: { 'cues.3.durationMs': expect.stringContaining('Cue 4 makes more than 3 flashes') },
  });
  // A refused round first opens the connections, so that the second is truly simultaneous.
  const saveTogether = (version: number) =>
    Promise.allSettled([1, 2, 3, 4].map(() => show.save([CUES[1]], version)));
  await saveTogether(0);
  const saves = await saveTogether(1);
  expect(saves.map(({ reason }) => reason?.code ?? 'saved').sort()).toEqual([
    ...Array(3).fill('changed_meanwhile'),
    'saved',
  ]);
  expect(await show.read()).toMatchObject({ version: 2, cues: [{ effect: 'strobe' }] });
});

test('a set time must be within the event, moves with it, and is void once the event is off', async () => {
  const show = await makeShow();
  await show.save();
  for (const at of ['2027-01-09T16:59:00Z', '2027-01-09T23:00:00Z'])
    expect((await refusalOf(show.start(at))).fields).toHaveProperty('at');
  await show.start('2027-01-09T19:30:00Z');
  await show.read();
  await atomically(t.arena, (tx) => shiftCues(tx, show.params.eventId, HOUR_MS));
  expect((await show.read()).startsAt).toBe('2027-01-09T20:30:00.000Z');
  t.clock.set('2027-01-09T23:00:00Z');
  expect((await show.read()).startsAt).toBeNull();
  expect((await refusalOf(show.start())).code).toBe('event_over');
});

test('a draft’s show is hidden from fans', async () => {
  const show = await makeShow({ status: 'draft' });
  await show.save();
  expect((await refusalOf(show.read())).status).toBe(404);
});

/** Resolves to the signals that a crowd waiting at `server` is sent by a stop, and to what the stop cost there. */
async function stopCrowd(server, size: number) {
  const show = await makeShow();
  await show.save();
  await show.start();
  const fan = server.clientFor((await t.person()).token);
  const { tag } = await fan.call(watchLightshow, { params: show.params, query: {} });
  const listen = vi.spyOn(server.arena.changes, 'listen');
  const waiting = Array.from({ length: size }, () =>
    fan.call(watchLightshow, { params: show.params, query: { seen: tag } }),
  );
  await vi.waitFor(() => expect(listen).toHaveBeenCalledTimes(size), 20_000);
  const queries = vi.spyOn(server.db, 'selectFrom');
  await show.stop();
  const outcome = {
    signals: (await Promise.all(waiting)).map(({ value }) => value),
    reads: queries.mock.calls.length,
  };
  vi.restoreAllMocks();
  return outcome;
}

test('a stop answers every waiting phone from one read of the show', async () => {
  expect(await stopCrowd(t, 200)).toEqual({
    signals: Array(200).fill({ version: 1, startsAt: null }),
    reads: 2,
  });
});

test.runIf(serverUrl)('a stop reaches phones that wait at another process', async ({ onTestFinished }) => {
  const other = await launch(t.env, t.clock);
  onTestFinished(() => other.stop());
  expect((await stopCrowd(other, 5)).signals).toEqual(Array(5).fill({ version: 1, startsAt: null }));
});
