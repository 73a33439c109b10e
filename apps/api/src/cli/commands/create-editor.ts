import { text } from 'node:stream/consumers';
import { newAccountForm } from '@arena/shared';
import type { Command } from 'commander';
import { ensureEditor } from '../../services/accounts/first-editor';
import { newSecret } from '../../services/secrets';
import { SetupProblem } from '../../settings';
import { demoOption, withArena } from '../with-arena';

interface Options {
  name: string;
  passwordStdin?: boolean;
  demo?: boolean;
}

export function addCreateEditor(program: Command): void {
  program
    .command('create-editor')
    .description("make an editor's account, or give an existing account the role and a new password")
    .argument('<email>')
    .option('--name <name>', 'the name that other staff see', 'Editor')
    .option('--password-stdin', 'read the password from standard input, in place of making one up')
    .addOption(demoOption())
    .action(async (email: string, options: Options) => {
      const password = options.passwordStdin
        ? (await text(process.stdin)).replace(/\r?\n$/, '')
        : newSecret();
      const { data: editor, error } = newAccountForm.safeParse({
        email,
        password,
        displayName: options.name,
      });
      if (error)
        throw new SetupProblem(
          error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
        );
      const outcome = await withArena(options, (arena) => ensureEditor(arena, editor));
      console.log(
        outcome === 'created'
          ? `${editor.email} is now an editor.`
          : `${editor.email} is an editor with a new password, and has been signed out everywhere.`,
      );
      if (!options.passwordStdin) console.log(`Password: ${password}`);
    });
}
