import path from 'node:path';
import { sumOf } from '@arena/shared';
import type { Command } from 'commander';
import { openDatabase } from '../../data/database';
import { backUp } from '../../services/backup/back-up';
import { restore } from '../../services/backup/restore';
import { readSettings } from '../../settings';
import { demoOption } from '../with-arena';

/** Neither command migrates first: a backup before an upgrade must be of the data as it stands. */
const action =
  (work: typeof backUp, outcome: string) =>
  async (file: string, { demo }: { demo?: boolean }): Promise<void> => {
    const settings = readSettings(process.env, { demo });
    const db = await openDatabase(settings);
    const { rows } = await work(db, settings, path.resolve(file)).finally(() => db.destroy());
    console.log(`${sumOf(Object.values(rows), Number)} rows and the media folder ${outcome} ${file}`);
  };

export function addBackup(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database and media to a new .tar.gz file')
    .addOption(demoOption())
    .action(action(backUp, 'saved to'));
  program
    .command('restore <file>')
    .description('fill an empty database and media folder from a backup')
    .addOption(demoOption())
    .action(action(restore, 'restored from'));
}
