import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, byId, uuid, venueTime } from '../core/fields';
import { drawSchema } from '../prizes/draw';
import { contestKindSchema } from '../prizes/prize';
import { entryWindow, type EntryWindow } from '../prizes/window';
import { entryStandingSchema } from '../prizes/wins';
import { optionText } from './options';

export const COMPETITION_LIMITS = { listed: 50, ownEntries: 50 } as const;

export const competitionKindSchema = contestKindSchema.exclude(['quiz']);
export type CompetitionKind = z.output<typeof competitionKindSchema>;

export const COMPETITION_KINDS: Record<CompetitionKind, string> = {
  question: 'Competition',
  ticket_giveaway: 'Ticket giveaway',
};

export const competitionStateSchema = z.enum(['upcoming', 'open', 'closed', 'drawn']);
export type CompetitionState = z.output<typeof competitionStateSchema>;

export const competitionState = (
  competition: { opensAt: string; closesAt: string; drawnAt: string | null },
  nowMs: number,
): EntryWindow | 'drawn' => (competition.drawnAt ? 'drawn' : entryWindow(competition, nowMs));

const competitionCardSchema = z.object({
  id: uuid,
  eventId: uuid,
  kind: competitionKindSchema,
  title: z.string(),
  prize: z.string(),
  prizeCreditPence: z.int().nullable(),
  opensAt: venueTime,
  closesAt: venueTime,
  state: competitionStateSchema,
});
export type CompetitionCard = z.output<typeof competitionCardSchema>;

const competitionSchema = competitionCardSchema.extend({
  eventTitle: z.string(),
  cancelled: z.boolean(),
  /** Both null for a giveaway. */
  question: z.string().nullable(),
  options: z.array(z.string()).nullable(),
  draw: drawSchema,
});
export type Competition = z.output<typeof competitionSchema>;

const entrySchema = z.object({
  id: uuid,
  competitionId: uuid,
  answer: z.string().nullable(),
  won: z.boolean(),
  createdAt: venueTime,
});

const listedEntrySchema = entrySchema.extend({
  kind: competitionKindSchema,
  title: z.string(),
  eventTitle: z.string(),
  drawn: z.boolean(),
});
export type ListedEntry = z.output<typeof listedEntrySchema>;

const ownEntrySchema = entrySchema.extend({
  /** Until the draw, a wrong answer stands just as a right one does. */
  standing: entryStandingSchema,
  /** Null until the draw. */
  rightAnswer: z.string().nullable(),
});
export type OwnEntry = z.output<typeof ownEntrySchema>;

export const listCompetitions = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/competitions',
  summary: "List an event's competitions and ticket giveaways",
  access: 'public',
  params: byEvent,
  response: z.array(competitionCardSchema),
});

export const getCompetition = endpoint({
  method: 'GET',
  path: '/api/competitions/:id',
  summary: "Read a competition's question, prize and terms",
  access: 'public',
  params: byId,
  response: competitionSchema,
});

export const enterCompetition = endpoint({
  method: 'POST',
  path: '/api/competitions/:id/entry',
  summary: 'Enter once, with the words of one option, or with no answer for a giveaway',
  access: 'signed_in',
  params: byId,
  body: z.object({ answer: optionText.nullable().default(null) }),
  response: ownEntrySchema,
});

export const getOwnEntry = endpoint({
  method: 'GET',
  path: '/api/competitions/:id/entry',
  summary: 'Read your entry to a competition, if you have one',
  access: 'signed_in',
  params: byId,
  response: z.object({ entry: ownEntrySchema.nullable() }),
});

export const listOwnEntries = endpoint({
  method: 'GET',
  path: '/api/me/entries',
  summary: `Your latest ${COMPETITION_LIMITS.ownEntries} competition entries, newest first`,
  access: 'signed_in',
  response: z.array(listedEntrySchema),
});

/** The page that the arena posts on its social network event pages. */
export const competitionLinkPath = (id: string): string => `/c/${id}`;
