import type { RefusalBody } from '@arena/shared';

/** A request that the rules turn down. Its message is shown to the person as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Pick<RefusalBody, 'fields' | 'details'> = {},
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `That ${what} could not be found.`);

export const forbidden = (message = 'Your account cannot do that.'): Refusal =>
  new Refusal(403, 'forbidden', message);

export const conflict = (code: string, message: string, details?: RefusalBody['details']): Refusal =>
  new Refusal(409, code, message, { details });

export const badField = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { fields: { [field]: message } });

export const alreadyEntered = (): Refusal => conflict('already_entered', 'already entered');

export function found<T>(row: T | null | undefined, what: string): T {
  if (row === undefined || row === null) throw notFound(what);
  return row;
}
