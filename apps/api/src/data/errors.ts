interface DatabaseError {
  code?: string;
  constraint?: string;
  message?: string;
}

/** The name of the constraint that refused a write, if that is what `error` is. */
export const brokenConstraint = (error: unknown): string | undefined =>
  (error as DatabaseError | null)?.constraint;

export const isMissingReference = (error: unknown): boolean =>
  (error as DatabaseError | null)?.code === '23503';

export const isDeadlock = (error: unknown): boolean => (error as DatabaseError | null)?.code === '40P01';

/** The database is restarting, unreachable or out of connections. */
export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message = '' } = (error ?? {}) as DatabaseError;
  return (
    /^(08|57P0|53300|ECONNREFUSED|ECONNRESET|EPIPE|ENOTFOUND|EAI_AGAIN|ETIMEDOUT|EHOSTUNREACH)/.test(code) ||
    /Connection terminated|timeout exceeded when trying to connect|not queryable/.test(message)
  );
}
