import { ACCOUNT_PAGES, deleteOwnAccount, deletionForm, DONE, getDeletionOutlook } from '@arena/shared';
import type { Edge } from '../http/edge';
import { sendPage } from '../pages/layout';
import { accountDeletedPage, deletionStartPage, deletionWarningPage } from '../pages/sign-in/deletion';
import { PAGE, submit } from '../pages/sign-in/submit';
import { checkPassword } from '../services/accounts/credentials';
import { eraseAccount, eraseOwnAccount, readDeletionOutlook } from '../services/accounts/deletion';
import { Refusal } from '../services/refusal';

// Reloading the last page comes here too.
const NO_MATCH = 'That email address and password do not match. If you have deleted the account, it is gone.';

export function accountDeletionRoutes({ app, arena, serve }: Edge): void {
  serve(getDeletionOutlook, ({ actor }) => readDeletionOutlook(arena, actor.id));
  serve(deleteOwnAccount, ({ actor, body }) => eraseOwnAccount(arena, actor.id, body).then(() => DONE));

  app.get(ACCOUNT_PAGES.deletion, PAGE, (_request, reply) => sendPage(reply, deletionStartPage({})));
  app.post(ACCOUNT_PAGES.deletion, PAGE, (request, reply) =>
    submit(request, reply, deletionForm, deletionStartPage, async ({ email, password, shownLossPence }) => {
      const owner = await checkPassword(arena, email, password);
      if (!owner) throw new Refusal(400, 'wrong_password', NO_MATCH);
      if (shownLossPence === undefined)
        return sendPage(reply, deletionWarningPage(email, await readDeletionOutlook(arena, owner.id)));
      await eraseAccount(arena, owner.id, shownLossPence);
      return sendPage(reply, accountDeletedPage());
    }),
  );
}
