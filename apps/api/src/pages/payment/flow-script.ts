/**
 * Runs in the browser, after which a processor's script calls `start`. The page believes only our server: an action
 * is sent again until it is answered, and a payment with no outcome yet is asked about until it has one.
 */
export const FLOW_SCRIPT = `
const byId = (id) => document.getElementById(id);
const page = byId('payment').dataset;
const words = JSON.parse(page.reasons);
const deadline = Date.now() + Number(page.msLeft);
const [BUSY_POLL_MS, IDLE_POLL_MS, PATIENCE_MS] = [1500, 5000, 20000];

// The processor returns here without our query, so the way back is kept for the tab's life.
const from = new URLSearchParams(location.search).get('from') ?? sessionStorage.getItem('from');
if (from) sessionStorage.setItem('from', from);
const wayBack = (from === 'web' ? '/app/checkout/' : 'arena://checkout/') + page.checkoutId;
for (const link of document.querySelectorAll('[data-back]')) link.href = wayBack;

let action = null;
let turn = 0;
let polls = 0;
let timer;
let view;
let onChallenge;

function show(next) {
  if (next === view) return;
  for (const part of document.querySelectorAll('[data-views]')) part.hidden = !part.dataset.views.split(' ').includes(next);
  if (view) byId(next + '-title')?.focus();
  view = next;
}

function end(title, detail) {
  byId('ended-title').textContent = title;
  byId('ended-detail').textContent = detail;
  show('ended');
  if (from) location.replace(wayBack);
}

function askIn(ms) {
  timer = setTimeout(ask, ms);
}

// Polls read our own records. Only the 2nd, 4th and then every 8th asks the processor, whose rate is limited.
function keepWaiting() {
  show('waiting');
  polls += 1;
  if (polls === 2 || polls === 4 || polls % 8 === 0) action = { path: '', body: {} };
  askIn(BUSY_POLL_MS);
}

function follow({ state, cancelReason, challengeSecret }) {
  if (state === 'paid') return end('Paid', 'Your order and its collection code are in the app.');
  if (state === 'cancelled') return end('Not paid', words[cancelReason]);
  if (state === 'paying' && !challengeSecret && view !== 'challenge') return keepWaiting();
  show(state === 'open' ? 'open' : 'challenge');
  if (challengeSecret) onChallenge(challengeSecret);
  askIn(Math.max(BUSY_POLL_MS, Math.min(IDLE_POLL_MS, deadline - Date.now())));
}

async function ask() {
  clearTimeout(timer);
  const mine = ++turn;
  const post = action && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(action.body) };
  const progress = await fetch(page.api + (action?.path ?? ''), { ...post, signal: AbortSignal.timeout(PATIENCE_MS) })
    .then((reply) => reply.json())
    .catch(() => null);
  // A slow answer must not undo what the fan has done since.
  if (mine !== turn) return;
  if (progress?.error?.code === 'not_found') return end('This page has closed', 'The app shows what happened to your order.');
  byId('no-signal').hidden = Boolean(progress?.state);
  if (!progress?.state) return askIn(BUSY_POLL_MS * (1 + Math.random()));
  action = null;
  follow(progress);
}

function send(path, body, title = 'Confirming your payment') {
  action = { path, body };
  polls = 0;
  byId('waiting-title').textContent = title;
  show('waiting');
  ask();
}

const pay = (token) => send('', { token });
byId('cancel').onclick = () => send('/cancel', {}, 'Cancelling');

function tick() {
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  byId('time-left').textContent = Math.floor(seconds / 60) + ':' + String(seconds % 60).padStart(2, '0') + ' left';
  byId('time-left').classList.toggle('waiting', seconds < 60);
}

function start(challengeHandler) {
  onChallenge = challengeHandler;
  tick();
  setInterval(tick, 1000);
  const progress = JSON.parse(page.progress);
  if (progress.state !== 'paying') return follow(progress);
  // A reload, or the return from the bank's own page.
  send('', {});
}
`;
