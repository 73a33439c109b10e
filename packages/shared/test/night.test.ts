import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  contrastBetween,
  countdownParts,
  groupEvents,
  mixColours,
  nextOrderBy,
  nightPhase,
  palette,
  readableAccent,
  showOrderBy,
} from '../src';

describe('the accent', () => {
  test("contrast follows WCAG's own figures", () => {
    expect(contrastBetween('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrastBetween('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
  });

  test('any colour ends up readable on every surface, plain or tinted', () => {
    const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(colour, (chosen) => {
        const accent = readableAccent(chosen);
        for (const surface of [palette.ground, palette.card, palette.inset, palette.chip]) {
          expect(contrastBetween(accent, surface)).toBeGreaterThanOrEqual(4.5);
          expect(contrastBetween(accent, mixColours(surface, accent, 0.13))).toBeGreaterThanOrEqual(4.5);
        }
      }),
      { seed: 1, numRuns: 1000, examples: [['#000000'], ['#0000ff'], [palette.ground]] },
    );
  });

  test('a readable colour is kept, and a dark one keeps its hue', () => {
    expect(readableAccent('#FFB81C')).toBe('#FFB81C');
    expect(readableAccent(null)).toBe(palette.accent);
    expect(readableAccent('#0000FF')).toMatch(/^#(..)\1FF$/);
    expect(readableAccent('#0000FF')).not.toBe('#FFFFFF');
  });
});

const event = (title, day, changes = {}) => ({
  title,
  type: 'concert',
  status: 'published',
  doorsAt: `${day}T18:30:00+01:00`,
  startsAt: `${day}T19:30:00+01:00`,
  endsAt: `${day}T23:00:00+01:00`,
  ...changes,
});

describe('the list of events', () => {
  const events = [
    event('Late show', '2027-05-29', { endsAt: '2027-05-30T01:00:00+01:00' }),
    event('Otters at home', '2027-05-31', { type: 'hockey' }),
    event('Zoë’s Café Band', '2027-06-01'),
  ];
  const groups = (at, filter = {}) =>
    groupEvents(events, { type: 'all', words: '', ...filter }, Date.parse(at)).map((group) =>
      [group.title, ...group.data.map(({ title }) => title)].join(': '),
    );

  test("tonight's is first, past midnight too, until it ends", () => {
    const months = ['May 2027: Otters at home', 'June 2027: Zoë’s Café Band'];
    expect(groups('2027-05-29T00:10:00+01:00')).toEqual(['Tonight: Late show', ...months]);
    expect(groups('2027-05-30T00:59:00+01:00')).toEqual(['Tonight: Late show', ...months]);
    expect(groups('2027-05-30T01:00:00+01:00')).toEqual(months);
  });

  test('search ignores case, accents and the order of words', () => {
    expect(groups('2027-05-01', { words: " CAFE zoe's " })).toEqual(['June 2027: Zoë’s Café Band']);
    expect(groups('2027-05-01', { type: 'hockey' })).toEqual(['May 2027: Otters at home']);
    expect(groups('2027-05-01', { type: 'hockey', words: 'zoe' })).toEqual([]);
  });
});

describe('following the night', () => {
  test.each([
    ['18:29:59', 'before'],
    ['18:30:00', 'during'],
    ['23:00:00', 'after'],
  ])('at %s it is %s', (clock, phase) => {
    expect(nightPhase(event('Show', '2027-05-29'), Date.parse(`2027-05-29T${clock}+01:00`))).toBe(phase);
  });

  test('the time to order by is the first that has not closed', () => {
    const at = (clock) => `2027-05-29T${clock}:00+01:00`;
    const times = [
      { name: 'As doors open', closesAt: at('18:30'), startsAt: at('18:45') },
      { name: 'First interval', closesAt: at('19:45'), startsAt: at('20:00') },
    ];
    const next = (clock) => nextOrderBy(times, Date.parse(at(clock)));
    expect(showOrderBy(next('18:29'))).toBe('Order by 18:30 to collect at 18:45');
    expect(showOrderBy(next('18:30'))).toBe('Order by 19:45 for the first interval');
    expect(next('19:45')).toBeUndefined();
  });

  test('the countdown shows seconds only on the last day', () => {
    const shown = (ms) => countdownParts(ms).map(({ value, unit }) => `${value} ${unit}`);
    expect(shown(90_061_000)).toEqual(['1 day', '1 hour', '1 minute']);
    expect(shown(7_325_000)).toEqual(['2 hours', '2 minutes', '5 seconds']);
  });
});
