import type * as Notifee from '@notifee/react-native';
import { isRunningInExpoGo } from 'expo';

export interface LocalNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, as its link path: `orders/<id>`. */
  link: string;
}

export type NoticePermission = 'allowed' | 'denied' | 'unavailable';

// notifee throws on import without its native module, which Expo Go lacks.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library: typeof Notifee | null = isRunningInExpoGo() ? null : require('@notifee/react-native');
const notifee = library?.default;

function toPermission(settings: Notifee.NotificationSettings | undefined): NoticePermission {
  if (!library || !settings) return 'unavailable';
  return settings.authorizationStatus >= library.AuthorizationStatus.AUTHORIZED ? 'allowed' : 'denied';
}

export const readNoticePermission = async (): Promise<NoticePermission> =>
  toPermission(await notifee?.getNotificationSettings());

/** The phone asks the person only the first time. */
export const askNoticePermission = async (): Promise<NoticePermission> =>
  toPermission(await notifee?.requestPermission());

async function toNotification({ link, ...notice }: LocalNotice): Promise<Notifee.Notification> {
  const channel = { id: 'night', name: 'Orders and prizes', importance: library?.AndroidImportance.HIGH };
  await notifee?.createChannel(channel);
  return {
    ...notice,
    data: { link },
    android: { channelId: channel.id, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

/** Resolves to false if the phone does not allow it. */
export async function showNotice(notice: LocalNotice): Promise<boolean> {
  if ((await readNoticePermission()) !== 'allowed') return false;
  await notifee?.displayNotification(await toNotification(notice));
  return true;
}

/** Replaces every reminder that has not fired yet. */
export async function setReminders(reminders: (LocalNotice & { atMs: number })[]): Promise<void> {
  if (!library) return;
  await library.default.cancelTriggerNotifications();
  for (const { atMs, ...notice } of reminders)
    await library.default.createTriggerNotification(await toNotification(notice), {
      type: library.TriggerType.TIMESTAMP,
      timestamp: atMs,
    });
}

export function watchNoticeTaps(open: (link: string) => void): () => void {
  if (!library) return () => {};
  const follow = (notification?: Notifee.Notification): void => {
    if (typeof notification?.data?.link === 'string') open(notification.data.link);
  };
  const onEvent = async ({ type, detail }: Notifee.Event): Promise<void> => {
    if (type === library.EventType.PRESS) follow(detail.notification);
  };
  void library.default.getInitialNotification().then((initial) => follow(initial?.notification));
  library.default.onBackgroundEvent(onEvent);
  return library.default.onForegroundEvent(onEvent);
}
