import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { uuid } from '../core/fields';

export const booksProblemSchema = z.object({
  area: z.enum(['orders', 'checkouts', 'payments', 'refunds', 'credit', 'stock', 'slots', 'offers']),
  /** The record, such as "order 7KQ4M (its id)". */
  where: z.string(),
  message: z.string(),
});
export type BooksProblem = z.output<typeof booksProblemSchema>;

export const booksCheckSchema = z.object({
  problems: z.array(booksProblemSchema),
  /** Some kind of problem was found more often than is listed. */
  more: z.boolean(),
  checked: z.object({ orders: z.int(), payments: z.int() }),
});
export type BooksCheck = z.output<typeof booksCheckSchema>;

export const getBooksCheck = endpoint({
  method: 'GET',
  path: '/api/staff/books',
  summary:
    'Check that orders, payments, refunds, credit, stock, slots and offers agree, for one event or all',
  access: 'editor',
  query: z.object({ eventId: uuid.optional() }),
  response: booksCheckSchema,
});
