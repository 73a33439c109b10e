import type { MediaKind } from '@arena/shared';
import type { Instant } from './columns';

export interface MediaTables {
  media: { id: string; kind: MediaKind; width: number | null; wantedAt: Instant };
}
