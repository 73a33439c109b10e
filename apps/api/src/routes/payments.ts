import {
  answerChallengeAsBank,
  cancelFromPaymentPage,
  DONE,
  getBooksCheck,
  getPaymentProgress,
  getReceiptLink,
  paymentPageParams,
} from '@arena/shared';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Edge } from '../http/edge';
import { sendErrorPage, sendPage } from '../pages/layout';
import { closedPage, paymentPage } from '../pages/payment/page';
import { receiptPage } from '../pages/receipt';
import type { Arena } from '../services/arena';
import { checkBooks } from '../services/books/check-books';
import { readBill } from '../services/payments/bill';
import { isPretendMoney } from '../services/payments/choose-processor';
import { cancelPayment, playTheBank, storedProgress } from '../services/payments/page-actions';
import { receiveStripeEvent } from '../services/payments/stripe/webhook';
import { readReceipt } from '../services/receipts/read-receipt';
import { receiptPath } from '../services/receipts/receipt-link';
import { Refusal } from '../services/refusal';

interface BySecret {
  Params: z.output<typeof paymentPageParams>;
}

const WEBHOOK_BYTES = 1024 * 1024;

function servePages(app: FastifyInstance, arena: Arena): void {
  const options = { schema: { hide: true, params: paymentPageParams }, errorHandler: sendErrorPage };
  app.get<BySecret>(
    '/pay/:id/:secret',
    {
      ...options,
      config: { access: 'public', urgent: true },
      errorHandler: (error, request, reply) =>
        error instanceof Refusal && error.status === 404
          ? sendPage(
              reply.code(404),
              closedPage(request.params.id, arena.processor !== null && isPretendMoney(arena.settings)),
            )
          : sendErrorPage(error, request, reply),
    },
    async ({ params }, reply) =>
      sendPage(reply, paymentPage(await readBill(arena, params.id, params.secret))),
  );
  app.get<BySecret>(
    '/receipt/:id/:secret',
    { ...options, config: { access: 'public' } },
    async ({ params }, reply) =>
      sendPage(reply, receiptPage(await readReceipt(arena, params.id, params.secret))),
  );
}

/** The signature is over the bytes as they were sent, so in this scope no body is parsed. */
function serveWebhook(scope: FastifyInstance, arena: Arena): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, next) =>
    next(null, body),
  );
  scope.post<{ Body: Buffer }>(
    '/webhooks/stripe',
    { config: { access: 'public', urgent: true }, schema: { hide: true }, bodyLimit: WEBHOOK_BYTES },
    ({ body, headers }) =>
      receiveStripeEvent(arena, body, String(headers['stripe-signature'])).then(() => DONE),
  );
}

export async function paymentsRoutes({ app, arena, serve }: Edge): Promise<void> {
  servePages(app, arena);
  serve(getPaymentProgress, ({ params }) => storedProgress(arena, params));
  serve(cancelFromPaymentPage, ({ params }) => cancelPayment(arena, params));
  serve(answerChallengeAsBank, ({ params, body }) => playTheBank(arena, params, body.approved));
  serve(getReceiptLink, async ({ actor, params }) => ({
    path: await receiptPath(arena, actor.id, params.id),
  }));
  serve(getBooksCheck, ({ query }) => checkBooks(arena, query));
  await app.register(async (scope) => serveWebhook(scope, arena));
}
