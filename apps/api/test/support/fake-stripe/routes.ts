import type Stripe from 'stripe';
import type { Account, RefundStatus } from './account';
import { invalid, listOf } from './objects';

export type Operation =
  | 'create'
  | 'confirm'
  | 'capture'
  | 'cancel'
  | 'read'
  | 'list'
  | 'refund'
  | 'update_refund'
  | 'read_refund'
  | 'list_refunds';

export type Fault =
  /** `confirm`: the card is declined. `capture` and `refund`: Stripe refuses. */
  | 'decline'
  /** The work is done, and the reply waits for `stallMs`. */
  | 'stall'
  /** The work is done, and the connection is cut. */
  | 'drop_reply'
  | '429'
  /** Nothing is done, and the idempotency key replays the error. */
  | '500'
  /** The work is done, and the idempotency key replays an error. */
  | '500_after'
  /** A gateway's 503, in JSON with no `error` key, which the SDK takes for a success. */
  | 'bare_503'
  | 'refund_pending'
  | 'refund_failed';

interface Request {
  account: Account;
  id: string;
  params: URLSearchParams;
  fault: Fault | undefined;
}

const metadataOf = (params: URLSearchParams): Stripe.Metadata =>
  Object.fromEntries(
    [...params]
      .filter(([name]) => name.startsWith('metadata['))
      .map(([name, value]) => [name.slice(9, -1), value]),
  );

const expanded = ({ account, params }: Request, intent: Stripe.PaymentIntent) =>
  params.get('expand[0]')?.endsWith('latest_charge')
    ? { ...intent, latest_charge: account.chargeOf(intent) }
    : intent;

function create({ account, params }: Request) {
  if (params.has('payment_method_types[0]')) throw invalid('Unknown parameter.', 'parameter_unknown');
  if (params.get('capture_method') !== 'manual' || params.get('allowed_payment_method_types[0]') !== 'card')
    throw invalid('This stand-in takes only cards, captured by hand.');
  return account.create(Number(params.get('amount')), params.get('currency') ?? '', metadataOf(params));
}

function confirm({ account, id, params, fault }: Request) {
  if (!URL.canParse(params.get('return_url') ?? '')) throw invalid('Give a return_url.', 'url_invalid');
  return account.confirm(id, params.get('confirmation_token') ?? '', fault === 'decline' ? fault : undefined);
}

function refund({ account, params, fault }: Request) {
  if (fault === 'decline') throw invalid('The charge is disputed.', 'charge_disputed');
  const status: RefundStatus =
    fault === 'refund_pending' ? 'pending' : fault === 'refund_failed' ? 'failed' : 'succeeded';
  const paymentId = params.get('payment_intent') ?? '';
  return account.makeRefund(paymentId, Number(params.get('amount')), metadataOf(params), status);
}

function list(request: Request) {
  const page = listOf([...request.account.intents.values()], request.params);
  return { ...page, data: page.data.map((intent) => expanded(request, intent)) };
}

export const ROUTES: Record<string, [Operation, (request: Request) => object]> = {
  'POST /v1/payment_intents': ['create', create],
  'POST /v1/payment_intents/:id/confirm': ['confirm', confirm],
  'POST /v1/payment_intents/:id/capture': [
    'capture',
    ({ account, id, fault }) => account.capture(id, fault === 'decline'),
  ],
  'POST /v1/payment_intents/:id/cancel': ['cancel', ({ account, id }) => account.cancel(id)],
  'GET /v1/payment_intents/:id': ['read', (request) => expanded(request, request.account.intent(request.id))],
  'GET /v1/payment_intents': ['list', list],
  'POST /v1/refunds': ['refund', refund],
  'POST /v1/refunds/:id': [
    'update_refund',
    ({ account, id, params }) => Object.assign(account.refund(id), { metadata: metadataOf(params) }),
  ],
  'GET /v1/refunds/:id': ['read_refund', ({ account, id }) => account.refund(id)],
  'GET /v1/refunds': [
    'list_refunds',
    ({ account, params }) => listOf(account.refundsOn(params.get('payment_intent') ?? ''), params),
  ],
};
