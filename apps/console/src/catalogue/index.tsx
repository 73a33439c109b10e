import type { ConsoleArea } from '../frame';

export const catalogueArea: ConsoleArea = { resources: [], pages: [], menu: [] };
