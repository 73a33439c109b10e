import {
  ACCOUNT_PAGES,
  forgotPasswordForm,
  newAccountForm,
  resetPasswordForm,
  SIGN_IN,
  signInForm,
} from '@arena/shared';
import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { z } from 'zod';
import type { Edge } from '../http/edge';
import { sendErrorPage, sendPage, type Page } from '../pages/layout';
import * as pages from '../pages/sign-in';
import { isExpiredLink, PAGE, PUBLIC, submit } from '../pages/sign-in/submit';
import { confirmEmail } from '../services/accounts/confirmation';
import { signIn, type Proven } from '../services/accounts/credentials';
import { linkOwner } from '../services/accounts/mail-links';
import { exchangeCode, grantCode, readAuthorization, type Authorization } from '../services/accounts/oauth';
import { askForReset, resetPassword } from '../services/accounts/recovery';
import { signUp } from '../services/accounts/registration';
import { canSendMail } from '../services/mail';

type ByLink = { Params: { secret: string } };

const linkPage = (expired: () => Page): RouteShorthandOptions => ({
  ...PUBLIC,
  errorHandler: (error, request, reply) =>
    isExpiredLink(error) ? sendPage(reply.code(410), expired()) : sendErrorPage(error, request, reply),
});

function oauthRoutes({ app, arena }: Edge): void {
  function proveBy<Form extends z.ZodType>(
    path: string,
    page: (authorization: Authorization, state: pages.FormState) => Page,
    schema: Form,
    prove: (form: z.output<Form>) => Promise<Proven>,
  ): void {
    app.get(path, PAGE, (request, reply) =>
      sendPage(reply, page(readAuthorization(arena, request.query), {})),
    );
    app.post(path, PAGE, (request, reply) => {
      const authorization = readAuthorization(arena, request.query);
      return submit(
        request,
        reply,
        schema,
        (state) => page(authorization, state),
        async (form) => reply.redirect(await grantCode(arena, authorization, await prove(form)), 303),
      );
    });
  }

  proveBy(SIGN_IN.authorizePath, pages.signInPage, signInForm, (form) =>
    signIn(arena, form.email, form.password),
  );
  proveBy(ACCOUNT_PAGES.register, pages.newAccountPage, newAccountForm, (form) => signUp(arena, form));
  app.post(SIGN_IN.tokenPath, PUBLIC, async (request, reply) => {
    const { status, body } = await exchangeCode(arena, request.body);
    return reply.code(status).send(body);
  });
}

function recoveryRoutes({ app, arena }: Edge): void {
  // Someone who came from an expired link has no sign-in to go back to.
  const startedFrom = ({ query }: FastifyRequest): Authorization | null =>
    'client_id' in (query as object) ? readAuthorization(arena, query) : null;

  app.get(ACCOUNT_PAGES.forgot, PAGE, (request, reply) =>
    sendPage(
      reply,
      canSendMail(arena)
        ? pages.forgotPasswordPage(startedFrom(request), {})
        : pages.noMailPage(startedFrom(request)),
    ),
  );
  app.post(ACCOUNT_PAGES.forgot, PAGE, (request, reply) => {
    const authorization = startedFrom(request);
    return submit(
      request,
      reply,
      forgotPasswordForm,
      (state) => pages.forgotPasswordPage(authorization, state),
      async ({ email }) => {
        await askForReset(arena, email);
        return sendPage(reply, pages.resetSentPage(authorization, email, arena.settings.demo));
      },
    );
  });

  const [path, options] = [`${ACCOUNT_PAGES.reset}/:secret`, linkPage(pages.resetExpiredPage)];
  app.get<ByLink>(path, options, async ({ params }, reply) => {
    await linkOwner(arena, params.secret, 'reset');
    return sendPage(reply, pages.newPasswordPage({}));
  });
  app.post<ByLink>(path, options, (request, reply) =>
    submit(request, reply, resetPasswordForm, pages.newPasswordPage, async ({ password }) => {
      await resetPassword(arena, request.params.secret, password);
      return sendPage(reply, pages.passwordChangedPage());
    }),
  );
}

function confirmationRoutes({ app, arena }: Edge): void {
  const [path, options] = [`${ACCOUNT_PAGES.confirm}/:secret`, linkPage(pages.confirmationExpiredPage)];
  app.get<ByLink>(path, options, async ({ params }, reply) => {
    await linkOwner(arena, params.secret, 'confirm');
    return sendPage(reply, pages.confirmEmailPage());
  });
  app.post<ByLink>(path, options, async ({ params }, reply) => {
    await confirmEmail(arena, params.secret);
    return sendPage(reply, pages.emailConfirmedPage());
  });
}

export function signInRoutes(edge: Edge): void {
  oauthRoutes(edge);
  recoveryRoutes(edge);
  confirmationRoutes(edge);
}
