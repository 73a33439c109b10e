import { isSafeLink } from '@arena/shared';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** A web page opens in the in-app browser, and an email address or a number in the phone's own app. */
export async function openEditorsLink(href: string): Promise<void> {
  if (isSafeLink(href)) await (/^http/i.test(href) ? openBrowserAsync(href) : openURL(href));
}
