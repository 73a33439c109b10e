import { DONE } from '@arena/shared';
import type { Edge } from '../http/edge';
import { checkHealth } from '../services/health';

export function healthRoutes({ app, arena }: Edge): void {
  app.get('/health', { config: { access: 'public', urgent: true } }, () =>
    checkHealth(arena).then(() => DONE),
  );
}
