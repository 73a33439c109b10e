import { entryWindow, showEntryWindow, type Quiz } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, Button, FailureNotice } from '..';
import { useAction } from '../../hooks/useAction';
import { resumePlaying, startPlaying } from '../../stores/quiz';
import { signIn, useIsSignedIn } from '../../stores/session';

function closingWarning(quiz: Quiz, now: number): string | undefined {
  const secondsLeft = Math.floor((Date.parse(quiz.closesAt) - now) / 1000);
  if (secondsLeft >= quiz.questionCount * quiz.secondsPerQuestion) return undefined;
  return `The quiz closes in ${secondsLeft} s, and later answers do not count.`;
}

/** The lobby's one action: sign in, start, or carry on. */
export function PlayButton({ quiz, started, now }: { quiz: Quiz; started: boolean; now: number }): ReactNode {
  const navigation = useNavigation();
  const signedIn = useIsSignedIn();
  const { run, busy, failure } = useAction(async () => {
    if (!signedIn) return void (await signIn());
    await (started ? resumePlaying : startPlaying)(quiz.id);
    navigation.navigate('QuizPlay', { quizId: quiz.id });
  });
  if (quiz.cancelled && !started) return <Button disabled label="This event was cancelled" />;
  const window = entryWindow(quiz, now);
  if (window === 'closed') return <Button disabled label="This quiz has closed" />;
  if (signedIn && window === 'upcoming') return <Button disabled label={showEntryWindow(quiz, now)} />;
  const note =
    closingWarning(quiz, now) ??
    (quiz.draw && signedIn && !started && 'Free to enter. By playing, you accept the prize terms.');
  return (
    <>
      <FailureNotice failure={failure} />
      {note ? (
        <AppText variant="small" centred>
          {note}
        </AppText>
      ) : null}
      <Button
        label={!signedIn ? 'Sign in to play' : started ? 'Carry on playing' : 'Start the quiz'}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
