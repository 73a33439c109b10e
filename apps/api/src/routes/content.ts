import { exclusiveRecords, getExclusive } from '@arena/shared';
import type { Edge } from '../http/edge';
import { exclusiveKeeper, readExclusive } from '../services/content';

export function contentRoutes({ arena, serveShared, serveRecords }: Edge): void {
  serveShared(getExclusive, ({ params }) => readExclusive(arena, params.id));
  serveRecords(exclusiveRecords, exclusiveKeeper);
}
