import { endSession } from '@arena/shared';
import { clientWithToken } from '../../config/client';
import { asFailure } from './failure';
import { readRetiredTokens, writeRetiredTokens } from './token';

/** Finishes each sign-out with the server. One that it cannot be told of waits for the next call. */
export async function revokeRetiredTokens(): Promise<void> {
  for (const token of await readRetiredTokens()) {
    const failure = await clientWithToken(token)
      .call(endSession)
      .then(() => null, asFailure);
    if (failure && failure.kind !== 'signed_out') return;
    await writeRetiredTokens((await readRetiredTokens()).filter((other) => other !== token));
  }
}
