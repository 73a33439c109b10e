import {
  entryWindow,
  palette,
  showClockOrDay,
  showEntryWindow,
  showSeconds,
  tint,
  type Quiz,
  type QuizLeaderboard,
} from '@arena/shared';
import QRCode from 'qrcode';
import { html, type Html } from './html';
import type { Page } from './layout';

const ROWS = 10;

// Sized from the screen, so that it fills anything from a bar's television to the centre-hung board.
const STYLE = `
body { font-size: min(1.7vw, 3.02vh); font-variant-numeric: tabular-nums; }
main { max-width: none; height: 100vh; padding: 1.6em 2.4em; grid-template-columns: 17em minmax(0, 1fr); gap: 2.4em; }
header { display: flex; flex-direction: column; gap: 0.6em; min-height: 0; }
.eyebrow { font-size: 0.8em; }
h1 { font-size: 2.2em; line-height: 1.1; }
.long { font-size: 1.3em; }
.prize { color: ${palette.accent}; font-size: 1.15em; font-weight: 700; line-height: 1.2; }
figure { margin: auto 0 0; font-weight: 600; color: ${palette.headline}; }
img { display: block; width: 9em; margin-top: 0.4em; border-radius: 0.4em; }
ol { display: grid; grid-template-rows: repeat(${ROWS}, 1fr); gap: 0.35em; margin: 0; padding: 0; }
li { display: grid; grid-template-columns: 1.7em minmax(0, 1fr) auto 3.8em; align-items: center; gap: 0.6em; padding: 0 0.7em; border-radius: 0.35em; background: ${palette.card}; color: ${palette.headline}; font-size: 1.45em; font-weight: 700; }
li span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
li b { color: ${palette.accent}; }
li small { color: ${palette.meta}; font-size: 0.7em; font-weight: 400; text-align: right; }
.podium { background: ${tint(palette.accent)}; }
.first, .first b, .first small { background: ${palette.accent}; color: ${palette.ground}; }
.nobody { place-self: center; font-size: 2em; }`;

// A failed request leaves the last board up, where a reload would put an error in front of the crowd.
const SCRIPT = `
setInterval(async () => {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(2500) }).catch(() => null);
  if (!response?.ok) return;
  const fresh = new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
  const shown = document.querySelector('main');
  if (fresh && fresh.innerHTML !== shown.innerHTML) shown.replaceWith(fresh);
}, 3000);`;

function timing(quiz: Quiz, nowMs: number): string {
  if (entryWindow(quiz, nowMs) !== 'closed') return showEntryWindow(quiz, nowMs);
  if (!quiz.draw) return 'Final standings';
  return quiz.draw.outcome
    ? 'The draw has run: check the app'
    : `Prize draw ${showClockOrDay(quiz.draw.drawsAt, nowMs)}`;
}

function rows({ top, outOf }: QuizLeaderboard): Html {
  if (top.length === 0) return html`<p class="nobody">No scores yet</p>`;
  return html`<ol>
    ${top
      .slice(0, ROWS)
      .map(
        ({ rank, name, score, timeMs }) =>
          html`<li class="${rank === 1 ? 'first' : rank <= 3 && 'podium'}">
            <b>${rank}</b><span>${name}</span><b>${score}/${outOf}</b><small>${showSeconds(timeMs)}</small>
          </li>`,
      )}
  </ol>`;
}

export async function quizScreenPage(
  quiz: Quiz,
  board: QuizLeaderboard,
  playUrl: string,
  nowMs: number,
): Promise<Page> {
  const code = Buffer.from(await QRCode.toString(playUrl, { type: 'svg', margin: 2 })).toString('base64');
  return {
    title: `${quiz.title}: leaderboard`,
    style: STYLE,
    script: SCRIPT,
    body: html`<header>
        <p class="eyebrow">${quiz.eventTitle}</p>
        <h1 class="${quiz.title.length > 40 && 'long'}">${quiz.title}</h1>
        ${quiz.draw && html`<p class="prize">Prize: ${quiz.draw.prize}</p>`}
        <p>${board.players.toLocaleString('en-GB')} played<br />${timing(quiz, nowMs)}</p>
        <figure>
          <figcaption>
            ${entryWindow(quiz, nowMs) === 'closed' ? 'See your result' : 'Play in the app'}
          </figcaption>
          <img src="data:image/svg+xml;base64,${code}" alt="A QR code that opens the quiz" />
        </figure>
      </header>
      ${rows(board)}`,
  };
}
