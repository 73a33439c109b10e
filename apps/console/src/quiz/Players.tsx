import {
  getQuizFigures,
  hidePlayerName,
  palette,
  quizScreenPath,
  showSeconds,
  sumOf,
  type QuestionRecord,
  type QuizFigures,
  type QuizRecord,
} from '@arena/shared';
import ScreenIcon from '@mui/icons-material/TvOutlined';
import {
  Alert,
  Box,
  Button,
  Card,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type { ReactElement } from 'react';
import { Figure, Figures, Loaded, NothingHere, Panel, Section, Tag, useAction, useEndpoint } from '../frame';
import { OptionName } from './QuestionPreview';
import { useQuestions } from './use-questions';

function AnswerShares({
  question,
  tally,
}: {
  question: QuestionRecord;
  tally: QuizFigures['answers'][number];
}): ReactElement {
  const counts = [...tally.byOption, tally.outOfTime];
  const total = sumOf(counts, (count) => count);
  return (
    <Card sx={{ p: 2, overflowWrap: 'anywhere' }}>
      <Typography variant="h3" mb={1}>
        {question.text} {question.voidReason !== null && <Tag tone="bad">Void</Tag>}
      </Typography>
      {[...question.options, 'No answer in time'].map((option, index) => {
        const [count = 0, isRight] = [counts[index], index === question.correctIndex];
        return (
          <Box key={index} display="grid" gridTemplateColumns="1fr 40% 52px" alignItems="center" gap={1}>
            <OptionName option={option} isRight={isRight} />
            <Box height={8} borderRadius={1} bgcolor={palette.chip}>
              <Box
                height={8}
                borderRadius={1}
                width={`${(100 * count) / (total || 1)}%`}
                bgcolor={isRight ? palette.good : palette.fieldOutline}
              />
            </Box>
            <Typography textAlign="right">{count.toLocaleString('en-GB')}</Typography>
          </Box>
        );
      })}
    </Card>
  );
}

function Leaderboard({ top }: { top: QuizFigures['top'] }): ReactElement {
  const hide = useAction(hidePlayerName);
  if (top.length === 0) return <NothingHere title="Nobody has finished yet" />;
  return (
    <Panel flush>
      {hide.error && <Alert severity="error">{hide.error.message}</Alert>}
      <Table size="small">
        <TableHead>
          <TableRow>
            {['Rank', 'Player', 'Score', 'Time', 'Name'].map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {top.map(({ attemptId, rank, displayName, nameHidden, score, timeMs }) => (
            <TableRow key={attemptId}>
              <TableCell>{rank}</TableCell>
              <TableCell sx={{ overflowWrap: 'anywhere', width: '100%' }}>
                {displayName} {nameHidden && <Tag tone="waiting">Hidden</Tag>}
              </TableCell>
              <TableCell>{score}</TableCell>
              <TableCell sx={{ whiteSpace: 'nowrap' }}>{showSeconds(timeMs)}</TableCell>
              <TableCell>
                <Button
                  size="small"
                  aria-label={`${nameHidden ? 'Show' : 'Hide'} ${displayName}`}
                  onClick={() => hide.mutate({ params: { id: attemptId }, body: { hidden: !nameHidden } })}
                >
                  {nameHidden ? 'Show' : 'Hide'}
                </Button>
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Panel>
  );
}

export function Players({ quiz }: { quiz: QuizRecord }): ReactElement {
  const figures = useEndpoint(getQuizFigures, { params: { id: quiz.id } }, { everyMs: 5000 });
  const questions = useQuestions(quiz.id).data?.data ?? [];
  const bigScreen = quiz.published && (
    <Button size="small" startIcon={<ScreenIcon />} href={quizScreenPath(quiz.id)} target="_blank">
      Big screen
    </Button>
  );
  return (
    <Loaded query={figures}>
      {({ playing, finished, passed, answers, top }) => (
        <>
          <Figures>
            <Figure label="Part-way through" value={playing.toLocaleString('en-GB')} />
            <Figure label="Finished" value={finished.toLocaleString('en-GB')} />
            {quiz.prizeKind !== 'none' && (
              <Figure
                label={`Scored ${quiz.passMark}% or more`}
                value={passed.toLocaleString('en-GB')}
                tone="good"
              />
            )}
          </Figures>
          <Box display="grid" gap={3} alignItems="start" gridTemplateColumns={{ xs: '1fr', lg: '1fr 1fr' }}>
            <Section title="Leaderboard" hint="Fans see display names only." actions={bigScreen}>
              <Leaderboard top={top} />
            </Section>
            <Section title="How each question was answered" hint="Live, every few seconds.">
              <Stack gap={1}>
                {answers.map((tally) => {
                  const question = questions.find(({ id }) => id === tally.questionId);
                  return question && <AnswerShares key={question.id} question={question} tally={tally} />;
                })}
              </Stack>
            </Section>
          </Box>
        </>
      )}
    </Loaded>
  );
}
