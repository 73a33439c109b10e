import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { drawRecordSchema, type DrawRecord } from '@arena/shared';
import type { Command } from 'commander';
import { checkDrawRecord } from '../../services/prizes/draw-rule';
import { SetupProblem } from '../../settings';

async function readSource(source: string): Promise<string> {
  if (source === '-') return text(process.stdin);
  if (!/^https?:\/\//.test(source)) return readFile(source, 'utf8');
  return (await fetch(source, { signal: AbortSignal.timeout(30_000) })).text();
}

async function readRecord(source: string): Promise<DrawRecord> {
  const content = await readSource(source).catch((error: Error) => {
    throw new SetupProblem(`Could not read ${source}: ${error.message}`);
  });
  try {
    return drawRecordSchema.parse(JSON.parse(content.trim()));
  } catch {
    throw new SetupProblem(
      `${source} is not a draw's record. One is published at /api/draws/<id>/record once the draw has run.`,
    );
  }
}

export function addVerifyDraw(program: Command): void {
  program
    .command('verify-draw')
    .description("work out a draw's winners again from its published record, with no database")
    .argument('<record>', "the record's address, a saved copy, or - for standard input")
    .option('--hash <hash>', 'the seed hash that was shown before the draw')
    .option('--entry <id>', 'an entry id that must be in the draw')
    .action(async (source: string, { hash, entry }: { hash?: string; entry?: string }) => {
      const record = await readRecord(source);
      const { winners, problems } = checkDrawRecord(record, hash);
      if (entry && !record.entryIds.includes(entry.toLowerCase()))
        problems.push(`Entry ${entry} is not in the draw.`);
      const redraws = record.picks.filter((pick) => pick.redrawReason !== null);
      console.log(
        [
          `${record.title}: ${record.prize}`,
          `Entries: ${record.entryIds.length}. Prizes: ${record.winnersCount}.`,
          ...record.notes.map((note) => `Note: ${note}`),
          ...redraws.map((pick) => `Redrawn: ${pick.entryId} (${pick.redrawReason})`),
          ...winners.map((entryId) => `Winner: ${entryId}`),
        ].join('\n'),
      );
      if (problems.length > 0)
        throw new SetupProblem(['This draw does NOT check out.', ...problems].join('\n'));
      console.log('The seed matches its hash, and these are the published winners.');
    });
}
