import { html } from '../html';
import type { PayingMethod } from './method';

export const SANDBOX_METHOD: PayingMethod = {
  form: html`<button data-token="success">Pay with test card</button>
    <button data-token="wallet" class="quiet">Pay with test wallet</button>
    <h2>Try another outcome</h2>
    <button data-token="challenge" class="quiet">Card that asks for a challenge</button>
    <button data-token="decline" class="quiet">Card that is declined</button>
    <button data-token="insufficient_funds" class="quiet">Card with insufficient funds</button>`,
  challenge: html`<p>A real bank would ask for a code or open its app. Here you answer for it.</p>
    <button id="approve">Approve</button>
    <button id="fail" class="quiet">Fail</button>`,
  script: `
for (const button of document.querySelectorAll('[data-token]')) button.onclick = () => pay(button.dataset.token);
byId('approve').onclick = () => send('/sandbox-challenge', { approved: true });
byId('fail').onclick = () => send('/sandbox-challenge', { approved: false });
start(() => {});
`,
};
