import type { CreditKind, Role } from '@arena/shared';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Edited, Instant } from './columns';

export interface PeopleTables {
  users: Edited & {
    email: string;
    emailConfirmed: Generated<boolean>;
    passwordHash: string;
    displayName: string;
    phone: string | null;
    role: Generated<Role>;
    creditPence: Generated<number>;
    creditHeldPence: Generated<number>;
    selectedVenueId: string | null;
    selectedEventId: string | null;
    pushToken: string | null;
    createdAt: Instant;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  creditEntries: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string | null;
    kind: CreditKind;
    changePence: number;
    sourceId: string;
    note: string;
    at: Instant;
  };
  auditEntries: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    actorId: string | null;
    action: string;
    subjectId: string;
    summary: string;
    at: Instant;
  };
}
