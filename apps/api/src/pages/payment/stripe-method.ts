import { corner, palette, showPounds } from '@arena/shared';
import { html } from '../html';
import type { PayingMethod } from './method';

const STRIPE_JS = 'https://js.stripe.com/endive/stripe.js';
const STRIPE_HOSTS = 'https://js.stripe.com https://*.js.stripe.com';

const APPEARANCE = {
  theme: 'night',
  variables: {
    colorPrimary: palette.accent,
    colorBackground: palette.inset,
    colorText: palette.headline,
    colorDanger: palette.bad,
    borderRadius: `${corner.control}px`,
    fontSizeBase: '16px',
  },
};

const SCRIPT = `
const form = byId('card-form');
const submit = byId('submit');

function complain(message) {
  byId('card-problem').textContent = message ?? '';
  byId('card-problem').hidden = !message;
}

function failToLoad() {
  byId('card-loading').hidden = submit.hidden = true;
  byId('card-missing').hidden = false;
}
for (const button of document.querySelectorAll('[data-reload]')) button.onclick = () => location.reload();

// Added from here so that the page can still cancel, and report an outcome, while Stripe's script hangs.
const loaded = new Promise((resolve) => {
  const onload = () => resolve(Stripe(form.dataset.key, { locale: 'en-GB' }));
  document.head.append(Object.assign(document.createElement('script'), { src: '${STRIPE_JS}', onload, onerror: failToLoad }));
});

loaded.then((stripe) => {
  const elements = stripe.elements({
    mode: 'payment',
    amount: Number(form.dataset.amount),
    currency: 'gbp',
    captureMethod: 'manual',
    allowedPaymentMethodTypes: ['card'],
    paymentMethodCreation: 'manual',
    appearance: ${JSON.stringify(APPEARANCE)},
  });
  const card = elements.create('payment', { wallets: { applePay: 'auto', googlePay: 'auto', link: 'never' } });
  card.on('ready', () => {
    byId('card-loading').hidden = true;
    submit.disabled = false;
  });
  card.on('loaderror', failToLoad);
  card.mount('#card');

  async function makeToken() {
    const checked = await elements.submit();
    return checked.error ? checked : stripe.createConfirmationToken({ elements });
  }
  form.onsubmit = async (event) => {
    event.preventDefault();
    submit.disabled = true;
    complain(null);
    const { confirmationToken, error } = await makeToken().catch(() => ({}));
    submit.disabled = false;
    if (confirmationToken) pay(confirmationToken.id);
    else complain(error?.message ?? 'Your card could not be read. Nothing was charged. Try again.');
  };
});

let challenged = false;
start(async (clientSecret) => {
  if (challenged) return;
  challenged = true;
  // Whatever Stripe.js says of the result, our server asks Stripe itself.
  await (await loaded).handleNextAction({ clientSecret }).catch(() => {});
  send('', {});
});
`;

export const stripeMethod = (publishableKey: string, amountPence: number): PayingMethod => ({
  form: html`<form id="card-form" data-key="${publishableKey}" data-amount="${amountPence}">
    <p id="card-loading" class="meta" role="status">Loading the card form…</p>
    <div id="card"></div>
    <p id="card-problem" class="notice bad" role="alert" hidden></p>
    <section id="card-missing" hidden>
      <p class="notice bad" role="alert">The card form could not be loaded. Check your signal.</p>
      <button type="button" data-reload>Try again</button>
    </section>
    <button id="submit" disabled>Pay ${showPounds(amountPence)}</button>
    <p class="meta centred">Your card details go straight to Stripe. The arena never sees them.</p>
  </form>`,
  challenge: html`<p>Follow your bank's steps to finish paying.</p>
    <button class="quiet" data-reload>Open the bank's check again</button>`,
  script: SCRIPT,
  allow: {
    'script-src': STRIPE_HOSTS,
    'frame-src': `${STRIPE_HOSTS} https://hooks.stripe.com`,
    'connect-src': 'https://api.stripe.com',
  },
});
