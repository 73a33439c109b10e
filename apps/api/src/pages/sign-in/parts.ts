import { gap, palette, PASSWORD_LENGTH, TOUCH_TARGET } from '@arena/shared';
import { html, type Html } from '../html';
import type { Page } from '../layout';

/** A form as it comes back after a refusal: what was typed, and what is wrong with it. */
export interface FormState {
  values?: Record<string, string>;
  problem?: string;
  fields?: Record<string, string>;
}

const STYLE = `
header { display: grid; gap: ${gap.tight}px; margin-bottom: ${gap.tight}px; }
header .eyebrow { color: ${palette.accent}; }
.field { display: grid; gap: ${gap.hair}px; }
.field p { font-size: 14px; }
.entry { position: relative; }
.entry button { position: absolute; inset: 0 0 0 auto; width: 72px; padding: 0; background: none; color: ${palette.accent}; font-size: 14px; }
.entry:has(button) input { padding-right: 72px; }
input[aria-invalid="true"] { border-color: ${palette.bad}; }
.link { display: grid; place-items: center; min-height: ${TOUCH_TARGET}px; font-weight: 600; text-decoration: none; }
.final [type=submit] { background: ${palette.bad}; }
.aside { display: grid; gap: ${gap.tight}px; padding-top: ${gap.section}px; border-top: 1px solid ${palette.outline}; text-align: center; }
`;

// A second tap on a slow connection would otherwise post twice.
const SCRIPT = `
for (const toggle of document.querySelectorAll('.entry button')) {
  const input = toggle.previousElementSibling;
  toggle.hidden = false;
  toggle.onclick = () => {
    const show = input.type === 'password';
    input.type = show ? 'text' : 'password';
    toggle.textContent = show ? 'Hide' : 'Show';
  };
}
addEventListener('submit', ({ target }) => {
  const button = target.querySelector('[type=submit]');
  button.disabled = true;
  setTimeout(() => (button.disabled = false), 8000);
});
document.querySelector('[aria-invalid=true]')?.focus();
`;

export const accountPage = (title: string, lead: string, content?: Html | false): Page => ({
  title: `${title} · Arena`,
  style: STYLE,
  script: SCRIPT,
  body: html`<header>
      <p class="eyebrow">Arena</p>
      <h1>${title}</h1>
      <p>${lead}</p>
    </header>
    ${content}`,
});

/** Posts back to the address that showed it. */
export const form = ({ problem }: FormState, action: string, fields: Html[]): Html =>
  html`<form method="post">
    ${problem && html`<p class="notice bad" role="alert">${problem}</p>`} ${fields}
    <button type="submit">${action}</button>
  </form>`;

interface Field {
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  maxLength: number;
  hint?: string;
}

function field({ name, label, type, autocomplete, maxLength, hint }: Field, state: FormState): Html {
  const error = state.fields?.[name];
  const isSecret = type === 'password';
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <div class="entry">
      <input
        id="${name}"
        name="${name}"
        type="${type}"
        value="${isSecret ? '' : state.values?.[name]}"
        autocomplete="${autocomplete}"
        autocapitalize="${type === 'text' ? 'words' : 'none'}"
        spellcheck="false"
        maxlength="${maxLength}"
        minlength="${autocomplete === 'new-password' ? PASSWORD_LENGTH.min : 1}"
        required
        aria-invalid="${String(Boolean(error))}"
        aria-describedby="${name}-note"
      />
      ${isSecret && html`<button type="button" hidden>Show</button>`}
    </div>
    <p id="${name}-note" class="${error ? 'bad' : 'meta'}">${error ?? hint}</p>
  </div>`;
}

export const nameField = (state: FormState): Html =>
  field({ name: 'displayName', label: 'Name', type: 'text', autocomplete: 'name', maxLength: 40 }, state);

export const emailField = (state: FormState): Html =>
  field({ name: 'email', label: 'Email', type: 'email', autocomplete: 'username', maxLength: 254 }, state);

const PASSWORD = { name: 'password', type: 'password', maxLength: PASSWORD_LENGTH.max } as const;

export const passwordField = (state: FormState, hint?: string): Html =>
  field({ ...PASSWORD, label: 'Password', autocomplete: 'current-password', hint }, state);

export const newPasswordField = (state: FormState, label: string): Html =>
  field(
    { ...PASSWORD, label, autocomplete: 'new-password', hint: `At least ${PASSWORD_LENGTH.min} characters.` },
    state,
  );
