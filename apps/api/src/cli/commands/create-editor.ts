import type { Command } from 'commander';

export function addCreateEditor(_program: Command): void {}
