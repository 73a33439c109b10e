import { DECIDED_NAMES, isSameTeam, showDay, type Fixture, type VenueTime } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Row, Tag } from '..';

interface Props {
  game: Fixture;
  /** The arena's own. With one, the row names only the opponent, and its goals come first. */
  team: string | null;
  over?: boolean;
}

function outcomeOf(scored: number, conceded: number) {
  if (scored === conceded) return { label: 'Level', tone: 'meta' } as const;
  return scored > conceded
    ? ({ label: 'Won', tone: 'good' } as const)
    : ({ label: 'Lost', tone: 'bad' } as const);
}

export function FixtureRow({ game, team, over }: Props): ReactNode {
  const { homeTeam, awayTeam, homeScore, awayScore, decided, time } = game;
  const isAway = isSameTeam(awayTeam, team);
  const [scored, conceded] = isAway ? [awayScore, homeScore] : [homeScore, awayScore];
  const hasScore = scored !== null && conceded !== null;
  const outcome = team && hasScore ? outcomeOf(scored, conceded) : undefined;
  const facts = [
    showDay(game.date as VenueTime),
    team && (isAway ? 'Away' : 'Home'),
    decided && DECIDED_NAMES[decided],
  ];
  return (
    <Card stripe={outcome?.tone} style={styles.card}>
      <Row>
        <Column grow space="hair">
          <AppText variant="heading">
            {team ? (isAway ? homeTeam : awayTeam) : `${homeTeam} v ${awayTeam}`}
          </AppText>
          <AppText ink="meta">{facts.filter(Boolean).join(' · ')}</AppText>
        </Column>
        {hasScore ? (
          <Column space="hair" style={styles.end}>
            <AppText variant="figure">{`${scored}–${conceded}`}</AppText>
            {outcome && <Tag {...outcome} />}
          </Column>
        ) : over ? (
          <Tag label="No score yet" />
        ) : (
          time && <AppText variant="heading">{time}</AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 }, end: { alignItems: 'flex-end' } });
