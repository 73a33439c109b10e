import { create } from 'zustand';
import { showNotice } from '../device/notices';
import type { PushMessage } from './push-channel';

export const useBanner = create(() => ({ message: null as PushMessage | null }));

export const showBanner = (message: PushMessage): void => useBanner.setState({ message });
export const hideBanner = (): void => useBanner.setState({ message: null });

/** A notice where the phone allows one, and otherwise a banner inside the app. */
export async function announce(message: PushMessage): Promise<void> {
  if (!(await showNotice(message))) showBanner(message);
}
