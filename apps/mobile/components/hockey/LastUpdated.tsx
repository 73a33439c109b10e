import { HOCKEY_LIMITS, showDayAndClock, type League, type LeaguePart } from '@arena/shared';
import type { ReactNode } from 'react';
import { Notice, StaleNotice } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { OFFLINE_TEXT } from '../../stores/frame/failure';
import { useIsOffline } from '../../stores/frame/network';
import type { Copy } from '../../stores/frame/saved-copies';

/** Dates the figures when they are old, or when the phone or the server cannot get newer ones. */
export function LastUpdated({ copy, part }: { copy: Copy<League>; part: LeaguePart }): ReactNode {
  const now = useServerNow();
  const offline = useIsOffline() || copy.failure?.kind === 'offline';
  if (!copy.data) return null;
  const { fetchedAt } = copy.data[part];
  if (!fetchedAt) return <StaleNotice copy={copy} />;

  const text = `Last updated ${showDayAndClock(fetchedAt)}.`;
  if (offline)
    return <Notice tone="waiting" icon="cloud-offline-outline" text={`${OFFLINE_TEXT}. ${text}`} />;
  if (copy.failure || copy.data.sourceFailing)
    return <Notice tone="waiting" text={`Newer scores cannot be fetched just now. ${text}`} />;
  return now - Date.parse(fetchedAt) > HOCKEY_LIMITS.freshMs ? (
    <Notice icon="time-outline" text={text} />
  ) : null;
}
