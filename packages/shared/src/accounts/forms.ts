import { z } from 'zod';
import { displayName, emailAddress, typedPassword } from './profile';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

export const newPassword = z
  .string('Choose a password.')
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

/** The server's own pages, besides the two OAuth addresses in `SIGN_IN`. */
export const ACCOUNT_PAGES = {
  register: '/oauth/register',
  forgot: '/account/forgot-password',
  reset: '/account/reset-password',
  confirm: '/account/confirm-email',
  deletion: '/account/delete',
} as const;

export const signInForm = z.object({ email: emailAddress, password: typedPassword });
export const newAccountForm = z.object({ displayName, email: emailAddress, password: newPassword });
/** Without `shownLossPence` it only asks for the warning. */
export const deletionForm = signInForm.extend({
  shownLossPence: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
});
export const forgotPasswordForm = z.object({ email: emailAddress });
export const resetPasswordForm = z.object({ password: newPassword });
