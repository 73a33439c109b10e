import type { Edge } from '../http/edge';

export function prizesRoutes(_edge: Edge): void {}
