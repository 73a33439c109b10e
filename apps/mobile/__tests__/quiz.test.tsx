import { answerQuiz, getDraw, getQuizStanding, listMyWins, startQuiz } from '@arena/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { client } from '../config/client';
import { openLink } from '../navigation/actions';
import { overrideAnswers } from '../stand-in';
import { answer, memory } from '../stand-in/answer';
import { editProfile } from '../stand-in/answers/account';
import { CLAIM, DRAW, QUIZ, quizAnswers } from '../stand-in/answers/quiz';
import { inMinutes } from '../stand-in/fixtures';
import { useNetwork } from '../stores/frame/network';
import { watchWins } from '../stores/prizes';
import { noSignal, openApp } from './support/open-app';

const LOBBY = `quiz/${QUIZ.id}`;
const params = { id: QUIZ.id };
const WAIT = { timeout: 10_000 };
const see = (text) => screen.findByText(text, {}, WAIT);
async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false }, WAIT);
  await act(async () => fireEvent.press(button));
}

test('a guest sees the prize and the terms, and is asked to sign in', async () => {
  await openApp(LOBBY, { role: null });
  await see('A signed set list');
  await see('Sign in to play');
  await press(/Prize terms/);
  await see(/Apple is not a sponsor/);
});

test('a fan plays through, and sees their score, rank and entry', async () => {
  await openApp(LOBBY);
  await press('Start the quiz');
  await press('Four');
  await see('Question 2 of 2');
  await press('Ride');
  await see("You're in the draw");
  expect(screen.getByLabelText('You scored 2 out of 2')).toBeOnTheScreen();
  await press(/Leaderboard/);
  await screen.findAllByLabelText(/Sam Okafor \(you\)/);
});

test('an answer given with no signal is kept, and sent again', async () => {
  await openApp(LOBBY);
  await press('Start the quiz');
  overrideAnswers(noSignal(answerQuiz));
  await press('Six');
  await see(/You're offline. Your answer is kept/);
  expect(screen.getByRole('button', { name: 'Four' })).toBeDisabled();
  overrideAnswers(...quizAnswers);
  await see('Question 2 of 2');
  expect(memory.get('quiz choices')).toEqual([2]);
});

test('a question that ran out while the phone was locked is passed only on return', async () => {
  const question = {
    step: 0,
    number: 1,
    text: 'Gone?',
    imageUrl: null,
    options: ['Yes', 'No'],
    startsAtMs: 0,
    endsAtMs: 10_000,
  };
  overrideAnswers(answer(startQuiz, () => ({ question, outOf: 2, score: null, verdict: null })));
  await openApp(LOBBY);
  act(() => useNetwork.setState({ inForeground: false }));
  await press('Start the quiz');
  await see("Time's up");
  expect(memory.get('quiz choices')).toBeUndefined();
  act(() => useNetwork.setState({ inForeground: true }));
  await see('Question 2 of 2');
  expect(memory.get('quiz choices')).toEqual([null]);
});

test('a repeat gets 409, and starting after a lost reply resumes the attempt', async () => {
  overrideAnswers(answer(getQuizStanding, () => ({ started: false, result: null })));
  await openApp(LOBBY);
  await client.call(startQuiz, { params });
  await expect(client.call(startQuiz, { params })).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('already entered'),
  });
  await press('Start the quiz');
  await see('Question 1 of 2');
});

test('the lobby helps a fan to confirm their address', async () => {
  editProfile({ mustConfirmEmail: true });
  await openApp(LOBBY);
  await press('Send the link');
  await see(/Check your inbox/);
});

test('a winner is told once, and sees the claim code and how it was drawn', async () => {
  await openApp();
  const outcome = {
    drawnAt: inMinutes(0),
    seed: 'abc123',
    entryCount: 40,
    notes: [],
    picks: [{ entryId: CLAIM.entryId, redrawReason: null }],
  };
  const asked = jest.fn(() => ({ wins: [CLAIM], askAgainInMs: 10 }));
  overrideAnswers(
    answer(listMyWins, asked),
    answer(getDraw, () => ({ ...DRAW, outcome })),
  );
  const told = jest.fn();
  const stop = watchWins(told);
  await waitFor(() => expect(asked.mock.calls.length).toBeGreaterThan(2), WAIT);
  stop();
  expect(told.mock.calls).toEqual([[expect.objectContaining({ title: 'You won!', link: 'wins' })]]);

  act(() => openLink('wins'));
  await see('4CDE FGH7');
  await press(/How this was drawn/);
  await see('abc123');
  await see(DRAW.seedHash);
  await see('Winner (your entry)');
});

test('staff check a claim code, and mark it once', async () => {
  await openApp('claims', { role: 'lane_staff' });
  const check = async (code) => {
    fireEvent.changeText(await screen.findByLabelText('Claim code'), code);
    await press('Check the code');
  };
  await check('XXXX');
  await see('That claim code could not be found.');
  await check('4cde fgh7');
  await press('Mark as claimed');
  await see(/Hand the prize over/);
  await check('4CDEFGH7');
  await see(/Already claimed/);
});
