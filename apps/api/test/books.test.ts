import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { randomUUID } from 'node:crypto';
import { cancelMyOrder, getBooksCheck, getReceiptLink, type Order } from '@arena/shared';
import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { checkBooks } from '../src/services/books/check-books';
import { freshStorage } from './support/databases';
import { launch, refusalOf, type Person } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, pay } from './support/ordering';
import { expectBooksToAgree, pageKey, percentOff, refund, usePaying } from './support/paying';

const paying = usePaying('sandbox');
const { t } = paying;
afterEach(() => vi.restoreAllMocks());

/** One of everything: a part-refunded order with an offer and credit, a decline, a cancel and an unpaid checkout. */
async function playEvening() {
  const night = await makeNight(t);
  const offer = await percentOff(night, 10);
  const fan = await t.person('visitor', { creditPence: 500 });
  const checkout = await buy(t, fan, night, [[night.drink, 3]]);
  const order = checkout.orders[0]!;
  await refund(t, order, { lines: [{ orderLineId: order.lines[0]!.id, qty: 1 }], restock: true });
  const declined = (await paying.unpaid(night)).checkout;
  await pay(t, declined, 'decline');
  const regretted = await paying.paid(night);
  await regretted.fan.call(cancelMyOrder, { params: { id: regretted.order.id } });
  const open = (await paying.unpaid(night)).checkout;
  const ids = { checkout, order, fan, offer, declined, open, event: night.event };
  const run = async (text: string) => {
    for (const one of text.split(';'))
      await sql.raw(one.replace(/:([a-z]+)/g, (_, name) => `'${ids[name].id}'`)).execute(t.db);
  };
  return { night, run, order };
}

describe('the books', () => {
  test('agree after an evening, for editors only', async () => {
    const { night } = await playEvening();
    const editor = await t.person('editor');
    const query = { eventId: night.event.id };
    expect(await editor.call(getBooksCheck, { query })).toEqual({
      problems: [],
      more: false,
      checked: { orders: 4, payments: 3 },
    });
    await expectBooksToAgree(t);
    expect((await refusalOf((await t.person('lane_staff')).call(getBooksCheck, { query }))).status).toBe(403);
    expect((await refusalOf(editor.call(getBooksCheck, { query: { eventId: randomUUID() } }))).status).toBe(
      404,
    );
  });

  test('agree all through a rush of payments and refunds', async () => {
    const night = await makeNight(t);
    let busy = true;
    const rush = Promise.all(
      Array.from({ length: 30 }, async () => refund(t, (await paying.paid(night)).order)),
    ).finally(() => (busy = false));
    while (busy) await expectBooksToAgree(t, night);
    await rush;
  });

  test('do not count a refund made while the processor is being asked', async () => {
    const { night, order } = await paying.paid();
    const { statement } = t.arena.processor!;
    vi.spyOn(t.arena.processor!, 'statement').mockImplementationOnce((refs) =>
      refund(t, order).then(() => statement(refs)),
    );
    await expectBooksToAgree(t, night);
  });

  test('do not pass when the processor cannot be asked', async () => {
    await paying.paid();
    expect((await checkBooks({ ...t.arena, processor: null })).problems).toMatchObject([
      { where: 'the processor' },
    ]);
    vi.spyOn(t.arena.processor!, 'statement').mockRejectedValue(new Error('No answer'));
    expect((await checkBooks(t.arena)).problems).toMatchObject([{ where: 'the processor' }]);
  });

  const PAYMENT = '(select payment_ref from checkouts where id = :checkout)';
  const REFUND = '(select id from refunds where order_id = :order)';
  const WIN_UNPAID = `
    insert into draws (id, kind, event_id, title, listed, entry_rule, opens_at, closes_at, draws_at, prize_kind,
      prize_credit_pence, prize_description, how_to_claim, winners_count, promoter, terms, seed, drawn_at)
    values (:event, 'quiz', :event, 'Quiz', true, '', now(), now(), now(), 'credit', 250, '', '', 1, '', '', '', now());
    insert into draw_entries (id, draw_id, user_id) values (:fan, :event, :fan);
    insert into draw_wins (entry_id, draw_id, won_at) values (:fan, :event, now())`;
  test.each([
    [
      'orders',
      'by card, and its lines say',
      'update orders set paid_pence = paid_pence + 1, subtotal_pence = subtotal_pence + 1 where id = :order',
    ],
    ['orders', 'off, and its lines say', 'update orders set discount_pence = 0 where id = :order'],
    ['orders', 'went back to the card', 'update orders set refunded_card_pence = 0 where id = :order'],
    [
      'orders',
      'It is paid, but its checkout is cancelled',
      "update orders set state = 'paid' where checkout_id = :declined",
    ],
    ['orders', 'marked refunded', "update orders set state = 'refunded' where id = :order"],
    [
      'orders',
      'no lines',
      'delete from order_lines where order_id in (select id from orders where checkout_id = :open)',
    ],
    [
      'orders',
      'its lines say',
      'update order_lines set card_pence = card_pence - 1, credit_pence = credit_pence + 1 where order_id = :order',
    ],
    ['orders', 'It says 2 refunded', 'update order_lines set refunded_qty = 2 where order_id = :order'],
    ['checkouts', 'by card, and its orders say', 'update checkouts set card_pence = 1 where id = :checkout'],
    ['checkouts', 'no card payment', 'update checkouts set payment_ref = null where id = :checkout'],
    ['checkouts', 'no sweep', 'update checkouts set settle_at = null where id = :open'],
    [
      'checkouts',
      '£0.00 of credit was taken for it, and £5.00',
      'delete from credit_entries where source_id = :checkout',
    ],
    [
      'checkouts',
      'Its offers saved £0.01',
      'update offer_uses set saving_pence = 1 where checkout_id = :checkout',
    ],
    [
      'payments',
      'The processor took £0.00',
      `update sandbox_payments set status = 'authorised' where ref = ${PAYMENT}`,
    ],
    [
      'payments',
      'The processor took £0.01',
      `update sandbox_payments set amount_pence = 1 where ref = ${PAYMENT}`,
    ],
    [
      'payments',
      'our records say £0.00',
      "update sandbox_payments set status = 'captured' where ref = 'sandbox_' || :declined",
    ],
    ['payments', 'no such payment', "update checkouts set payment_ref = 'lost' where id = :checkout"],
    ['payments', 'has refunded £0.00', `delete from sandbox_refunds where payment_ref = ${PAYMENT}`],
    [
      'payments',
      'its dashboard',
      `insert into sandbox_refunds values (:checkout, ${PAYMENT}, 100, 'succeeded')`,
    ],
    ['refunds', 'what it refunds comes to', 'update refunds set card_pence = 1 where order_id = :order'],
    [
      'refunds',
      'of credit, and its lines say',
      `update refund_lines set credit_pence = 1 where refund_id = ${REFUND}`,
    ],
    ['refunds', '£0.00 of credit was given back', `delete from credit_entries where source_id = ${REFUND}`],
    ['refunds', 'no sweep', "update refunds set state = 'pending' where order_id = :order"],
    ['credit', 'Its balance is £9.99', 'update users set credit_pence = 999 where id = :fan'],
    ['credit', '£0.01 is on hold', 'update users set credit_held_pence = 1 where id = :fan'],
    [
      'credit',
      'a refund that does not exist',
      "update credit_entries set kind = 'refund' where kind = 'grant' and user_id = :fan",
    ],
    ['credit', '£0.00 of credit was given, and £2.50 was won', WIN_UNPAID],
    [
      'stock',
      'Stock says 9 taken, and orders hold 3',
      'update event_items set stock_taken = 9 where event_id = :event',
    ],
    ['stock', 'Stock says 0 taken', 'delete from event_items where event_id = :event'],
    [
      'slots',
      'It says 0 places are taken, and orders hold 2',
      'update slots set taken = 0 where event_id = :event',
    ],
    ['offers', 'It says 7 uses, and checkouts hold 2', 'update offers set used = 7 where id = :offer'],
    ['offers', 'not given back', 'update offer_uses set returned = false where checkout_id = :declined'],
    ['offers', 'The fan is counted 0 uses', 'delete from offer_tallies where user_id = :fan'],
  ])('catch, in %s, "%s"', async (area, message, corruption) => {
    const { night, run } = await playEvening();
    await expectBooksToAgree(t, night);
    await run(corruption);
    const caught = expect.objectContaining({
      area,
      message: expect.stringContaining(message),
      where: expect.stringMatching(/[0-9a-f-]{36}/),
    });
    const { problems } = await checkBooks(t.arena, { eventId: night.event.id });
    expect(problems).toContainEqual(caught);
    expect((await checkBooks(t.arena)).problems).toEqual(expect.arrayContaining(problems));
  });

  test('`arena check-books` exits 1 and says where, or 0 for an event that agrees', async () => {
    const storage = await freshStorage();
    const own = await launch(storage.env);
    const [sound, broken] = [await makeNight(own), await makeNight(own)];
    await buy(own, await own.person(), sound, [sound.drink]);
    await own.db.updateTable('slots').set({ taken: 1 }).where('id', '=', broken.bar.late.id).execute();
    await own.stop();
    const command = (...options: string[]) =>
      spawnSync(
        process.execPath,
        [
          '--import',
          'tsx',
          fileURLToPath(new URL('../src/cli/arena.ts', import.meta.url)),
          'check-books',
          ...options,
        ],
        { env: { ...storage.env, ARENA_PAYMENTS: 'sandbox' }, encoding: 'utf8' },
      );
    const [all, one] = [command(), command('--event', sound.event.id)];
    await storage.discard();
    expect(all).toMatchObject({
      status: 1,
      stdout: expect.stringContaining(`slot 09 Jan 21:00 (${broken.bar.late.id}) of Main Bar`),
    });
    expect(one).toMatchObject({ status: 0, stdout: expect.stringContaining('The books agree') });
  }, 120_000);
});

describe('a receipt', () => {
  const linkTo = async (fan: Person, order: Order) =>
    (await fan.call(getReceiptLink, { params: { id: order.id } })).path;
  const markupAt = async (path: string) => (await fetch(t.url + path)).text();
  const wordsAt = async (path: string) =>
    (await markupAt(path))
      .split('<main>')[1]!
      .replace(/<[^>]+>/g, ' ')
      .replace(/\s+/g, ' ');

  test('shows the seller, goods, savings, VAT by rate, card, credit and refunds', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 500 })];
    await percentOff(night, 10);
    const cola = await night.item({ name: 'Cola <b>', pricePence: 345 });
    const order = (await buy(t, fan, night, [[cola, 10], night.hotDog])).orders[0]!;
    await refund(t, order, { reason: 'Private note', lines: [{ orderLineId: order.lines[1]!.id, qty: 1 }] });
    const path = await linkTo(fan, order);
    const words = await wordsAt(path);
    for (const shown of [
      'Sandbox',
      'Test Arena Ltd 1 Rink Road, Testing TE1 1ST VAT number GB123456789',
      `Order ${order.orderCode} 9 Jan 2027, 17:00`,
      '10 × Cola &lt;b&gt; £3.45 each · VAT 20% £34.50',
      '10% off −£3.45 Total £34.05 Paid by card £29.05 Paid with arena credit £5.00',
      '20% £25.87 £5.18 £31.05 5% £2.86 £0.14 £3.00',
      '1 × Hot dog £3.00 Refunded £3.00 Back to card £2.56 Back to arena credit £0.44',
    ])
      expect(words).toContain(shown);
    expect(await markupAt(path)).not.toMatch(new RegExp(`${order.collectionCode}|${fan.email}|Private note`));
  });

  test("shows its own order's share of an offer that spans outlets", async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    await percentOff(night, 10, ['drink', 'merch']);
    const { orders } = await buy(t, fan, night, [night.drink, night.shirt]);
    const shirts = orders.find((order) => order.outletId === night.stall.id)!;
    expect(await wordsAt(await linkTo(fan, shirts))).toContain('10% off −£1.50 Total £13.50');
  });

  test("is for the order's own fan once paid, and its secret opens nothing else", async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const checkout = await checkOut(t, fan, night, [night.drink, night.shirt]);
    const [order, sibling] = checkout.orders as [Order, Order];
    expect(await refusalOf(linkTo(fan, order))).toMatchObject({ code: 'not_paid' });
    await pay(t, checkout);
    expect(await refusalOf(linkTo(await t.person(), order))).toMatchObject({ status: 404 });
    const path = await linkTo(fan, order);
    const [secret, pageSecret] = [path.split('/').at(-1), pageKey(checkout).secret];
    for (const wrong of [
      `/pay/${checkout.id}/${secret}`,
      `/receipt/${sibling.id}/${secret}`,
      `/receipt/${order.id}/${pageSecret}`,
    ])
      expect((await fetch(t.url + wrong)).status).toBe(404);
    expect(path + (await markupAt(path))).not.toContain(pageSecret);
  });
});
