import {
  ACCOUNT_PAGES,
  deletionWarnings,
  lossOnDeletion,
  WHAT_DELETION_DOES,
  type DeletionOutlook,
} from '@arena/shared';
import { html } from '../html';
import type { Page } from '../layout';
import { accountPage, emailField, form, passwordField, type FormState } from './parts';

const TITLE = 'Delete your account';

export const deletionStartPage = (state: FormState): Page =>
  accountPage(
    TITLE,
    'Sign in to see what deleting your Arena account would mean. Nothing is deleted until you confirm.',
    html`${form(state, 'Continue', [emailField(state), passwordField(state)])}
      <a class="link" href="${ACCOUNT_PAGES.forgot}">Forgot your password?</a>`,
  );

/** Nothing is kept between the two steps: the password is typed again, which is also the confirmation. */
export const deletionWarningPage = (email: string, outlook: DeletionOutlook): Page =>
  accountPage(
    TITLE,
    `This is the account of ${email}. Deleting it cannot be undone.`,
    html`${deletionWarnings(outlook).map(({ tone, text }) => html`<p class="notice ${tone}">${text}</p>`)}
      <div class="card">
        <h2>Removed</h2>
        <p>${WHAT_DELETION_DOES.removed}</p>
      </div>
      <div class="card">
        <h2>Kept</h2>
        <p>${WHAT_DELETION_DOES.kept}</p>
      </div>
      <div class="final">
        ${form({}, 'Delete my account', [
          html`<input type="hidden" name="email" value="${email}" />
            <input type="hidden" name="shownLossPence" value="${lossOnDeletion(outlook)}" />`,
          passwordField({}, 'Type it again to confirm.'),
        ])}
      </div>
      <a class="link" href="/app/">Keep my account</a>`,
  );

export const accountDeletedPage = (): Page =>
  accountPage(
    'Your account has been deleted',
    'You are signed out everywhere. A refund to your card can take up to 10 working days to show.',
  );
