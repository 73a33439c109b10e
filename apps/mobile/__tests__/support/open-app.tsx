import { act, render, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { App } from '../../App';
import { writeToken } from '../../device/token-store';
import { navigationRef, openLink } from '../../navigation/actions';
import { resetStandIn, TOKEN } from '../../stand-in';
import { answer } from '../../stand-in/answer';
import { editProfile } from '../../stand-in/answers/account';
import { CONCERT } from '../../stand-in/fixtures';
import { useChoice } from '../../stores/choice';
import { useNetwork } from '../../stores/frame/network';
import { forgetPerson, whenRestored } from '../../stores/frame/saved-store';

beforeEach(async () => {
  await whenRestored();
  resetStandIn();
  forgetPerson();
  useNetwork.setState({ connected: true });
});

/** Draws the whole app on the stand-in, at a link path. `role: null` is a guest, and `event: null` has chosen nothing. */
export async function openApp(path = '', { role = 'visitor', event = CONCERT } = {}) {
  if (role) editProfile({ role });
  await writeToken(role ? TOKEN : null);
  useChoice.setState({ venueId: event?.venueId ?? null, eventId: event?.id ?? null });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 30_000 });
  await act(async () => path && openLink(path));
}

/** An answer for `overrideAnswers` that fails as a dead network does. */
export const noSignal = (endpoint) =>
  answer(endpoint, () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
