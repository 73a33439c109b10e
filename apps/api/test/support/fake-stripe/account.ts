import { sumOf } from '@arena/shared';
import type Stripe from 'stripe';
import { ErrorReply, invalid, newId, newIntent, newRefund, nowSeconds } from './objects';

export type Card =
  'success' | 'wallet' | 'challenge' | 'slow_bank' | 'decline' | 'insufficient_funds' | 'stolen';
export type RefundStatus = 'succeeded' | 'pending' | 'failed';
export type Announce = (type: Stripe.Event.Type, object: object) => void;

/** What Stripe.js would make from this card. Like a real token it works once. */
export const tokenFor = (card: Card) => newId(`ctoken_${card}`);

const DECLINE_CODES: Partial<Record<Card, string>> = {
  decline: 'generic_decline',
  insufficient_funds: 'insufficient_funds',
  stolen: 'stolen_card',
};

/** The money in one Stripe account, and the rules by which it moves. */
export class Account {
  readonly intents = new Map<string, Stripe.PaymentIntent>();
  readonly refunds = new Map<string, Stripe.Refund>();
  private readonly usedTokens = new Set<string>();
  /** Once a capture has been refused, a second try is refused too. */
  private readonly lapsed = new Set<string>();

  constructor(private readonly announce: Announce) {}

  intent(id: string, ...allowed: Stripe.PaymentIntent.Status[]) {
    const intent = this.intents.get(id);
    if (!intent) throw invalid(`No such payment_intent: '${id}'`, 'resource_missing');
    if (allowed.length > 0 && !allowed.includes(intent.status))
      throw invalid(`This payment is ${intent.status}.`, 'payment_intent_unexpected_state');
    return intent;
  }

  refund(id: string) {
    const refund = this.refunds.get(id);
    if (!refund) throw invalid(`No such refund: '${id}'`, 'resource_missing');
    return refund;
  }

  refundsOn = (id: string) => [...this.refunds.values()].filter((refund) => refund.payment_intent === id);

  refundedOn = (id: string) =>
    sumOf(this.refundsOn(id), (refund) => (refund.status === 'failed' ? 0 : refund.amount));

  chargeOf(intent: Stripe.PaymentIntent) {
    if (!intent.latest_charge) return null;
    return {
      id: intent.latest_charge as string,
      object: 'charge',
      payment_intent: intent.id,
      amount_captured: intent.amount_received,
      amount_refunded: this.refundedOn(intent.id),
    } satisfies Partial<Stripe.Charge>;
  }

  create(amount: number, currency: string, metadata: Stripe.Metadata) {
    if (!(amount >= 30)) throw invalid('The least that can be charged is 30p.', 'amount_too_small');
    const intent = newIntent(amount, currency, metadata);
    this.intents.set(intent.id, intent);
    return intent;
  }

  confirm(id: string, token: string, forced?: Card) {
    const intent = this.intent(id, 'requires_payment_method');
    const card = forced ?? (/^ctoken_(\w+)_[0-9a-f]+$/.exec(token)?.[1] as Card | undefined);
    if (!card) throw invalid(`No such confirmation_token: '${token}'`, 'resource_missing');
    if (this.usedTokens.has(token)) throw invalid(`The token ${token} has been used.`);
    this.usedTokens.add(token);
    const declineCode = DECLINE_CODES[card];
    if (declineCode) {
      this.fail(intent, { type: 'card_error', code: 'card_declined', decline_code: declineCode });
      throw new ErrorReply(402, {
        ...intent.last_payment_error!,
        message: 'Declined.',
        payment_intent: intent,
      });
    }
    intent.last_payment_error = null;
    if (card === 'challenge') intent.status = 'requires_action';
    else if (card === 'slow_bank') intent.status = 'processing';
    else this.authorise(intent);
    return intent;
  }

  /** The bank's late word on a challenge, or on a payment that it was slow over. */
  answer(id: string, approved: boolean) {
    const intent = this.intent(id, 'requires_action', 'processing');
    if (approved) this.authorise(intent);
    else this.fail(intent, { type: 'invalid_request_error', code: 'payment_intent_authentication_failure' });
  }

  capture(id: string, expired = false) {
    const intent = this.intent(id, 'requires_capture');
    if (expired) this.lapsed.add(id);
    if (this.lapsed.has(id)) throw invalid('The authorisation has lapsed.', 'charge_expired_for_capture');
    Object.assign(intent, { status: 'succeeded', amount_capturable: 0, amount_received: intent.amount });
    this.announce('payment_intent.succeeded', intent);
    return intent;
  }

  cancel(id: string) {
    const intent = this.intent(id, 'requires_payment_method', 'requires_action', 'requires_capture');
    Object.assign(intent, { status: 'canceled', amount_capturable: 0, canceled_at: nowSeconds() });
    this.announce('payment_intent.canceled', intent);
    return intent;
  }

  /** With no metadata, this is a refund made in the dashboard. */
  makeRefund(id: string, amount: number, metadata: Stripe.Metadata = {}, status: RefundStatus = 'succeeded') {
    const intent = this.intent(id, 'succeeded');
    const left = intent.amount_received - this.refundedOn(id);
    if (left === 0) throw invalid('Nothing is left to refund.', 'charge_already_refunded');
    if (amount > left) throw invalid('That is more than is left to refund.', 'amount_too_large');
    const refund = newRefund(intent, { amount, metadata, status });
    this.refunds.set(refund.id, refund);
    this.announce('refund.created', refund);
    this.announce('charge.refunded', this.chargeOf(intent)!);
    return refund;
  }

  /** Ends a pending refund, or fails one that had succeeded. */
  endRefund(id: string, status: 'succeeded' | 'failed') {
    const refund = Object.assign(this.refund(id), { status });
    this.announce('refund.updated', refund);
    if (status === 'failed') this.announce('refund.failed', refund);
  }

  totals() {
    const intents = [...this.intents.values()];
    const captured = intents.filter((intent) => intent.amount_received > 0);
    return {
      captures: captured.length,
      capturedPence: sumOf(captured, (intent) => intent.amount_received),
      refundedPence: sumOf([...this.refunds.values()], (refund) =>
        refund.status === 'failed' ? 0 : refund.amount,
      ),
      /** Authorised, and neither captured nor released. */
      heldPence: sumOf(intents, (intent) => intent.amount_capturable),
      chargedTwice: captured.length - new Set(captured.map((intent) => intent.metadata.checkoutId)).size,
    };
  }

  private authorise(intent: Stripe.PaymentIntent) {
    Object.assign(intent, {
      status: 'requires_capture',
      amount_capturable: intent.amount,
      latest_charge: newId('ch'),
    });
    this.announce('payment_intent.amount_capturable_updated', intent);
  }

  private fail(intent: Stripe.PaymentIntent, error: Stripe.PaymentIntent.LastPaymentError) {
    Object.assign(intent, { status: 'requires_payment_method', last_payment_error: error });
    this.announce('payment_intent.payment_failed', intent);
  }
}
