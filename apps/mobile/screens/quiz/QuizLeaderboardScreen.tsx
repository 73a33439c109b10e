import type { ReactNode } from 'react';
import { Loaded, Screen, Section } from '../../components';
import { PlacingRow } from '../../components/quiz/PlacingRow';
import type { ScreenProps } from '../../navigation/types';
import { quizLeaderboards, quizStandings } from '../../stores/quiz';

const EMPTY = {
  icon: 'podium-outline',
  title: 'No scores yet',
  message: 'The first player to finish goes top.',
} as const;

export function QuizLeaderboardScreen({ route }: ScreenProps<'QuizLeaderboard'>): ReactNode {
  const input = { params: { id: route.params.quizId } };
  const board = quizLeaderboards.useCopy(input, { everyMs: 10_000 });
  const standing = quizStandings.useCopy(input, { everyMs: 30_000 });
  const mine = standing.data?.result;
  // The board is fresher than the player's own rank.
  const listed =
    mine &&
    board.data?.top.find(
      ({ name, score, timeMs }) => name === mine.name && score === mine.score && timeMs === mine.timeMs,
    );
  return (
    <Screen
      onRefresh={() => Promise.all([board.refresh(), standing.refresh()])}
      footer={mine && <PlacingRow placing={listed ?? mine} outOf={mine.outOf} mine />}
    >
      <Loaded copy={board} empty={EMPTY} isEmpty={({ top }) => top.length === 0}>
        {({ top, players, outOf }) => (
          <Section label={`${players.toLocaleString('en-GB')} played · by score, then time`}>
            {top.map((placing, index) => (
              <PlacingRow key={index} placing={placing} outOf={outOf} mine={placing === listed} />
            ))}
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
