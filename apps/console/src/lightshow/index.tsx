import type { ConsoleArea } from '../frame';

export const lightshowArea: ConsoleArea = { resources: [], pages: [], menu: [] };
