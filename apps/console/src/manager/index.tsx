import type { ConsoleArea } from '../frame';

export const managerArea: ConsoleArea = { resources: [], pages: [], menu: [] };
