import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ACCOUNT_PAGES,
  castVote,
  changeCredit,
  competitionRecords,
  deleteOwnAccount,
  enterCompetition,
  getDeletionOutlook,
  getDrawRecord,
  getProfile,
  getQuizLeaderboard,
  keepUncollected,
  listMyWins,
  lossOnDeletion,
  placeCheckout,
  pollRecords,
  postPhoto,
  redrawPrize,
  resolveLaneConflict,
  saveProfile,
} from '@arena/shared';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { listTables } from '../src/data/schema-map';
import { eraseAccount } from '../src/services/accounts/deletion';
import { writeLinkMail } from '../src/services/accounts/mail-links';
import { hashPassword } from '../src/services/accounts/passwords';
import { mediaFolder } from '../src/services/media/files';
import { photoFileName } from '../src/services/photos/files';
import { checkDrawRecord } from '../src/services/prizes/draw-rule';
import { digest } from '../src/services/secrets';
import { serverUrl } from './support/databases';
import { refusalOf, type Person } from './support/harness';
import { laneDevice } from './support/lane';
import { makeNight } from './support/night';
import { buy, checkOut, pay, requestFor } from './support/ordering';
import { expectBooksToAgree, refund, refundsOf, usePaying } from './support/paying';
import { CLOSES, DRAWS, makeQuiz, SHIRT } from './support/quizzing';
import { postForm, startSignIn } from './support/sign-in';

const bank = usePaying('sandbox');
const { t } = bank;

const password = 'a long pass phrase';
const passwordHash = await hashPassword(password);

async function withPassword(person: Person) {
  await t.db.updateTable('users').set({ passwordHash }).where('id', '=', person.id).execute();
  return person;
}
const newFan = async (creditPence = 0) => withPassword(await t.person('visitor', { creditPence }));

async function erase(fan: Person, changes = {}) {
  const shownLossPence = lossOnDeletion(await fan.call(getDeletionOutlook));
  return fan.call(deleteOwnAccount, { body: { password, shownLossPence, ...changes } });
}

const exists = async ({ id }: { id: string }) =>
  (await t.db.selectFrom('users').select('id').where('id', '=', id).execute()).length > 0;
const stateOf = async (order: { id: string }) =>
  (await t.db.selectFrom('orders').select('state').where('id', '=', order.id).executeTakeFirstOrThrow())
    .state;

/** The tables in which any column of any row holds one of these, in any letter case. */
async function tablesHolding(...traces: string[]) {
  const holding: string[] = [];
  for (const { name } of await listTables(t.db)) {
    const patterns = traces.map((trace) => `%${trace}%`);
    const { rows } =
      await sql`select 1 from ${sql.id(name)} r where r::text ilike any(${patterns}::text[])`.execute(t.db);
    if (rows.length > 0) holding.push(name);
  }
  return holding.sort();
}

async function takePart(fan: Person, editor: Person, eventId: string) {
  const options = ['Yes', 'No'];
  const asked = { eventId, question: 'An encore?', options, closesAt: CLOSES };
  const poll = await editor.call(pollRecords.create, { body: asked });
  await fan.call(castVote, { params: { id: poll.id }, body: { option: 'Yes' } });
  const competition = await editor.call(competitionRecords.create, {
    body: {
      ...asked,
      ...SHIRT,
      kind: 'question',
      title: 'Guess',
      rightAnswer: 'Yes',
      opensAt: '2027-01-09T16:00:00Z',
    },
  });
  await fan.call(enterCompetition, { params: { id: competition.id }, body: { answer: 'Yes' } });
  const photo = await fan.send({
    method: 'POST',
    url: postPhoto.path,
    params: {
      eventId,
      key: randomUUID(),
      frameId: postPhoto.query.shape.frameId.options[0],
      terms: 'accepted',
    },
    headers: { 'content-type': 'image/jpeg' },
    data: await sharp({ create: { width: 400, height: 400, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  });
  return ['full', 'small'].map((size) => path.join(mediaFolder(t.arena), photoFileName(photo.id, size)));
}

test('after a whole night, nothing of the person is left, and the books and the draw still check', async () => {
  const [displayName, phone] = ['Zorka (Z*) Quill-Åberg', '07700 900456'];
  const quiz = await makeQuiz(t, SHIRT, { count: 2 });
  const { night, editor, params } = quiz;
  const fan = await withPassword(await quiz.play(2, { displayName }));
  const note = `${displayName}: ZORKA, ${phone}, +447700900456 (${fan.email}).`;
  await fan.call(saveProfile, { body: { phone, pushToken: 'zorka-push' } });
  const photoFiles = await takePart(fan, editor, night.event.id);
  const grant = { idempotencyKey: randomUUID(), direction: 'grant', amountPence: 500, reason: note };
  await editor.call(changeCredit, { params: { id: fan.id }, body: grant });

  const order = async () => (await buy(t, fan, night, [night.drink])).orders[0]!;
  const [spilt, forgotten] = [await order(), await order()];
  await refund(t, spilt, { reason: note });
  const lane = laneDevice(editor, { eventId: night.event.id, outletId: night.bar.id });
  await lane.act('collect', spilt, { offlineAt: new Date(t.clock.now()).toISOString() });
  const conflict = await t.db.selectFrom('laneConflicts').select('id').executeTakeFirstOrThrow();
  await editor.call(resolveLaneConflict, { params: conflict, body: { note } });

  t.clock.set(DRAWS);
  await t.sweep();
  const { entryId } = (await fan.call(listMyWins)).wins.find(({ drawId }) => drawId === quiz.id)!;
  await editor.call(redrawPrize, { params: { id: entryId }, body: { reason: note } });
  t.clock.set('2027-01-10T09:00:00Z');
  await editor.call(keepUncollected, { body: { orderIds: [forgotten.id], reason: note } });
  await startSignIn(t.url).signIn({ email: fan.email, password });
  await writeLinkMail(t.arena, fan.id, 'reset');

  const traces = ['zorka', 'quill', 'Åberg', fan.email, digest(fan.email), '900456'];
  expect(await tablesHolding(...traces)).toEqual([
    'audit_entries',
    'credit_entries',
    'draw_wins',
    'kept_orders',
    'lane_conflicts',
    'order_steps',
    'refunds',
    'users',
  ]);
  expect(await tablesHolding(fan.id)).toEqual(
    expect.arrayContaining([
      'competition_entries',
      'votes',
      'photos',
      'quiz_attempts',
      'mail_links',
      'authorization_codes',
      'sessions',
    ]),
  );
  expect(photoFiles.map(existsSync)).toEqual([true, true]);
  expect(JSON.stringify(await t.guest.call(getQuizLeaderboard, { params }))).toContain('Zorka');
  expect(await fan.call(getDeletionOutlook)).toMatchObject({ creditPence: 500, unclaimedPrizes: 1 });

  await erase(fan);

  expect(await tablesHolding(...traces)).toEqual([]);
  expect(await tablesHolding(fan.id)).toEqual(['audit_entries', 'credit_entries']);
  expect(photoFiles.map(existsSync)).toEqual([false, false]);
  expect(JSON.stringify(await t.guest.call(getQuizLeaderboard, { params }))).not.toContain('Zorka');
  expect((await refusalOf(fan.call(getProfile))).status).toBe(401);
  expect((await refundsOf(t, { id: spilt.checkoutId }))[0]!.reason).toBe(
    '[removed]: [removed], [removed], [removed] ([removed]).',
  );
  expect([await stateOf(spilt), await stateOf(forgotten)]).toEqual(['refunded', 'paid']);
  await expectBooksToAgree(t);
  const record = await t.guest.call(getDrawRecord, { params });
  expect([record.entryIds, checkDrawRecord(record).problems]).toEqual([[entryId], []]);
  expect((await startSignIn(t.url).register({ displayName: 'New', email: fan.email, password })).status).toBe(
    303,
  );
});

test('it warns first, refunds what could be cancelled, and leaves a started order to its lane', async () => {
  const [night, fan, editor] = [await makeNight(t), await newFan(300), await t.person('editor')];
  const waiting = await buy(t, fan, night, [night.drink]);
  const [started] = (await buy(t, fan, night, [night.drink])).orders;
  const lane = laneDevice(editor, { eventId: night.event.id, outletId: night.bar.id });
  const shownLossPence = lossOnDeletion(await fan.call(getDeletionOutlook));
  await lane.act('start', started);
  expect((await refusalOf(erase(fan, { shownLossPence }))).code).toBe('loss_changed');
  expect((await refusalOf(erase(fan, { password: 'wrong' }))).fields).toHaveProperty('password');
  expect(await fan.call(getDeletionOutlook)).toEqual({
    creditPence: 300,
    refunded: [{ orderCode: waiting.orders[0].orderCode, pence: 400 }],
    unrefunded: [{ orderCode: started.orderCode, pence: 700 }],
    unclaimedPrizes: 0,
    paymentUnderWay: false,
  });

  await erase(fan);
  expect(await bank.money(waiting)).toMatchObject({ capturedPence: 400, refundedPence: 400 });
  expect((await lane.refresh()).orders).toContainEqual(
    expect.objectContaining({ id: started.id, state: 'preparing' }),
  );
  const forfeit = t.db.selectFrom('creditEntries').selectAll().where('sourceId', '=', fan.id);
  expect(await forfeit.execute()).toMatchObject([{ kind: 'forfeit', changePence: -300, userId: null }]);
  await refund(t, started);
  await expectBooksToAgree(t, night);
});

test('a payment that is waiting on the bank is stopped, and takes no money afterwards', async () => {
  const { night, fan, checkout } = await bank.unpaid();
  await pay(t, checkout, 'challenge');
  expect((await fan.call(getDeletionOutlook)).paymentUnderWay).toBe(true);
  await erase(await withPassword(fan));
  await bank.answerChallenge(checkout, true);
  expect((await pay(t, checkout, null)).state).toBe('cancelled');
  expect(await bank.money(checkout)).toMatchObject({ status: 'cancelled', capturedPence: 0 });
  await expectBooksToAgree(t, night);
});

test('a capture with no answer holds the deletion back, and is then finished and refunded', async () => {
  const { night, fan, checkout } = await bank.unpaid();
  const capture = vi.spyOn(t.arena.processor!, 'capture').mockRejectedValue(new Error('No answer'));
  await pay(t, checkout);
  expect((await refusalOf(erase(await withPassword(fan)))).code).toBe('payment_under_way');
  capture.mockRestore();
  await erase(fan);
  expect(await bank.money(checkout)).toMatchObject({ capturedPence: 200, refundedPence: 200 });
  await expectBooksToAgree(t, night);
});

test('simultaneous repeats refund once, and a card refund that could not be sent follows later', async () => {
  const { night, fan, checkout } = await bank.paid();
  await withPassword(fan);
  const sending = vi.spyOn(t.arena.processor!, 'refund').mockRejectedValue(new Error('No answer'));
  const body = { password, shownLossPence: 500 };
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => fan.call(deleteOwnAccount, { body })));
  // One that arrives after the first has finished is no longer signed in.
  for (const { reason } of outcomes) expect([undefined, 401]).toContain(reason?.status);
  sending.mockRestore();
  await bank.sweepLater();
  expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded', cardPence: 200 }]);
  expect(await tablesHolding(digest(fan.email))).toEqual([]);
  await expectBooksToAgree(t, night);
});

test.runIf(serverUrl)(
  'a checkout at the same moment is refused or undone, never left with no owner',
  async () => {
    const night = await makeNight(t);
    for (let round = 0; round < 12; round++) {
      const fan = await t.person('visitor', { creditPence: 700 });
      const body = await requestFor(t, fan, night, [round % 2 ? night.drink : night.shirt]);
      const deleting = eraseAccount(t.arena, fan.id, 700).catch((error) => {
        if (error.code !== 'payment_under_way') throw error;
      });
      const [, status] = await Promise.all([
        deleting,
        fan.call(placeCheckout, { body }).then(
          () => 200,
          (failure) => failure.status,
        ),
      ]);
      expect(status).toBeLessThan(500);
      await eraseAccount(t.arena, fan.id, 700);
    }
    const orders = await t.db
      .selectFrom('orders')
      .select('state')
      .where('eventId', '=', night.event.id)
      .execute();
    expect(orders.filter(({ state }) => state !== 'cancelled' && state !== 'refunded')).toEqual([]);
    await expectBooksToAgree(t, night);
  },
);

test('the last editor cannot go', async () => {
  const [first, second] = [
    await withPassword(await t.person('editor')),
    await withPassword(await t.person('editor')),
  ];
  await t.db
    .updateTable('users')
    .set({ role: 'visitor' })
    .where('id', 'not in', [first.id, second.id])
    .execute();
  await erase(first);
  expect((await refusalOf(erase(second))).code).toBe('last_editor');
});

test('the web page deletes only on the second step, and shares the limit on guesses', async () => {
  const [fan, target] = [await newFan(250), await newFan()];
  const night = await makeNight(t);
  await checkOut(t, fan, night, [night.drink]);
  const post = (fields = {}, { email } = fan) =>
    postForm(t.url + ACCOUNT_PAGES.deletion, { email, password, ...fields });
  const warning = await (await post()).text();
  expect(warning).toContain('You will lose £2.50 of credit');
  expect(warning).not.toContain(password);
  expect((await post({ shownLossPence: '250', password: 'wrong' })).status).toBe(400);
  expect((await post({ shownLossPence: '0' })).status).toBe(409);
  expect((await fan.call(getDeletionOutlook)).paymentUnderWay).toBe(true);
  expect((await post({ shownLossPence: '250' })).status).toBe(200);
  expect(await exists(fan)).toBe(false);
  expect(await (await post({ shownLossPence: '250' })).text()).toContain('it is gone');

  for (let guess = 0; guess < 5; guess++) await post({ password: 'wrong' }, target);
  expect((await post({ shownLossPence: '0' }, target)).status).toBe(429);
});
