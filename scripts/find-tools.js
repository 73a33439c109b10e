import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const onPath = (names, folders = []) =>
  [...process.env.PATH.split(path.delimiter), ...folders]
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  onPath(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    ['/Applications/Google Chrome.app/Contents/MacOS'],
  );

/** The folder that holds initdb and pg_ctl. Debian keeps it off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian)
    ? readdirSync(debian).map((version) => path.join(debian, version, 'bin'))
    : [];
  return [...versions, ...process.env.PATH.split(path.delimiter)].find((folder) =>
    ['initdb', 'pg_ctl'].every((name) => existsSync(path.join(folder, name))),
  );
}
