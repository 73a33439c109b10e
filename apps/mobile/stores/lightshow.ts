import { checkServerTime, getLightshow, timeCues, watchLightshow, type ShowSignal } from '@arena/shared';
import { client } from '../config/client';
import { startHeldPoll } from './frame/held-poll';
import { onWake } from './frame/network';
import { savedCopies } from './frame/saved-copies';

const CLOCK_CHECKS = 6;

export const lightshows = savedCopies(getLightshow, { keep: 3 });

/** One after another, so that they do not queue behind each other. The clock keeps the quickest. */
async function checkClock(): Promise<void> {
  for (let check = 0; check < CLOCK_CHECKS; check++) await client.call(checkServerTime);
}

/** A start or a stop is applied to the cues already on the phone. Only rewritten cues are fetched again. */
async function obey(eventId: string, { version, startsAt }: ShowSignal): Promise<void> {
  const input = { params: { eventId } };
  const show = lightshows.read(input);
  if (show && show.startsAt !== startsAt && (show.version === version || startsAt === null))
    lightshows.put(input, { ...show, startsAt, cues: timeCues(show.cues, startsAt) });
  if (show?.version !== version) await lightshows.refresh(input);
}

/** Keeps the saved show and the clock true, until the returned function is called. */
export function followLightshow(eventId: string): () => void {
  const setClock = (): void => void checkClock().catch(() => undefined);
  setClock();
  const stopWaking = onWake(setClock);
  const poll = startHeldPoll({
    ask: (seen, signal) => client.call(watchLightshow, { params: { eventId }, query: { seen } }, { signal }),
    onReply: ({ value }) => void obey(eventId, value),
  });
  return () => {
    stopWaking();
    poll.stop();
  };
}
