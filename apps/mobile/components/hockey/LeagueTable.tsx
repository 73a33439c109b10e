import { isSameTeam, type LeagueRow } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '..';
import { corner, gap, palette, tint } from '../../theme';

const COUNTS = { played: 'P', won: 'W', lost: 'L' } as const;
/** The figures' columns are narrow, so they grow less than the names do. */
const figure = { maxFontSizeMultiplier: 1.2, centred: true } as const;

export function LeagueTable({ rows, team }: { rows: LeagueRow[]; team: string | null }): ReactNode {
  return (
    <Column space="hair">
      <Row aria-hidden space="hair" style={styles.line}>
        <AppText {...figure} variant="label" style={styles.rank}>
          #
        </AppText>
        <AppText variant="label" style={styles.name}>
          Team
        </AppText>
        {Object.values(COUNTS).map((heading) => (
          <AppText key={heading} {...figure} variant="label" style={styles.count}>
            {heading}
          </AppText>
        ))}
        <AppText {...figure} variant="label" style={styles.points}>
          Pts
        </AppText>
      </Row>
      <Column role="list" aria-label="League table" space="hair">
        {rows.map((row) => (
          <TeamLine key={row.team} row={row} isOurs={isSameTeam(row.team, team)} />
        ))}
      </Column>
    </Column>
  );
}

function TeamLine({ row, isOurs }: { row: LeagueRow; isOurs: boolean }): ReactNode {
  const { rank, team, played, won, lost, points } = row;
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${rank}, ${team}: played ${played}, won ${won}, lost ${lost}, points ${points}`}
      space="hair"
      style={[styles.line, styles.card, isOurs && styles.ours]}
    >
      <AppText {...figure} variant="strong" ink="meta" style={styles.rank}>
        {rank}
      </AppText>
      <AppText variant="strong" style={styles.name}>
        {team}
      </AppText>
      {Object.keys(COUNTS).map((count) => (
        <AppText key={count} {...figure} style={styles.count}>
          {row[count as keyof typeof COUNTS]}
        </AppText>
      ))}
      <AppText {...figure} variant="heading" ink="accent" style={styles.points}>
        {points}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: gap.tight, borderWidth: 1, borderColor: 'transparent' },
  card: {
    paddingVertical: 14,
    borderRadius: corner.control,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  ours: { borderColor: palette.accent, backgroundColor: tint(palette.accent) },
  rank: { width: 24 },
  name: { flex: 1 },
  count: { width: 28, fontVariant: ['tabular-nums'] },
  points: { width: 38, fontVariant: ['tabular-nums'] },
});
