import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { uuid } from '../core/fields';
import { checkoutSchema } from './checkout';

export const getCheckoutByKey = endpoint({
  method: 'GET',
  path: '/api/me/checkouts/:key',
  summary: 'Find the checkout that you made with an idempotency key, when its reply was lost',
  access: 'signed_in',
  urgent: true,
  params: z.object({ key: uuid }),
  response: checkoutSchema,
});
