import { getLeague } from '@arena/shared';
import { savedCopies } from './frame/saved-copies';

export const leagueCopies = savedCopies(getLeague);
