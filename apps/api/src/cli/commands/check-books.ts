import type { Command } from 'commander';

export function addCheckBooks(_program: Command): void {}
