import { isDatabaseAway } from '../data/errors';
import { Refusal } from '../services/refusal';
import { SetupProblem } from '../settings';

/** A wrong password, an unknown user, database or host, or a user who may not make tables. */
const WRONG_DATABASE_URL = /^(28|3D000|42501|ENOTFOUND|EAI_AGAIN)/;
const FOLDER_TROUBLE = /^(EACCES|EROFS|ENOSPC|ENOTDIR)$/;

/** What the operator can put right is said in a sentence. Anything else is a fault of ours, and keeps its stack. */
export function describeFailure(error: NodeJS.ErrnoException): string {
  const { code = '', message, stack } = error;
  if (error instanceof SetupProblem || error instanceof Refusal) return message;
  if (isDatabaseAway(error) || WRONG_DATABASE_URL.test(code))
    return `Could not use the database (${message || code}). Check DATABASE_URL, and that PostgreSQL is running.`;
  if (FOLDER_TROUBLE.test(code)) return `Could not use a file or folder (${message}).`;
  if (message.startsWith('corrupted migrations'))
    return 'A later release has upgraded this database. Run that release, or restore a backup from before it.';
  return stack ?? message;
}
