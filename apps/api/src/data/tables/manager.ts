import type { Instant } from './columns';

export interface ManagerTables {
  keptOrders: { orderId: string; actorId: string | null; reason: string; at: Instant };
}
