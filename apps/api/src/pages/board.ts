import { corner, gap, palette, tint, watchBoard } from '@arena/shared';
import type { Lane } from '../services/lane/lanes';
import { html } from './html';
import type { Page } from './layout';

// Sized by the screen, because it is read from across a concourse.
const STYLE = `
main { max-width: none; height: 100dvh; padding: 3vmin; gap: 3vmin; display: flex; flex-direction: column; }
header { display: flex; align-items: center; gap: 3vmin; }
header b { min-width: 12vmin; padding: 0 2vmin; border-radius: ${corner.card}px; background: ${palette.accent}; color: ${palette.ground}; font-size: 9vmin; line-height: 12vmin; text-align: center; flex: none; }
h1 { font-size: max(20px, 6vmin); }
header p, footer { color: ${palette.meta}; font-size: max(14px, 3vmin); }
#board { flex: 1; min-height: 0; display: grid; gap: 3vmin; grid-template: 100% / 5fr 2fr; }
@media (orientation: portrait) { #board { grid-template: minmax(0, 5fr) minmax(0, 2fr) / 100%; } }
section { display: flex; flex-direction: column; gap: 2vmin; padding: 3vmin; border-radius: ${corner.sheet}px; background: ${palette.card}; }
h2 { display: flex; justify-content: space-between; font-size: max(13px, 3.6vmin); }
h2 span { color: ${palette.meta}; text-transform: none; letter-spacing: 0; white-space: nowrap; }
ul { flex: 1; min-height: 0; margin: 0; padding: 0; list-style: none; display: grid; align-content: start; gap: ${gap.tight}px; grid-template-columns: repeat(auto-fill, minmax(4.8em, 1fr)); grid-auto-rows: 1.6em; overflow: hidden; font-weight: 700; }
li { display: grid; place-items: center; border-radius: ${corner.card}px; white-space: nowrap; }
#ready { font-size: max(16px, 7.5vmin * var(--scale, 1)); color: ${palette.headline}; }
#ready li { background: ${tint(palette.good)}; }
#ready .fresh { background: ${palette.good}; color: ${palette.ground}; }
#preparing { font-size: max(13px, 4vmin * var(--scale, 1)); }
#preparing li { background: ${palette.chip}; }
.none { color: ${palette.meta}; font-size: max(14px, 3.6vmin); }
#lost { font-size: max(14px, 3vmin); }
`;

// A list that does not fit gets smaller, and then is shown a page at a time. A code is lit for its first few seconds.
const SCRIPT = `
const [PAGE_MS, FRESH_MS, RETRY_MS, PACE_MS, GIVE_UP_MS] = [7000, 15000, 3000, 300, 35000];
const SCALES = [1, 0.85, 0.7, 0.55];
const byId = (id) => document.getElementById(id);
let [board, readySince, seen] = [null, new Map(), ''];

function room(list, scale) {
  list.style.setProperty('--scale', scale);
  const { gridTemplateColumns, gridAutoRows, rowGap } = getComputedStyle(list);
  const rows = Math.floor((list.clientHeight + parseFloat(rowGap)) / (parseFloat(gridAutoRows) + parseFloat(rowGap)));
  return Math.max(1, rows) * gridTemplateColumns.split(' ').length;
}

function drawList(id) {
  const [list, codes] = [byId(id), board[id]];
  list.previousElementSibling.hidden = codes.length > 0;
  const fits = room(list, SCALES.find((scale) => room(list, scale) >= codes.length) ?? SCALES.at(-1));
  const pages = Math.max(1, Math.ceil(codes.length / fits));
  const page = Math.floor(Date.now() / PAGE_MS) % pages;
  byId(id + '-page').textContent = pages > 1 ? page + 1 + ' of ' + pages : '';
  list.replaceChildren(...codes.slice(page * fits, (page + 1) * fits).map((code) =>
    Object.assign(document.createElement('li'), {
      textContent: code,
      className: Date.now() - readySince.get(code) < FRESH_MS ? 'fresh' : '',
    })));
}
const draw = () => board && ['ready', 'preparing'].forEach(drawList);
setInterval(draw, 1000);

for (;;) {
  let pause = PACE_MS;
  try {
    const response = await fetch(byId('board').dataset.source + '?seen=' + seen, { signal: AbortSignal.timeout(GIVE_UP_MS) });
    const { tag, value } = await response.json();
    readySince = new Map(value.ready.map((code) => [code, readySince.get(code) ?? (board ? Date.now() : 0)]));
    [board, seen] = [value, tag];
    byId('lost').hidden = true;
    draw();
  } catch {
    [pause, seen] = [RETRY_MS, ''];
    byId('lost').hidden = false;
  }
  await new Promise((resume) => setTimeout(resume, pause));
}
`;

export function boardPage({ eventId, outletId, eventTitle, outletName, laneCode }: Lane): Page {
  const source = watchBoard.path.replace(':eventId', eventId).replace(':outletId', outletId);
  return {
    title: `${outletName}: ready to collect`,
    style: STYLE,
    script: SCRIPT,
    body: html`<header>
        <b>${laneCode}</b>
        <div>
          <h1>${outletName}</h1>
          <p>Lane ${laneCode} · ${eventTitle}</p>
        </div>
      </header>
      <p id="lost" class="notice waiting" role="status" hidden>
        Reconnecting. This board may be out of date, so check your order in the app.
      </p>
      <div id="board" data-source="${source}">
        <section>
          <h2 class="good">Ready to collect <span id="ready-page"></span></h2>
          <p class="none" hidden>Your order code appears here when it is ready.</p>
          <ul id="ready" aria-label="Ready to collect"></ul>
        </section>
        <section>
          <h2>Preparing <span id="preparing-page"></span></h2>
          <p class="none" hidden>Nothing just now.</p>
          <ul id="preparing" aria-label="Preparing"></ul>
        </section>
      </div>
      <footer>Have the collection code in your app ready to show.</footer>`,
  };
}
