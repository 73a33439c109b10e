import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { uuid } from '../core/fields';
import { checkoutSchema } from './checkout';

/** The secret is good for one checkout, and is all that the payment page has. */
export const paymentPageParams = z.object({
  id: uuid,
  secret: z
    .string()
    .max(64)
    .regex(/^[\w-]+$/),
});

export const paymentProgressSchema = checkoutSchema.pick({ state: true, cancelReason: true }).extend({
  /** Set while the bank is asking the fan to confirm. */
  challengeSecret: z.string().nullable(),
});
export type PaymentProgress = z.output<typeof paymentProgressSchema>;

export const payCheckout = endpoint({
  method: 'POST',
  path: '/api/payments/:id/:secret',
  summary: "Pay with the processor's token. Only the first token counts. With none, reports progress",
  access: 'public',
  urgent: true,
  params: paymentPageParams,
  body: z.object({
    token: z
      .string()
      .regex(/^\w{1,200}$/)
      .optional(),
  }),
  response: paymentProgressSchema,
});
