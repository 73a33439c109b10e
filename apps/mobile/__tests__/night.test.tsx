import { getHome } from '@arena/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestCalendarPermissions } from 'expo-calendar';
import { openBrowserAsync } from 'expo-web-browser';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { editProfile } from '../stand-in/answers/account';
import { HOME_GAME, homeOf } from '../stand-in/answers/night';
import { CONCERT, inMinutes } from '../stand-in/fixtures';
import { useChoice } from '../stores/choice';
import { syncChoice } from '../stores/choice-sync';
import { openApp } from './support/open-app';

const mockAddEvent = jest.fn(async () => ({ action: 'saved' }));
jest.mock('expo-calendar', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissions: jest.fn(),
  getCalendars: async () => [{ isPrimary: true, addEventWithForm: mockAddEvent }],
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
const ended = (event) => ({
  ...event,
  doorsAt: inMinutes(-300),
  startsAt: inMinutes(-240),
  endsAt: inMinutes(-5),
});
const withHomesOf = (...events) =>
  overrideAnswers(answer(getHome, ({ params }) => homeOf(events.find(({ id }) => id === params.eventId))));

test('Event detail opens the seller’s page, explains a denied calendar, and adds to one that is allowed', async () => {
  await openApp(`events/${HOME_GAME.id}`);
  await press('Buy tickets');
  expect(openBrowserAsync).toHaveBeenCalledWith(HOME_GAME.ticketUrl);

  requestCalendarPermissions.mockResolvedValue({ granted: false });
  await press('Add to calendar');
  expect(await screen.findByText(/Allow calendar access in Settings/)).toBeTruthy();
  expect(mockAddEvent).not.toHaveBeenCalled();

  requestCalendarPermissions.mockResolvedValue({ granted: true });
  await press('Add to calendar');
  expect(await screen.findByText('Added to your calendar.')).toBeTruthy();
  expect(mockAddEvent).toHaveBeenCalledWith(
    expect.objectContaining({ title: HOME_GAME.title, startDate: new Date(HOME_GAME.doorsAt) }),
  );
});

test('Home says that its event was cancelled, and offers the next', async () => {
  withHomesOf({ ...CONCERT, status: 'cancelled' });
  await openApp();
  expect(await screen.findByText('This event has been cancelled')).toBeTruthy();
  expect(screen.getByText(HOME_GAME.title)).toBeTruthy();
  expect(screen.queryByText('Join in')).toBeNull();
});

test('Home leads to votes and the lightshow only where there are some', async () => {
  overrideAnswers(answer(getHome, () => ({ ...homeOf(CONCERT), hasPoll: false, hasLightshow: true })));
  await openApp();
  expect(await screen.findByRole('button', { name: /^Lightshow/ })).toBeTruthy();
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Votes/ })).toBeNull());
});

describe('when the profile names another event', () => {
  beforeEach(() => {
    useChoice.setState({ madeHere: true, sent: false });
    editProfile({ selectedVenueId: HOME_GAME.venueId, selectedEventId: HOME_GAME.id });
  });

  test('a choice made on this phone wins, and is saved to the profile', async () => {
    withHomesOf(CONCERT, HOME_GAME);
    await openApp();
    await waitFor(() => expect(editProfile().selectedEventId).toBe(CONCERT.id));
    expect(useChoice.getState().eventId).toBe(CONCERT.id);
  });

  test('once this phone’s night is over, it follows the profile only to an event that is still on', async () => {
    useChoice.setState({ sent: true });
    withHomesOf(ended(CONCERT), ended(HOME_GAME));
    await openApp();
    expect(await screen.findByText('This event has ended')).toBeTruthy();
    await act(() => syncChoice(editProfile()));
    expect(useChoice.getState().eventId).toBe(CONCERT.id);

    withHomesOf(ended(CONCERT), HOME_GAME);
    await act(() => syncChoice(editProfile()));
    expect(useChoice.getState().eventId).toBe(HOME_GAME.id);
  });
});
