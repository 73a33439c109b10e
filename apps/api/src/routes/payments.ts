import type { Edge } from '../http/edge';

export function paymentsRoutes(_edge: Edge): void {}
