import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flatBlocks, openingWords, picturesIn, readRichText } from '../src';

const UPLOAD = '/media/00000000-0000-4000-8000-000000000001';
const spansOf = (text) => flatBlocks(readRichText(text)).flatMap((block) => block.spans ?? []);

test('reads headings, emphasis, lists, quotes and pictures', () => {
  expect(
    readRichText(`## Fish & chips\n\nA **b *c***\nd ![Stage](${UPLOAD}) e\n\n3. one\n\n> said\n\n---`),
  ).toEqual([
    { kind: 'heading', major: true, spans: [{ text: 'Fish & chips' }] },
    {
      kind: 'paragraph',
      spans: [
        { text: 'A ' },
        { text: 'b ', bold: true },
        { text: 'c', bold: true, italic: true },
        { text: '\n' },
        { text: 'd ' },
      ],
    },
    { kind: 'picture', address: UPLOAD, caption: 'Stage' },
    { kind: 'paragraph', spans: [{ text: ' e' }] },
    { kind: 'list', items: [{ marker: '3.', blocks: [{ kind: 'paragraph', spans: [{ text: 'one' }] }] }] },
    { kind: 'quote', blocks: [{ kind: 'paragraph', spans: [{ text: 'said' }] }] },
    { kind: 'rule' },
  ]);
});

test.each(['https://example.com/a?b=1', 'mailto:help@example.com', 'tel:+441632960000'])(
  '%s is a link',
  (href) => {
    expect(spansOf(`[here](${href})`)).toEqual([{ text: 'here', href }]);
  },
);

test.each([
  'javascript:alert(1)',
  'JaVaScRiPt:alert(1)',
  'data:text/html,x',
  'file:///x',
  'arena://basket',
  'intent://x',
  '//example.com',
  '/staff',
])('%s is neither a link nor a picture', (href) => {
  expect(spansOf(`[here](${href})`)).toEqual([{ text: 'here' }]);
  expect(spansOf(`[here][1]\n\n[1]: ${href}`)).toEqual([{ text: 'here' }]);
  expect(picturesIn(`![here](${href})`)).toEqual([]);
});

test.each(['<script>alert(1)</script>', 'a <img src=x onerror=alert(1)> b'])('%s stays as typed', (text) => {
  expect(
    spansOf(text)
      .map((span) => span.text)
      .join(''),
  ).toBe(text);
});

test('finds pictures inside lists, quotes and links', () => {
  expect(picturesIn(`- ![a](${UPLOAD})\n\n> [![b](${UPLOAD})](https://example.com)`)).toEqual([
    UPLOAD,
    UPLOAD,
  ]);
});

test('a card’s summary ends on a whole word, with no marks', () => {
  expect(openingWords('## Big news\n\nOrder **ahead** tonight', 22)).toBe('Big news Order ahead…');
});

test('a paragraph made of thousands of marks stays as typed, and the rest is still formatted', () => {
  const marks = '[a]('.repeat(4000);
  expect(spansOf(`${marks}\n\n**b**`)).toEqual([{ text: marks }, { text: 'b', bold: true }]);
});

test('any jumble of marks can be read, however deep', () => {
  expect(spansOf(`${'>'.repeat(19_000)} deep`).at(-1).text).toContain('deep');
  const mark = fc.constantFrom(...'*_~`[]()<>!#|-\\\n :1.a', 'javascript:', 'https://a.example', '- [ ] ');
  fc.assert(
    fc.property(fc.array(mark, { maxLength: 80, size: 'max' }), (marks) =>
      spansOf(marks.join('')).every(
        ({ text, href }) => typeof text === 'string' && (!href || /^(https?|mailto):/.test(href)),
      ),
    ),
    { seed: 2027, numRuns: 1000 },
  );
});
