import type { CancelReason, OrderLine, OrderState, RefundState } from '@arena/shared';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export interface OrderTables {
  checkouts: {
    id: string;
    userId: string | null;
    eventId: string;
    idempotencyKey: string;
    basketHash: string;
    state: 'open' | 'claimed' | 'paid' | 'cancelled';
    cancelReason: CancelReason | null;
    cardPence: number;
    creditPence: number;
    ageConfirmed: boolean;
    cancelsTogether: boolean;
    pageSecret: string;
    paymentToken: string | null;
    paymentRef: string | null;
    settleAt: Instant | null;
    expiresAt: Instant;
    createdAt: Instant;
  };
  orders: {
    id: string;
    seq: GeneratedAlways<number>;
    checkoutId: string;
    userId: string | null;
    eventId: string;
    outletId: string;
    slotId: string;
    slotStart: Instant;
    state: OrderState;
    holdsPlace: Generated<boolean>;
    orderCode: string;
    collectionCode: string;
    discountPence: number;
    subtotalPence: number;
    creditUsedPence: number;
    paidPence: number;
    refundedCardPence: Generated<number>;
    refundedCreditPence: Generated<number>;
    paidAt: Instant | null;
    movedAt: Instant;
    createdAt: Instant;
  };
  orderLines: Omit<OrderLine, 'refundedQty'> & {
    orderId: string;
    refundedQty: Generated<number>;
    restockedQty: Generated<number>;
  };
  orderSteps: {
    seq: GeneratedAlways<number>;
    orderId: string;
    state: OrderState;
    actorId: string | null;
    note: Generated<string>;
    at: Instant;
  };
  offerUses: {
    checkoutId: string;
    offerId: string;
    title: string;
    savingPence: number;
    orderIds: string[];
    returned: Generated<boolean>;
  };
  offerTallies: { userId: string; offerId: string; used: number; allowed: number | null };
  refunds: {
    id: Generated<string>;
    checkoutId: string;
    orderId: string | null;
    idempotencyKey: string;
    cardPence: number;
    creditPence: number;
    reason: string;
    actorId: string | null;
    state: RefundState;
    attempt: Generated<number>;
    processorRef: string | null;
    settleAt: Instant | null;
    createdAt: Instant;
  };
  refundLines: { refundId: string; orderLineId: string; qty: number; cardPence: number; creditPence: number };
  sandboxPayments: { ref: string; amountPence: number; status: string; declineReason: string | null };
  sandboxRefunds: { ref: string; paymentRef: string; amountPence: number; status: RefundState };
}
