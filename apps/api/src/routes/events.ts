import type { Edge } from '../http/edge';

export function eventsRoutes(_edge: Edge): void {}
