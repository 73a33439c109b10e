import type { Edge } from '../http/edge';

export function laneRoutes(_edge: Edge): void {}
