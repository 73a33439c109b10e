import {
  chooseArenaTeam,
  fetchHockeyNow,
  fixtureRecords,
  getHockeySetUp,
  getLeague,
  HOCKEY_LIMITS,
  HOUR_MS,
  importHockeyFile,
  leagueRowRecords,
  previewHockeyFile,
} from '@arena/shared';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { fetchWhenDue } from '../src/services/hockey';
import { FETCH_EVERY_MS } from '../src/services/hockey/refresh';
import { readSource } from '../src/services/hockey/source';
import { topics } from '../src/services/watching';
import { readSettings } from '../src/settings';
import { serverUrl } from './support/databases';
import { refusalOf, useArena } from './support/harness';
import { SEASON, sendJson, startHockeySource } from './support/hockey-source';

const source = await startHockeySource();
const t = useArena();
let editor;

afterAll(() => source.stop());
beforeEach(async () => {
  Object.assign(source, { asked: 0, answer: sendJson(SEASON) });
  t.arena.settings.ARENA_HOCKEY_URL = source.url;
  for (const table of ['fixtures', 'leagueRows', 'league']) await t.db.deleteFrom(table).execute();
  await t.db.insertInto('league').defaultValues().execute();
  t.arena.changes.announce(topics.edited);
  editor = await t.person('editor');
});

const league = () => t.guest.call(getLeague);
const asFile = (...lines) => ({ body: { file: Buffer.from(lines.join('\n')).toString('base64') } });
const preview = (...lines) => editor.call(previewHockeyFile, asFile(...lines));

describe('the source', () => {
  test('is cached with its own ranks and points, and asked once a turn however many processes sweep', async () => {
    await Promise.all([t.sweep(), fetchWhenDue(t.arena), fetchWhenDue(t.arena)]);
    expect(source.asked).toBe(1);
    const { fixtures, table, sourceFailing } = await league();
    expect(sourceFailing).toBe(false);
    expect(table).toEqual({ fetchedAt: '2027-01-09T17:00:00+00:00', rows: SEASON.table.toReversed() });
    expect(fixtures.rows).toMatchObject([SEASON.fixtures[1], SEASON.fixtures[0], SEASON.fixtures[2]]);

    t.clock.advance(FETCH_EVERY_MS);
    source.answer = sendJson({ table: [{ ...SEASON.table[0], points: 4 }], fixtures: [] });
    await t.sweep();
    const later = await league();
    expect(later.table).toMatchObject({ fetchedAt: '2027-01-09T17:05:00+00:00', rows: [{ points: 4 }] });
    expect(later.fixtures).toEqual(fixtures);
  });

  test.each([
    ['an error', (response) => response.writeHead(503).end(), 'status 503'],
    ['a redirect', (response) => response.writeHead(302, { location: source.url }).end(), 'status 302'],
    ['a dropped connection', (response) => response.destroy(), 'could not be reached'],
    ['a web page', (response) => response.end('<h1>Closed</h1>'), 'not JSON'],
    ['nothing', sendJson({ fixtures: [], table: [] }), 'no fixtures and no table'],
    ['too much', sendJson({ ...SEASON, padding: 'x'.repeat(HOCKEY_LIMITS.bytes) }), 'over 1 MB'],
    [
      'a row without points',
      sendJson({ table: [{ ...SEASON.table[0], points: undefined }] }),
      'table[0].points',
    ],
    ['a team twice', sendJson({ table: [SEASON.table[0], SEASON.table[0]] }), 'repeats'],
    ['half a score', sendJson({ fixtures: [{ ...SEASON.fixtures[0], homeScore: 1 }] }), 'both scores'],
  ])('answering with %s leaves the cache, and is reported until it recovers', async (_, answer, problem) => {
    await t.sweep();
    const before = await league();
    t.clock.advance(HOUR_MS);
    source.answer = answer;
    await t.sweep();
    expect(await league()).toEqual({ ...before, sourceFailing: true });
    const setUp = await editor.call(getHockeySetUp);
    expect(setUp.source.problem).toContain(problem);
    expect(JSON.stringify(setUp)).not.toContain('hush');

    source.answer = sendJson(SEASON);
    await editor.call(fetchHockeyNow);
    expect(await league()).toMatchObject({
      sourceFailing: false,
      table: { fetchedAt: '2027-01-09T18:00:00+00:00' },
    });
  });

  test('is given up on when its answer never ends', async () => {
    source.answer = (response) => response.write('{');
    await expect(readSource(source.url, 200)).rejects.toThrow('It took too long.');
  });

  test('has no default, and is ignored by the demo', async () => {
    expect(readSettings({}).ARENA_HOCKEY_URL).toBeUndefined();
    expect(readSettings({ ARENA_HOCKEY_URL: source.url }, { demo: true }).ARENA_HOCKEY_URL).toBeUndefined();
    expect(() => readSettings({ ARENA_HOCKEY_URL: 'league.json' })).toThrow('ARENA_HOCKEY_URL');
    t.arena.settings.ARENA_HOCKEY_URL = undefined;
    await t.sweep();
    expect(await refusalOf(editor.call(fetchHockeyNow))).toMatchObject({ status: 409, code: 'no_source' });
    expect(source.asked).toBe(0);
  });
});

describe('editors', () => {
  test('choose the arena’s team, whose games are all that fans get until it has none', async () => {
    await t.sweep();
    const choose = (team) => editor.call(chooseArenaTeam, { body: { team } });
    expect((await refusalOf(choose('Nobody'))).fields).toHaveProperty('team');
    await choose('Hammers');
    expect(await league()).toMatchObject({
      team: 'Hammers',
      fixtures: { rows: [{ externalId: 'g1' }, { externalId: 'g2' }] },
    });

    source.answer = sendJson({ ...SEASON, fixtures: [SEASON.fixtures[2]] });
    await editor.call(fetchHockeyNow);
    expect(await league()).toMatchObject({ team: null, fixtures: { rows: [{ externalId: 'g3' }] } });
  });

  test('enter rows by hand, and a result dates the fixtures without touching the table', async () => {
    const game = await editor.call(fixtureRecords.create, { body: SEASON.fixtures[0] });
    await editor.call(leagueRowRecords.create, { body: SEASON.table[0] });
    t.clock.advance(HOUR_MS);
    await editor.call(fixtureRecords.update, {
      params: { id: game.id },
      body: { ...game, homeScore: 5, awayScore: 0 },
    });
    expect(await league()).toMatchObject({
      fixtures: { fetchedAt: '2027-01-09T18:00:00+00:00', rows: [{ homeScore: 5, awayScore: 0 }] },
      table: { fetchedAt: '2027-01-09T17:00:00+00:00', rows: [SEASON.table[0]] },
    });

    const wrong = async (records, body) =>
      Object.keys((await refusalOf(editor.call(records.create, { body }))).fields);
    expect(await wrong(fixtureRecords, { ...game, awayTeam: 'OWLS' })).toEqual(['date']);
    expect(await wrong(fixtureRecords, { ...game, awayTeam: 'hammers' })).toEqual(['awayTeam']);
    expect(await wrong(fixtureRecords, { ...game, awayScore: 1 })).toEqual(['homeScore']);
    expect(await wrong(leagueRowRecords, SEASON.table[0])).toEqual(['team']);
    expect(await wrong(leagueRowRecords, { ...SEASON.table[1], won: 2 })).toEqual(['played']);
  });
});

describe('an uploaded file', () => {
  const HEADINGS = 'date,time,home,away,home_score,away_score,decided';

  test('is previewed without saving, and then replaces only its own part', async () => {
    await t.sweep();
    const before = await league();
    const file = [HEADINGS, '2027-03-28,01:30,Owls,Gulls,0,1,SO', '2027-04-03,,Gulls,Owls,,,'];
    const games = [
      {
        date: '2027-03-28',
        time: '01:30',
        homeTeam: 'Owls',
        homeScore: 0,
        awayScore: 1,
        decided: 'shootout',
      },
      { date: '2027-04-03', time: null, homeTeam: 'Gulls', homeScore: null, decided: null },
    ];
    expect(await preview(...file)).toMatchObject({ part: 'fixtures', rows: games, problems: [] });
    expect(await league()).toEqual(before);
    await editor.call(importHockeyFile, asFile(...file));
    expect(await league()).toMatchObject({ fixtures: { rows: games }, table: before.table });

    await editor.call(
      importHockeyFile,
      asFile('League table', '', 'Pos;Club;GP;W;L;OTL;Pts', '=1;Owls;9;4;4;1;9'),
    );
    expect((await league()).table.rows).toEqual([
      { rank: 1, team: 'Owls', played: 9, won: 4, lost: 4, points: 9 },
    ]);
  });

  test('with a bad row names each one, and saves nothing', async () => {
    await t.sweep();
    const before = await league();
    const file = [
      HEADINGS,
      '2027-02-06,19:00,Owls,Gulls,,,',
      '2027-02-30,19:00,Owls,Gulls,,,',
      '2027-02-07,7:30,Owls,Gulls,,,',
      '2027-02-08,19:00,Owls,Gulls,three,1,',
      '2027-02-09,19:00,Owls,,,,',
      '2027-02-06,19:00,owls,Gulls,,,',
      '2027-02-10,19:00,Owls,Gulls,1,0,REG,extra',
    ];
    expect((await preview(...file)).problems.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      '3 Date is “2027-02-30”. Use a date such as 2027-01-09.',
      '4 Time is “7:30”. Add am or pm, or use the 24-hour clock, as in 19:30.',
      '5 Home score is “three”. Use a whole number from 0 to 99.',
      '6 Away is empty.',
      '7 It repeats row 2.',
      '8 It has more cells than there are headings.',
    ]);
    expect((await refusalOf(editor.call(importHockeyFile, asFile(...file)))).message).toContain('Row 3');
    expect(await league()).toEqual(before);
  });

  test('has its dates read in the order that the file shows, and never guessed', async () => {
    const read = (...dates) =>
      preview('Date,Home,Away,Time', ...dates.map((date, n) => `${date},Owls ${n},Gulls,7.30pm`));
    const datesOf = async (...dates) =>
      (await read(...dates)).rows.map(({ date, time }) => `${date} ${time}`);
    expect(await datesOf('06/02/2027', '20/02/27')).toEqual(['2027-02-06 19:30', '2027-02-20 19:30']);
    expect(await datesOf('6/2/2027', '2/20/2027')).toEqual(['2027-06-02 19:30', '2027-02-20 19:30']);
    expect(await datesOf('Sat 6th Feb 2027', '06-Feb-27')).toEqual(['2027-02-06 19:30', '2027-02-06 19:30']);
    expect((await read('06/02/2027')).problems).toEqual([
      {
        row: 2,
        reason: 'Date is “06/02/2027”. It could be 2027-02-06 or 2027-06-02. Write it as one of those.',
      },
    ]);
  });

  test.each([
    [['Rank,Team,Played,Won,Lost', '1,Owls,2,2,0'], 'no column headed “Points”'],
    [['Rank,Team,GP,W,L,P,Pts', '1,Owls,2,2,0,4,4'], '“GP” and “P” could both be Played'],
    [['Item,Price', 'Pie,5'], 'headings were not found'],
    [[HEADINGS], 'no rows'],
  ])('headed %j is refused', async (lines, reason) => {
    expect((await refusalOf(editor.call(importHockeyFile, asFile(...lines)))).message).toContain(reason);
  });

  test.runIf(serverUrl)('is never mixed with another that is saved at the same moment', async () => {
    const fileOf = (n) =>
      asFile('Date,Home,Away', `2027-02-06,Owls ${n},Gulls`, `2027-02-07,Owls ${n},Gulls`);
    await Promise.all(Array.from({ length: 12 }, (_, n) => editor.call(importHockeyFile, fileOf(n))));
    const [first, ...others] = (await league()).fixtures.rows;
    expect(others).toMatchObject([{ homeTeam: first.homeTeam }]);
  });
});
