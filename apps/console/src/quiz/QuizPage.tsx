import { copyQuiz, publishQuiz, type QuizRecord } from '@arena/shared';
import { Alert, Box, Button, Stack, Tab, Tabs } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify, useRecordContext } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { FormDialog, PickByName, RecordForm, showInZone, useAction } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';
import { DrawWinners } from './prizes/DrawWinners';
import { Players } from './Players';
import { Questions } from './Questions';
import { QuizInputs } from './QuizInputs';
import { QuizState } from './QuizList';

const NEW_QUIZ = {
  secondsPerQuestion: 15,
  passMark: 60,
  showsAnswers: true,
  prizeKind: 'none',
  winnersCount: 1,
};

function Summary(): ReactElement {
  const quiz = useRecordContext<QuizRecord>()!;
  return (
    <>
      <QuizState quiz={quiz} /> {quiz.eventTitle} · {showInZone(quiz.opensAt, quiz.timeZone)} to{' '}
      {showInZone(quiz.closesAt, quiz.timeZone)}
    </>
  );
}

function Actions(): ReactElement {
  const { id, published, frozen } = useRecordContext<QuizRecord>()!;
  const publish = useAction(publishQuiz, published ? 'Quiz unpublished' : 'Quiz published');
  const copy = useAction(copyQuiz, 'Copied as a draft');
  const navigate = useNavigate();
  const notify = useNotify();
  return (
    <>
      <FormDialog
        label="Copy to an event"
        title="Copy this quiz"
        schema={copyQuiz.body}
        submitLabel="Copy"
        onSubmit={async (body) =>
          navigate(`/quizzes/${(await copy.mutateAsync({ params: { id }, body })).id}`)
        }
      >
        <Alert severity="info" sx={{ mb: 2 }}>
          The copy is a draft, with its times moved to match. Anyone who plays this quiz gets to see its
          answers, so change the questions if the copy has a prize.
        </Alert>
        <PickByName source="eventId" {...EVENT_PICKER} />
      </FormDialog>
      {!frozen && (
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
      )}
    </>
  );
}

function Parts({ quiz, form }: { quiz: QuizRecord; form: ReactElement }): ReactElement {
  const [part, setPart] = useState('questions');
  return (
    <>
      <Tabs value={part} onChange={(_, next: string) => setPart(next)} variant="scrollable">
        <Tab value="questions" label="Questions" />
        <Tab value="settings" label="Times and prize" />
        <Tab value="players" label="Players" />
        {quiz.prizeKind !== 'none' && <Tab value="draw" label="Draw" />}
      </Tabs>
      {/* Hidden and not removed, so that what has been typed survives a look at another tab. */}
      <Box hidden={part !== 'settings'}>{form}</Box>
      {part !== 'settings' && (
        <Stack gap={3}>
          {part === 'questions' && <Questions quiz={quiz} />}
          {part === 'players' && <Players quiz={quiz} />}
          {part === 'draw' && <DrawWinners drawId={quiz.id} />}
        </Stack>
      )}
    </>
  );
}

export const QuizPage = (): ReactElement => (
  <RecordForm
    stay
    defaultValues={NEW_QUIZ}
    deleteWarning="Its questions are deleted too. A quiz that someone has played cannot be deleted."
    transform={(values) =>
      (values as QuizRecord).prizeKind === 'none' ? values : { ...values, showsAnswers: false }
    }
    subtitle={<Summary />}
    actions={<Actions />}
    around={(form, quiz) => <Parts quiz={quiz as QuizRecord} form={form} />}
  >
    <QuizInputs />
  </RecordForm>
);
