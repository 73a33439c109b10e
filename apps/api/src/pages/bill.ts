import { gap, palette, showPounds } from '@arena/shared';
import { html, type Html } from './html';

/** What the payment page and the receipt have in common. */
export const BILL_STYLE = `
header, section { display: grid; gap: ${gap.tight}px; }
dl { display: grid; gap: ${gap.tight}px; margin: 0; }
.row { display: flex; align-items: baseline; justify-content: space-between; gap: ${gap.base}px; }
.row dd { flex: none; margin: 0; font-variant-numeric: tabular-nums; }
.row > .meta { flex: none; }
.row .meta { display: block; }
.total { padding-top: ${gap.tight}px; border-top: 1px dashed ${palette.outline}; color: ${palette.headline}; font-weight: 700; }
`;

export const moneyRow = (label: Html | string, pence: number, look: '' | 'good' | 'total' = ''): Html =>
  html`<div class="row ${look}">
    <dt>${label}</dt>
    <dd>${showPounds(pence)}</dd>
  </div>`;

export const sandboxNotice = (detail: string): Html =>
  html`<p class="notice waiting"><strong>Sandbox.</strong> ${detail}</p>`;
