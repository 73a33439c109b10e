import type { AuditAction } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';

export interface Change {
  /** Null for the command line and the server's own sweeps. */
  actorId: string | null;
  action: AuditAction;
  subjectId: string;
  /** Never names a person: the console looks them up by id, so a deleted account leaves nothing behind. */
  summary: string;
}

/** Call it in the transaction that makes the change. */
export async function recordChange(tx: Arena, change: Change): Promise<void> {
  await tx.db
    .insertInto('auditEntries')
    .values({ ...change, at: nowInstant(tx) })
    .execute();
}
