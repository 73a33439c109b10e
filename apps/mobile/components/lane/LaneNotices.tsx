import { atSameOffset, LIMITS, MINUTE_MS, showClock, type LaneConflict, type LaneRef } from '@arena/shared';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { OFFLINE_TEXT } from '../../stores/frame/failure';
import { useIsOffline } from '../../stores/frame/network';
import { dismissReturned, useOutbox } from '../../stores/lane/outbox';
import { acknowledgeConflict, setPaused } from '../../stores/lane/outlet';
import { refreshQueue, useLink, useQueue } from '../../stores/lane/queue';
import type { Station } from '../../stores/lane/station';
import { useProfile } from '../../stores/session';
import { gap } from '../../theme';
import { counted, showAge } from '../../utils/wording';
import { FailureNotice, Notice } from '..';

/** A healthy poll is answered at least every `holdMs`, so longer silence means that it is hanging. */
const SILENCE_MS = LIMITS.holdMs + 7000;

function Connection({ station }: { station: Station }): ReactNode {
  const now = useServerNow();
  const heardAt = useQueue((state) => state.heardAt);
  const failure = useLink((state) => state.failure);
  const offline = useIsOffline() || failure?.kind === 'offline';
  const staffId = useProfile()?.id;
  const unsent = useOutbox(({ waiting }) => waiting.filter((entry) => entry.staffId === staffId).length);
  const retry = useAction(refreshQueue);
  const waiting = unsent > 0 ? `${counted(unsent, 'action')} waiting to be sent.` : '';

  if (!offline && !failure && now - heardAt < SILENCE_MS)
    return unsent > 0 && <Notice icon="cloud-upload-outline" text={waiting} />;
  const age = now - heardAt < MINUTE_MS ? '' : ` (${showAge(now - heardAt)})`;
  const since = `${showClock(atSameOffset(station.endsAt, heardAt))}${age}`;
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      text={`${offline ? OFFLINE_TEXT : 'No answer from the arena'}. This queue is out of date: last updated ${since}. ${waiting}`.trim()}
      action={{ label: retry.busy ? 'Trying…' : 'Try again', onPress: retry.run }}
    />
  );
}

/** One at a time, so that a long outage does not bury the queue. */
function Conflicts({ lane, conflicts }: { lane: LaneRef; conflicts: LaneConflict[] }): ReactNode {
  const acknowledge = useAction(acknowledgeConflict);
  const [conflict, ...others] = conflicts;
  if (!conflict) return null;
  const more = others.length > 0 ? ` ${others.length} more after this.` : '';
  return (
    <>
      <Notice
        tone="bad"
        text={`Order ${conflict.orderCode}, ${showClock(conflict.handedOverAt)}: ${conflict.message} The manager can see this too.${more}`}
        action={{ label: 'Seen', onPress: () => acknowledge.run(lane, conflict.id) }}
      />
      <FailureNotice failure={acknowledge.failure} />
    </>
  );
}

function Returned(): ReactNode {
  const staffId = useProfile()?.id;
  const first = useOutbox(({ returned }) => returned.find((entry) => entry.staffId === staffId));
  return first && <Notice tone="bad" text={first.text} onDismiss={() => dismissReturned(first.id)} />;
}

function Paused({ lane }: { lane: LaneRef }): ReactNode {
  const resume = useAction(() => setPaused(lane, false));
  return (
    <>
      <Notice
        icon="pause-circle-outline"
        text="Paused. Fans cannot order from here."
        action={{ label: resume.busy ? 'Resuming…' : 'Resume', onPress: resume.run }}
      />
      <FailureNotice failure={resume.failure} />
    </>
  );
}

/** With a fan at the counter, only the connection matters, and their order needs the room. */
export function LaneNotices({ station, atCounter }: { station: Station; atCounter: boolean }): ReactNode {
  const head = useQueue((state) => state.copy?.head);
  return (
    <ScrollView style={styles.room} contentContainerStyle={styles.notices}>
      <Connection station={station} />
      {!atCounter && (
        <>
          <Conflicts lane={station.lane} conflicts={head?.conflicts ?? []} />
          <Returned />
          {head?.paused && <Paused lane={station.lane} />}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  notices: { gap: gap.tight },
});
