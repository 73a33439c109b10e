import type { ConflictKind, LaneAction } from '@arena/shared';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface LaneTables {
  laneActions: {
    orderId: string;
    id: string;
    kind: LaneAction['kind'];
    moved: boolean;
    offlineAt: Instant | null;
    seq: GeneratedAlways<number>;
  };
  laneConflicts: {
    id: Generated<string>;
    orderId: string;
    actionId: string;
    eventId: string;
    outletId: string;
    kind: ConflictKind;
    actorId: string | null;
    handedOverAt: Instant;
    seenAtLane: Generated<boolean>;
    resolvedAt: Instant | null;
    resolvedBy: string | null;
    resolution: Generated<string>;
  };
}
