import { getProfile, quizRecords, quizScreenPath, toInstant } from '@arena/shared';
import type { Page } from '@playwright/test';
import { DRINK, expectState, fillBasket } from './ordering/steps';
import { expect, expectAccessible, shownText, test } from './support';

const TITLE = 'The encore quiz';
const SHEET = 'Question,Option A,Option B,Answer\nIs a ride a cymbal?,Yes,No,A\nA row with no answer,Yes,No,';
/** Long enough for two fans to answer two questions on a busy machine. */
const OPEN_MS = 16_000;

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

async function writeQuiz(page: Page, closesAt: string) {
  const fill = (label: string, value: string) => page.getByLabel(label, { exact: true }).fill(value);
  await fill('Title', TITLE);
  await fill('Opens', '2020-01-01T00:00');
  await fill('Closes', closesAt);
  await page.getByRole('radio', { name: 'Food and drink credit' }).check();
  await fill('Credit for each winner', '10');
  await fill('Pass mark (%)', '100');
  await fill("Promoter's name and address", 'Encore Ltd, 1 Arena Way');
  await press(page, 'Save');

  await press(page, 'Add question');
  await fill('Question', 'Has a bass guitar four strings?');
  for (const [index, option] of ['No', 'Yes', 'Five', 'Six'].entries())
    await fill(`Option ${'ABCD'[index]}`, option);
  await page.getByRole('radio', { name: 'Option B is right' }).check();
  await press(page, 'Save question');

  await press(page, 'Import');
  await page
    .locator('input[type=file][accept*=csv]')
    .setInputFiles({ name: 'quiz.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await expect(page.getByText('Row 3: No right answer is given.')).toBeVisible();
  await press(page, 'Add 1 to the quiz');
  await press(page, 'Publish');
  await expect(page.getByRole('button', { name: 'Unpublish' })).toBeVisible();
}

async function play(page: Page, option: string) {
  await press(page, 'Start the quiz');
  for (const number of [1, 2]) {
    await expect(shownText(page, `Question ${number} of 2`)).toBeVisible();
    await press(page, option);
  }
}

test('an editor publishes a quiz, two fans play, the draw runs, and the winner spends the credit', async ({
  demo,
  openApp,
  openConsole,
  openBrowser,
}) => {
  test.slow();
  const event = demo.concert;
  const source = encodeURIComponent(JSON.stringify({ eventId: event.id }));
  const staff = await openConsole({ path: `#/quizzes/create?source=${source}` });
  await writeQuiz(staff, event.endsAt.slice(0, 16));
  const params = { id: /quizzes\/([\w-]+)/.exec(staff.url())[1] };

  const [winner, loser] = await Promise.all(
    ['Ada', 'Ben'].map((displayName) => demo.newFan({ displayName })),
  );
  const [ada, ben] = await Promise.all([winner, loser].map((as) => openApp({ as, event })));
  for (const page of [ada, ben]) {
    await press(page, new RegExp(`^${TITLE}`));
    await expect(shownText(page, 'Get 2 of 2 right to be in the draw.')).toBeVisible();
  }
  await expectAccessible(ada);

  // The form counts in minutes, which would keep the test waiting.
  const closesAt = toInstant(Date.now() + OPEN_MS);
  const saved = await demo.editor.call(quizRecords.read, { params });
  await demo.editor.call(quizRecords.update, {
    params,
    body: { ...saved, closesAt, chosenDrawsAt: closesAt },
  });
  await Promise.all([play(ada, 'Yes'), play(ben, 'No')]);
  await expect(ada.getByRole('img', { name: 'You scored 2 out of 2' })).toBeVisible();
  await expect(shownText(ben, 'You needed 2 of 2 right.')).toBeVisible();

  await press(ben, /Leaderboard/);
  await expect(shownText(ben, 'Ada')).toBeVisible();
  await expect(ben.getByRole('group', { name: 'Rank 2: Ben (you), 0 out of 2' }).last()).toBeVisible();
  const bigScreen = await openBrowser(quizScreenPath(params.id), {});
  await expect(bigScreen.getByRole('listitem')).toHaveText([/1\s*Ada\s*2\/2/, /2\s*Ben\s*0\/2/]);

  await expect(shownText(ada, 'You won!')).toBeVisible({ timeout: OPEN_MS + 15_000 });
  await expect(shownText(ada, 'You won · Credit added')).toBeVisible();
  await expectAccessible(ada);
  await staff.getByRole('tab', { name: 'Draw' }).click();
  await expect(staff.getByRole('row', { name: winner.email })).toContainText('Credit added');
  await expectAccessible(staff);

  await press(ada, 'Order food and drink');
  await fillBasket(ada, DRINK);
  await expect(ada.getByTestId('To pay')).toContainText('£0.00');
  await press(ada, /^Place order/);
  await expectState(ada, 'Paid');
  expect((await winner.call(getProfile)).creditPence).toBe(1000 - 700);
  expect((await loser.call(getProfile)).creditPence).toBe(0);
});
