import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../services/refusal';
import { sendErrorPage, sendPage, type Page } from '../layout';
import type { FormState } from './parts';

export const PUBLIC = { config: { access: 'public' }, schema: { hide: true }, bodyLimit: 8192 } as const;
export const PAGE: RouteShorthandOptions = { ...PUBLIC, errorHandler: sendErrorPage };

export const isExpiredLink = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'link_expired';

const typedValues = z.record(z.string(), z.string()).catch({});

/** Runs `act` on a valid form. Otherwise shows the form again, with what was typed and what is wrong. */
export async function submit<Form extends z.ZodType>(
  { body }: FastifyRequest,
  reply: FastifyReply,
  schema: Form,
  show: (state: FormState) => Page,
  act: (form: z.output<Form>) => Promise<FastifyReply>,
): Promise<FastifyReply> {
  const values = typedValues.parse(body);
  const parsed = schema.safeParse(values);
  if (!parsed.success) {
    const fields = Object.fromEntries(parsed.error.issues.map(({ path, message }) => [path.join(), message]));
    return sendPage(reply.code(400), show({ values, fields }));
  }
  try {
    return await act(parsed.data);
  } catch (error) {
    if (!(error instanceof Refusal) || isExpiredLink(error)) throw error;
    const { fields, details } = error.extra;
    if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return sendPage(
      reply.code(error.status),
      show(fields ? { values, fields } : { values, problem: error.message }),
    );
  }
}
