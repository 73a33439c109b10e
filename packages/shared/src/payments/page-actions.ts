import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { paymentPageParams, paymentProgressSchema } from '../orders/payment-page';

export const getPaymentProgress = endpoint({
  method: 'GET',
  path: '/api/payments/:id/:secret',
  summary: 'How a payment stands in our own records. The processor is not asked, so no challenge is reported',
  access: 'public',
  urgent: true,
  params: paymentPageParams,
  response: paymentProgressSchema,
});

export const cancelFromPaymentPage = endpoint({
  method: 'POST',
  path: '/api/payments/:id/:secret/cancel',
  summary: 'Give up paying and release the holds. A payment that is already being captured goes ahead',
  access: 'public',
  urgent: true,
  params: paymentPageParams,
  response: paymentProgressSchema,
});

export const answerChallengeAsBank = endpoint({
  method: 'POST',
  path: '/api/payments/:id/:secret/sandbox-challenge',
  summary: "Approve or fail the sandbox's pretend challenge. With any other processor it is not found",
  access: 'public',
  urgent: true,
  params: paymentPageParams,
  body: z.object({ approved: z.boolean() }),
  response: paymentProgressSchema,
});
