import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import { z } from 'zod';

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';

/** An empty input means null, nothing, '', false or [], whichever the contract takes. Unknown keys are dropped. */
export function fitToSchema(schema: z.core.$ZodType, value: unknown): unknown {
  if (isBlank(value))
    return [null, undefined, '', false, []].find((blank) => z.safeParse(schema, blank).success);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault)
    return fitToSchema(schema.unwrap(), value);
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => fitToSchema(schema.element, item));
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const key = schema.def.discriminator;
    const chosen = schema.options.find(
      (option) => z.safeParse((option as z.ZodObject).shape[key], (value as FieldValues)[key]).success,
    );
    return chosen ? fitToSchema(chosen, value) : value;
  }
  if (schema instanceof z.ZodObject) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([key, field]) => [
        key,
        fitToSchema(field, (value as FieldValues)[key]),
      ]),
    );
  }
  return value;
}

/** For rules that have no sentence of their own in the contract. */
function inPlainWords(issue: z.core.$ZodRawIssue): string {
  if (isBlank(issue.input)) return 'This is required.';
  if (issue.code === 'too_small')
    return issue.origin === 'array' ? `Add at least ${issue.minimum}.` : `Use ${issue.minimum} or more.`;
  if (issue.code === 'too_big') return `Use at most ${issue.maximum}.`;
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'Use a whole number.';
  return 'Check this.';
}

export const resolverFor =
  (schema: z.ZodType): Resolver =>
  (values) => {
    const result = schema.safeParse(fitToSchema(schema, values), { error: inPlainWords });
    if (result.success) return { values, errors: {} };
    const errors: FieldErrors = {};
    for (const { path, code, message } of result.error.issues.toReversed())
      set(errors, path.join('.') || 'whole', { type: code, message });
    return { values: {}, errors };
  };
