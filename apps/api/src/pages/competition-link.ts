import {
  COMPETITION_KINDS,
  midSentence,
  showDayAndClock,
  type ArenaEvent,
  type Competition,
} from '@arena/shared';
import { landingPage } from './event-link';
import { html } from './html';
import type { Page } from './layout';

/** It gives dates and not a state, because a social network keeps its preview for days. */
export function competitionLinkPage(competition: Competition, event: ArenaEvent, link: string): Page {
  const { id, kind, title, prize, opensAt, closesAt, state, draw } = competition;
  const summary = `Win ${midSentence(prize)}. Free to enter in the app, from ${showDayAndClock(opensAt)} until ${showDayAndClock(closesAt)}.`;
  const isOver = state === 'closed' || state === 'drawn';
  return landingPage({
    event,
    link,
    appPath: `/competitions/${id}`,
    eyebrow: `${COMPETITION_KINDS[kind]} · ${event.title}`,
    title,
    summary,
    details: html`<p>${summary}</p>
      ${isOver && html`<p class="notice info">Entries have closed.</p>`}
      <details>
        <summary>Prize terms</summary>
        <div class="card">${draw.terms.map((paragraph) => html`<p class="meta">${paragraph}</p>`)}</div>
      </details>`,
  });
}
