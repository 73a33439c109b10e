#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { addBackup } from './commands/backup';
import { addCheckBooks } from './commands/check-books';
import { addCreateEditor } from './commands/create-editor';
import { addDemo } from './commands/demo';
import { addImportMenu } from './commands/import-menu';
import { addResetPassword } from './commands/reset-password';
import { addServe } from './commands/serve';
import { addVerifyDraw } from './commands/verify-draw';
import { describeFailure } from './describe-failure';

const program = new Command('arena')
  .description("The arena's server and its tools. Settings come from the environment.")
  .version(version);
for (const addCommand of [
  addDemo,
  addServe,
  addCreateEditor,
  addResetPassword,
  addImportMenu,
  addCheckBooks,
  addVerifyDraw,
  addBackup,
])
  addCommand(program);

// Node's own report prints every field of an error, and a database's can hold a row.
process.on('uncaughtException', (error) => {
  console.error(describeFailure(error));
  process.exit(1);
});
await program.parseAsync();
