import { questionRecords, reorderQuestions, type QuestionRecord, type QuizRecord } from '@arena/shared';
import DownIcon from '@mui/icons-material/ArrowDownward';
import UpIcon from '@mui/icons-material/ArrowUpward';
import QuizIcon from '@mui/icons-material/QuizOutlined';
import { Alert, Box, Card, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ConfirmButton, Loaded, NothingHere, Section, Tag, useAction } from '../frame';
import { MediaView } from '../offers/MediaView';
import { ImportQuestions } from './ImportQuestions';
import { useRepeats } from './PublishQuiz';
import { QuestionDialog, VoidQuestion } from './QuestionDialog';
import { OptionsLine } from './QuestionPreview';
import { TestRun } from './TestRun';
import { useQuestions } from './use-questions';

interface RowProps {
  quiz: QuizRecord;
  questions: QuestionRecord[];
  index: number;
  isRepeat: boolean;
}

function EditButtons({ quiz, questions, index }: RowProps): ReactElement {
  const question = questions[index]!;
  const reorder = useAction(reorderQuestions);
  const remove = useAction(questionRecords.remove, 'Question deleted');
  function moveTo(place: number): void {
    const questionIds = questions
      .map(({ id }) => id)
      .toSpliced(index, 1)
      .toSpliced(place, 0, question.id);
    reorder.mutate({ params: { id: quiz.id }, body: { questionIds } });
  }
  return (
    <>
      {reorder.error && <Alert severity="error">{reorder.error.message}</Alert>}
      <IconButton
        aria-label={`Move question ${index + 1} up`}
        disabled={index === 0}
        onClick={() => moveTo(index - 1)}
      >
        <UpIcon fontSize="small" />
      </IconButton>
      <IconButton
        aria-label={`Move question ${index + 1} down`}
        disabled={index === questions.length - 1}
        onClick={() => moveTo(index + 1)}
      >
        <DownIcon fontSize="small" />
      </IconButton>
      <QuestionDialog quizId={quiz.id} question={question} />
      <ConfirmButton
        size="small"
        label="Delete"
        question="Delete this question?"
        onConfirm={() => remove.mutateAsync({ params: { id: question.id } })}
      >
        {question.text}
      </ConfirmButton>
    </>
  );
}

function QuestionRow(props: RowProps): ReactElement {
  const { quiz, questions, index, isRepeat } = props;
  const question = questions[index]!;
  return (
    <Stack
      component={Card}
      role="listitem"
      direction="row"
      alignItems="center"
      flexWrap="wrap"
      gap={2}
      sx={{ px: 2, py: 1.5 }}
    >
      <Typography color="textSecondary" fontWeight={700} minWidth={20}>
        {index + 1}
      </Typography>
      <Box flex="1 1 280px" minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
        <Typography variant="h3">{question.text}</Typography>
        <OptionsLine question={question} />
      </Box>
      {question.imageUrl && <MediaView address={question.imageUrl} width={80} />}
      <Stack direction="row" alignItems="center" gap={0.5}>
        {isRepeat && !quiz.frozen && <Tag tone="waiting">Repeated</Tag>}
        {!quiz.frozen && <EditButtons {...props} />}
        {question.voidReason !== null && <Tag tone="bad">Void</Tag>}
        {quiz.frozen && !quiz.drawnAt && question.voidReason === null && <VoidQuestion question={question} />}
      </Stack>
    </Stack>
  );
}

export function Questions({ quiz }: { quiz: QuizRecord }): ReactElement {
  const repeatedIds = useRepeats(quiz.id).map(({ questionId }) => questionId);
  return (
    <Loaded query={useQuestions(quiz.id)}>
      {({ data: questions }) => (
        <Section
          title="Questions"
          hint={
            quiz.frozen
              ? 'Someone has played, so these are fixed. A faulty one can be voided before the draw.'
              : 'Each player gets the questions and options in their own order.'
          }
          actions={
            <>
              <TestRun quiz={quiz} questions={questions.filter(({ voidReason }) => voidReason === null)} />
              {!quiz.frozen && <ImportQuestions quizId={quiz.id} />}
              {!quiz.frozen && <QuestionDialog quizId={quiz.id} />}
            </>
          }
        >
          {questions.length === 0 ? (
            <NothingHere icon={QuizIcon} title="No questions yet">
              Write them here, or import a spreadsheet.
            </NothingHere>
          ) : (
            <Stack role="list" gap={1}>
              {questions.map(({ id }, index) => (
                <QuestionRow
                  key={id}
                  quiz={quiz}
                  questions={questions}
                  index={index}
                  isRepeat={repeatedIds.includes(id)}
                />
              ))}
            </Stack>
          )}
        </Section>
      )}
    </Loaded>
  );
}
