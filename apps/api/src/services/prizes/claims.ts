import type { PrizeClaim } from '@arena/shared';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { conflict, found } from '../refusal';
import { selectWins, toWin } from './wins';

export const findClaim = async (arena: Arena, code: string): Promise<PrizeClaim> =>
  toWin(found(await selectWins(arena).where('w.claimCode', '=', code).executeTakeFirst(), 'claim code'));

export const claimPrize = (arena: Arena, actorId: string, code: string): Promise<PrizeClaim> =>
  atomically(arena, async (tx) => {
    const marked = await tx.db
      .updateTable('drawWins')
      .set({ claimedAt: nowInstant(tx) })
      .where('claimCode', '=', code)
      .where('claimedAt', 'is', null)
      .where('redrawnAt', 'is', null)
      .returning('entryId')
      .executeTakeFirst();
    const claim = await findClaim(tx, code);
    if (claim.state === 'redrawn')
      throw conflict('redrawn', 'This prize was redrawn, so the code no longer works.');
    if (!marked) throw conflict('already_claimed', 'This prize has already been claimed.');
    const summary = `Handed over "${claim.prize}" for "${claim.title}"`;
    await recordChange(tx, { actorId, action: 'prize', subjectId: claim.drawId, summary });
    return claim;
  });
