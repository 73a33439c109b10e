import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, type ReactNode } from 'react';
import { AppText, Button, Column, NothingHere, Notice, Screen, Spinner } from '../../components';
import { Verdict } from '../../components/quiz/MarkedAnswer';
import { PlayProgress } from '../../components/quiz/PlayProgress';
import { QuestionStage } from '../../components/quiz/QuestionStage';
import { askNoticePermission } from '../../device/notices';
import { useAction } from '../../hooks/useAction';
import { useQuizPlay } from '../../hooks/useQuizPlay';
import type { ScreenProps } from '../../navigation/types';
import { OFFLINE_TEXT, type Failure } from '../../stores/frame/failure';
import { useIsOffline } from '../../stores/frame/network';
import { giveAnswer, quizStandings } from '../../stores/quiz';

function SignalNotice({ failure, holding }: { failure?: Failure; holding: boolean }): ReactNode {
  const offline = useIsOffline() || failure?.kind === 'offline';
  if (!offline && !failure) return null;
  const next = holding
    ? 'Your answer is kept, and we are sending it again.'
    : 'The quiz goes on when you have signal.';
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      text={`${offline ? OFFLINE_TEXT : 'The signal is slow'}. ${next}`}
    />
  );
}

export function QuizPlayScreen({ route, navigation }: ScreenProps<'QuizPlay'>): ReactNode {
  const { quizId } = route.params;
  const { play, phase, failure, now } = useQuizPlay(quizId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const leave = useCallback(() => navigation.popTo('Quiz', { quizId }), [navigation, quizId]);
  const showResult = useCallback(async () => {
    const standing = await quizStandings.refresh({ params: { id: quizId } });
    if (standing?.result?.entry?.state === 'entered') void askNoticePermission();
    if (standing && navigation.isFocused()) leave();
  }, [leave, navigation, quizId]);
  const finish = useAction(() => showResult().then(leave));
  useEffect(() => void (phase === 'finished' && showResult()), [phase, showResult]);

  if (!play || !phase) {
    const action = { label: 'Back to the quiz', onPress: leave };
    return (
      <Screen headerless>
        {failure ? (
          <NothingHere
            icon="alert-circle-outline"
            title="No question to show"
            message={failure.message}
            action={action}
          />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }

  const { turn, unsent } = play;
  const { question, verdict } = turn;
  const number = question ? Math.max(1, question.number - Number(phase === 'verdict')) : turn.outOf;
  return (
    <Screen
      // Each question starts scrolled to the top.
      key={question?.step}
      headerless
      footer={!question && <Button label="See your result" busy={finish.busy} onPress={finish.run} />}
    >
      <PlayProgress turn={turn} number={number} onLeave={leave} />
      {question && <SignalNotice failure={failure} holding={typeof unsent?.choice === 'number'} />}
      {phase === 'verdict' && verdict && <Verdict marked={verdict} />}
      {phase !== 'verdict' && question && (
        <QuestionStage
          question={question}
          phase={phase}
          unsent={unsent}
          now={now}
          onAnswer={(answer) => giveAnswer(quizId, answer)}
        />
      )}
      {phase === 'finished' && (
        <Column grow style={{ justifyContent: 'center' }}>
          <AppText variant="label" centred>
            Your answers are in
          </AppText>
          <AppText variant="hero" role="heading" centred>{`${turn.score} out of ${turn.outOf}`}</AppText>
        </Column>
      )}
    </Screen>
  );
}
