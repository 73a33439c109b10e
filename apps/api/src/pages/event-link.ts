import {
  corner,
  EVENT_TYPE_WORDS,
  eventLinkPath,
  palette,
  readableAccent,
  showClock,
  showDay,
  showEventKind,
  type ArenaEvent,
} from '@arena/shared';
import { Html, html } from './html';
import type { Page } from './layout';

const PICTURES_ELSEWHERE = { 'img-src': 'https:' };

const showWhen = (event: ArenaEvent): string =>
  `${showDay(event.startsAt, 'EEEE d MMMM yyyy')} · Doors ${showClock(event.doorsAt)} · ${EVENT_TYPE_WORDS[event.type].start} ${showClock(event.startsAt)}`;

function artwork({ artworkUrl }: ArenaEvent, width: number): Html | null {
  if (!artworkUrl) return null;
  return html`<img src="${artworkUrl.startsWith('/') ? `${artworkUrl}?w=${width}` : artworkUrl}" alt="" />`;
}

interface Landing {
  /** Lends its artwork and accent. */
  event: ArenaEvent;
  link: string;
  /** The screen that it leads to, such as `/competitions/<id>`. */
  appPath: string;
  eyebrow: string;
  title: string;
  /** The line under the title in a social network's preview. */
  summary: string;
  details: Html;
}

/** Where a poster's code or a shared link lands. A browser cannot tell whether the app is installed, so it offers both. */
export function landingPage({ event, link, appPath, eyebrow, title, summary, details }: Landing): Page {
  const accent = readableAccent(event.accent);
  const picture = event.artworkUrl && new URL(event.artworkUrl, link).href;
  return {
    title,
    allow: PICTURES_ELSEWHERE,
    head: html`<meta property="og:type" content="website" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${summary}" />
      <meta property="og:url" content="${link}" />
      <meta name="twitter:card" content="${picture ? 'summary_large_image' : 'summary'}" />
      ${picture && html`<meta property="og:image" content="${picture}" />`}`,
    style: `img { width: 100%; aspect-ratio: 3 / 2; object-fit: cover; border-radius: ${corner.card}px; }
      .eyebrow { color: ${accent}; } .button:not(.quiet) { background: ${accent}; }
      summary { padding: 11px 0; cursor: pointer; }`,
    body: html`${artwork(event, 800)}
      <p class="eyebrow">${eyebrow}</p>
      <h1>${title}</h1>
      ${details}
      ${event.status === 'cancelled' && html`<p class="notice bad">This event has been cancelled.</p>`}
      <a class="button" href="arena:/${appPath}">Open in the app</a>
      <a class="button quiet" href="/app${appPath}">Continue in the browser</a>`,
  };
}

export const eventLinkPage = (event: ArenaEvent, link: string): Page =>
  landingPage({
    event,
    link,
    appPath: eventLinkPath(event.id),
    eyebrow: `${showEventKind(event)} · ${event.venueName}`,
    title: event.title,
    summary: `${event.venueName} · ${showWhen(event)}`,
    details: html`<p>${showWhen(event)}</p>`,
  });

const POSTER_STYLE = `
@page { size: A4; margin: 0; }
main { max-width: none; width: 210mm; padding: 16px 0; }
article { height: 296mm; display: flex; flex-direction: column; overflow: hidden; background: #fff; color: ${palette.ground}; print-color-adjust: exact; }
article img { flex: 1; min-height: 0; width: 100%; object-fit: cover; }
article header { padding: 11mm 16mm; display: grid; gap: 3mm; align-content: end; }
article header:first-child { flex: 1; }
article h1 { font-size: 40pt; line-height: 1.05; }
article h1.long { font-size: 26pt; }
article p { font-size: 14pt; }
article h1, article h2, article .eyebrow { color: inherit; }
article h2 { font-size: 28pt; font-weight: 800; line-height: 1.1; letter-spacing: 0; text-transform: none; }
article section { display: grid; grid-template-columns: 1fr 84mm; gap: 6mm; align-items: center; padding: 8mm 10mm 12mm 16mm; }
article section div { display: grid; gap: 4mm; }
article small { font-size: 9pt; }
@media print { body { background: #fff; } main { padding: 0; } button { display: none; } }
`;

export function eventPosterPage(event: ArenaEvent, link: string, qrCodeSvg: string): Page {
  return {
    title: `Poster: ${event.title}`,
    allow: PICTURES_ELSEWHERE,
    style: `${POSTER_STYLE} article header { background: ${readableAccent(event.accent)}; }`,
    script: `document.querySelector('button').addEventListener('click', () => print());`,
    body: html`<button type="button">Print on A4</button>
      <article>
        ${artwork(event, 1600)}
        <header>
          <p class="eyebrow">${event.venueName}</p>
          <h1 class="${event.title.length > 45 && 'long'}">${event.title}</h1>
          <p>${showWhen(event)}</p>
        </header>
        <section>
          <div>
            <h2>Skip the queue. Scan to order.</h2>
            <p>Order food, drink and merchandise on your phone, then collect it from an app lane.</p>
            <small>${link}</small>
          </div>
          <div role="img" aria-label="QR code for this event's link">${new Html(qrCodeSvg)}</div>
        </section>
      </article>`,
  };
}
