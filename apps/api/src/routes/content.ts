import type { Edge } from '../http/edge';

export function contentRoutes(_edge: Edge): void {}
