import { z } from 'zod';

/** Who may call a route. Editors may do whatever lane staff may. */
export type Access = 'public' | 'signed_in' | 'lane' | 'editor';

/** One API call. The server's route, the client's types and the OpenAPI document all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: `/api/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Raises `LIMITS.bodyBytes` for this call. */
  bodyBytes?: number;
  /** Still served when the server is shedding load: lanes, and payments and quiz attempts under way. */
  urgent?: boolean;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type CallInput<E extends Endpoint> = { [P in Part & keyof E]: z.input<NonNullable<E[P]>> };
/** What a handler receives, once validated. */
export type ParsedInput<E extends Endpoint> = { [P in Part & keyof E]: z.output<NonNullable<E[P]>> };
export type Reply<E extends Endpoint> = z.output<E['response']>;

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

/** A held poll: the server answers once its `tag` differs from `seen`, or after `LIMITS.holdMs`. */
export const heldQuery = z.object({
  seen: z
    .string()
    .max(64)
    .regex(/^[\w-]*$/)
    .optional(),
});
export const held = <T extends z.ZodType>(value: T): z.ZodObject<{ tag: z.ZodString; value: T }> =>
  z.object({ tag: z.string(), value });
export interface Held<T> {
  tag: string;
  value: T;
}
