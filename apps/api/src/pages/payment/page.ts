import {
  CANCEL_REASON_TEXT,
  gap,
  palette,
  showClock,
  showItemName,
  showPounds,
  type Order,
} from '@arena/shared';
import type { Bill } from '../../services/payments/bill';
import { BILL_STYLE, moneyRow, sandboxNotice } from '../bill';
import { html, type Html } from '../html';
import type { Page } from '../layout';
import { FLOW_SCRIPT } from './flow-script';
import { SANDBOX_METHOD } from './sandbox-method';
import { stripeMethod } from './stripe-method';

const STYLE = `${BILL_STYLE}
main { padding-top: ${gap.base}px; }
#payment { display: grid; gap: ${gap.base}px; }
header { gap: ${gap.hair}px; }
header, .centred { text-align: center; }
h1 { font-size: 32px; }
section > h2 { margin-top: ${gap.tight}px; }
.card > h2 { margin: 0; }
.card > dl + * { padding-top: ${gap.tight}px; border-top: 1px solid ${palette.hairline}; }
.card > dl + dl > .total:first-child { padding: 0; border: 0; }
button { padding-block: ${gap.tight}px; line-height: 1.2; }
.card > .title { color: ${palette.headline}; font-size: 20px; font-weight: 700; letter-spacing: 0; text-transform: none; outline: 0; }
.card.centred { gap: 12px; padding: ${gap.section}px ${gap.base}px; }
.card dl { font-size: 14px; }
.plain { background: none; color: ${palette.accent}; }
#time-left { font-variant-numeric: tabular-nums; white-space: nowrap; }
.spinner { width: 32px; height: 32px; margin: 0 auto; border: 3px solid ${palette.outline}; border-top-color: ${palette.accent}; border-radius: 50%; }
@media (prefers-reduced-motion: no-preference) { .spinner { animation: spin 0.9s linear infinite; } }
@keyframes spin { to { transform: rotate(1turn); } }
`;

const SANDBOX_NOTICE = sandboxNotice('No real money moves.');

const orderRows = (order: Order): Html =>
  html`<div class="row">
      <h2>${order.outletName}</h2>
      <p class="meta">Collect ${showClock(order.slotStart)}</p>
    </div>
    <dl>
      ${order.lines.map((line) => moneyRow(`${line.qty} × ${showItemName(line)}`, line.qty * line.unitPricePence))}
    </dl>`;

const summary = (bill: Bill): Html =>
  html`<section class="card">
    ${bill.orders.map(orderRows)}
    <dl>
      ${bill.discountPence > 0 && moneyRow('Offers', -bill.discountPence, 'good')}
      ${bill.creditPence > 0 && moneyRow('Arena credit', -bill.creditPence, 'good')}
      ${moneyRow('By card or wallet', bill.cardPence, 'total')}
    </dl>
  </section>`;

export function paymentPage(bill: Bill): Page {
  const method = bill.stripeKey ? stripeMethod(bill.stripeKey, bill.cardPence) : SANDBOX_METHOD;
  const amount = showPounds(bill.cardPence);
  const body = html`<div
    id="payment"
    data-checkout-id="${bill.checkoutId}"
    data-api="${bill.apiPath}"
    data-ms-left="${bill.msLeft}"
    data-progress="${JSON.stringify(bill.progress)}"
    data-reasons="${JSON.stringify(CANCEL_REASON_TEXT)}"
  >
    ${bill.pretend && SANDBOX_NOTICE}
    <header>
      <p class="eyebrow">${bill.orders[0]?.eventTitle}</p>
      <h1>${amount}</h1>
      <p class="meta" data-views="open challenge" hidden>
        Pay by ${showClock(bill.expiresAt)} · <span id="time-left" role="timer"></span>
      </p>
    </header>
    <noscript
      ><p class="notice bad">Paying needs JavaScript. Switch it on, and load this page again.</p></noscript
    >
    <p id="no-signal" class="notice waiting" role="status" hidden>
      The arena cannot be reached just now. This page keeps trying, and you will not be charged twice.
    </p>
    <section class="card centred" data-views="waiting" hidden>
      <div class="spinner"></div>
      <h2 id="waiting-title" class="title" tabindex="-1">Confirming your payment</h2>
      <p>If you leave this page, the app will show the result.</p>
      <a class="button quiet" data-back>Back to the app</a>
    </section>
    <section class="card centred" data-views="challenge" hidden>
      <h2 id="challenge-title" class="title" tabindex="-1">Your bank wants to check it is you</h2>
      ${method.challenge}
    </section>
    <section class="card centred" data-views="ended" hidden>
      <h2 id="ended-title" class="title" tabindex="-1"></h2>
      <p id="ended-detail"></p>
      <a class="button" data-back>Back to the app</a>
    </section>
    ${summary(bill)}
    <section data-views="open" hidden>${method.form}</section>
    <button id="cancel" class="plain" data-views="open challenge" hidden>Cancel and go back</button>
  </div>`;
  return {
    title: `${bill.pretend ? 'Sandbox: ' : ''}Pay ${amount}`,
    body,
    style: STYLE,
    script: FLOW_SCRIPT + method.script,
    allow: method.allow,
  };
}

/** The same for a wrong address as for an old one, so that it tells nobody whether the checkout exists. */
export const closedPage = (checkoutId: string, pretend: boolean): Page => ({
  title: 'This payment page has closed',
  body: html`${pretend && SANDBOX_NOTICE}
    <section class="card centred">
      <h1 class="title">This payment page has closed</h1>
      <p>The app shows what happened to your order.</p>
      <a id="back" class="button" href="arena://checkout/${checkoutId}">Back to the app</a>
    </section>`,
  style: STYLE,
  script: `
const back = document.getElementById('back');
if ((new URLSearchParams(location.search).get('from') ?? sessionStorage.getItem('from')) === 'web')
  back.href = back.getAttribute('href').replace('arena://', '/app/');`,
});
