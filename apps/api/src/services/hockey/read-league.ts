import { DEFAULT_TIME_ZONE, inZone, isSameTeam, type HockeySetUp, type League } from '@arena/shared';
import type { Arena } from '../arena';
import { badField } from '../refusal';
import { briefCache, topics } from '../watching';

async function readStored({ db }: Arena) {
  const league = await db.selectFrom('league').selectAll().executeTakeFirstOrThrow();
  const fixtures = await db
    .selectFrom('fixtures')
    .selectAll()
    .orderBy('date')
    .orderBy('time')
    .orderBy('homeTeam')
    .execute();
  const table = await db
    .selectFrom('leagueRows')
    .select(['rank', 'team', 'played', 'won', 'lost', 'points'])
    .orderBy('rank')
    .orderBy('team')
    .execute();
  const names =
    fixtures.length > 0
      ? fixtures.flatMap((game) => [game.homeTeam, game.awayTeam])
      : table.map(({ team }) => team);
  const teams = [...new Set(names)].sort();
  // A team that has been renamed would otherwise leave fans with no fixtures at all.
  const team = teams.find((name) => isSameTeam(name, league.team)) ?? null;
  return { ...league, fixtures, table, teams, team };
}

async function rinkTimeZone({ db }: Arena): Promise<string> {
  const rink = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select('timeZone')
    .where('isHomeGame', '=', true)
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return rink?.timeZone ?? DEFAULT_TIME_ZONE;
}

const cachedLeague = briefCache(5000, async (arena): Promise<League> => {
  const { team, fixtures, table, fixturesFetchedAt, tableFetchedAt, sourceProblem } = await readStored(arena);
  const zone = await rinkTimeZone(arena);
  const atTheRink = (instant: string | null) => (instant === null ? null : inZone(instant, zone));
  return {
    team,
    sourceFailing: Boolean(arena.settings.ARENA_HOCKEY_URL && sourceProblem),
    fixtures: {
      fetchedAt: atTheRink(fixturesFetchedAt),
      rows: fixtures
        .filter((game) => !team || isSameTeam(game.homeTeam, team) || isSameTeam(game.awayTeam, team))
        .map(({ id, version, externalId, ...game }) => ({ ...game, externalId: externalId ?? id })),
    },
    table: { fetchedAt: atTheRink(tableFetchedAt), rows: table },
  };
});

export const readLeague = (arena: Arena): Promise<League> => cachedLeague(arena, 'all');

export async function readSetUp(arena: Arena): Promise<HockeySetUp> {
  const { team, teams, sourceTriedAt, sourceProblem } = await readStored(arena);
  const source = arena.settings.ARENA_HOCKEY_URL ? { triedAt: sourceTriedAt, problem: sourceProblem } : null;
  return { team, teams, source };
}

export async function chooseTeam(arena: Arena, team: string | null): Promise<void> {
  if (team && !(await readStored(arena)).teams.includes(team))
    throw badField('team', 'Choose one of the league’s teams.');
  await arena.db.updateTable('league').set({ team }).execute();
  arena.changes.announce(topics.edited);
}
