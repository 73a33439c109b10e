import {
  addQuestions,
  copyQuiz,
  getDraw,
  getQuizRepeats,
  moveEvent,
  previewQuestionImport,
  publishQuiz,
  questionRecords,
  quizRecords,
  reorderQuestions,
  startQuiz,
} from '@arena/shared';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { prizeBanners } from '../src/services/prizes/banners';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { CLOSES, CREDIT, makeQuiz, SHIRT } from './support/quizzing';

const t = useArena();

describe('editing a quiz', () => {
  test.each([
    ['closesAt', { closesAt: '2027-01-09T15:00:00Z' }],
    ['showsAnswers', { showsAnswers: true }],
    ['prizeCreditPence', { prizeCreditPence: 0 }],
    ['promoter', { promoter: '' }],
    ['howToClaim', { ...SHIRT, howToClaim: '' }],
    ['chosenDrawsAt', { chosenDrawsAt: '2027-01-09T19:59:00Z' }],
    ['eventId', { eventId: crypto.randomUUID() }],
  ])('a bad %s is refused beside its field', async (field, change) => {
    const quiz = await makeQuiz(t, CREDIT);
    expect(Object.keys((await refusalOf(quiz.save(change))).fields)).toEqual([field]);
  });

  test('the first entry freezes everything but the title', async () => {
    const quiz = await makeQuiz(t, CREDIT);
    const { params, editor } = quiz;
    const { seedHash } = await t.guest.call(getDraw, { params });
    await quiz.save({ winnersCount: 2 });
    await quiz.play();
    const [question] = await quiz.questions();
    const changes = [
      { closesAt: '2027-01-09T21:00:00Z' },
      { passMark: 10 },
      { winnersCount: 9 },
      { terms: 'New' },
      { prizeKind: 'none' },
      { prizeCreditPence: 1 },
      { chosenDrawsAt: CLOSES },
    ];
    for (const attempt of [
      ...changes.map((change) => () => quiz.save(change)),
      () =>
        editor.call(questionRecords.update, {
          params: { id: question.id },
          body: { ...question, correctIndex: 0 },
        }),
      () => editor.call(questionRecords.remove, { params: { id: question.id } }),
      () => editor.call(addQuestions, { params, body: { questions: [{ ...question, text: 'New' }] } }),
      () => editor.call(publishQuiz, { params, body: { published: false } }),
      () => editor.call(quizRecords.remove, { params }),
    ])
      expect((await refusalOf(attempt())).code).toBe('frozen');
    await quiz.save({ title: 'Renamed' });
    expect(await t.guest.call(getDraw, { params })).toMatchObject({
      title: 'Renamed',
      winnersCount: 2,
      seedHash,
    });
  });

  test('an editor cannot play, and a published quiz keeps at least one question', async () => {
    const { params, editor, questions, eventId } = await makeQuiz(t, CREDIT, { count: 1 });
    expect(await prizeBanners(t.arena, eventId, t.clock.now())).toMatchObject([
      { kind: 'quiz', prize: '£10 of food and drink credit' },
    ]);
    expect((await refusalOf(editor.call(startQuiz, { params }))).status).toBe(403);
    const only = { params: { id: (await questions())[0].id } };
    expect((await refusalOf(editor.call(questionRecords.remove, only))).code).toBe('last_question');
    await editor.call(publishQuiz, { params, body: { published: false } });
    await editor.call(questionRecords.remove, only);
    expect((await refusalOf(editor.call(publishQuiz, { params, body: { published: true } }))).code).toBe(
      'no_questions',
    );
    await editor.call(quizRecords.remove, { params });
    expect((await refusalOf(editor.call(quizRecords.read, { params }))).status).toBe(404);
  });

  test('questions are reordered, and copied with their times to another event as a draft', async () => {
    const quiz = await makeQuiz(t, CREDIT, { count: 3 });
    const { params, editor } = quiz;
    const questionIds = (await quiz.questions()).map(({ id }) => id).reverse();
    expect(
      (
        await refusalOf(
          editor.call(reorderQuestions, { params, body: { questionIds: questionIds.slice(1) } }),
        )
      ).status,
    ).toBe(409);
    await editor.call(reorderQuestions, { params, body: { questionIds } });
    await quiz.play();
    const { event } = await makeNight(t, {
      event: { startsAt: '2027-01-16T19:30:00Z', endsAt: '2027-01-16T23:00:00Z' },
    });

    const copy = await editor.call(copyQuiz, { params, body: { eventId: event.id } });
    expect(copy).toMatchObject({
      ...CREDIT,
      published: false,
      frozen: false,
      closesAt: '2027-01-16T20:00:00.000Z',
    });
    const { data } = await editor.call(questionRecords.list, { query: { quizId: copy.id } });
    expect(data.map(({ text }) => text)).toEqual(['Question 3', 'Question 2', 'Question 1']);
  });

  test('moving an event moves a quiz and its draw, unless someone has played', async () => {
    const [unplayed, played] = [await makeQuiz(t, CREDIT), await makeQuiz(t, CREDIT)];
    await played.play();
    for (const { eventId, editor } of [unplayed, played])
      await editor.call(moveEvent, {
        params: { id: eventId },
        body: { startsAt: '2027-01-10T19:30:00Z', version: 1 },
      });
    expect((await t.guest.call(getDraw, { params: unplayed.params })).drawsAt).toBe(
      '2027-01-10T20:10:00+00:00',
    );
    expect((await t.guest.call(getDraw, { params: played.params })).drawsAt).toBe(
      '2027-01-09T20:10:00+00:00',
    );
  });
});

describe('a question that two quizzes share', () => {
  const NEXT_WEEK = {
    doorsAt: '2027-01-16T18:30:00Z',
    startsAt: '2027-01-16T19:30:00Z',
    endsAt: '2027-01-16T23:00:00Z',
  };

  /** A published quiz with one question that no other test has, and its copy a week later. */
  async function quizAndCopy(settings, copyChanges) {
    const first = await makeQuiz(t, settings, { count: 1 });
    const { editor } = first;
    const [question] = await first.questions();
    const body = { ...question, text: crypto.randomUUID() };
    await editor.call(questionRecords.update, { params: { id: question.id }, body });
    const { event } = await makeNight(t, { event: NEXT_WEEK });
    const copy = await editor.call(copyQuiz, { params: first.params, body: { eventId: event.id } });
    const params = { id: copy.id };
    await editor.call(quizRecords.update, { params, body: { ...copy, ...copyChanges } });
    return {
      editor,
      params,
      repeats: () => editor.call(getQuizRepeats, { params }),
      publish: (more = {}) => editor.call(publishQuiz, { params, body: { published: true, ...more } }),
    };
  }

  test.each([
    ['the first quiz’s review would give away the copy', CREDIT, {}],
    ['the copy would show the answers to the first', CREDIT, { prizeKind: 'none', showsAnswers: true }],
    ['a prize is added to the copy', {}, CREDIT],
  ])('stops publishing when %s, unless the editor insists', async (_, settings, copyChanges) => {
    const { editor, params, repeats, publish } = await quizAndCopy(settings, copyChanges);
    expect(await repeats()).toMatchObject([{ quizTitle: 'Test quiz', eventTitle: 'Test Concert' }]);
    expect((await refusalOf(publish())).code).toBe('repeated_questions');
    expect((await editor.call(quizRecords.read, { params })).published).toBe(false);
    await publish({ allowRepeats: true });
    expect((await editor.call(quizRecords.read, { params })).published).toBe(true);
  });

  test('is no matter with no prize, or once the first has closed with nobody playing', async () => {
    expect(await (await quizAndCopy({}, {})).repeats()).toEqual([]);
    const { publish } = await quizAndCopy(CREDIT, {});
    t.clock.set(CLOSES);
    expect(await publish()).toEqual({ ok: true });
  });
});

describe('importing questions', () => {
  async function preview(content: string | Buffer) {
    const editor = await t.person('editor');
    const found = await editor.call(previewQuestionImport, {
      body: { file: Buffer.from(content).toString('base64') },
    });
    return {
      ...found,
      answers: found.questions.map(({ question }) => question.options[question.correctIndex]),
    };
  }

  test('takes the answer as a number, a letter or its text, and names each bad or ambiguous row', async () => {
    const { answers, problems } = await preview(
      [
        'Question,Option A,Option B,Option C,Correct answer',
        'By number,Red,Blue,Green,3',
        'By letter,Red,Blue,Green,b',
        '"By text, quoted",True,False,,FALSE',
        'Past a gap,Red,,Green,C',
        'Periods in a game,2,3,4,3',
        'Unknown,Red,Blue,Green,Pink',
        'Blank,Red,Blue,Green,',
        'Twins,Red,Red,Green,C',
        'By number,Green,Red,Blue,1',
      ].join('\n'),
    );
    expect(answers).toEqual(['Green', 'Blue', 'False', 'Green']);
    expect(problems).toEqual([
      {
        row: 6,
        reason: 'The answer "3" could mean the option "3" or the option "4". Give its letter, B or C.',
      },
      { row: 7, reason: expect.stringContaining('"Pink"') },
      { row: 8, reason: 'No right answer is given.' },
      { row: 9, reason: expect.stringContaining('the same') },
      { row: 10, reason: 'It repeats row 2.' },
    ]);
  });

  test('a letter follows the headings, in whatever order the columns stand', async () => {
    const { answers } = await preview(
      'Answers,Option D,Option B,Option A,Question\nA,Green,Blue,Red,One\n4,Green,Blue,Red,Two',
    );
    expect(answers).toEqual(['Red', 'Green']);
  });

  test('does not guess at a file that counts from 0', async () => {
    const { answers, problems } = await preview('Question,A,B,Answer\nOne,Red,Blue,0\nTwo,Red,Blue,1');
    expect(answers).toEqual([]);
    expect(problems.map(({ row }) => row)).toEqual([2, 3]);
  });

  test("reads Excel's semicolons and encoding, a title row, and columns of wrong answers", async () => {
    const sheet =
      'Friday quiz;;;\r\nQuestion;Correct answer;Wrong 1;Wrong 2\r\nWhat is the price of a café ticket?;£5;£6;£7\r\n';
    expect((await preview(iconv.encode(sheet, 'windows-1252'))).answers).toEqual(['£5']);
  });

  test("reads Open Trivia DB's JSON, and adding it twice adds it once", async () => {
    const results = [
      {
        type: 'multiple',
        question: 'Who&nbsp;is  &quot;the keeper&quot;?',
        correct_answer: 'Ren&eacute;&#039;s son',
        incorrect_answers: ['A', 'B', 'C'],
      },
      { type: 'boolean', question: 'Ice is warm.', correct_answer: 'False', incorrect_answers: ['True'] },
      { question: 'No answers' },
    ];
    const found = await preview(JSON.stringify({ response_code: 0, results }));
    expect(found.answers).toEqual(["René's son", 'False']);
    expect(found.questions[0].question.text).toBe('Who is "the keeper"?');
    expect(found.problems).toMatchObject([{ row: 3 }]);

    const { editor, params } = await makeQuiz(t);
    const body = { questions: found.questions.map(({ question }) => question) };
    expect(await editor.call(addQuestions, { params, body })).toEqual({ added: 2 });
    expect(await editor.call(addQuestions, { params, body })).toEqual({ added: 0 });
  });

  test.each(['', 'Name,Price\nTea,2', '{"results": 1}', 'Question,A,B,Answer'])(
    'refuses %j with a reason',
    async (content) => {
      expect((await refusalOf(preview(content))).code).toBe('unreadable_file');
    },
  );
});
