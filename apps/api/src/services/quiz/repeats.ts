import type { QuizRepeat } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { conflict } from '../refusal';
import { quizKeeper, setPublished } from './quiz-keeper';

/** SQL: the players of quiz `teller` are shown its answers while a prize still hangs on quiz `prized`. */
const givesAway = (teller: string, prized: string): string => `(
  (${teller}.frozen or ${teller}.closes_at > $2)
  and (${teller}.shows_answers or ${teller}.closes_at < ${prized}.closes_at)
  and ${prized}.closes_at > $2 and exists (select from draws where id = ${prized}.id))`;

const selectRepeats = statement<QuizRepeat>(`
  select distinct on (mine.id) mine.id as question_id, other.title as quiz_title, e.title as event_title
  from quizzes q
  join quiz_questions mine on mine.quiz_id = q.id and mine.void_reason is null
  join quiz_questions theirs on theirs.quiz_id <> q.id and lower(theirs.text) = lower(mine.text)
    and lower(theirs.options[theirs.correct_index + 1]) = lower(mine.options[mine.correct_index + 1])
  join quizzes other on other.id = theirs.quiz_id and other.published
  join events e on e.id = other.event_id
  where q.id = $1 and (${givesAway('other', 'q')} or ${givesAway('q', 'other')})
  order by mine.id, other.closes_at desc`);

/** The questions that a quiz shares with a published one, where either would give away the other's prize. */
export async function readRepeats(arena: Arena, quizId: string): Promise<QuizRepeat[]> {
  await quizKeeper.read(arena, quizId);
  return selectRepeats(arena.db, quizId, nowInstant(arena));
}

/** An editor's Publish and Unpublish. Repeated questions go live only if the editor says so. */
export const publishUnlessRepeated = (
  arena: Arena,
  actor: Actor,
  quizId: string,
  { published, allowRepeats }: { published: boolean; allowRepeats: boolean },
): Promise<void> =>
  atomically(arena, async (tx) => {
    const [repeat] = published && !allowRepeats ? await readRepeats(tx, quizId) : [];
    if (repeat)
      throw conflict(
        'repeated_questions',
        `This quiz shares questions with “${repeat.quizTitle}” (${repeat.eventTitle}), so fans could learn the answers while a prize depends on them. Replace them first.`,
      );
    await setPublished(tx, actor, quizId, published);
  });
