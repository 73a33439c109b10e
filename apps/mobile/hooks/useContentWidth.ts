import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, gap } from '../theme';

/** The width inside a screen's margins, in points. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * gap.base;
