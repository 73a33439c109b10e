import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, uuid, venueTime } from '../core/fields';

/** A draw as anyone may see it, before and after. */
export const drawSchema = z.object({
  id: uuid,
  title: z.string(),
  prize: z.string(),
  winnersCount: z.int(),
  drawsAt: venueTime,
  /** One paragraph each. */
  terms: z.array(z.string()),
  seedHash: z.string(),
  outcome: z
    .object({
      drawnAt: venueTime,
      seed: z.string(),
      entryCount: z.int(),
      notes: z.array(z.string()),
      /** Every entry drawn, in order. One with a `redrawReason` lost its prize to a later one. */
      picks: z.array(z.object({ entryId: uuid, redrawReason: z.string().nullable() })),
    })
    .nullable(),
});
export type Draw = z.output<typeof drawSchema>;
export type DrawOutcome = NonNullable<Draw['outcome']>;

/** All that is needed to work out the winners again. */
export const drawRecordSchema = z.object({
  ...drawSchema.pick({ id: true, title: true, prize: true, winnersCount: true, seedHash: true }).shape,
  ...drawSchema.shape.outcome.unwrap().omit({ entryCount: true }).shape,
  rule: z.string(),
  entryIds: z.array(uuid),
});
export type DrawRecord = z.output<typeof drawRecordSchema>;

export const getDraw = endpoint({
  method: 'GET',
  path: '/api/draws/:id',
  summary: "Read a draw's terms and seed hash, and its outcome once it has run",
  access: 'public',
  params: byId,
  response: drawSchema,
});

export const getDrawRecord = endpoint({
  method: 'GET',
  path: '/api/draws/:id/record',
  summary: 'The published record of a draw that has run, which `arena verify-draw` checks',
  access: 'public',
  params: byId,
  response: drawRecordSchema,
});

export const drawRecordPath = (id: string): string => getDrawRecord.path.replace(':id', id);
