import type { Edge } from '../http/edge';

export function catalogueRoutes(_edge: Edge): void {}
