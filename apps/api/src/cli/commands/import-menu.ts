import type { Command } from 'commander';

export function addImportMenu(_program: Command): void {}
