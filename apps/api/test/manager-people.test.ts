import { randomUUID } from 'node:crypto';
import {
  changeCredit,
  listAuditEntries,
  listCreditHistory,
  listLedgerEntries,
  personRecords,
} from '@arena/shared';
import { describe, expect, test } from 'vitest';
import { serverUrl } from './support/databases';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, creditOf } from './support/ordering';

const t = useArena();

const logOf = async (editor, subject) =>
  (await editor.call(listAuditEntries, { query: { subjectId: subject.id } })).data;

async function setRole(editor, { id }, role, outletIds = []) {
  const { version } = await editor.call(personRecords.read, { params: { id } });
  return editor.call(personRecords.update, { params: { id }, body: { role, outletIds, version } });
}

async function onlyEditors(count) {
  await t.db.updateTable('users').set({ role: 'visitor' }).where('role', '=', 'editor').execute();
  return Promise.all(Array.from({ length: count }, () => t.person('editor')));
}

describe('roles', () => {
  test('people are found by part of a name or email, taken literally, and no secret comes with them', async () => {
    const editor = await t.person('editor');
    const fan = await t.person('visitor', { displayName: 'Zoë 100% Quill' });
    const find = async (query) => (await editor.call(personRecords.list, { query })).data;

    expect(await find({ q: '% quill' })).toMatchObject([{ id: fan.id, role: 'visitor', outletIds: [] }]);
    expect(await find({ q: fan.email.slice(0, 13).toUpperCase() })).toMatchObject([{ id: fan.id }]);
    expect(await find({ q: 'Z%Quill' })).toEqual([]);
    expect(await find({ q: 'Quill', role: 'editor' })).toEqual([]);
    expect(JSON.stringify(await find({}))).not.toMatch(/password|token/i);
  });

  test('each change of role or lanes is logged, and other roles keep no lanes', async () => {
    const { bar, stall } = await makeNight(t);
    const editor = await t.person('editor', { displayName: 'Alex' });
    const priya = await t.person('visitor', { displayName: 'Priya' });

    await setRole(editor, priya, 'lane_staff', [bar.id]);
    await setRole(editor, priya, 'lane_staff', [bar.id, bar.id]);
    expect(await setRole(editor, priya, 'lane_staff', [stall.id, bar.id])).toMatchObject({
      outletIds: [bar.id, stall.id],
    });
    expect(await setRole(editor, priya, 'visitor', [bar.id])).toMatchObject({ outletIds: [] });

    const log = await logOf(editor, priya);
    expect(log.map((entry) => entry.summary)).toEqual([
      'Lane staff (Main Bar, Merch Stall) to Fan',
      'Lane staff (Main Bar) to Lane staff (Main Bar, Merch Stall)',
      'Fan to Lane staff (Main Bar)',
    ]);
    expect(log[0]).toMatchObject({ action: 'role', actorName: 'Alex', personName: 'Priya' });

    await t.db.deleteFrom('users').where('id', '=', priya.id).execute();
    expect(JSON.stringify(await logOf(editor, priya))).not.toContain('Priya');
  });

  test('an unknown lane or an old version changes nothing', async () => {
    const { bar } = await makeNight(t);
    const [editor, staff] = [await t.person('editor'), await t.person('lane_staff', { outletIds: [bar.id] })];
    const params = { id: staff.id };

    expect((await refusalOf(setRole(editor, staff, 'lane_staff', [randomUUID()]))).fields).toHaveProperty(
      'outletIds',
    );
    const stale = editor.call(personRecords.update, {
      params,
      body: { role: 'editor', outletIds: [], version: 0 },
    });
    expect((await refusalOf(stale)).code).toBe('changed_meanwhile');
    expect(await editor.call(personRecords.read, { params })).toMatchObject({
      role: 'lane_staff',
      outletIds: [bar.id],
    });
    expect(await logOf(editor, staff)).toEqual([]);
  });

  test('a lost role stops working at once, and the last editor cannot step down', async () => {
    const [alex, jo] = await onlyEditors(2);
    await setRole(alex, jo, 'visitor');
    expect((await refusalOf(jo.call(personRecords.list, { query: {} }))).status).toBe(403);
    expect((await refusalOf(setRole(alex, alex, 'lane_staff'))).code).toBe('last_editor');
  });

  test.runIf(serverUrl)('editors who all step down at once leave one', async () => {
    for (let round = 0; round < 5; round++) {
      const editors = await onlyEditors(4);
      await Promise.allSettled(editors.map((editor) => setRole(editor, editor, 'visitor')));
      expect(await t.db.selectFrom('users').select('id').where('role', '=', 'editor').execute()).toHaveLength(
        1,
      );
    }
  });
});

describe('credit', () => {
  async function account(creditPence = 0) {
    const [editor, fan] = [await t.person('editor'), await t.person('visitor', { creditPence })];
    const change = (direction, amountPence, more = {}, id = fan.id) =>
      editor.call(changeCredit, {
        params: { id },
        body: { idempotencyKey: randomUUID(), direction, amountPence, reason: 'Goodwill', ...more },
      });
    return { editor, fan, change };
  }

  test('grants, spending and taking back make a ledger with a running balance', async () => {
    const { editor, fan, change } = await account();
    const night = await makeNight(t);
    expect(await change('grant', 1000)).toMatchObject({ creditPence: 1000 });
    await buy(t, fan, night, [night.drink]);
    await change('take_back', 200, { reason: 'Granted too much' });

    const ledger = (page) => editor.call(listLedgerEntries, { query: { userId: fan.id, perPage: 2, page } });
    expect(await ledger(1)).toMatchObject({
      total: 3,
      data: [
        { kind: 'forfeit', changePence: -200, balancePence: 100 },
        { kind: 'spend', changePence: -700, balancePence: 300 },
      ],
    });
    expect((await ledger(2)).data).toMatchObject([{ kind: 'grant', balancePence: 1000 }]);
    expect((await fan.call(listCreditHistory, { query: {} })).entries[0].note).toBe('Granted too much');
    expect((await logOf(editor, fan)).map((entry) => entry.summary)).toEqual([
      'Took back £2.00: Granted too much',
      'Granted £10.00: Goodwill',
    ]);
  });

  test('a key counts once, and cannot be used for a different change', async () => {
    const { editor, fan, change } = await account();
    const same = { idempotencyKey: randomUUID() };
    await Promise.all([1, 2, 3].map(() => change('grant', 500, same)));

    for (const other of [
      () => change('grant', 600, same),
      () => change('take_back', 500, same),
      () => change('grant', 500, same, editor.id),
    ])
      expect((await refusalOf(other())).code).toBe('key_reused');
    expect(await creditOf(t, fan)).toBe(500);
    expect(await logOf(editor, fan)).toHaveLength(1);

    const again = { idempotencyKey: randomUUID() };
    await change('take_back', 500, again);
    expect(await change('take_back', 500, again)).toMatchObject({ creditPence: 0 });
  });

  test('credit that a payment under way holds cannot be taken back', async () => {
    const { fan, change } = await account(500);
    const night = await makeNight(t);
    await checkOut(t, fan, night, [night.drink]);
    await change('grant', 100);

    expect((await refusalOf(change('take_back', 101))).fields.amountPence).toBe(
      'At most £1.00 can be taken back. A payment under way holds £5.00.',
    );
    expect(await change('take_back', 100)).toMatchObject({ creditPence: 500, creditHeldPence: 500 });
  });

  test('bad amounts, a missing reason and an unknown person are refused', async () => {
    const { fan, change } = await account();
    for (const amount of [0, -500, 1.5, 100_001])
      expect((await refusalOf(change('grant', amount))).status).toBe(400);
    expect((await refusalOf(change('grant', 100, { reason: ' ' }))).fields).toHaveProperty('reason');
    expect((await refusalOf(change('grant', 100, {}, randomUUID()))).status).toBe(404);
    expect(await creditOf(t, fan)).toBe(0);
  });
});

test('the log is searched by its words, by who acted and by whom it concerns', async () => {
  const [editor, fan] = [await t.person('editor'), await t.person()];
  const rename = ({ id }, displayName) =>
    t.db.updateTable('users').set({ displayName }).where('id', '=', id).execute();
  await Promise.all([rename(editor, 'Duty Manager'), rename(fan, 'Block 114')]);
  const body = { direction: 'grant', amountPence: 250, reason: '100% soaked', idempotencyKey: randomUUID() };
  await editor.call(changeCredit, { params: { id: fan.id }, body });
  const search = async (q) => (await editor.call(listAuditEntries, { query: { q } })).data;
  for (const q of ['0% SOAK', 'uty man', 'block 11'])
    expect(await search(q)).toMatchObject([{ subjectId: fan.id }]);
  expect(await search('1% soaked')).toEqual([]);
});
