import type { ConsoleArea } from '../frame';

export const guideArea: ConsoleArea = { resources: [], pages: [], menu: [] };
