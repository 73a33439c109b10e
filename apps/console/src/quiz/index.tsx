import type { ConsoleArea } from '../frame';

export const quizArea: ConsoleArea = { resources: [], pages: [], menu: [] };
