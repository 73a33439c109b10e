import { z } from 'zod';
import { done, endpoint } from './endpoint';
import { byId, text, uuid } from './fields';
import { LIMITS } from './limits';

export const listQuery = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(25),
  sort: z.string().max(40).optional(),
  order: z.enum(['ASC', 'DESC']).default('ASC'),
  q: text(LIMITS.nameLength).optional(),
  /** Comma-separated. Retired records are found this way, so that old orders still show their names. */
  ids: z
    .string()
    .max(37 * LIMITS.pageSize)
    .transform((list) => list.split(','))
    .pipe(z.array(uuid))
    .optional(),
});
export type ListQuery = z.output<typeof listQuery>;

export const pageOf = <T extends z.ZodType>(
  row: T,
): z.ZodObject<{ data: z.ZodArray<T>; total: z.ZodNumber }> =>
  z.object({ data: z.array(row), total: z.number() });

/**
 * The five calls behind a console form, at `/api/staff/<name>`.
 * `fields` are what an editor saves, `shown` are read-only extras, and `filters` narrow the list.
 */
export function staffRecords<F extends z.ZodRawShape, S extends z.ZodRawShape, Q extends z.ZodRawShape>(
  name: string,
  { fields, shown, filters }: { fields: F; shown: S; filters: Q },
) {
  const path = `/api/staff/${name}` as const;
  const one = { path: `${path}/:id`, access: 'editor', params: byId } as const;
  const input = z.object(fields);
  const record = z.object({ ...fields, ...shown, id: uuid, version: z.int() });
  return {
    name,
    input,
    record,
    list: endpoint({
      method: 'GET',
      path,
      summary: `List ${name}`,
      access: 'editor',
      query: listQuery.extend(z.object(filters).partial().shape),
      response: pageOf(record),
    }),
    read: endpoint({ ...one, method: 'GET', summary: `Read one of the ${name}`, response: record }),
    create: endpoint({
      method: 'POST',
      path,
      summary: `Add to the ${name}`,
      access: 'editor',
      body: input,
      response: record,
    }),
    update: endpoint({
      ...one,
      method: 'PUT',
      summary: `Save one of the ${name}, unless it has changed since \`version\``,
      body: z.object({ ...fields, version: z.int32() }),
      response: record,
    }),
    remove: endpoint({
      ...one,
      method: 'DELETE',
      summary: `Delete or retire one of the ${name}`,
      response: done,
    }),
  };
}

export type StaffRecords<
  F extends z.ZodRawShape = z.ZodRawShape,
  S extends z.ZodRawShape = z.ZodRawShape,
  Q extends z.ZodRawShape = z.ZodRawShape,
> = ReturnType<typeof staffRecords<F, S, Q>>;
