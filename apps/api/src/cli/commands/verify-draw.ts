import type { Command } from 'commander';

export function addVerifyDraw(_program: Command): void {}
