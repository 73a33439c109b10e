import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { requiredText, venueTime } from '../core/fields';
import { HOUR_MS } from '../core/limits';

export const HOCKEY_LIMITS = {
  fixtures: 1000,
  table: 60,
  /** For an uploaded file, and for the source's answer. */
  bytes: 1024 * 1024,
  freshMs: 6 * HOUR_MS,
} as const;

export const leaguePartSchema = z.enum(['fixtures', 'table']);
export type LeaguePart = z.output<typeof leaguePartSchema>;

export const decidedSchema = z.enum(['overtime', 'shootout']);
export const DECIDED_NAMES: Record<z.output<typeof decidedSchema>, string> = {
  overtime: 'Overtime',
  shootout: 'Shootout',
};

const wholeNumber = (min: number, max: number): z.ZodInt => {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const teamName = requiredText(60);
const goals = wholeNumber(0, 99).nullable().default(null);
const games = wholeNumber(0, 200);

/** The date and time are as the rink's clocks read, and are never converted. */
export const fixtureSchema = z.object({
  date: z.iso.date({ error: 'Use a date such as 2027-01-09.', abort: true }).regex(/^2/, 'Check the year.'),
  time: z.iso.time({ precision: -1, error: 'Use a time such as 19:30.' }).nullable().default(null),
  homeTeam: teamName,
  awayTeam: teamName,
  homeScore: goals,
  awayScore: goals,
  decided: decidedSchema.nullable().default(null),
});
export type FixtureInput = z.output<typeof fixtureSchema>;

const listedFixtureSchema = fixtureSchema.extend({ externalId: z.string() });
export type Fixture = z.output<typeof listedFixtureSchema>;

/** Rank and points are the league's own. They are never worked out here, since an overtime loss earns a point. */
export const leagueRowSchema = z.object({
  rank: wholeNumber(1, HOCKEY_LIMITS.table),
  team: teamName,
  played: games,
  won: games,
  lost: games,
  points: wholeNumber(-99, 999),
});
export type LeagueRow = z.output<typeof leagueRowSchema>;

/** `fetchedAt` is null until the part has first been filled. */
const cached = <Row extends z.ZodType>(row: Row) =>
  z.object({ fetchedAt: venueTime.nullable(), rows: z.array(row) });

const leagueSchema = z.object({
  /** The arena's own team. Once there is one, the fixtures are only its games. */
  team: z.string().nullable(),
  sourceFailing: z.boolean(),
  fixtures: cached(listedFixtureSchema),
  table: cached(leagueRowSchema),
});
export type League = z.output<typeof leagueSchema>;

export const getLeague = endpoint({
  method: 'GET',
  path: '/api/hockey',
  summary: 'Read the cached fixtures, earliest first, and the league table',
  access: 'public',
  response: leagueSchema,
});

export const isSameTeam = (a: string, b: string | null): boolean => a.toLowerCase() === b?.toLowerCase();
