import { entryWindow, showPrize, type QuizRecord, type Tone } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { PickByName, RecordList, RecordTable, showInZone, Tag } from '../frame';
import { EVENT_PICKER } from '../offers/event-picker';

const Column = DataTable.Col<QuizRecord>;
const EMPTY = 'Add a quiz, write or import its questions, then publish it.';

function stateOf(quiz: QuizRecord): [label: string, tone: Tone] {
  if (!quiz.published) return ['Draft', 'meta'];
  const window = entryWindow(quiz, Date.now());
  if (window !== 'closed') return window === 'open' ? ['Open', 'good'] : ['Opens later', 'waiting'];
  if (quiz.prizeKind === 'none') return ['Closed', 'info'];
  return quiz.drawnAt ? ['Drawn', 'info'] : ['Draw to come', 'waiting'];
}

export function QuizState({ quiz }: { quiz: QuizRecord }): ReactElement {
  const [label, tone] = stateOf(quiz);
  return <Tag tone={tone}>{label}</Tag>;
}

function Columns({ withEvent }: { withEvent?: boolean }): ReactElement {
  return (
    <>
      <Column source="title" />
      {withEvent && <Column source="eventTitle" label="Event" />}
      <Column label="State" render={(quiz) => <QuizState quiz={quiz} />} />
      <Column
        source="closesAt"
        label="Closes"
        sx={{ whiteSpace: 'nowrap' }}
        render={(quiz) => showInZone(quiz.closesAt, quiz.timeZone)}
      />
      <Column source="questionCount" label="Questions" align="right" disableSort />
      <Column
        label="Prize"
        render={(quiz) => (quiz.prizeKind === 'none' ? '–' : `${quiz.winnersCount} × ${showPrize(quiz)}`)}
      />
    </>
  );
}

export const QuizList = (): ReactElement => (
  <RecordList
    empty={EMPTY}
    sort={{ field: 'closesAt', order: 'DESC' }}
    filters={[<PickByName key="event" source="eventId" {...EVENT_PICKER} sx={{ minWidth: 340 }} alwaysOn />]}
  >
    <Columns withEvent />
  </RecordList>
);

export const EventQuizzes = ({ eventId }: { eventId: string }): ReactElement => (
  <RecordTable resource="quizzes" filter={{ eventId }} empty={EMPTY}>
    <Columns />
  </RecordTable>
);
