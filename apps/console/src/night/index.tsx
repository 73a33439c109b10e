import type { ConsoleArea } from '../frame';

export const nightArea: ConsoleArea = { resources: [], pages: [], menu: [] };
