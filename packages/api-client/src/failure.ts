import type { RefusalBody } from '@arena/shared';

/**
 * Why a call failed. After `offline`, `slow` or `server` the outcome is unknown, so a repeat must be safe.
 * After `refused` or `signed_out` nothing was changed.
 */
export type FailureKind = 'offline' | 'slow' | 'server' | 'refused' | 'signed_out' | 'aborted';

export class CallFailure extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(
    readonly kind: FailureKind,
    body: RefusalBody,
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}
