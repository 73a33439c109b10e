import { z } from 'zod';

/** The one shape of every error. `code` is stable, and `message` is a sentence to show as it is. */
export const refusalSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by field path, for a form to show in place. */
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type RefusalBody = z.output<typeof refusalSchema>['error'];

export const SERVER_TIME_HEADER = 'x-server-time';
