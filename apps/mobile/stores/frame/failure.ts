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
