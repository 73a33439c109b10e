import type { ConsoleArea } from '../frame';

export const contestsArea: ConsoleArea = { resources: [], pages: [], menu: [] };
