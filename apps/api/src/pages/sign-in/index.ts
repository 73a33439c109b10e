import { ACCOUNT_PAGES, SIGN_IN } from '@arena/shared';
import type { Authorization } from '../../services/accounts/oauth';
import { html, type Html } from '../html';
import type { Page } from '../layout';
import {
  accountPage,
  emailField,
  form,
  nameField,
  newPasswordField,
  passwordField,
  type FormState,
} from './parts';

export type { FormState };

const carrying = (authorization: Authorization, path: string): string =>
  `${path}?${new URLSearchParams(authorization)}`;

/** Browsers hold a form's redirect to `form-action` as well, so it must name where the code is going. */
function returningTo({ redirect_uri }: Authorization, page: Page): Page {
  const { origin, protocol } = new URL(redirect_uri);
  return { ...page, allow: { 'form-action': origin === 'null' ? protocol : origin } };
}

const aside = (question: string, label: string, href: string): Html =>
  html`<div class="aside">
    <p class="meta">${question}</p>
    <a class="button quiet" href="${href}">${label}</a>
  </div>`;

export function signInPage(authorization: Authorization, state: FormState): Page {
  const forStaff = authorization.client_id === SIGN_IN.console.clientId;
  return returningTo(
    authorization,
    accountPage(
      'Sign in',
      forStaff ? 'The staff console is for editors.' : 'Order ahead, skip the queue and keep your credit.',
      html`${form(state, 'Sign in', [emailField(state), passwordField(state)])}
        <a class="link" href="${carrying(authorization, ACCOUNT_PAGES.forgot)}">Forgot your password?</a>
        ${!forStaff && aside('New here?', 'Create an account', carrying(authorization, ACCOUNT_PAGES.register))}`,
    ),
  );
}

export const newAccountPage = (authorization: Authorization, state: FormState): Page =>
  returningTo(
    authorization,
    accountPage(
      'Create an account',
      'Your orders, receipts and credit are kept with it.',
      html`${form(state, 'Create account', [nameField(state), emailField(state), newPasswordField(state, 'Password')])}
      ${aside('Already have an account?', 'Sign in', carrying(authorization, SIGN_IN.authorizePath))}`,
    ),
  );

const backToSignIn = (authorization: Authorization | null): Html | false =>
  authorization !== null &&
  html`<a class="link" href="${carrying(authorization, SIGN_IN.authorizePath)}">Back to sign in</a>`;

const RESET_TITLE = 'Reset your password';

export const forgotPasswordPage = (authorization: Authorization | null, state: FormState): Page =>
  accountPage(
    RESET_TITLE,
    'We will email you a link to choose a new one.',
    html`${form(state, 'Send the link', [emailField(state)])} ${backToSignIn(authorization)}`,
  );

export const noMailPage = (authorization: Authorization | null): Page =>
  accountPage(
    RESET_TITLE,
    'This arena has not set up email yet, so we cannot send you a link. Ask the arena’s staff for help.',
    backToSignIn(authorization),
  );

export const resetSentPage = (authorization: Authorization | null, email: string, demo: boolean): Page =>
  accountPage(
    'Check your email',
    `If ${email} has an account, a link is on its way. It works for an hour.`,
    html`${demo && html`<p class="notice info">The demo sends no mail. It prints the link where it is running.</p>`}
    ${backToSignIn(authorization)}`,
  );

export const newPasswordPage = (state: FormState): Page =>
  accountPage(
    'Choose a new password',
    'This signs you out on every device.',
    form(state, 'Save password', [newPasswordField(state, 'New password')]),
  );

export const passwordChangedPage = (): Page =>
  accountPage('Password changed', 'Go back to the app and sign in with your new password.');

export const resetExpiredPage = (): Page =>
  accountPage(
    'This link has expired',
    'A link works once, for an hour.',
    html`<a class="button" href="${ACCOUNT_PAGES.forgot}">Ask for a new link</a>`,
  );

// A button, because mail scanners open links.
export const confirmEmailPage = (): Page =>
  accountPage(
    'Confirm your email',
    'One tap, and your account is complete.',
    form({}, 'Confirm my email', []),
  );

export const emailConfirmedPage = (): Page =>
  accountPage('Email confirmed', 'Thank you. You can go back to the app.');

export const confirmationExpiredPage = (): Page =>
  accountPage(
    'This link has expired',
    'It has been used, or is over three days old. If your address still needs confirming, ask for a new link under Account in the app.',
  );
