import { randomUUID } from 'node:crypto';
import {
  castVote,
  competitionRecords,
  DAY_MS,
  enterCompetition,
  eventRecords,
  getCompetition,
  getDraw,
  getDrawRecord,
  getHome,
  getOwnEntry,
  getPolls,
  getProfile,
  listCompetitions,
  listMyWins,
  listOwnEntries,
  listOwnVotes,
  markPrizeClaimed,
  pollRecords,
  setEventState,
  shiftInstant,
  sumOf,
  votePercentages,
} from '@arena/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { atomically } from '../src/services/arena';
import { shiftCompetitions } from '../src/services/competitions';
import { hasPoll, shiftPolls } from '../src/services/polls';
import { checkDrawRecord } from '../src/services/prizes/draw-rule';
import { serverUrl } from './support/databases';
import { refusalOf, useArena, type Person } from './support/harness';
import { makeNight } from './support/night';
import { CLOSES, CREDIT, DRAWS, SHIRT } from './support/quizzing';

const t = useArena();

const OPENS = '2027-01-09T16:00:00.000Z';
const HOME_GAME = { type: 'hockey', isHomeGame: true };
const QUESTION = {
  ...CREDIT,
  kind: 'question',
  question: 'How long is a period?',
  options: ['Fifteen', 'Twenty', 'Thirty'],
  rightAnswer: 'Twenty',
};
const GIVEAWAY = { ...SHIRT, kind: 'ticket_giveaway', prizeDescription: 'Two tickets' };

const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;
const fans = (count: number) => Promise.all(Array.from({ length: count }, () => t.person()));
const outcomes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.code ?? 'ok').sort();

async function makeRecord(records, values: object, event: object) {
  const eventId = (await makeNight(t, { event })).event.id;
  const editor = await t.person('editor');
  const add = (more = {}) =>
    editor.call(records.create, { body: { eventId, closesAt: CLOSES, ...values, ...more } });
  const params = { id: (await add()).id };
  const read = () => editor.call(records.read, { params });
  return {
    editor,
    params,
    ofEvent: { params: { eventId } },
    eventId,
    add,
    read,
    save: async (change: object) =>
      editor.call(records.update, { params, body: { ...(await read()), ...change } }),
    remove: () => editor.call(records.remove, { params }),
    setEvent: (status: string) => editor.call(setEventState, { params: { id: eventId }, body: { status } }),
  };
}

async function makeCompetition(values: object = QUESTION, event = {}) {
  const made = await makeRecord(
    competitionRecords,
    { title: 'Test prize', opensAt: OPENS, ...values },
    event,
  );
  const { params } = made;
  return {
    ...made,
    enter: (fan: Person, answer?: string) => fan.call(enterCompetition, { params, body: { answer } }),
    entryOf: async (fan: Person) => (await fan.call(getOwnEntry, { params })).entry,
  };
}

async function makePoll(event = {}) {
  const made = await makeRecord(
    pollRecords,
    { question: 'Encore?', options: ['Old', 'New', 'Cover'] },
    event,
  );
  return {
    ...made,
    vote: (fan: Person, option: string) => fan.call(castVote, { params: made.params, body: { option } }),
    shown: () => t.guest.call(getPolls, made.ofEvent),
  };
}

async function draw() {
  t.clock.set(DRAWS);
  await t.sweep();
}

describe('a competition', () => {
  test('is listed and on Home, and takes one entry each, inside its window', async () => {
    const { ofEvent, enter, entryOf, read } = await makeCompetition();
    const [fan, late] = await fans(2);
    const card = { kind: 'question', title: 'Test prize', prize: '£10 of food and drink credit' };
    expect(await t.guest.call(listCompetitions, ofEvent)).toMatchObject([{ ...card, state: 'open' }]);
    expect((await t.guest.call(getHome, ofEvent)).banners).toMatchObject([card]);

    t.clock.set(Date.parse(OPENS) - 1);
    expect(await codeOf(enter(fan, 'Twenty'))).toBe('not_open');
    t.clock.set(OPENS);
    expect((await refusalOf(enter(fan, 'Ninety'))).fields).toHaveProperty('answer');
    expect((await refusalOf(enter(fan))).fields).toHaveProperty('answer');
    expect(await codeOf(enter(await t.person('editor'), 'Twenty'))).toBe('forbidden');
    expect(await read()).toMatchObject({ frozen: false, entryCount: 0 });

    await enter(fan, 'Thirty');
    expect(await refusalOf(enter(fan, 'Twenty'))).toMatchObject({ status: 409, message: 'already entered' });
    t.clock.set(CLOSES);
    expect(await codeOf(enter(late, 'Twenty'))).toBe('closed');
    expect(await codeOf(enter(fan, 'Thirty'))).toBe('already_entered');
    expect([(await entryOf(fan)).answer, await entryOf(late), (await read()).entryCount]).toEqual([
      'Thirty',
      null,
      1,
    ]);
  });

  test('tells a right answer from a wrong one in no reply until the draw, which pays only the right', async () => {
    const { params, ofEvent, enter, entryOf } = await makeCompetition({ ...QUESTION, winnersCount: 2 });
    const [right, wrong] = await fans(2);
    const laneStaff = await t.person('lane_staff');
    const entered = [await enter(right, 'Twenty'), await enter(wrong, 'Thirty')];
    await enter(laneStaff, 'Thirty');
    t.clock.set(Date.parse(DRAWS) - 1);
    await t.sweep();

    const seenBy = async (
      fan: Person,
      entry: { id: string; answer: string; standing: { entryId: string } },
    ) =>
      [entry.id, entry.standing.entryId, entry.answer].reduce(
        (seen, own) => seen.replaceAll(own, ''),
        JSON.stringify([
          entry,
          await entryOf(fan),
          await fan.call(listOwnEntries),
          (await fan.call(listMyWins)).wins,
        ]),
      );
    expect(await seenBy(wrong, entered[1])).toBe(await seenBy(right, entered[0]));
    expect((await entryOf(laneStaff)).standing.state).toBe('staff');
    const { options, ...shown } = await t.guest.call(getCompetition, { params });
    const others = [await t.guest.call(listCompetitions, ofEvent), await t.guest.call(getDraw, { params })];
    const page = await (await fetch(`${t.url}/c/${params.id}`)).text();
    expect(options).toEqual(QUESTION.options);
    expect(JSON.stringify([shown, others, page, await entryOf(wrong)])).not.toContain('Twenty');

    await draw();
    expect(await entryOf(right)).toMatchObject({ won: true, standing: { win: { state: 'credited' } } });
    expect(await entryOf(wrong)).toMatchObject({
      won: false,
      rightAnswer: 'Twenty',
      standing: { state: 'not_qualified' },
    });
    expect(await right.call(listOwnEntries)).toMatchObject([{ won: true, drawn: true }]);
    expect((await right.call(getProfile)).creditPence).toBe(1000);
    expect((await wrong.call(getProfile)).creditPence).toBe(0);
    expect((await t.guest.call(getCompetition, { params })).state).toBe('drawn');
  });

  test.each([
    ['question', { question: null }],
    ['options', { options: null }],
    ['options', { options: ['Twenty', 'Twenty'] }],
    ['rightAnswer', { rightAnswer: 'Ninety' }],
    ['prizeKind', { prizeKind: 'none' }],
    ['prizeKind', { kind: 'ticket_giveaway' }],
    ['closesAt', { closesAt: OPENS }],
    ['eventId', { eventId: randomUUID() }],
  ])('refuses a bad %s beside that field', async (field, change) => {
    const refusal = await refusalOf(makeCompetition({ ...QUESTION, ...change }));
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
  });

  test('can change or go until the first entry, and then only its title can change', async () => {
    const unentered = await makeCompetition();
    await unentered.remove();
    expect(await codeOf(t.guest.call(getDraw, { params: unentered.params }))).toBe('not_found');

    const { enter, save, remove } = await makeCompetition();
    await save({ rightAnswer: 'Thirty', prizeCreditPence: 500 });
    await enter(await t.person(), 'Twenty');
    for (const change of [
      { rightAnswer: 'Twenty' },
      { options: ['Thirty', 'Twenty'] },
      { question: 'Another?' },
      { closesAt: DRAWS },
      { prizeCreditPence: 1 },
      { winnersCount: 9 },
      { terms: 'Over 18s only' },
    ])
      expect((await refusalOf(save(change))).fields).toHaveProperty(Object.keys(change)[0]);
    expect(await codeOf(remove())).toBe('frozen');
    expect((await save({ title: 'Renamed' })).title).toBe('Renamed');
  });

  test("is hidden with a draft event, and a cancelled event's takes no more entries but still draws", async () => {
    const { params, ofEvent, enter, entryOf, setEvent } = await makeCompetition(QUESTION, {
      status: 'draft',
    });
    const [early, late] = await fans(2);
    const asked = [
      t.guest.call(listCompetitions, ofEvent),
      t.guest.call(getCompetition, { params }),
      enter(early, 'Twenty'),
    ];
    expect(await outcomes(asked)).toEqual(Array(3).fill('not_found'));
    expect((await fetch(`${t.url}/c/${params.id}`)).status).toBe(404);

    await setEvent('published');
    await enter(early, 'Twenty');
    await setEvent('cancelled');
    expect(await t.guest.call(listCompetitions, ofEvent)).toEqual([]);
    expect(await codeOf(enter(late, 'Twenty'))).toBe('event_cancelled');
    await draw();
    expect((await entryOf(early)).won).toBe(true);
  });

  test('has a public link with a social preview, in which its title stays text', async () => {
    const artworkUrl = `/media/${randomUUID()}`;
    const { params, read } = await makeCompetition({ ...QUESTION, title: '"Pies" <b>' }, { artworkUrl });
    const { link } = await read();
    const page = await (await fetch(t.url + new URL(link).pathname)).text();
    expect(page).toContain('property="og:title" content="&quot;Pies&quot; &lt;b&gt;"');
    expect(page).toMatch(
      /og:description" content="Win £10 of food and drink credit\..* until Sat 9 Jan, 20:00/,
    );
    expect(page).toContain(`property="og:url" content="${link}"`);
    expect(page).toContain(`property="og:image" content="${new URL(artworkUrl, link)}"`);
    expect(page).toContain(`href="arena://competitions/${params.id}"`);
  });

  test('moves with its event, unless someone has entered', async () => {
    const { eventId, editor, add, enter, read } = await makeCompetition();
    const params = { id: (await add({ chosenDrawsAt: DRAWS })).id };
    await enter(await t.person(), 'Twenty');
    await atomically(t.arena, (tx) => shiftCompetitions(tx, eventId, (time) => shiftInstant(time, DAY_MS)));
    expect((await read()).closesAt).toBe(CLOSES);
    const [opensAt, closesAt, chosenDrawsAt] = [OPENS, CLOSES, DRAWS].map((time) =>
      shiftInstant(time, DAY_MS),
    );
    expect(await editor.call(competitionRecords.read, { params })).toMatchObject({
      opensAt,
      closesAt,
      chosenDrawsAt,
    });
  });
});

describe('a ticket giveaway', () => {
  test.each([{}, { type: 'hockey' }])('is refused at an event that is not a home game: %j', async (event) => {
    expect((await refusalOf(makeCompetition(GIVEAWAY, event))).fields).toEqual({
      eventId: 'Ticket giveaways run only at home games.',
    });
  });

  test('keeps its event a home game for as long as it exists', async () => {
    const { eventId, editor, remove } = await makeCompetition(GIVEAWAY, HOME_GAME);
    const params = { id: eventId };
    const body = { ...(await editor.call(eventRecords.read, { params })), isHomeGame: false };
    expect((await refusalOf(editor.call(eventRecords.update, { params, body }))).kind).toBe('refused');
    await remove();
    expect((await editor.call(eventRecords.update, { params, body })).isHomeGame).toBe(false);
  });

  test('draws among all who confirm, gives a claim code, and still verifies once an account has gone', async () => {
    const { params, editor, enter, entryOf, read } = await makeCompetition(GIVEAWAY, HOME_GAME);
    const crowd = await fans(4);
    expect((await refusalOf(enter(crowd[0], 'Twenty'))).status).toBe(400);
    for (const fan of crowd) await enter(fan);
    await t.db.deleteFrom('users').where('id', '=', crowd.pop().id).execute();
    await draw();
    const entries = await Promise.all(crowd.map(entryOf));
    expect(entries.map(({ standing }) => standing.state).sort()).toEqual(['not_drawn', 'not_drawn', 'won']);
    const { standing } = entries.find(({ won }) => won);
    const claim = await editor.call(markPrizeClaimed, { body: { code: standing.win.claimCode } });
    expect(claim).toMatchObject({ kind: 'ticket_giveaway', prize: 'Two tickets', state: 'claimed' });

    await t.db
      .deleteFrom('users')
      .where(
        'id',
        'in',
        crowd.map(({ id }) => id),
      )
      .execute();
    const record = await t.guest.call(getDrawRecord, { params });
    expect([(await read()).entryCount, record.entryIds.length]).toEqual([0, 3]);
    expect(checkDrawRecord(record)).toEqual({ winners: [standing.entryId], problems: [] });
  });
});

describe('a poll', () => {
  test('takes one vote each until it closes, and counts it at once', async () => {
    const { ofEvent, vote, shown } = await makePoll();
    const [ada, ben, late] = await fans(3);
    expect((await shown()).current.counts).toEqual([0, 0, 0]);
    expect((await refusalOf(vote(ada, 'Silence'))).status).toBe(400);
    expect(await vote(ada, 'Cover')).toMatchObject({ optionIndex: 2, poll: { counts: [0, 0, 1] } });
    expect(await refusalOf(vote(ada, 'Old'))).toMatchObject({ status: 409, message: 'already entered' });
    await vote(ben, 'Old');
    t.clock.advance(1000);
    expect((await shown()).current.counts).toEqual([1, 0, 1]);
    expect(await ada.call(listOwnVotes, ofEvent)).toMatchObject([{ optionIndex: 2 }]);
    expect(await late.call(listOwnVotes, ofEvent)).toEqual([]);

    await t.db.deleteFrom('users').where('id', '=', ben.id).execute();
    t.clock.set(CLOSES);
    expect(await codeOf(vote(late, 'Old'))).toBe('closed');
    expect(await shown()).toMatchObject({ current: null, closed: [{ counts: [0, 0, 1] }] });
  });

  test('shows percentages that add up to 100, each within a point of the truth', () => {
    const votes = fc
      .array(fc.nat(20_000), { minLength: 2, maxLength: 6 })
      .filter((counts) => counts.some(Boolean));
    fc.assert(
      fc.property(votes, (counts) => {
        const percentages = votePercentages(counts);
        expect(sumOf(percentages, Number)).toBe(100);
        counts.forEach((count, index) =>
          expect(Math.abs(percentages[index] - (100 * count) / sumOf(counts, Number))).toBeLessThan(1),
        );
      }),
    );
  });

  test('is current while it is the open one that closes soonest', async () => {
    const { add, shown, read } = await makePoll();
    const closesAt = '2027-01-09T19:00:00Z';
    expect((await add({ question: 'Opener?', closesAt })).state).toBe('current');
    expect([(await shown()).current.question, (await read()).state]).toEqual(['Opener?', 'waiting']);
    t.clock.set(closesAt);
    expect(await shown()).toMatchObject({
      current: { question: 'Encore?' },
      closed: [{ question: 'Opener?' }],
    });
  });

  test('is frozen by the first vote, apart from its closing time', async () => {
    const { vote, save, remove, eventId } = await makePoll();
    await save({ options: ['New', 'Old'] });
    expect((await vote(await t.person(), 'Old')).optionIndex).toBe(1);
    for (const change of [{ options: ['Old', 'New'] }, { question: 'Worst song?' }])
      expect((await refusalOf(save(change))).fields).toHaveProperty(Object.keys(change)[0]);
    expect(await save({ closesAt: OPENS })).toMatchObject({ state: 'closed', counts: [0, 1] });
    expect(await hasPoll(t.arena, eventId)).toBe(true);
    await remove();
    expect(await hasPoll(t.arena, eventId)).toBe(false);
  });

  test("is hidden with a draft event, and a cancelled event's takes no votes", async () => {
    const { vote, shown, setEvent } = await makePoll({ status: 'draft' });
    const fan = await t.person();
    expect(await outcomes([shown(), vote(fan, 'Old')])).toEqual(['not_found', 'not_found']);
    await setEvent('published');
    await setEvent('cancelled');
    expect([await shown(), await codeOf(vote(fan, 'Old'))]).toEqual([
      { current: null, closed: [] },
      'event_cancelled',
    ]);
  });

  test('moves with its event, unless it has had its votes and closed', async () => {
    const { eventId, add, vote, save, shown } = await makePoll();
    await vote(await t.person(), 'Old');
    await save({ closesAt: OPENS });
    await add();
    await atomically(t.arena, (tx) => shiftPolls(tx, eventId, (time) => shiftInstant(time, DAY_MS)));
    const { current, closed } = await shown();
    expect([current, ...closed].map(({ closesAt }) => Date.parse(closesAt))).toEqual([
      Date.parse(CLOSES) + DAY_MS,
      Date.parse(OPENS),
    ]);
  });
});

describe.runIf(serverUrl)('at the same moment', () => {
  const ONE_OF_EIGHT = [...Array(7).fill('already_entered'), 'ok'];
  const eightTimes = (call: () => Promise<unknown>) => outcomes(Array.from({ length: 8 }, call));

  test('eight entries by one fan make one, and so do eight votes', async () => {
    const [competition, poll] = [await makeCompetition(), await makePoll()];
    for (const fan of await fans(5)) {
      expect(await eightTimes(() => competition.enter(fan, 'Twenty'))).toEqual(ONE_OF_EIGHT);
      expect(await eightTimes(() => poll.vote(fan, 'New'))).toEqual(ONE_OF_EIGHT);
    }
    expect([(await competition.read()).entryCount, (await poll.read()).counts]).toEqual([5, [0, 5, 0]]);
  });

  test("a first vote or entry never outlives an editor's change to the options", async () => {
    const options = ['Fifteen', 'Sixty'];
    for (const fan of await fans(10)) {
      const [competition, poll] = [await makeCompetition(), await makePoll()];
      const saving = async ({ editor, params, read }, records, change: object) => {
        const body = { ...(await read()), ...change };
        return () => editor.call(records.update, { params, body });
      };
      const [saveCompetition, savePoll] = [
        await saving(competition, competitionRecords, { options, rightAnswer: 'Sixty' }),
        await saving(poll, pollRecords, { options }),
      ];
      const oneWins = expect.toBeOneOf([
        ['frozen', 'ok'],
        ['invalid', 'ok'],
      ]);
      expect(await outcomes([saveCompetition(), competition.enter(fan, 'Twenty')])).toEqual(oneWins);
      expect(await outcomes([savePoll(), poll.vote(fan, 'Cover')])).toEqual(oneWins);
    }
  });
});
