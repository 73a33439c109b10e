import { z } from 'zod';
import { uuid, venueTime } from '../core/fields';

/** Something to enter at an event, promoted on Home. */
export const bannerSchema = z.object({
  kind: z.enum(['quiz', 'question', 'ticket_giveaway']),
  id: uuid,
  title: z.string(),
  /** "£10 of food and drink credit", or null with no prize. */
  prize: z.string().nullable(),
  opensAt: venueTime,
  closesAt: venueTime,
});
export type HomeBanner = z.output<typeof bannerSchema>;
