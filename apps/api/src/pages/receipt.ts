import {
  gap,
  palette,
  showClock,
  showDay,
  showItemName,
  showPounds,
  type RefundState,
  type VenueTime,
} from '@arena/shared';
import type { Receipt, ReceiptRefund, VatBand } from '../services/receipts/read-receipt';
import { BILL_STYLE, moneyRow, sandboxNotice } from './bill';
import { html, type Html } from './html';
import type { Page } from './layout';

const STYLE = `${BILL_STYLE}
main { padding-top: ${gap.base}px; }
header { gap: ${gap.hair}px; text-align: center; }
h1 { font-size: 24px; }
table { width: 100%; border-collapse: collapse; font-size: 14px; font-variant-numeric: tabular-nums; }
th, td { padding: 2px 0; font-weight: 400; text-align: right; white-space: nowrap; }
th:first-child { text-align: left; }
thead { color: ${palette.meta}; }
@media print {
  :root { color-scheme: light; }
  body, body * { background: none !important; color: #000 !important; }
  .card, .notice { border: 1px solid #999; break-inside: avoid; }
  button { display: none; }
}
`;

const CARD_REFUND_LABEL: Record<RefundState, string> = {
  succeeded: 'Back to card',
  pending: 'On its way to card',
  failed: 'Still owed to card (the arena has been told)',
};

const heading = (title: string, time: VenueTime): Html =>
  html`<div class="row">
    <h2>${title}</h2>
    <p class="meta">${showDay(time, 'd MMM yyyy')}, ${showClock(time)}</p>
  </div>`;

const vatTable = (bands: VatBand[]): Html =>
  html`<table>
    <thead>
      <tr>
        ${['Rate', 'Net', 'VAT', 'Total'].map((name) => html`<th scope="col">${name}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${bands.map(
        ({ vatPercent, grossPence, vatPence }) =>
          html`<tr>
            <th scope="row">${vatPercent}%</th>
            ${[grossPence - vatPence, vatPence, grossPence].map((pence) => html`<td>${showPounds(pence)}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;

const goodsRow = (line: Receipt['lines'][number]): Html =>
  moneyRow(
    html`${line.qty} × ${showItemName(line)}
      <span class="meta">${showPounds(line.unitPricePence)} each · VAT ${line.vatPercent}%</span>`,
    line.qty * line.unitPricePence,
  );

const refundCard = (refund: ReceiptRefund): Html =>
  html`<section class="card">
    ${heading('Refund', refund.at)}
    <dl>
      ${refund.lines.map((line) => moneyRow(`${line.qty} × ${showItemName(line)}`, line.cardPence + line.creditPence))}
      ${moneyRow('Refunded', refund.cardPence + refund.creditPence, 'total')}
      ${refund.cardPence > 0 && moneyRow(CARD_REFUND_LABEL[refund.state], refund.cardPence)}
      ${refund.creditPence > 0 && moneyRow('Back to arena credit', refund.creditPence)}
    </dl>
    ${vatTable(refund.vat)}
  </section>`;

export function receiptPage(receipt: Receipt): Page {
  const { seller } = receipt;
  const kind = seller.vatNumber ? 'VAT receipt' : 'Receipt';
  const body = html`${receipt.pretend && sandboxNotice('No real money was paid, so this is not a real receipt.')}
    <header>
      <p class="eyebrow">${kind}</p>
      <h1>${seller.name}</h1>
      <p class="meta">${seller.address}</p>
      ${seller.vatNumber && html`<p class="meta">VAT number ${seller.vatNumber}</p>`}
    </header>
    <section class="card">
      ${heading(`Order ${receipt.orderCode}`, receipt.paidAt)}
      <p class="meta">${receipt.eventTitle} · ${receipt.outletName}</p>
      <dl>
        ${receipt.lines.map(goodsRow)}
        ${receipt.savings.map((saving) => moneyRow(saving.title, -saving.savingPence, 'good'))}
        ${moneyRow('Total', receipt.cardPence + receipt.creditPence, 'total')}
        ${receipt.cardPence > 0 && moneyRow('Paid by card', receipt.cardPence)}
        ${receipt.creditPence > 0 && moneyRow('Paid with arena credit', receipt.creditPence)}
      </dl>
    </section>
    <section class="card">
      <h2>VAT included</h2>
      ${vatTable(receipt.vat)}
    </section>
    ${receipt.refunds.map(refundCard)}
    <button id="print" class="quiet">Print or save as PDF</button>`;
  return {
    title: `${receipt.pretend ? 'Sandbox: ' : ''}${kind} ${receipt.orderCode}`,
    body,
    head: html`<meta name="robots" content="noindex" />`,
    style: STYLE,
    script: `document.getElementById('print').onclick = () => print();`,
  };
}
