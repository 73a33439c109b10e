import { scoreToPass, type QuestionRecord, type QuizRecord } from '@arena/shared';
import PlayIcon from '@mui/icons-material/PlayArrowOutlined';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Typography } from '@mui/material';
import { useEffect, useState, type ReactElement } from 'react';
import { QuestionPreview } from './QuestionPreview';

interface Card extends QuestionRecord {
  answer: string;
}

const shuffled = <T,>(items: T[]): T[] =>
  items
    .map((item) => ({ item, lot: Math.random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);

const deal = (questions: QuestionRecord[]): Card[] =>
  shuffled(questions).map((question) => ({
    ...question,
    answer: question.options[question.correctIndex]!,
    options: shuffled(question.options),
  }));

function Turn({
  card,
  seconds,
  onNext,
}: {
  card: Card;
  seconds: number;
  onNext(wasRight: boolean): void;
}): ReactElement {
  const [left, setLeft] = useState(seconds);
  const [chosen, setChosen] = useState<string>();
  const isOver = chosen !== undefined || left === 0;
  const isRight = chosen === card.answer;
  useEffect(() => {
    if (isOver) return;
    const timer = setInterval(() => setLeft((before) => before - 1), 1000);
    return () => clearInterval(timer);
  }, [isOver]);
  return (
    <>
      <QuestionPreview question={card} revealed={isOver ? card.answer : undefined} onChoose={setChosen}>
        <Typography role="timer" fontSize={28} fontWeight={700} color={left <= 3 ? 'error' : 'primary'}>
          {left}
        </Typography>
      </QuestionPreview>
      {isOver && (
        <Alert
          severity={isRight ? 'success' : 'error'}
          action={
            <Button autoFocus onClick={() => onNext(isRight)}>
              Next
            </Button>
          }
        >
          {isRight ? 'Correct.' : `${chosen ? 'Wrong' : 'Out of time'}: it is ${card.answer}.`}{' '}
          {card.explanation}
        </Alert>
      )}
    </>
  );
}

function Run({ quiz, cards }: { quiz: QuizRecord; cards: Card[] }): ReactElement {
  const [marks, setMarks] = useState<boolean[]>([]);
  const card = cards[marks.length];
  const score = marks.filter(Boolean).length;
  const needed = scoreToPass(quiz.passMark, cards.length);
  if (!card) {
    return (
      <Alert severity="info">
        You scored {score} out of {cards.length}.
        {quiz.prizeKind !== 'none' && ` A fan needs ${needed} to be in the draw.`}
      </Alert>
    );
  }
  return (
    <>
      <Typography color="textSecondary">
        Question {marks.length + 1} of {cards.length}. Nothing is saved, and it enters no draw.
      </Typography>
      <Turn
        key={card.id}
        card={card}
        seconds={quiz.secondsPerQuestion}
        onNext={(mark) => setMarks([...marks, mark])}
      />
    </>
  );
}

/** Plays in this browser alone, so that it cannot freeze the quiz or reach the leaderboard. */
export function TestRun({
  quiz,
  questions,
}: {
  quiz: QuizRecord;
  questions: QuestionRecord[];
}): ReactElement {
  const [cards, setCards] = useState<Card[]>();
  const close = (): void => setCards(undefined);
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<PlayIcon />}
        disabled={questions.length === 0}
        onClick={() => setCards(deal(questions))}
      >
        Test run
      </Button>
      {cards && (
        <Dialog open fullWidth onClose={close}>
          <DialogTitle>Test run</DialogTitle>
          <DialogContent>
            <Run quiz={quiz} cards={cards} />
          </DialogContent>
          <DialogActions>
            <Button color="inherit" onClick={close}>
              Close
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  );
}
