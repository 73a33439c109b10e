import { emailAddress } from '@arena/shared';
import type { Command } from 'commander';
import { issuePassword } from '../../services/accounts/recovery';
import { SetupProblem } from '../../settings';
import { demoOption, withArena } from '../with-arena';

export function addResetPassword(program: Command): void {
  program
    .command('reset-password')
    .description('give an account a new password, for an owner who cannot be sent a link')
    .argument('<email>')
    .addOption(demoOption())
    .action(async (typed: string, options: { demo?: boolean }) => {
      const { data: email } = emailAddress.safeParse(typed);
      const password = email && (await withArena(options, (arena) => issuePassword(arena, email)));
      if (!password) throw new SetupProblem('No account has that email address.');
      console.log(`${email} has been signed out everywhere.\nPassword: ${password}`);
    });
}
