import { toInstant, type Fixture } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { Button, Section } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { FixtureRow } from './FixtureRow';

interface Props {
  games: Fixture[];
  team: string | null;
}

const MORE_AT_A_TIME = 20;

export function Fixtures({ games, team }: Props): ReactNode {
  const today = toInstant(useServerNow()).slice(0, 10);
  const isToCome = ({ date, homeScore }: Fixture): boolean => homeScore === null && date >= today;
  return (
    <>
      <Games label="Coming up" first={3} team={team} games={games.filter(isToCome)} />
      <Games
        label="Results"
        over
        first={10}
        team={team}
        games={games.filter((game) => !isToCome(game)).reverse()}
      />
    </>
  );
}

function Games({
  label,
  first,
  over,
  games,
  team,
}: Props & { label: string; first: number; over?: boolean }): ReactNode {
  const [shown, show] = useState(first);
  if (games.length === 0) return null;
  return (
    <Section label={label}>
      {games.slice(0, shown).map((game) => (
        <FixtureRow key={`${game.date} ${game.homeTeam} ${game.awayTeam}`} {...{ game, team, over }} />
      ))}
      {games.length > shown && (
        <Button
          kind="quiet"
          compact
          label={over ? 'Earlier results' : 'Later games'}
          onPress={() => show(shown + MORE_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
