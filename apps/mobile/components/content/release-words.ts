import { countdownParts, DAY_MS, showDayAndClock, type ExclusiveCard, type Unlocks } from '@arena/shared';

const MOMENTS: Partial<Record<Unlocks, string>> = {
  doors: 'when doors open',
  start: 'when the event starts',
  end: 'when the event ends',
};

export const msToRelease = ({ releaseAt }: ExclusiveCard, nowMs: number): number =>
  releaseAt ? Math.max(0, Math.ceil((Date.parse(releaseAt) - nowMs) / 1000) * 1000) : 0;

/** "Unlocks when doors open", or "Unlocks Sat 9 Jan, 19:45". */
export const showRelease = ({ unlocks, releaseAt }: ExclusiveCard): string =>
  `Unlocks ${MOMENTS[unlocks] ?? (releaseAt && showDayAndClock(releaseAt))}`;

/** "3 days", or "01:29:05" on the last day. */
export function showWait(ms: number): string {
  const parts = countdownParts(ms);
  return ms >= DAY_MS
    ? `${parts[0]?.value} ${parts[0]?.unit}`
    : parts.map(({ value }) => String(value).padStart(2, '0')).join(':');
}
