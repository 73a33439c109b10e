import { getMenu } from '@arena/shared';
import { savedCopies } from './frame/saved-copies';

export const menus = savedCopies(getMenu, { keep: 4 });
