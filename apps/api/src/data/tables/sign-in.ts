import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type LinkPurpose = 'reset' | 'confirm';

export interface SignInTables {
  authorizationCodes: {
    codeHash: string;
    userId: string;
    passwordStamp: string;
    clientId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: Instant;
  };
  mailLinks: {
    secretHash: string;
    userId: string;
    purpose: LinkPurpose;
    spent: Generated<boolean>;
    sentAt: Instant;
    expiresAt: Instant;
  };
  passwordGuesses: { emailHash: string; guesses: number; nextAt: Instant };
}
