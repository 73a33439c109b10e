import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyDeals, dealLabel, dealsFor, describeRule, nearDeal, priceBasket, sumOf } from '../src';
import { bestClaims } from '../src/offers/best-claims';
import { stacksOf } from '../src/offers/eligibility';
import { contestOf } from '../src/offers/plan';

const item = (id, category, pricePence, ageRestricted = false) => ({
  id,
  name: id,
  category,
  pricePence,
  ageRestricted,
  available: true,
  stockLeft: null,
});
const [dog, chips, cola, water, lager, shirt] = [
  item('Hot dog', 'food', 700),
  item('Chips', 'food', 300),
  item('Cola', 'drink', 400),
  item('Water', 'drink', 150),
  item('Lager', 'drink', 650, true),
  item('Shirt', 'merch', 1500),
];
const MENU = [dog, chips, cola, water, lager, shirt];

const these = (...items) => ({ menuItemIds: items.map(({ id }) => id), categories: [] });
const all = (...categories) => ({ menuItemIds: [], categories });
const deal = (id, rule) => ({
  id,
  title: id,
  rule: { minimumSpendPence: 0, includeAgeRestricted: false, ...rule },
});
const percent = (id, off, items, more = {}) => deal(id, { kind: 'percent', percent: off, items, ...more });
const amount = (id, amountPence, items, more = {}) =>
  deal(id, { kind: 'amount', amountPence, items, ...more });
const bundle = (id, pricePence, ...parts) => deal(id, { kind: 'bundle', pricePence, parts });

const basketOf = (entries) =>
  entries.map((entry) =>
    Array.isArray(entry) ? { item: entry[0], qty: entry[1] } : { item: entry, qty: 1 },
  );
const linesOf = (basket) =>
  basket.map(({ item, qty }) => ({ ...item, menuItemId: item.id, unitPricePence: item.pricePence, qty }));
const apply = (entries, ...deals) => applyDeals(linesOf(basketOf(entries)), deals);
const savedBy = ({ savings }) =>
  Object.fromEntries(savings.map((saving) => [saving.offerId, saving.savingPence]));
const totalSaved = (basket, deals) => sumOf(applyDeals(linesOf(basket), deals).discounts, (pence) => pence);

describe('one offer', () => {
  test('a percentage is rounded once, in the fan’s favour', () => {
    expect(apply([[item('Tea', 'drink', 345), 10]], percent('p', 10, all('drink'))).discounts).toEqual([345]);
    expect(apply([item('Tea', 'drink', 341)], percent('p', 10, all('drink'))).discounts).toEqual([35]);
  });

  test('an amount comes off once, is spread by price, and never exceeds its items', () => {
    expect(apply([dog, chips, cola], amount('a', 100, all('food'))).discounts).toEqual([70, 30, 0]);
    expect(apply([[dog, 5]], amount('a', 100, all('food'))).discounts).toEqual([100]);
    expect(apply([chips, shirt], amount('a', 500, all('food'))).discounts).toEqual([300, 0]);
  });

  test('a minimum spend counts the offer’s own items, to the penny', () => {
    const over = (minimumSpendPence) => amount('a', 100, all('food'), { minimumSpendPence });
    expect(savedBy(apply([dog, chips, shirt], over(1000)))).toEqual({ a: 100 });
    expect(savedBy(apply([dog, chips, shirt], over(1001)))).toEqual({});
  });

  test('a bundle repeats, takes the dearest items, and never raises a price', () => {
    const meal = bundle('b', 900, these(dog), all('drink'));
    expect(
      savedBy(
        apply(
          [
            [dog, 3],
            [cola, 2],
          ],
          meal,
        ),
      ),
    ).toEqual({ b: 400 });
    expect(apply([dog, water, cola], meal).discounts).toEqual([127, 0, 73]);
    expect(savedBy(apply([dog, water], meal))).toEqual({});
  });

  test('one unit cannot fill two parts of a bundle', () => {
    const pair = bundle('b', 600, these(cola), these(cola));
    expect(savedBy(apply([cola], pair))).toEqual({});
    expect(savedBy(apply([[cola, 3]], pair))).toEqual({ b: 200 });
  });

  test('age-restricted items get nothing off, and reach no minimum, unless they are included', () => {
    const drinks = (more) => percent('p', 10, all('drink'), more);
    expect(apply([lager, cola], drinks({})).discounts).toEqual([0, 40]);
    expect(apply([lager, cola], drinks({ minimumSpendPence: 1000 })).discounts).toEqual([0, 0]);
    expect(apply([lager, cola], drinks({ includeAgeRestricted: true })).discounts).toEqual([65, 40]);
    expect(dealsFor(lager, [drinks({})])).toEqual([]);
    expect(dealsFor(cola, [drinks({}), percent('q', 5, all('food'))]).map(({ id }) => id)).toEqual(['p']);
  });
});

describe('overlapping offers', () => {
  test('a bundle gives way when a percentage saves more on its items', () => {
    const meal = bundle('b', 900, these(dog), these(cola));
    expect(savedBy(apply([dog, cola], meal, percent('p', 20, all('food'))))).toEqual({ b: 200 });
    expect(savedBy(apply([dog, cola], meal, percent('p', 50, all('food'))))).toEqual({ p: 350 });
    expect(savedBy(apply([[dog, 2], cola], meal, percent('p', 20, all('food'))))).toEqual({ b: 200, p: 140 });
  });

  test('an amount takes only the units that it needs, and says which lines met its minimum', () => {
    const outcome = apply(
      [dog, chips],
      amount('a', 200, all('food'), { minimumSpendPence: 1000 }),
      percent('p', 10, all('food')),
    );
    expect(outcome.discounts).toEqual([70, 200]);
    expect(outcome.savings.map((saving) => saving.menuItemIds)).toEqual([['Chips', 'Hot dog'], ['Hot dog']]);
  });

  test('two smaller bundles beat the largest single one', () => {
    const offers = [
      bundle('big', 800, these(dog), these(cola)),
      bundle('x', 650, these(dog), these(water)),
      bundle('y', 500, these(chips), these(cola)),
    ];
    expect(savedBy(apply([dog, chips, cola, water], ...offers))).toEqual({ x: 200, y: 200 });
  });

  test('the largest basket with every offer overlapping stops searching, and still saves', () => {
    const basket = Array.from({ length: 20 }, (_, n) => ({
      item: item(`i${n}`, 'food', 300 + n * 37),
      qty: 10,
    }));
    const food = all('food');
    const deals = Array.from({ length: 24 }, (_, n) =>
      [
        bundle(`d${n}`, 1500 + n, food, food, food, food),
        amount(`d${n}`, 200 + n, food),
        percent(`d${n}`, n, food),
      ].at(n % 3),
    );
    expect(bestClaims(contestOf(stacksOf(linesOf(basket)), deals))).toBeNull();
    for (const one of deals)
      expect(totalSaved(basket, deals)).toBeGreaterThanOrEqual(totalSaved(basket, [one]));
  });
});

describe('the hint', () => {
  const hint = (entries, deals, menu = MENU) => nearDeal(basketOf(entries), deals, menu)?.text;
  const meal = bundle('b', 900, these(dog), these(cola, water));
  const spend = amount('a', 200, all('food'), { minimumSpendPence: 1200 });

  test('names what would finish a bundle at a saving, while it is on sale', () => {
    expect(hint([dog], [meal])).toBe('Add Cola to get 2 for £9.');
    expect(hint([dog, cola], [meal])).toBeUndefined();
    expect(hint([[dog, 2], cola], [meal])).toBe('Add Cola to get 2 for £9.');
    expect(hint([dog], [meal], [dog, water, { ...cola, stockLeft: 0 }])).toBeUndefined();
    expect(hint([shirt], [meal])).toBeUndefined();
  });

  test('says how far off a minimum spend is, from halfway', () => {
    expect(hint([chips], [spend])).toBeUndefined();
    expect(hint([dog], [spend])).toBe('Spend £5.00 more on food to get £2 off.');
    expect(hint([[dog, 2]], [spend])).toBeUndefined();
  });

  test('picks the offer that costs least to reach', () => {
    expect(nearDeal(basketOf([dog]), [spend, meal], MENU).offerId).toBe('b');
    expect(nearDeal(basketOf([dog, chips]), [spend, meal], MENU).offerId).toBe('a');
  });
});

test('a tag states a minimum spend', () => {
  expect(dealLabel(amount('a', 500, all('food')).rule)).toBe('£5 off');
  expect(dealLabel(amount('a', 500, all('food'), { minimumSpendPence: 3000 }).rule)).toBe('£5 off £30+');
});

test('a rule reads as a sentence', () => {
  const words = ({ rule }) => describeRule(rule, MENU);
  expect(words(bundle('b', 950, these(dog), these(cola, water)))).toBe(
    '£9.50 for Hot dog, plus Cola or Water.',
  );
  expect(words(percent('p', 10, { ...these(shirt), categories: ['food'] }))).toBe('10% off food and Shirt.');
  expect(words(amount('a', 200, these(...MENU), { minimumSpendPence: 1000 }))).toBe(
    '£2 off selected items when you spend £10 or more on those items.',
  );
});

describe('for any basket and any offers', () => {
  const CATEGORIES = ['food', 'drink', 'merch'];
  const between = (min, max) => fc.integer({ min, max });

  function cases({ lines, qty, deals }) {
    const ids = Array.from({ length: lines }, (_, n) => `i${n}`);
    const choice = fc.record({ menuItemIds: fc.subarray(ids), categories: fc.subarray(CATEGORIES) });
    const common = { includeAgeRestricted: fc.boolean() };
    const moneyOff = {
      ...common,
      items: choice,
      minimumSpendPence: fc.oneof(fc.constant(0), between(0, 5000)),
    };
    const rule = fc.oneof(
      fc.record({ kind: fc.constant('percent'), percent: between(1, 100), ...moneyOff }),
      fc.record({ kind: fc.constant('amount'), amountPence: between(1, 2500), ...moneyOff }),
      fc.record({
        kind: fc.constant('bundle'),
        pricePence: between(0, 2500),
        parts: fc.array(choice, { minLength: 2, maxLength: 4 }),
        ...common,
      }),
    );
    const line = fc.tuple(fc.constantFrom(...CATEGORIES), between(0, 2000), fc.boolean(), between(1, qty));
    return fc.record({
      basket: fc.array(line, { minLength: 1, maxLength: lines, size: 'max' }).map((rows) =>
        rows.map(([category, price, adult, count], n) => ({
          item: item(ids[n], category, price, adult),
          qty: count,
        })),
      ),
      deals: fc
        .array(rule, { maxLength: deals, size: 'max' })
        .map((rules) => rules.map((one, n) => deal(`d${n}`, one))),
      creditPence: between(0, 6000),
      minimumChargePence: fc.constantFrom(0, 30),
    });
  }
  const small = cases({ lines: 4, qty: 2, deals: 4 });
  const anySize = fc.oneof(small, cases({ lines: 20, qty: 10, deals: 12 }));
  const always = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 2027, numRuns: 400 });

  test('the shares add up to the total, and nothing is negative', () =>
    always(anySize, ({ basket, ...terms }) => {
      const quote = priceBasket(basket, terms);
      for (const { item, qty, discountPence, creditPence, cardPence } of quote.lines) {
        expect(
          [discountPence, creditPence, cardPence].every((pence) => Number.isInteger(pence) && pence >= 0),
        ).toBe(true);
        expect(discountPence + creditPence + cardPence).toBe(item.pricePence * qty);
        if (item.category === 'merch') expect(creditPence).toBe(0);
        if (dealsFor(item, terms.deals).length === 0) expect(discountPence).toBe(0);
      }
      expect(sumOf(quote.savings, (saving) => saving.savingPence)).toBe(quote.discountPence);
      expect(sumOf(quote.lines, (line) => line.creditPence)).toBe(quote.creditUsedPence);
      expect(sumOf(quote.lines, (line) => line.cardPence)).toBe(quote.toPayPence);
      expect(quote.creditUsedPence + quote.toPayPence).toBe(quote.subtotalPence);
      expect(quote.creditUsedPence).toBeLessThanOrEqual(terms.creditPence);
    }));

  test('the order of the basket and of the offers changes nothing', () =>
    always(
      anySize.chain((given) =>
        fc.tuple(
          fc.constant(given),
          fc.shuffledSubarray(given.basket, { minLength: given.basket.length }),
          fc.shuffledSubarray(given.deals, { minLength: given.deals.length }),
        ),
      ),
      ([{ basket, ...terms }, shuffled, deals]) => {
        const inIdOrder = (quote) => ({
          ...quote,
          lines: quote.lines.toSorted((a, b) => a.item.id.localeCompare(b.item.id)),
        });
        expect(inIdOrder(priceBasket(shuffled, { ...terms, deals }))).toEqual(
          inIdOrder(priceBasket(basket, terms)),
        );
      },
    ));

  /** Tries every way of giving each unit to one offer or to none. */
  function mostThatCanBeSaved(basket, deals) {
    const units = basket.flatMap(({ item, qty }) => Array(qty).fill(item));
    const value = (some) => sumOf(some, (unit) => unit.pricePence);
    const suits = (unit, choice, rule) =>
      (rule.includeAgeRestricted || !unit.ageRestricted) &&
      (choice.menuItemIds.includes(unit.id) || choice.categories.includes(unit.category));
    const fillsBundles = (given, rule, filled = 0) =>
      given.length === 0
        ? filled % rule.parts.length === 0
        : given.some(
            (unit, at) =>
              suits(unit, rule.parts[filled % rule.parts.length], rule) &&
              fillsBundles(given.toSpliced(at, 1), rule, filled + 1),
          );
    function saving(given, rule) {
      if (rule.kind === 'bundle')
        return fillsBundles(given, rule)
          ? value(given) - (given.length / rule.parts.length) * rule.pricePence
          : 0;
      const own = (some) => value(some.filter((unit) => suits(unit, rule.items, rule)));
      if (own(units) < rule.minimumSpendPence) return 0;
      return rule.kind === 'amount'
        ? Math.min(own(given), rule.amountPence)
        : (own(given) * rule.percent) / 100;
    }
    function best(free, [first, ...rest]) {
      if (!first) return 0;
      const splits = Array.from({ length: 2 ** free.length }, (_, mask) =>
        [1, 0].map((side) => free.filter((_unit, at) => ((mask >> at) & 1) === side)),
      );
      return Math.max(...splits.map(([given, left]) => saving(given, first.rule) + best(left, rest)));
    }
    return best(units, deals);
  }

  test('an everyday basket saves the most that it can with no unit discounted twice', () =>
    always(
      small.filter(({ basket }) => sumOf(basket, (line) => line.qty) <= 6),
      ({ basket, deals }) => {
        const roundedUp = totalSaved(basket, deals) - mostThatCanBeSaved(basket, deals);
        expect(roundedUp).toBeGreaterThan(-0.001);
        expect(roundedUp).toBeLessThan(
          Math.max(0.001, deals.filter(({ rule }) => rule.kind === 'percent').length),
        );
      },
    ));
});
