import type { ContestKind } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PrizesTables {
  draws: {
    id: string;
    kind: ContestKind;
    eventId: string;
    title: string;
    listed: boolean;
    entryRule: string;
    opensAt: Instant;
    closesAt: Instant;
    chosenDrawsAt: Instant | null;
    drawsAt: Instant;
    prizeKind: 'credit' | 'described';
    prizeCreditPence: number | null;
    prizeDescription: string;
    howToClaim: string;
    winnersCount: number;
    promoter: string;
    terms: string;
    seed: string;
    notes: Generated<string[]>;
    drawnAt: Instant | null;
  };
  drawEntries: { id: Generated<string>; drawId: string; userId: string | null; place: number | null };
  drawWins: {
    entryId: string;
    drawId: string;
    wonAt: Instant;
    claimCode: string | null;
    claimedAt: Instant | null;
    redrawnAt: Instant | null;
    redrawReason: string | null;
  };
}
