import { openSettings } from 'expo-linking';
import { useCallback, useState, type ReactNode } from 'react';
import { askNoticePermission, readNoticePermission, type NoticePermission } from '../../device/notices';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import { Notice } from '..';

let firstAsk: Promise<unknown> | undefined;

/** Asks for notices when there is first an order to hear about, and says what happens without them. */
export function NoticesHint(): ReactNode {
  const [permission, setPermission] = useState<NoticePermission>();
  useRefreshInView(
    useCallback(async () => {
      await (firstAsk ??= askNoticePermission());
      setPermission(await readNoticePermission());
    }, []),
  );
  if (permission !== 'denied') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      text="Notifications are off. This screen still updates by itself, or pull down to refresh."
      action={{ label: 'Settings', onPress: openSettings }}
    />
  );
}
