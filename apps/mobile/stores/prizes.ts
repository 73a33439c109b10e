import {
  checkClaimCode,
  DAY_MS,
  getDraw,
  listMyWins,
  markPrizeClaimed,
  MINUTE_MS,
  sendConfirmationMail,
  type PrizeClaim,
  type Win,
} from '@arena/shared';
import { create } from 'zustand';
import { client } from '../config/client';
import { serverNow } from './frame/clock';
import { onWake } from './frame/network';
import { savedCopies } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';
import type { PushSource } from './push-channel';
import { refreshProfile } from './session';

export const draws = savedCopies(getDraw);
export const myWins = savedCopies(listMyWins);

export const askToConfirmEmail = (): Promise<unknown> => client.call(sendConfirmationMail);
export const lookUpClaim = (code: string): Promise<PrizeClaim> =>
  client.call(checkClaimCode, { body: { code } });
export const handOverPrize = (code: string): Promise<PrizeClaim> =>
  client.call(markPrizeClaimed, { body: { code } });

const told = savedStore('wins-told', { entryIds: [] as string[] }, { personal: true });
const useWinWatch = create(() => ({ entriesMade: 0, answeredAt: 0 }));

/** Call it after entering a draw, so that the phone learns when to look for the outcome. */
export const noteDrawEntered = (): void =>
  useWinWatch.setState(({ entriesMade }) => ({ entriesMade: entriesMade + 1 }));

/** Changes each time the phone has asked about wins, which it does just after each of its draws. */
export const useWinsAnsweredAt = (): number => useWinWatch((state) => state.answeredAt);

/** Signing in on a new phone does not announce last season's prizes. */
const isNews = (win: Win): boolean =>
  !told.getState().entryIds.includes(win.entryId) &&
  (win.state === 'to_claim' ||
    (win.state === 'credited' && serverNow() - Date.parse(win.wonAt) < 7 * DAY_MS));

const RETRY_MS = 15_000;

/** Asks when the server says that a draw will have run, in place of polling. */
export const watchWins: PushSource = (emit) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = 0;
  let stopped = false;

  async function ask(): Promise<void> {
    const reply = await myWins.refresh({});
    if (stopped) return;
    const waitMs = reply ? reply.askAgainInMs : RETRY_MS * (1 + Math.random());
    clearTimeout(timer);
    if (waitMs !== null) timer = setTimeout(() => void ask(), waitMs);
    dueAt = reply ? serverNow() + Math.min(waitMs ?? Infinity, MINUTE_MS) : 0;
    if (!reply) return;
    useWinWatch.setState({ answeredAt: serverNow() });
    for (const { entryId, title, prize } of reply.wins.filter(isNews)) {
      told.setState(({ entryIds }) => ({ entryIds: [...entryIds, entryId] }));
      void refreshProfile();
      emit({ id: `win-${entryId}`, title: 'You won!', body: `${title}: ${prize}`, link: 'wins' });
    }
  }

  // Timers stop while a phone sleeps.
  const stopWaking = onWake(() => void (serverNow() >= dueAt && ask()));
  const stopListening = useWinWatch.subscribe(
    (now, before) => void (now.entriesMade !== before.entriesMade && ask()),
  );
  void ask();
  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWaking();
    stopListening();
  };
};
