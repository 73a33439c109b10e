import { getQuizRepeats, publishQuiz, type QuizRecord, type QuizRepeat } from '@arena/shared';
import { Alert, Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { ConfirmButton, useAction, useEndpoint } from '../frame';

export const useRepeats = (id: string): QuizRepeat[] =>
  useEndpoint(getQuizRepeats, { params: { id } }).data ?? [];

function showRisk(repeats: QuizRepeat[]): string {
  const count = repeats.length === 1 ? 'One question is' : `${repeats.length} questions are`;
  const others = new Set(repeats.map(({ quizTitle, eventTitle }) => `“${quizTitle}” (${eventTitle})`));
  return `${count} also in ${new Intl.ListFormat('en-GB').format(others)}, so fans could learn the answers while a prize depends on them.`;
}

export function RepeatsWarning({ quiz }: { quiz: QuizRecord }): ReactElement | null {
  const repeats = useRepeats(quiz.id);
  if (repeats.length === 0 || quiz.frozen) return null;
  return <Alert severity="warning">{showRisk(repeats)} Replace those marked Repeated.</Alert>;
}

export function PublishQuiz({ quiz: { id, published } }: { quiz: QuizRecord }): ReactElement {
  const publish = useAction(publishQuiz, published ? 'Quiz unpublished' : 'Quiz published');
  const repeats = useRepeats(id);
  const notify = useNotify();
  if (!published && repeats.length > 0)
    return (
      <ConfirmButton
        label="Publish anyway"
        color="warning"
        variant="outlined"
        question="Publish with repeated questions?"
        onConfirm={() =>
          publish.mutateAsync({ params: { id }, body: { published: true, allowRepeats: true } })
        }
      >
        {showRisk(repeats)}
      </ConfirmButton>
    );
  return (
    <Button
      variant={published ? 'outlined' : 'contained'}
      loading={publish.isPending}
      onClick={() =>
        publish.mutate(
          { params: { id }, body: { published: !published } },
          { onError: ({ message }) => notify(message, { type: 'error' }) },
        )
      }
    >
      {published ? 'Unpublish' : 'Publish'}
    </Button>
  );
}
