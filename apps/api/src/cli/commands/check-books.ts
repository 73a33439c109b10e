import { uuid, type BooksCheck } from '@arena/shared';
import { InvalidArgumentError, type Command } from 'commander';
import { checkBooks } from '../../services/books/check-books';
import { demoOption, withArena } from '../with-arena';

function parseEventId(typed: string): string {
  const id = uuid.safeParse(typed).data;
  if (!id) throw new InvalidArgumentError("Give the event's id, which is in its address in the console.");
  return id;
}

function describe({ problems, more, checked }: BooksCheck): string {
  const scope = `Orders checked: ${checked.orders}. Card payments checked: ${checked.payments}.`;
  if (problems.length === 0) return `The books agree. ${scope}`;
  return [
    ...problems.map(({ area, where, message }) => `[${area}] ${where}: ${message}`),
    `The books do not agree. Problems: ${problems.length}${more ? ', and more that are not listed' : ''}. ${scope}`,
  ].join('\n');
}

export function addCheckBooks(program: Command): void {
  program
    .command('check-books')
    .description('check that orders, payments, refunds, credit, stock, slots and offers agree; exit 1 if not')
    .option('--event <id>', 'check only this event', parseEventId)
    .option('--json', 'print the result as JSON')
    .addOption(demoOption())
    .action(async (options: { event?: string; json?: boolean; demo?: boolean }) => {
      const result = await withArena(options, (arena) => checkBooks(arena, { eventId: options.event }));
      console.log(options.json ? JSON.stringify(result) : describe(result));
      if (result.problems.length > 0) process.exitCode = 1;
    });
}
