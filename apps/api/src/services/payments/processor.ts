import type { CancelReason, RefundState } from '@arena/shared';

export type DeclineReason = Extract<CancelReason, 'declined' | 'insufficient_funds' | 'challenge_failed'>;

/** A payment as the processor sees it now. `processing` covers every state that is not settled and not known. */
export type Payment = { ref: string; amountPence: number } & (
  | { status: 'new' | 'processing' | 'authorised' | 'captured' | 'cancelled' }
  | {
      status: 'challenge';
      /** What the payment page needs to show the challenge. Never log it. */ clientSecret: string;
    }
  | { status: 'declined'; reason: DeclineReason }
);

export interface CardRefund {
  ref: string;
  amountPence: number;
  status: RefundState;
}

export interface PaymentRef {
  checkoutId: string;
  ref: string;
}

/**
 * A card processor. Every method is safe to repeat, and resolves with the present state, a refusal included:
 * a capture that definitely failed resolves as `declined` or `cancelled`, and cancelling a captured payment
 * resolves as `captured`. A rejection means that the outcome is unknown, which is never a decline.
 */
export interface PaymentProcessor {
  name: 'sandbox' | 'stripe';
  minimumChargePence: number;
  create(request: { checkoutId: string; amountPence: number }): Promise<Payment>;
  authorise(payment: PaymentRef, request: { token: string; returnUrl: string }): Promise<Payment>;
  read(payment: PaymentRef): Promise<Payment>;
  capture(payment: PaymentRef): Promise<Payment>;
  cancel(payment: PaymentRef): Promise<Payment>;
  /** One refund per `refundId` and `attempt`, however often it is asked for. */
  refund(
    payment: PaymentRef,
    request: { refundId: string; attempt: number; amountPence: number },
  ): Promise<CardRefund>;
  readRefund(refundRef: string): Promise<CardRefund>;
  /** For the books: what it has captured and refunded (or is refunding) on each of these payments. */
  statement(refs: string[]): Promise<{ ref: string; capturedPence: number; refundedPence: number }[]>;
}
