import {
  answerQuiz,
  getDraw,
  getQuiz,
  getQuizFigures,
  getQuizLeaderboard,
  getQuizReview,
  hidePlayerName,
  QUIZ_TIMING,
  quizScreenPath,
  resumeQuiz,
  startQuiz,
  voidQuestion,
} from '@arena/shared';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { atomically } from '../src/services/arena';
import { voidFaultyQuestion } from '../src/services/quiz/oversight';
import { serverUrl } from './support/databases';
import { launch, refusalOf, useArena } from './support/harness';
import { CLOSES, CREDIT, makeQuiz } from './support/quizzing';

const t = useArena();

async function begin(settings = {}, shape = {}) {
  const quiz = await makeQuiz(t, settings, shape);
  const fan = await t.person();
  return { quiz, fan, params: quiz.params, turn: await fan.call(startQuiz, { params: quiz.params }) };
}

describe('timing', () => {
  test('an answer that arrives after 25 s, claiming 2 s, scores nothing', async () => {
    const { quiz, fan, params, turn } = await begin({}, { count: 1 });
    t.clock.set(turn.question.startsAtMs + 25_000);
    const body = { step: 0, choice: turn.question.options.indexOf('Right'), elapsedMs: 2000 };
    expect(await fan.call(answerQuiz, { params, body })).toMatchObject({ question: null, score: 0 });
    expect(await quiz.result(fan)).toMatchObject({ score: 0, timeMs: 10_000 });
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('an answer %i ms past the grace scores %i', async (lateMs, score) => {
    const { quiz, fan, turn } = await begin({}, { count: 1 });
    t.clock.set(turn.question.endsAtMs + QUIZ_TIMING.graceMs + lateMs);
    await quiz.answer(fan, turn);
    expect(await quiz.result(fan)).toMatchObject({ score, timeMs: 10_000 });
  });

  test('after 30 s locked, that question has expired and the quiz goes on', async () => {
    const { quiz, fan, params, turn } = await begin({}, { count: 2 });
    t.clock.advance(30_000);
    const resumed = await fan.call(resumeQuiz, { params });
    expect(resumed.question).toMatchObject({ number: 2, startsAtMs: t.clock.now() + QUIZ_TIMING.readingMs });
    expect(await quiz.answer(fan, turn)).toEqual(resumed);
    expect(await quiz.answer(fan, resumed)).toMatchObject({ question: null, score: 1 });
  });

  test('resuming in time gives the same question and deadline', async () => {
    const { fan, params, turn } = await begin();
    t.clock.advance(6000);
    expect(await fan.call(resumeQuiz, { params })).toEqual(turn);
  });

  test('an abandoned attempt is scored as it stands at closing, and takes no later answer', async () => {
    const { quiz, fan, params, turn } = await begin(CREDIT, { count: 2 });
    const second = await quiz.answer(fan, turn);
    await t.sweep();
    expect(await quiz.result(fan)).toBeNull();
    t.clock.set(CLOSES);
    await t.sweep();
    expect(await quiz.answer(fan, second)).toMatchObject({ question: null, score: 1 });
    expect(await quiz.result(fan)).toMatchObject({ score: 1, timeMs: 10_000, entry: { state: 'entered' } });
    expect((await t.guest.call(getQuizLeaderboard, { params })).players).toBe(1);
  });

  test('a question that straddles closing ends with the quiz', async () => {
    t.clock.set(Date.parse(CLOSES) - 5000);
    const { quiz, fan, turn } = await begin(CREDIT);
    expect(turn.question.endsAtMs).toBe(Date.parse(CLOSES));
    t.clock.set(CLOSES);
    expect(await quiz.answer(fan, turn)).toMatchObject({ question: null, score: 0 });
  });
});

describe('one attempt, and each answer once', () => {
  test('a second attempt gets 409 "already entered"', async () => {
    const quiz = await makeQuiz(t);
    const refusal = await refusalOf((await quiz.play()).call(startQuiz, { params: quiz.params }));
    expect(refusal).toMatchObject({ status: 409, code: 'already_entered' });
    expect(refusal.message).toContain('already entered');
  });

  test('two phones starting at once make one attempt and one entry', async () => {
    const { params } = await makeQuiz(t, CREDIT);
    const fan = await t.person();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 6 }, () => fan.call(startQuiz, { params })),
    );
    expect(outcomes.map((outcome) => outcome.reason?.status ?? 200).sort()).toEqual([
      200, 409, 409, 409, 409, 409,
    ]);
    expect(
      await t.db.selectFrom('drawEntries').select('id').where('userId', '=', fan.id).execute(),
    ).toHaveLength(1);
  });

  test('a repeat cannot change an answer, or give the next question more time', async () => {
    const { quiz, fan, turn } = await begin({ showsAnswers: true });
    const second = await quiz.answer(fan, turn, 'Wrong 2');
    t.clock.advance(4000);
    expect(await quiz.answer(fan, turn, 'Right')).toEqual(second);
    expect(second.score).toBe(0);
  });

  test.runIf(serverUrl)('every option sent at once to two processes counts as one answer', async () => {
    const other = await launch(t.env, t.clock);
    const { quiz, fan, turn } = await begin({ showsAnswers: true }, { count: 8 });
    const phones = [fan, { ...fan, ...other.clientFor(fan.token) }];
    for (let now = turn; now.question;) {
      const asked = now;
      const replies = await Promise.all(
        asked.question.options.map((option, at) => quiz.answer(phones[at % 2], asked, option)),
      );
      expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
      now = replies[0];
    }
    await other.stop();
  });

  test('an answer to a later question, or to no option, changes nothing', async () => {
    const { fan, params, turn } = await begin();
    expect((await refusalOf(fan.call(answerQuiz, { params, body: { step: 1, choice: 0 } }))).code).toBe(
      'not_asked',
    );
    expect((await refusalOf(fan.call(answerQuiz, { params, body: { step: 0, choice: 4 } }))).status).toBe(
      400,
    );
    expect(await fan.call(resumeQuiz, { params })).toEqual(turn);
  });

  test.each([
    ['not_open', { opensAt: '2027-01-09T17:00:01Z' }, {}],
    ['closed', { closesAt: '2027-01-09T17:00:00Z' }, {}],
    ['event_cancelled', {}, { event: { status: 'cancelled' } }],
  ])('starting is refused with %s, and freezes nothing', async (code, settings, shape) => {
    const quiz = await makeQuiz(t, settings, shape);
    expect((await refusalOf((await t.person()).call(startQuiz, { params: quiz.params }))).code).toBe(code);
    expect((await quiz.save({ secondsPerQuestion: 20 })).frozen).toBe(false);
  });
});

describe('what a player is shown', () => {
  test.each([{ published: false }, { event: { status: 'draft' } }])(
    'a draft is invisible: %j',
    async (shape) => {
      const { id, params, eventId } = await makeQuiz(t, CREDIT, shape);
      const fan = await t.person();
      for (const call of [getQuiz, getQuizLeaderboard, getDraw, startQuiz])
        expect((await refusalOf(fan.call(call, { params }))).status).toBe(404);
      expect((await fetch(t.url + quizScreenPath(id))).status).toBe(404);
      expect(await (await fetch(`${t.url}/api/events/${eventId}/home`)).text()).not.toContain(id);
    },
  );

  test('no response, nor the OpenAPI document, gives away an answer before a prize quiz closes', async () => {
    const { quiz, fan, params, turn } = await begin(CREDIT, { count: 3 });
    const afterRight = await quiz.answer(fan, turn);
    const afterWrong = await quiz.answer(fan, afterRight, 'Wrong 1');
    const turns = [turn, afterRight, afterWrong, await quiz.answer(fan, turn)];
    for (const { question, ...rest } of turns) {
      expect(rest).toEqual({ outOf: 3, score: null, verdict: null });
      expect(Object.keys(question).sort()).toEqual([
        'endsAtMs',
        'imageUrl',
        'number',
        'options',
        'startsAtMs',
        'step',
        'text',
      ]);
    }
    await quiz.answer(fan, afterWrong);

    const { paths } = await t.guest.send({ url: '/api/openapi.json' });
    const readable = Object.keys(paths).filter((path) => /quiz|draw|wins/.test(path) && paths[path].get);
    expect(readable.length).toBeGreaterThan(10);
    const seen = [JSON.stringify(paths)];
    for (const path of [...readable, quizScreenPath('{id}')]) {
      for (const id of [quiz.id, (await quiz.questions())[0].id]) {
        const response = await fetch(t.url + path.replace('{id}', id), {
          headers: { authorization: `Bearer ${fan.token}` },
        });
        seen.push(await response.text());
      }
    }
    expect(seen.join()).not.toMatch(/"Right"|Because it is so|"correct\w+":\d/);

    t.clock.set(CLOSES);
    const review = await fan.call(getQuizReview, { params });
    expect(
      review.map(({ options, choice, correctChoice }) => [options[choice], options[correctChoice]]),
    ).toEqual([
      ['Right', 'Right'],
      ['Wrong 1', 'Right'],
      ['Right', 'Right'],
    ]);
    expect(review[0].explanation).toBe('Because it is so.');
  });

  test('with no prize, a quiz may show right or wrong, and allows time to read it', async () => {
    const { quiz, fan, turn } = await begin({ showsAnswers: true });
    const { verdict, score, question } = await quiz.answer(fan, turn);
    expect(verdict).toMatchObject({
      text: turn.question.text,
      options: turn.question.options,
      choice: verdict.correctChoice,
    });
    expect(score).toBe(1);
    expect(question.startsAtMs - t.clock.now()).toBe(QUIZ_TIMING.verdictMs + QUIZ_TIMING.readingMs);
  });

  test('players get their own order of questions and options', async () => {
    const { params } = await makeQuiz(t);
    const firsts = [];
    for (let count = 0; count < 20; count++)
      firsts.push((await (await t.person()).call(startQuiz, { params })).question);
    expect(new Set(firsts.map(({ text }) => text)).size).toBeGreaterThan(1);
    expect(new Set(firsts.map(({ options }) => options.indexOf('Right'))).size).toBeGreaterThan(1);
  });
});

describe('the leaderboard', () => {
  test('ranks by score and then time, shares a tied rank, and hides a name for an editor', async () => {
    const quiz = await makeQuiz(t);
    const { params, editor } = quiz;
    const quickButWrong = await quiz.play(3, { takingMs: 500, displayName: 'Dee' });
    await quiz.play(4, { takingMs: 3000, displayName: 'Bo' });
    const tied = await quiz.play(4, { takingMs: 3000, displayName: '<b>Cy</b>' });
    await quiz.play(4, { takingMs: 1000, displayName: 'Rude' });
    const [{ attemptId }] = (await editor.call(getQuizFigures, { params })).top;
    await editor.call(hidePlayerName, { params: { id: attemptId }, body: { hidden: true } });

    expect((await t.guest.call(getQuizLeaderboard, { params })).top).toEqual([
      { rank: 1, name: 'Name hidden', score: 4, timeMs: 4000 },
      { rank: 2, name: 'Bo', score: 4, timeMs: 12_000 },
      { rank: 2, name: '<b>Cy</b>', score: 4, timeMs: 12_000 },
      { rank: 4, name: 'Dee', score: 3, timeMs: 2000 },
    ]);
    const elsewhere = await makeQuiz(t);
    const winner = await elsewhere.play(1, { displayName: 'Eve' });
    const results = [
      quiz.result(quickButWrong),
      elsewhere.result(winner),
      quiz.result(tied),
      quiz.result(tied),
    ];
    expect((await Promise.all(results)).map(({ name, rank, players }) => [name, rank, players])).toEqual([
      ['Dee', 4, 4],
      ['Eve', 1, 1],
      ['<b>Cy</b>', 2, 4],
      ['<b>Cy</b>', 2, 4],
    ]);
    const screen = await (await fetch(t.url + quizScreenPath(quiz.id))).text();
    expect(screen).toContain('&lt;b&gt;Cy');
    expect(screen).not.toContain('Rude');
  });
});

describe('voiding a question', () => {
  test('rescores finished attempts, and is skipped by those under way', async () => {
    const quiz = await makeQuiz(t, { ...CREDIT, passMark: 100 }, { count: 3 });
    const { params, editor } = quiz;
    const robbed = await quiz.play(['Question 1', 'Question 3'], { takingMs: 1000 });
    const lucky = await quiz.play(['Question 1', 'Question 2'], { takingMs: 1000 });
    const midway = await t.person();
    let turn = await midway.call(startQuiz, { params });
    expect((await quiz.result(robbed)).entry.state).toBe('not_qualified');
    expect(await editor.call(getQuizFigures, { params })).toMatchObject({
      playing: 1,
      finished: 2,
      passed: 0,
      answers: [{ byOption: [0, 2, 0, 0] }, { byOption: [1, 1, 0, 0] }, { byOption: [1, 1, 0, 0] }],
    });

    await editor.call(voidQuestion, {
      params: { id: (await quiz.questions())[1].id },
      body: { reason: 'Two answers' },
    });
    expect(await quiz.result(robbed)).toMatchObject({
      score: 2,
      outOf: 2,
      timeMs: 2000,
      entry: { state: 'entered' },
    });
    expect(await quiz.result(lucky)).toMatchObject({ score: 1, entry: { state: 'not_qualified' } });
    while (turn.question) {
      turn = await quiz.answer(midway, turn);
      expect(turn.question?.text).not.toBe('Question 2');
    }
    expect(await quiz.result(midway)).toMatchObject({ score: 2, outOf: 2, timeMs: 0 });
  });

  test.runIf(serverUrl)('while a crowd is answering leaves every score right', async () => {
    const quiz = await makeQuiz(t, CREDIT, { count: 12 });
    await quiz.play();
    const crowd = Promise.all(Array.from({ length: 25 }, () => quiz.play()));
    for (const { id } of (await quiz.questions()).slice(0, 8))
      await quiz.editor.call(voidQuestion, { params: { id }, body: { reason: 'Faulty' } });
    await crowd;
    const attempts = await t.db
      .selectFrom('quizAttempts')
      .selectAll()
      .where('quizId', '=', quiz.id)
      .execute();
    expect(attempts).toHaveLength(26);
    for (const { score, choices } of attempts)
      expect(score).toBe(choices.slice(8).filter((choice) => choice === 1).length);
  });

  test.runIf(serverUrl)('just as a fan starts deals them the new edition', async () => {
    const quiz = await makeQuiz(t, CREDIT, { count: 3 });
    await quiz.play();
    const [faulty] = await quiz.questions();
    const fan = await t.person();
    const { starting } = await atomically(t.arena, async (tx) => {
      await voidFaultyQuestion(tx, quiz.editor.id, faulty.id, 'Faulty');
      const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      const starting = fan.call(startQuiz, { params: quiz.params });
      await expect.poll(async () => (await waiting.execute(t.db)).rows, { timeout: 20_000 }).toHaveLength(1);
      return { starting };
    });
    expect((await starting).outOf).toBe(2);
  });
});
