import { CallFailure } from '@arena/api-client';
import { reportCrash } from '../../device/crash-reports';

export type Failure = CallFailure;

export const OFFLINE_TEXT = "You're offline";

/** A refusal of the app's own, shown like one from the server. */
export const refusal = (code: string, message: string): Failure =>
  new CallFailure('refused', { code, message });

/** Anything but a failed call is a bug, so it is also reported. */
export function asFailure(error: unknown): Failure {
  if (error instanceof CallFailure) return error;
  reportCrash(error);
  return new CallFailure('server', { code: 'unexpected', message: 'Something went wrong. Try again.' });
}

/** Whether the server may have acted although no answer came. */
export const isOutcomeUnknown = (failure: Failure): boolean =>
  failure.kind !== 'refused' && failure.kind !== 'signed_out';

const RETRY_MS = 8000;
/** The client has already tried again twice by then, so going on at the usual pace would add to the crush. */
const CROWDED_PAUSE_MS = 20_000;

/** How long a screen waits before its next refresh, or undefined for none. */
export function pauseAfter(failure: Failure | undefined, usualMs: number | undefined): number | undefined {
  if (failure?.retryAfterMs) return Math.max(failure.retryAfterMs, CROWDED_PAUSE_MS, usualMs ?? 0);
  return usualMs ?? (failure && isOutcomeUnknown(failure) ? RETRY_MS : undefined);
}
