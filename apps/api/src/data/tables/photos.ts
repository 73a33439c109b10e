import type { FrameId, PhotoState, ReportReason } from '@arena/shared';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface PhotosTables {
  photos: {
    id: string;
    eventId: string;
    userId: string | null;
    uploadKey: string;
    frameId: FrameId;
    width: number;
    height: number;
    state: Generated<PhotoState>;
    stateAt: Instant;
    createdAt: Instant;
  };
  photoReports: { photoId: string; userId: string; reason: ReportReason; settled: Generated<boolean> };
  photoBlocks: {
    id: Generated<string>;
    userId: string;
    blockedId: string;
    photoId: string | null;
    createdAt: Instant;
  };
}
