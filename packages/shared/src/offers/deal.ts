import { z } from 'zod';
import { pence, uuid, venueTime } from '../core/fields';
import { categorySchema } from '../shop/food-facts';

/** An item is chosen if it is listed, or if its category is. */
export const itemChoiceSchema = z.object({
  menuItemIds: z.array(uuid).max(200),
  categories: z.array(categorySchema).max(3),
});
export type ItemChoice = z.output<typeof itemChoiceSchema>;

const moneyOff = { items: itemChoiceSchema, minimumSpendPence: pence, includeAgeRestricted: z.boolean() };

export const priceRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('percent'), percent: z.int().min(1).max(100), ...moneyOff }),
  z.object({ kind: z.literal('amount'), amountPence: pence.min(1), ...moneyOff }),
  z.object({
    kind: z.literal('bundle'),
    /** One unit from each part. */
    parts: z.array(itemChoiceSchema).min(2).max(4),
    pricePence: pence,
    includeAgeRestricted: z.boolean(),
  }),
]);
export type PriceRule = z.output<typeof priceRuleSchema>;

/** An offer that changes prices, as the basket needs it. One checkout is one use. */
export const dealSchema = z.object({
  id: uuid,
  title: z.string(),
  validUntil: venueTime,
  rule: priceRuleSchema,
  /** Null when there is no limit in total. */
  usesLeft: z.int().nullable(),
});
export type Deal = z.output<typeof dealSchema>;
