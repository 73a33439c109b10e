#!/usr/bin/env node
import { Command } from 'commander';
import { Refusal } from '../services/refusal';
import { SetupProblem } from '../settings';
import { addBackup } from './commands/backup';
import { addCheckBooks } from './commands/check-books';
import { addCreateEditor } from './commands/create-editor';
import { addDemo } from './commands/demo';
import { addImportMenu } from './commands/import-menu';
import { addServe } from './commands/serve';
import { addVerifyDraw } from './commands/verify-draw';

const program = new Command('arena').description(
  "The arena's server and its tools. Settings come from the environment.",
);
for (const addCommand of [
  addDemo,
  addServe,
  addCreateEditor,
  addImportMenu,
  addCheckBooks,
  addVerifyDraw,
  addBackup,
])
  addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupProblem || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
