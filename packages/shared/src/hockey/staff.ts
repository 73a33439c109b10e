import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { staffRecords } from '../core/records';
import { fixtureSchema, HOCKEY_LIMITS, leagueRowSchema, teamName, type LeaguePart } from './league';

export const fixtureRecords = staffRecords('fixtures', {
  fields: fixtureSchema.shape,
  shown: {},
  filters: {},
});
export type FixtureRecord = z.output<typeof fixtureRecords.record>;

export const leagueRowRecords = staffRecords('table-rows', {
  fields: leagueRowSchema.shape,
  shown: {},
  filters: {},
});
export type LeagueRowRecord = z.output<typeof leagueRowRecords.record>;

const staff = { access: 'editor', method: 'POST' } as const;

const hockeySetUpSchema = z.object({
  /** Null when none is chosen, or the chosen one is no longer among `teams`. */
  team: z.string().nullable(),
  teams: z.array(z.string()),
  /** Null when the operator has set none. Its address may hold a key, so it is not sent. */
  source: z.object({ triedAt: z.string().nullable(), problem: z.string().nullable() }).nullable(),
});
export type HockeySetUp = z.output<typeof hockeySetUpSchema>;

export const getHockeySetUp = endpoint({
  ...staff,
  method: 'GET',
  path: '/api/staff/hockey',
  summary: "Read the arena's team, and how the hockey source last answered",
  response: hockeySetUpSchema,
});

export const chooseArenaTeam = endpoint({
  ...staff,
  method: 'PUT',
  path: '/api/staff/hockey/team',
  summary: "Say which team is the arena's own",
  body: z.object({ team: teamName.nullable() }),
  response: done,
});

export const fetchHockeyNow = endpoint({
  ...staff,
  path: '/api/staff/hockey/fetches',
  summary: 'Ask the hockey source now',
  response: hockeySetUpSchema,
});

const fileCall = {
  ...staff,
  bodyBytes: HOCKEY_LIMITS.bytes * 2,
  body: z.object({ file: z.base64().max(HOCKEY_LIMITS.bytes * 1.5) }),
};

const problems = z.array(z.object({ row: z.int(), reason: z.string() }));
const fileOf = <Part extends LeaguePart, Row extends z.ZodType>(part: Part, row: Row) =>
  z.object({ part: z.literal(part), rows: z.array(row), problems });

const hockeyFileSchema = z.discriminatedUnion('part', [
  fileOf('fixtures', fixtureSchema),
  fileOf('table', leagueRowSchema),
]);
export type HockeyFile = z.output<typeof hockeyFileSchema>;

export const previewHockeyFile = endpoint({
  ...fileCall,
  path: '/api/staff/hockey/previews',
  summary: 'Read fixtures or a league table from a CSV file, saving nothing',
  response: hockeyFileSchema,
});

export const importHockeyFile = endpoint({
  ...fileCall,
  path: '/api/staff/hockey/imports',
  summary: "Replace the fixtures or the table with a CSV file's, unless any row has a problem",
  response: done,
});
