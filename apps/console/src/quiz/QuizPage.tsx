import { copyQuiz, type QuizRecord } from '@arena/shared';
import { Alert, Box, Stack, Tab, Tabs } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { FormDialog, PickByName, RecordForm, showInZone, useAction } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';
import { DrawWinners } from './prizes/DrawWinners';
import { Players } from './Players';
import { PublishQuiz, RepeatsWarning } from './PublishQuiz';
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
  const quiz = useRecordContext<QuizRecord>()!;
  const copy = useAction(copyQuiz, 'Copied as a draft');
  const navigate = useNavigate();
  return (
    <>
      <FormDialog
        label="Copy to an event"
        title="Copy this quiz"
        schema={copyQuiz.body}
        submitLabel="Copy"
        onSubmit={async (body) =>
          navigate(`/quizzes/${(await copy.mutateAsync({ params: { id: quiz.id }, body })).id}`)
        }
      >
        <Alert severity="info" sx={{ mb: 2 }}>
          The copy is a draft, with its times moved to match. Players get to see the answers, so if either
          quiz has a prize, the copy needs new questions before it is published.
        </Alert>
        <PickByName source="eventId" {...EVENT_PICKER} />
      </FormDialog>
      {!quiz.frozen && <PublishQuiz quiz={quiz} />}
    </>
  );
}

function Parts({ quiz, form }: { quiz: QuizRecord; form: ReactElement }): ReactElement {
  const [part, setPart] = useState('questions');
  return (
    <>
      <RepeatsWarning quiz={quiz} />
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
