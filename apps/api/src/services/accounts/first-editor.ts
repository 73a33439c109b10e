import { atomically, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { hashPassword } from './passwords';
import { replacePassword } from './recovery';
import { createAccount } from './registration';

interface Editor {
  email: string;
  password: string;
  displayName: string;
}

/** For the operator. An account that already exists gets the new password, so this also recovers a lost one. */
export const ensureEditor = (arena: Arena, editor: Editor): Promise<'created' | 'recovered'> =>
  atomically(arena, async (tx) => {
    const existing = await tx.db
      .updateTable('users')
      .set((eb) => ({ role: 'editor', version: eb('version', '+', 1) }))
      .where('email', '=', editor.email)
      .returning('id')
      .executeTakeFirst();
    if (existing) await replacePassword(tx, existing.id, await hashPassword(editor.password));
    await recordChange(tx, {
      actorId: null,
      action: 'role',
      subjectId:
        existing?.id ?? (await createAccount(tx, { ...editor, role: 'editor', emailConfirmed: true })),
      summary: 'Made an editor with a new password, from the command line',
    });
    return existing ? 'recovered' : 'created';
  });
