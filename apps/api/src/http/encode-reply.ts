import type { z } from 'zod';

type Trim = (value: unknown) => unknown;
type Fields = Record<string, unknown>;

const keep: Trim = (value) => value;
const unlessAbsent =
  <T>(trim: (value: T) => unknown): Trim =>
  (value) =>
    value === null || value === undefined ? value : trim(value as T);

function trimmerFor(schema: z.core.$ZodType): Trim {
  const def = (schema as z.core.$ZodTypes)._zod.def;
  if ('innerType' in def) return trimmerFor(def.innerType);
  if (def.type === 'array') {
    const trim = trimmerFor(def.element);
    return unlessAbsent((list: unknown[]) => list.map(trim));
  }
  if (def.type === 'object') {
    const fields = Object.entries(def.shape).map(([name, field]) => [name, trimmerFor(field)] as const);
    return unlessAbsent((value: Fields) => {
      const trimmed: Fields = {};
      for (const [name, trim] of fields) trimmed[name] = trim(value[name]);
      return trimmed;
    });
  }
  const isPlain = ['string', 'number', 'boolean', 'enum', 'literal', 'unknown'].includes(def.type);
  return isPlain ? keep : unlessAbsent((value) => (schema as z.ZodType).parse(value));
}

/**
 * JSON with only the fields that the contract names, so that a stray column cannot leak. It does not check values
 * against the rules for input, which would fail a reply after its work had been done.
 */
export function replyEncoder(schema: z.ZodType): (value: unknown) => string {
  let trim: Trim | undefined;
  return (value) => JSON.stringify((trim ??= trimmerFor(schema))(value));
}
