import type { Settings } from '../../../settings';
import type { PaymentProcessor } from '../processor';
import { connectToStripe, type StripeTiming } from './connection';
import { stripeIntents } from './intents';
import { stripeRefunds } from './refunds';
import { stripeStatement } from './statement';

export function createStripe(settings: Settings, timing?: StripeTiming): PaymentProcessor {
  const call = connectToStripe(settings, timing);
  return {
    name: 'stripe',
    minimumChargePence: 30,
    ...stripeIntents(call),
    ...stripeRefunds(call),
    statement: (refs) => stripeStatement(call, refs),
  };
}
