import { getMenu } from '@arena/shared';
import { savedCopies } from './frame/saved-copies';

/** So that a sold-out mark or a pause shows within seconds. */
export const MENU_REFRESH_MS = 4000;

export const menus = savedCopies(getMenu, { keep: 4 });
