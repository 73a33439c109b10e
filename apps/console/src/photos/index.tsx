import type { ConsoleArea } from '../frame';

export const photosArea: ConsoleArea = { resources: [], pages: [], menu: [] };
