import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { onServer } from '../config/settings';
import { palette } from '../theme';

/** How the browser closes says nothing of the payment: only our server is believed. */
export const openPaymentPage = async (path: string): Promise<void> =>
  void (await openBrowserAsync(onServer(`${path}?from=app`), {
    toolbarColor: palette.ground,
    controlsColor: palette.accent,
  }));

/** Android has no such call. There the page's link back to the app closes it. */
export function closePaymentPage(): void {
  // It rejects when the fan has already closed the page.
  if (Platform.OS === 'ios') dismissBrowser().catch(() => undefined);
}
