import type { Edge } from '../http/edge';

export function menuImportRoutes(_edge: Edge): void {}
