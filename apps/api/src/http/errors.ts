import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseAway, isMissingReference } from '../data/errors';
import { Refusal } from '../services/refusal';

const FIELDS_REPORTED = 20;

const MALFORMED: Record<number, [code: string, message: string]> = {
  403: ['forbidden', 'That address cannot be opened.'],
  404: ['not_found', 'There is nothing at that address.'],
  413: ['too_large', 'That is too large to send.'],
  415: ['wrong_type', 'That kind of content is not accepted here.'],
};

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, FIELDS_REPORTED)
      .map(
        ({ instancePath, message = 'Check this.' }) =>
          [instancePath.slice(1).replaceAll('/', '.'), message] as const,
      );
    const [field, message] = problems[0] ?? ['', 'Check what you sent.'];
    // Our own messages are sentences that stand alone. The library's need the field's name.
    const sentence = message.endsWith('.') ? message : `${field ? `${field}: ` : ''}${message}.`;
    return new Refusal(400, 'invalid', sentence, { fields: Object.fromEntries(problems.toReversed()) });
  }
  if (isMissingReference(error))
    return new Refusal(409, 'missing_reference', 'Something that this refers to no longer exists.');
  if (isDatabaseAway(error))
    return new Refusal(503, 'unavailable', 'The arena is briefly unavailable. Try again.');
  const status = (error as FastifyError).statusCode ?? 500;
  if (status >= 400 && status < 500)
    return new Refusal(status, ...(MALFORMED[status] ?? ['malformed', 'That request could not be read.']));
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/** Logs a fault of our own, sets the reply's status and `Retry-After`, and returns what to tell the caller. */
export function beginRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): Refusal {
  const refusal = toRefusal(error);
  const { status, extra } = refusal;
  if (status >= 500 && refusal !== error)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (status === 503 || status === 429) reply.header('retry-after', extra.details?.retryAfterSeconds ?? 1);
  reply.code(status);
  return refusal;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, extra } = beginRefusal(error, request, reply);
  return reply.type('application/json; charset=utf-8').send({ error: { code, message, ...extra } });
}
