import type { Edge } from '../http/edge';

export function mediaRoutes(_edge: Edge): void {}
