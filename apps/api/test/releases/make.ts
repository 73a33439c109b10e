// `npm run fixture`: plays a short night in the demo, and dumps its database as this release's fixture.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { answerQuiz, refundAsEditor, startQuiz } from '@arena/shared';
import { version } from '../../../../package.json';
import { topUpDemo } from '../../src/demo';
import { loadAccounts } from '../../src/demo/accounts';
import { backUp } from '../../src/services/backup/back-up';
import { mediaFolder } from '../../src/services/media/files';
import { launch, type Person, type TestArena } from '../support/harness';
import { laneDevice } from '../support/lane';
import { buy, checkOut, freshMenu, pay } from '../support/ordering';
import { FIXTURE_PASSWORD, RELEASES_FOLDER } from '../support/releases';

async function trade(t: TestArena, night, fans: Person[]) {
  const editor = await t.person('editor');
  const { items } = await freshMenu(t, night);
  const [drink, shirt] = ['Blueberry Ice Cooler', 'Arena Logo T-shirt'].map((name) =>
    items.find((item) => item.name === name),
  );
  const orderFor = async (fan: Person) => (await buy(t, fan, night, [[drink, 2]])).orders[0];
  const refund = ({ id }, lines?) =>
    editor.call(refundAsEditor, {
      params: { id },
      body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false, lines },
    });

  await buy(t, fans[0], night, [drink, shirt]);
  await refund(await orderFor(fans[1]));
  const partly = await orderFor(fans[2]);
  await refund(partly, [{ orderLineId: partly.lines[0].id, qty: 1 }]);
  const collected = await orderFor(fans[3]);
  const lane = laneDevice(editor, { eventId: night.event.id, outletId: drink.outletId });
  await lane.act('ready', collected);
  await lane.act('collect', collected, { itemCount: 2 });
  await pay(t, await checkOut(t, fans[4], night, [shirt]), 'decline');
}

async function playQuiz(t: TestArena, quizId: string, fan: Person) {
  const params = { id: quizId };
  const questions = await t.db.selectFrom('quizQuestions').selectAll().where('quizId', '=', quizId).execute();
  let { question } = await fan.call(startQuiz, { params });
  while (question) {
    const { step, text, options, startsAtMs } = question;
    const written = questions.find((candidate) => candidate.text === text);
    t.clock.set(startsAtMs + 1000);
    const choice = options.indexOf(written.options[written.correctIndex]);
    ({ question } = await fan.call(answerQuiz, { params, body: { step, choice } }));
  }
}

const folder = mkdtempSync(path.join(tmpdir(), 'arena-fixture-'));
const t = await launch({ ARENA_DATA_DIR: folder });
try {
  const accounts = await loadAccounts(t.arena);
  await topUpDemo(
    t.arena,
    accounts.map((account) => ({ ...account, password: FIXTURE_PASSWORD })),
  );
  const draw = await t.db
    .selectFrom('draws')
    .selectAll()
    .where((eb) => eb.and({ kind: 'quiz', prizeKind: 'credit' }))
    .orderBy('drawsAt')
    .executeTakeFirstOrThrow();
  const fans = [];
  while (fans.length < draw.winnersCount + 2) fans.push(await t.person('visitor', { creditPence: 300 }));
  await trade(t, { event: { id: draw.eventId } }, fans);
  for (const fan of fans) await playQuiz(t, draw.id, fan);
  t.clock.set(draw.drawsAt);
  await t.sweep();

  const file = path.join(RELEASES_FOLDER, `${version}.tar.gz`);
  // The pictures would be most of its size, and no migration reads them.
  for (const unwanted of [file, mediaFolder(t.arena)]) rmSync(unwanted, { recursive: true, force: true });
  await backUp(t.db, t.arena.settings, file);
  console.log(`Wrote ${path.relative('.', file)} (${Math.round(statSync(file).size / 1024)} KB).`);
} finally {
  await t.stop();
  rmSync(folder, { recursive: true, force: true });
}
