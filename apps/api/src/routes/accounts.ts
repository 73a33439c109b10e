import type { Edge } from '../http/edge';

export function accountsRoutes(_edge: Edge): void {}
