import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { beatAt, countFlash, firstUnsafeCue, lengthOfCues, NO_FLASHES, UNLIT } from '../src';

const [RED, BLUE] = ['#FF0000', '#0000FF'];
const cue = (colour, durationMs, effect = 'solid') => ({ colour, effect, durationMs });
const once = (...cues) => ({ cues, repeats: false });
const alternating = (count, durationMs) =>
  Array.from({ length: count }, (_, index) => cue(index % 2 ? BLUE : RED, durationMs));

const TICK_MS = 10;
const anyColour = fc.constantFrom(RED, BLUE, '#FFFFFF', UNLIT.colour);
const anyScript = fc.record({
  repeats: fc.boolean(),
  cues: fc.array(
    fc.record({
      colour: anyColour,
      effect: fc.constantFrom('solid', 'pulse', 'strobe'),
      durationMs: fc
        .oneof({ arbitrary: fc.integer({ min: 10, max: 25 }), weight: 5 }, fc.integer({ min: 10, max: 200 }))
        .map((ticks) => ticks * TICK_MS),
    }),
    { minLength: 1, maxLength: 14, size: 'max' },
  ),
});

const mostInASecond = (times: number[]) =>
  Math.max(0, ...times.map((from) => times.filter((at) => at >= from && at < from + 1000).length));

/** Watches the show as a light meter would, for longer than the rule looks. */
function watchedChanges(script) {
  const seen = (atMs) => {
    const { colour, torch } = beatAt(script, atMs).light;
    return `${colour} ${torch}`;
  };
  const times: number[] = [];
  for (let atMs = 0; atMs <= 3 * lengthOfCues(script.cues) + 3000; atMs += TICK_MS)
    if (seen(atMs) !== seen(atMs - TICK_MS)) times.push(atMs);
  return times;
}

describe('the flash limit', () => {
  test('passes exactly the shows that never change more than six times in a second', () => {
    const verdicts = { true: 0, false: 0 };
    fc.assert(
      fc.property(anyScript, (script) => {
        const isSafe = mostInASecond(watchedChanges(script)) <= 6;
        verdicts[String(isSafe)]++;
        expect(firstUnsafeCue(script) === null).toBe(isSafe);
      }),
      { numRuns: 600 },
    );
    expect(Math.min(verdicts.true, verdicts.false)).toBeGreaterThan(30);
  });

  test('lets through at most six changes a second of whatever it is offered, and never stalls', () => {
    const offer = fc.record({ afterMs: fc.nat(300), colour: anyColour, torch: fc.boolean() });
    fc.assert(
      fc.property(fc.array(offer, { maxLength: 80, size: 'max' }), (offers) => {
        let [count, atMs] = [NO_FLASHES, 0];
        const shown: number[] = [];
        for (const { afterMs, ...light } of offers) {
          atMs += afterMs;
          const next = countFlash(count, light, atMs);
          if ('waitMs' in next) {
            expect(next.waitMs).toBeLessThanOrEqual(1000);
            expect(countFlash(count, light, atMs + next.waitMs)).toMatchObject({ light });
          } else if (next !== count) {
            shown.push(atMs);
            count = next;
          }
        }
        expect(mostInASecond(shown)).toBeLessThanOrEqual(6);
      }),
    );
  });

  test.each([
    ['a long strobe', once(cue(RED, 60_000, 'strobe')), null],
    ['solid cues just slow enough', once(...alternating(12, 167)), null],
    ['solid cues just too quick', once(...alternating(12, 166)), 6],
    ['strobes that are each safe alone', once(...Array(6).fill(cue(RED, 300, 'strobe'))), 3],
    ['a burst, played once', once(...alternating(4, 100)), null],
    ['the same burst, repeating', { cues: alternating(4, 100), repeats: true }, 2],
    ['a burst that ends by going dark', once(...alternating(6, 100)), 5],
    ['one colour in many cues', once(...Array(12).fill(cue(RED, 100))), null],
    [
      'a steady screen with a flickering torch',
      once(...Array.from({ length: 12 }, (_, index) => cue(RED, 100, index % 2 ? 'strobe' : 'solid'))),
      6,
    ],
  ])('judges %s', (_name, script, cueIndex) => {
    expect(firstUnsafeCue(script)).toBe(cueIndex);
  });
});

test('a late joiner sees what a phone that played from the start sees', () => {
  fc.assert(
    fc.property(anyScript, fc.nat(40_000), (script, joinMs) => {
      let beat = beatAt(script, -1);
      while (beat.untilMs <= joinMs) beat = beatAt(script, beat.untilMs);
      expect(beatAt(script, joinMs)).toEqual(beat);
    }),
  );
});
