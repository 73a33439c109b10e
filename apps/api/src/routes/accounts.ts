import { changeEmail, DONE, endSession, getProfile, saveProfile, sendConfirmationMail } from '@arena/shared';
import type { Edge } from '../http/edge';
import { resendConfirmation } from '../services/accounts/confirmation';
import { readProfile, signOut, updateEmail, updateProfile } from '../services/accounts/profile';
import { signInRoutes } from './sign-in';

export function accountsRoutes(edge: Edge): void {
  const { arena, serve } = edge;
  signInRoutes(edge);
  serve(getProfile, ({ actor }) => readProfile(arena, actor.id));
  serve(saveProfile, ({ actor, body }) => updateProfile(arena, actor.id, body));
  serve(changeEmail, ({ actor, body }) => updateEmail(arena, actor.id, body));
  serve(sendConfirmationMail, ({ actor }) => resendConfirmation(arena, actor.id).then(() => DONE));
  serve(endSession, ({ actor }) => signOut(arena, actor).then(() => DONE));
}
