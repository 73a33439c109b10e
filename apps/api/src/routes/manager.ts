import type { Edge } from '../http/edge';

export function managerRoutes(_edge: Edge): void {}
