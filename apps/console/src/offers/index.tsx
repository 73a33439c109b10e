import type { ConsoleArea } from '../frame';

export const offersArea: ConsoleArea = { resources: [], pages: [], menu: [] };
