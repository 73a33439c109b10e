import { useEffect } from 'react';
import { noteCrashContext } from '../device/crash-reports';
import { watchNoticeTaps } from '../device/notices';
import { navigationRef, openLink, openTab } from '../navigation/actions';
import { useChosenEventId } from '../stores/choice';
import { onWake, watchNetwork } from '../stores/frame/network';
import { revokeRetiredTokens } from '../stores/frame/revocation';
import { useToken } from '../stores/frame/token';
import { announce } from '../stores/messages';
import { createPollingChannel } from '../stores/push-channel';
import { refreshProfile } from '../stores/session';
import { orderingPushSources } from './ordering';
import { quizPushSources } from './quiz';

const pushChannel = createPollingChannel([...orderingPushSources, ...quizPushSources]);

/** These offer sign-in themselves, and leaving them would lose the person's place. */
const STAY_ON = ['Basket', 'Lane'];

export function useFrameStartUp(): void {
  const { token, refused } = useToken();
  const eventId = useChosenEventId();

  useEffect(() => watchNetwork(), []);
  useEffect(() => watchNoticeTaps(openLink), []);
  useEffect(() => pushChannel.onMessage((message) => void announce(message)), []);
  useEffect(() => noteCrashContext({ eventId }), [eventId]);

  useEffect(() => {
    if (!token) return;
    void refreshProfile();
    void pushChannel.register();
    const stopWaking = onWake(() => void refreshProfile());
    return () => {
      stopWaking();
      void pushChannel.unregister();
    };
  }, [token]);

  useEffect(() => {
    void revokeRetiredTokens();
    return onWake(() => void revokeRetiredTokens());
  }, [token]);

  useEffect(() => {
    if (refused && !STAY_ON.includes(navigationRef.getCurrentRoute()?.name ?? '')) openTab('Account');
  }, [refused]);
}
