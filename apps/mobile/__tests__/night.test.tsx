import { getHome } from '@arena/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { HOME_GAME, homeOf } from '../stand-in/answers/night';
import { CONCERT } from '../stand-in/fixtures';
import { openApp } from './support/open-app';

jest.mock('expo-calendar', () => ({ requestCalendarPermissions: async () => ({ granted: false }) }));

test('a denied calendar is explained', async () => {
  await openApp(`events/${CONCERT.id}`);
  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));
  expect(await screen.findByText(/Allow calendar access in Settings/)).toBeTruthy();
});

test('Home says that its event was cancelled, and offers the next', async () => {
  overrideAnswers(answer(getHome, () => homeOf({ ...CONCERT, status: 'cancelled' })));
  await openApp();
  expect(await screen.findByText('This event has been cancelled')).toBeTruthy();
  expect(screen.getByText(HOME_GAME.title)).toBeTruthy();
});
