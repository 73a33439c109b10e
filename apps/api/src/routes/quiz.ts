import type { Edge } from '../http/edge';

export function quizRoutes(_edge: Edge): void {}
