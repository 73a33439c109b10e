import { corner, gap, palette, tint, TOUCH_TARGET } from '@arena/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { beginRefusal } from '../http/errors';
import { newSecret } from '../services/secrets';
import { Html, html } from './html';

const BASE_STYLE = `
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body { margin: 0; background: ${palette.ground}; color: ${palette.body}; font: 16px/1.45 system-ui, -apple-system, Roboto, sans-serif; }
main { max-width: 440px; margin: 0 auto; padding: ${gap.wide}px ${gap.base}px; display: grid; gap: ${gap.base}px; overflow-wrap: anywhere; }
form { display: grid; gap: ${gap.base}px; }
h1, h2, p { margin: 0; }
h1 { color: ${palette.headline}; font-size: 28px; line-height: 1.2; }
h2, .eyebrow { color: ${palette.meta}; font-size: 13px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
a { color: ${palette.accent}; }
label { display: grid; gap: ${gap.hair}px; font-size: 14px; font-weight: 600; }
input, button, .button { min-height: ${TOUCH_TARGET + 4}px; width: 100%; padding: 0 ${gap.base}px; border-radius: ${corner.control}px; font: inherit; font-size: 16px; }
input { border: 1px solid ${palette.fieldOutline}; background: ${palette.inset}; color: ${palette.headline}; font-weight: 400; }
button, .button { display: grid; place-items: center; border: 0; background: ${palette.accent}; color: ${palette.ground}; font-weight: 600; text-decoration: none; cursor: pointer; }
button:active, button:disabled, .button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid ${palette.headline}; outline-offset: 2px; }
.quiet { background: ${palette.chip}; color: ${palette.headline}; }
.card { display: grid; gap: ${gap.tight}px; padding: ${gap.base}px; border: 1px solid ${palette.hairline}; border-radius: ${corner.card}px; background: ${palette.card}; }
.meta { color: ${palette.meta}; font-size: 14px; font-weight: 400; }
.notice { padding: 12px ${gap.base}px; border-radius: ${corner.control}px; font-size: 14px; }
${(['good', 'waiting', 'bad', 'info'] as const).map((tone) => `.${tone} { color: ${palette[tone]}; } .notice.${tone} { background: ${tint(palette[tone])}; }`).join('\n')}
`;

export interface Page {
  title: string;
  body: Html;
  head?: Html;
  /** Our own CSS and script, sent as they are: never put anyone's text in them. Pass values in data attributes. */
  style?: string;
  script?: string;
  /** More sources for the page's content security policy, by directive. */
  allow?: Record<string, string>;
}

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const nonce = newSecret();
  const policy: Record<string, string> = {
    'default-src': "'none'",
    'style-src': `'nonce-${nonce}'`,
    'script-src': `'nonce-${nonce}'`,
    'img-src': "'self' data:",
    'connect-src': "'self'",
    'form-action': "'self'",
    'base-uri': "'none'",
    'frame-ancestors': "'none'",
  };
  for (const [directive, sources] of Object.entries(page.allow ?? {}))
    policy[directive] = `${policy[directive] ?? ''} ${sources}`.trim();
  const document = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <link rel="icon" href="data:," />
        <title>${page.title}</title>
        ${page.head} ${new Html(`<style nonce="${nonce}">${BASE_STYLE}${page.style ?? ''}</style>`)}
      </head>
      <body>
        <main>${page.body}</main>
        ${page.script && new Html(`<script type="module" nonce="${nonce}">${page.script}</script>`)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      Object.entries(policy)
        .map((entry) => entry.join(' '))
        .join('; '),
    )
    .send(document.markup);
}

/** The `errorHandler` of a route that people open in a browser. */
export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { message } = beginRefusal(error, request, reply);
  const title = 'This page cannot be shown';
  return sendPage(reply, {
    title,
    body: html`<h1>${title}</h1>
      <p>${message}</p>`,
  });
}
