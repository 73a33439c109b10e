import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { requiredText, text, uuid } from '../core/fields';

export const roleSchema = z.enum(['visitor', 'lane_staff', 'editor']);
export type Role = z.output<typeof roleSchema>;

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, such as sam@example.com.'));
export const typedPassword = z.string().min(1, 'Enter your password.').max(200, 'That is too long.');
export const displayName = requiredText(40);
export const phoneNumber = text(24).regex(/^\+?[\d ()-]{7,}$/, 'Enter a phone number, such as 07700 900123.');

export const profileSchema = z.object({
  id: uuid,
  displayName: z.string(),
  email: z.string(),
  /** True while mail is set up and this address has not been confirmed. */
  mustConfirmEmail: z.boolean(),
  phone: z.string().nullable(),
  /** The balance, including whatever this person's own unpaid checkout holds. */
  creditPence: z.int(),
  /** Offers whose limit per person this person has reached, their unpaid checkout aside. */
  usedUpOfferIds: z.array(uuid),
  role: roleSchema,
  selectedVenueId: uuid.nullable(),
  selectedEventId: uuid.nullable(),
  createdAt: z.string(),
});
export type Profile = z.output<typeof profileSchema>;

/** The OAuth 2 addresses and clients. Sign-in is the authorization code flow with PKCE (S256). */
export const SIGN_IN = {
  authorizePath: '/oauth/authorize',
  tokenPath: '/oauth/token',
  app: { clientId: 'arena-app', nativeRedirect: 'arena://signed-in', webRedirectPath: '/app/signed-in' },
  console: { clientId: 'arena-console', webRedirectPath: '/staff/' },
} as const;

export const getProfile = endpoint({
  method: 'GET',
  path: '/api/me',
  summary: 'Read your profile',
  access: 'signed_in',
  response: profileSchema,
});

export const saveProfile = endpoint({
  method: 'PUT',
  path: '/api/me',
  summary: 'Change the parts of your profile that are sent',
  access: 'signed_in',
  body: z
    .object({
      displayName,
      phone: phoneNumber.nullable(),
      selectedEventId: uuid.nullable(),
      pushToken: text(400).nullable(),
    })
    .partial(),
  response: profileSchema,
});

export const changeEmail = endpoint({
  method: 'PUT',
  path: '/api/me/email',
  summary: 'Change your email address',
  access: 'signed_in',
  body: z.object({ email: emailAddress, password: typedPassword }),
  response: profileSchema,
});

export const sendConfirmationMail = endpoint({
  method: 'POST',
  path: '/api/me/confirmation-mail',
  summary: 'Send a link that confirms your email address',
  access: 'signed_in',
  response: done,
});

export const endSession = endpoint({
  method: 'DELETE',
  path: '/api/session',
  summary: 'Sign out, which revokes the token',
  access: 'signed_in',
  response: done,
});
