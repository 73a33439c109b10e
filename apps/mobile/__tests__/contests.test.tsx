import {
  castVote,
  enterCompetition,
  getCompetition,
  getOwnEntry,
  getPolls,
  listCompetitions,
} from '@arena/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { client } from '../config/client';
import { navigationRef } from '../navigation/actions';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { contestsAnswers, GIVEAWAY, POLL, QUESTION } from '../stand-in/answers/contests';
import { inMinutes } from '../stand-in/fixtures';
import { noSignal, openApp } from './support/open-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const WAIT = { timeout: 10_000 };
const OVER = { opensAt: inMinutes(-60), closesAt: inMinutes(-30) };
const see = (text) => screen.findByText(text, {}, WAIT);
async function tap(role, name) {
  const target = await screen.findByRole(role, { name, disabled: false }, WAIT);
  await act(async () => fireEvent.press(target));
}

test('an answer given with no signal is kept on the phone, sent later, and listed as an entry', async () => {
  await openApp('competitions');
  await tap('button', /Drinks on the band/);
  await see('Choose an answer');
  await tap('radio', '88');
  overrideAnswers(noSignal(enterCompetition));
  await tap('button', 'Submit answer');
  await see(/You're offline/);
  expect(await AsyncStorage.getItem('arena.contest-drafts')).toContain('"88"');

  overrideAnswers(...contestsAnswers);
  await tap('button', 'Submit answer');
  await see('Your answer: 88');
  await see("If you're right, you're in the draw");
  expect(await AsyncStorage.getItem('arena.contest-drafts')).not.toContain('"88"');
  await act(async () => navigationRef.goBack());
  await see('Draw to come');
});

test('a giveaway that was entered elsewhere says "already entered"', async () => {
  await openApp(`competitions/${GIVEAWAY.id}`);
  await see('Confirm entry');
  await client.call(enterCompetition, { params: { id: GIVEAWAY.id }, body: {} });
  await tap('button', 'Confirm entry');
  await see('You have already entered. Your first entry stands.');
  await see("You're in the draw");
});

test('after the draw, a wrong answer is shown beside the right one', async () => {
  const { id } = QUESTION;
  const standing = { entryId: id, state: 'not_qualified', win: null };
  const entry = {
    id,
    competitionId: id,
    answer: '76',
    rightAnswer: '88',
    won: false,
    createdAt: OVER.opensAt,
    standing,
  };
  overrideAnswers(
    answer(getCompetition, () => ({ ...QUESTION, ...OVER, state: 'drawn' })),
    answer(getOwnEntry, () => ({ entry })),
  );
  await openApp(`competitions/${id}`);
  await see('Your answer was not the right one.');
  await see('Right answer: 88');
});

test('a guest is not shown a closed competition, and is asked to sign in for their entries', async () => {
  overrideAnswers(answer(listCompetitions, () => [{ ...QUESTION, ...OVER, state: 'closed' }]));
  await openApp('competitions', { role: null });
  await see('Nothing to enter just now');
  await see('Sign in to see your entries and wins.');
});

test('a vote is felt, survives a lost signal, and reveals the percentages', async () => {
  await openApp('votes');
  jest.mocked(notificationAsync).mockClear();
  jest.mocked(selectionAsync).mockClear();
  await tap('radio', 'Something acoustic');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  overrideAnswers(noSignal(castVote));
  await tap('button', 'Vote');
  await see(/You're offline/);
  expect(screen.queryByText(/%$/)).toBeNull();
  expect(notificationAsync).not.toHaveBeenCalled();

  overrideAnswers(...contestsAnswers);
  await tap('button', 'Vote');
  await see('7 votes');
  expect(screen.getByLabelText('Something acoustic, 43%, your vote')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a second vote says "already entered", and shows the first', async () => {
  await openApp('votes');
  await tap('radio', 'Something acoustic');
  await client.call(castVote, { params: { id: POLL.id }, body: { option: 'A surprise cover' } });
  await tap('button', 'Vote');
  await see('You have already entered. Your first vote stands.');
  expect(screen.getByLabelText('A surprise cover, 43%, your vote')).toBeOnTheScreen();
});

test("a closed poll's results are shown to everyone", async () => {
  overrideAnswers(
    answer(getPolls, () => ({ current: null, closed: [{ ...POLL, counts: [15_000, 5000, 0] }] })),
  );
  await openApp('votes', { role: null });
  await see('20,000 votes');
  expect(screen.getByLabelText('The first single, 75%')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
