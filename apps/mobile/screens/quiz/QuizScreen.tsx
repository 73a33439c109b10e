import { entryWindow, scoreToPass, type Quiz, type QuizResult } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { Column, ListRow, Loaded, Screen } from '../../components';
import { BackToHome } from '../../components/home/BackToHome';
import { ConfirmToWin } from '../../components/prizes/ConfirmToWin';
import { DrawTerms } from '../../components/prizes/DrawTerms';
import { DrawLink, EntryOutcome } from '../../components/prizes/EntryOutcome';
import { HowToPlay, QuizTicket } from '../../components/quiz/Lobby';
import { PlayButton } from '../../components/quiz/PlayButton';
import { ScoreCard } from '../../components/quiz/ScoreCard';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { isWithdrawn } from '../../stores/events';
import { useWinsAnsweredAt } from '../../stores/prizes';
import { quizStandings, quizzes } from '../../stores/quiz';

function Result({ quiz, result }: { quiz: Quiz; result: QuizResult }): ReactNode {
  const shortfall = `You needed ${scoreToPass(quiz.passMark, result.outOf)} of ${result.outOf} right.`;
  const outcome = quiz.draw && result.entry && (
    <EntryOutcome draw={quiz.draw} entry={result.entry} shortfall={shortfall} />
  );
  const won = result.entry?.state === 'won';
  return (
    <Column>
      {won && outcome}
      <ScoreCard title={quiz.title} result={result} />
      {!won && outcome}
    </Column>
  );
}

function More({
  quiz,
  result,
  closed,
}: {
  quiz: Quiz;
  result?: QuizResult | null;
  closed: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { id: quizId, draw } = quiz;
  const mayReview = closed || result?.mayReview;
  return (
    <Column>
      <ListRow
        icon="podium-outline"
        title="Leaderboard"
        onPress={() => navigation.navigate('QuizLeaderboard', { quizId })}
      />
      {result && (
        <ListRow
          icon="checkmark-done-outline"
          title="Your answers"
          detail={mayReview ? undefined : 'These open when the quiz closes.'}
          onPress={mayReview ? () => navigation.navigate('QuizReview', { quizId }) : undefined}
        />
      )}
      {draw && result && <DrawTerms draw={draw} />}
      {draw && <DrawLink drawId={draw.id} entryId={result?.entry?.entryId} drawn={draw.outcome !== null} />}
    </Column>
  );
}

/** The lobby, which becomes the result once the attempt is in. */
export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactNode {
  const input = { params: { id: route.params.quizId } };
  const copy = quizzes.useCopy(input);
  const standing = quizStandings.useCopy(input);
  const now = useServerNow(1000);
  const { started = false, result } = standing.data ?? {};
  const closed = copy.data !== undefined && entryWindow(copy.data, now) === 'closed';
  const refresh = (): Promise<unknown> => Promise.all([copy.refresh(), standing.refresh()]);

  // Closing scores an unfinished attempt, and the phone asks about wins just after the draw.
  const winsAnsweredAt = useWinsAnsweredAt();
  const news = `${closed && started && !result} ${closed && winsAnsweredAt}`;
  const lastNews = useRef(news);
  useEffect(() => {
    if (lastNews.current !== news) void refresh();
    lastNews.current = news;
  });

  if (isWithdrawn(copy))
    return (
      <BackToHome
        icon="flash-outline"
        title="This quiz is not running"
        message="It may have been taken down. Home has the latest for your event."
      />
    );
  return (
    <Screen
      onRefresh={refresh}
      footer={copy.data && !result && <PlayButton quiz={copy.data} started={started} now={now} />}
    >
      <Loaded copy={copy}>
        {(quiz) => (
          <>
            {result ? (
              <Result quiz={quiz} result={result} />
            ) : (
              <Column>
                <QuizTicket quiz={quiz} now={now} />
                {quiz.draw && <DrawTerms draw={quiz.draw} />}
              </Column>
            )}
            {!result && !closed && quiz.draw && <ConfirmToWin />}
            {!result && !closed && <HowToPlay quiz={quiz} />}
            <More quiz={quiz} result={result} closed={closed} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
