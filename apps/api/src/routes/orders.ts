import type { Edge } from '../http/edge';

export function ordersRoutes(_edge: Edge): void {}
