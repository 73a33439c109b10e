import type { Edge } from '../http/edge';

export function offersRoutes(_edge: Edge): void {}
