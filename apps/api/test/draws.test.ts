import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  checkClaimCode,
  drawRecordPath,
  getDraw,
  getDrawRecord,
  getDrawWinners,
  getProfile,
  listMyWins,
  markPrizeClaimed,
  quizRecords,
  redrawPrize,
  showClaimCode,
  voidQuestion,
} from '@arena/shared';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { checkDrawRecord, orderBySeed } from '../src/services/prizes/draw-rule';
import { runDueDraws } from '../src/services/prizes/run-draw';
import { quizQualifiers } from '../src/services/quiz/results';
import { serverUrl } from './support/databases';
import { launch, refusalOf, useArena, type Person } from './support/harness';
import { CLOSES, CREDIT, DRAWS, makeQuiz, SHIRT } from './support/quizzing';

const t = useArena();

const credit = async (fan: Person) => (await fan.call(getProfile)).creditPence;
const winOf = async (fan: Person) => (await fan.call(listMyWins)).wins[0];

async function entered(settings: object, players: number) {
  const quiz = await makeQuiz(t, settings, { count: 2 });
  const fans: Person[] = [];
  while (fans.length < players) fans.push(await quiz.play());
  return { quiz, fans, params: quiz.params };
}

async function draw(on = t) {
  on.clock.set(DRAWS);
  await on.sweep();
}

describe('the draw', () => {
  test('runs ten minutes after closing, among fans at the pass mark, and pays each prize once', async () => {
    const quiz = await makeQuiz(t, { ...CREDIT, winnersCount: 5 });
    const [top, slowAtMark, below] = [
      await quiz.play(4),
      await quiz.play(2, { takingMs: 12_000 }),
      await quiz.play(1),
    ];
    const staff = await quiz.play(4, { role: 'lane_staff' });
    expect((await top.call(listMyWins)).askAgainInMs).toBeGreaterThan(Date.parse(DRAWS) - t.clock.now());
    t.clock.set(Date.parse(DRAWS) - 1);
    await t.sweep();
    expect((await refusalOf(t.guest.call(getDrawRecord, { params: quiz.params }))).code).toBe('not_drawn');

    await draw();
    await draw();
    const everyone = [top, slowAtMark, below, staff];
    expect(await Promise.all(everyone.map(credit))).toEqual([1000, 1000, 0, 0]);
    const states = await Promise.all(everyone.map(async (fan) => (await quiz.result(fan)).entry.state));
    expect(states).toEqual(['won', 'won', 'not_qualified', 'staff']);
    expect(await top.call(listMyWins)).toMatchObject({
      wins: [{ state: 'credited', prize: '£10 of food and drink credit' }],
      askAgainInMs: null,
    });
  });

  test('shows only the hash beforehand, to editors too, and then a record that anyone can work out', async () => {
    const { quiz, fans, params } = await entered({ ...CREDIT, winnersCount: 2 }, 6);
    await quiz.editor.call(voidQuestion, {
      params: { id: (await quiz.questions())[0].id },
      body: { reason: 'A typo' },
    });
    const before = await t.guest.call(getDraw, { params });
    const toEditor = [
      await quiz.editor.call(getDrawWinners, { params }),
      await quiz.editor.call(quizRecords.read, { params }),
    ];
    expect(before.terms.join(' ')).toContain('Apple is not a sponsor');
    await draw();

    const record = await t.guest.call(getDrawRecord, { params });
    const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
    expect(JSON.stringify([before, toEditor])).not.toContain(record.seed);
    expect(sha256(record.seed)).toBe(before.seedHash);
    expect(record.notes).toEqual([expect.stringMatching(/Question 1.*voided.*A typo/)]);
    const byHand = record.entryIds
      .map((id) => [sha256(`${record.seed}:${id}`), id])
      .sort()
      .map(([, id]) => id);
    expect(record.picks.map((pick) => pick.entryId)).toEqual(byHand.slice(0, 2));
    for (const fan of fans)
      expect(await credit(fan)).toBe(byHand.indexOf((await quiz.result(fan)).entry.entryId) < 2 ? 1000 : 0);
    const late = quiz.editor.call(voidQuestion, {
      params: { id: (await quiz.questions())[1].id },
      body: { reason: 'Late' },
    });
    expect((await refusalOf(late)).status).toBe(409);
  });

  test('with no entries gives no prize, and reopening takes a new seed', async () => {
    const { quiz, params } = await entered(CREDIT, 0);
    await draw();
    const record = await t.guest.call(getDrawRecord, { params });
    expect(checkDrawRecord(record)).toEqual({ winners: [], problems: [] });
    await quiz.save({ closesAt: '2027-01-09T22:00:00Z' });
    const reopened = await t.guest.call(getDraw, { params });
    expect(reopened.outcome).toBeNull();
    expect(reopened.seedHash).not.toBe(record.seedHash);
  });

  test('where mail is set up, only a confirmed address can win', async () => {
    const { quiz, fans } = await entered({ ...CREDIT, winnersCount: 2, chosenDrawsAt: CLOSES }, 2);
    await t.db.updateTable('users').set({ emailConfirmed: true }).where('id', '=', fans[0].id).execute();
    t.arena.settings.SMTP_URL = 'smtp://mail.invalid';
    try {
      expect((await quiz.result(fans[1])).entry.state).toBe('unconfirmed');
      t.clock.set(CLOSES);
      await runDueDraws(t.arena, { quiz: quizQualifiers });
    } finally {
      t.arena.settings.SMTP_URL = undefined;
    }
    expect(await Promise.all(fans.map(credit))).toEqual([1000, 0]);
  });

  test('a crash halfway leaves nothing behind, and the next sweep finishes the job', async () => {
    const { fans, params } = await entered({ ...CREDIT, winnersCount: 3 }, 3);
    // A server has its connection killed. The embedded database has only one, so there the statement fails.
    const crash = serverUrl ? 'perform pg_terminate_backend(pg_backend_pid())' : `raise 'crash'`;
    await sql
      .raw(
        `create function crash() returns trigger language plpgsql as $$ begin
      if (select count(*) from draw_wins where draw_id = new.draw_id) = 2 then ${crash}; end if; return new; end $$`,
      )
      .execute(t.db);
    await sql`create trigger crash before insert on draw_wins for each row execute function crash()`.execute(
      t.db,
    );
    t.clock.set(DRAWS);
    await runDueDraws(
      { ...t.arena, log: t.arena.log.child({}, { level: 'silent' }) },
      { quiz: quizQualifiers },
    );
    await sql`drop function crash cascade`.execute(t.db);
    expect(await Promise.all(fans.map(credit))).toEqual([0, 0, 0]);
    expect((await t.guest.call(getDraw, { params })).outcome).toBeNull();

    await draw();
    expect(await Promise.all(fans.map(credit))).toEqual([1000, 1000, 1000]);
  });

  test.runIf(serverUrl)('two processes drawing at once draw once', async () => {
    const other = await launch(t.env, t.clock);
    const { quiz, fans } = await entered({ ...CREDIT, winnersCount: 2 }, 5);
    t.clock.set(DRAWS);
    let runs = 0;
    const counted = { quiz: (tx, id) => ((runs += Number(id === quiz.id)), quizQualifiers(tx, id)) };
    await Promise.all([t, other, t, other].map(({ arena }) => runDueDraws(arena, counted)));
    await other.stop();
    expect(runs).toBe(1);
    expect((await Promise.all(fans.map(credit))).sort()).toEqual([0, 0, 0, 1000, 1000]);
  });

  test('is uniform: over 12,000 fixed seeds, all 24 orders of four entries are about as common', () => {
    const entries = [1, 2, 3, 4].map((n) => `00000000-0000-4000-8000-00000000000${n}`);
    const orders = new Map<string, number>();
    for (let seed = 0; seed < 12_000; seed++) {
      const order = orderBySeed(`seed ${seed}`, entries).join();
      orders.set(order, (orders.get(order) ?? 0) + 1);
    }
    const chiSquared = [...orders.values()].reduce((sum, count) => sum + (count - 500) ** 2 / 500, 0);
    expect(orders.size).toBe(24);
    // The 99th percentile for 23 degrees of freedom.
    expect(chiSquared).toBeLessThan(41.64);
  });
});

describe('a prize to claim', () => {
  async function drawnShirt(players: number) {
    const { quiz, fans, params } = await entered(SHIRT, players);
    await draw();
    const { seed, entryIds } = await t.guest.call(getDrawRecord, { params });
    const ids = await Promise.all(fans.map(async (fan) => (await quiz.result(fan)).entry.entryId));
    const inOrder = orderBySeed(seed, entryIds).map((entryId) => ({
      ...fans[ids.indexOf(entryId)],
      entryId,
    }));
    const redraw = (entryId: string) =>
      quiz.editor.call(redrawPrize, { params: { id: entryId }, body: { reason: 'Not claimed' } });
    return { quiz, params, inOrder, redraw };
  }

  test('has a code that staff check, and can mark only once', async () => {
    const { quiz, params, inOrder, redraw } = await drawnShirt(2);
    const [winner, loser] = inOrder;
    const lane = await t.person('lane_staff');
    const body = { code: showClaimCode((await winOf(winner)).claimCode).toLowerCase() };
    expect((await refusalOf(winner.call(markPrizeClaimed, { body }))).status).toBe(403);
    const checked = await lane.call(checkClaimCode, { body });
    expect(checked).toMatchObject({ state: 'to_claim', prize: 'A signed shirt', displayName: 'Sam' });
    expect(JSON.stringify(checked)).not.toContain(winner.email);
    expect((await loser.call(listMyWins)).askAgainInMs).toBe(60_000);

    const marks = await Promise.allSettled(
      [lane, quiz.editor].map((staff) => staff.call(markPrizeClaimed, { body })),
    );
    expect(marks.map((mark) => mark.reason?.code ?? mark.value.state).sort()).toEqual([
      'already_claimed',
      'claimed',
    ]);
    expect((await refusalOf(redraw(winner.entryId))).code).toBe('not_redrawable');
    expect(await loser.call(listMyWins)).toEqual({ wins: [], askAgainInMs: null });
    expect((await quiz.editor.call(getDrawWinners, { params })).winners).toMatchObject([
      { email: winner.email, state: 'claimed' },
    ]);
  });

  test('is redrawn to the next entry, past a deleted account, and the record still verifies', async () => {
    const { quiz, params, inOrder, redraw } = await drawnShirt(3);
    const [first, second, third] = inOrder;
    const body = { code: (await winOf(first)).claimCode };
    await t.db.deleteFrom('users').where('id', '=', second.id).execute();
    await redraw(first.entryId);
    expect((await refusalOf(redraw(first.entryId))).status).toBe(409);
    expect((await refusalOf(quiz.editor.call(markPrizeClaimed, { body }))).code).toBe('redrawn');
    expect(await winOf(third)).toMatchObject({ state: 'to_claim' });
    const record = await t.guest.call(getDrawRecord, { params });
    expect(record.picks.map((pick) => pick.redrawReason)).toEqual([
      'Not claimed',
      'The account has been deleted.',
      null,
    ]);
    expect(checkDrawRecord(record)).toEqual({ winners: [third.entryId], problems: [] });

    await redraw(third.entryId);
    expect(checkDrawRecord(await t.guest.call(getDrawRecord, { params }))).toEqual({
      winners: [],
      problems: [],
    });
  });

  test('arena verify-draw passes the published record, and fails one that was altered', async () => {
    const { params, inOrder } = await drawnShirt(3);
    const cli = path.join(import.meta.dirname, '../src/cli/arena.ts');
    const verify = (...args: string[]) =>
      promisify(execFile)(process.execPath, ['--import', 'tsx', cli, 'verify-draw', ...args]);
    const record = await t.guest.call(getDrawRecord, { params });
    const altered = path.join(t.env.ARENA_DATA_DIR, 'altered.json');
    writeFileSync(
      altered,
      JSON.stringify({ ...record, picks: [{ entryId: inOrder[1].entryId, redrawReason: null }] }),
    );

    const { stdout } = await verify(
      t.url + drawRecordPath(params.id),
      '--hash',
      record.seedHash,
      '--entry',
      inOrder[2].entryId,
    );
    expect(stdout).toContain(`Winner: ${inOrder[0].entryId}`);
    await expect(verify(altered)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('not the ones that the seed gives'),
    });
    expect(checkDrawRecord({ ...record, seed: 'another' }).problems).toContain(
      'The seed does not match its hash.',
    );
    expect(checkDrawRecord(record, 'f'.repeat(64)).problems).toHaveLength(1);
  }, 120_000);
});
