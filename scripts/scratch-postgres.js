import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export async function freePort() {
  const probe = createServer();
  await new Promise((listening) => probe.listen(0, '127.0.0.1', listening));
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway PostgreSQL server on loopback, from the programs in `binDir`. */
export async function startScratchPostgres(binDir, { durable = false } = {}) {
  const dir = mkdtempSync(path.join(tmpdir(), 'arena-postgres-'));
  const owner = unprivileged();
  if (owner.uid) chownSync(dir, owner.uid, owner.gid);
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const command = (program, ...args) => [
    path.join(binDir, program),
    ['-D', 'data', ...args],
    { ...owner, cwd: dir },
  ];
  const control = (...args) => command('pg_ctl', '-w', '-l', 'log', '-o', options, ...args);
  const execute = async (what) => void (await promisify(execFile)(...what));
  const start = () => execute(control('start'));
  await execute(
    command('initdb', '--auth=trust', '--username=arena', '--encoding=UTF8', '--locale=C', '--no-sync'),
  );
  await start();
  return {
    url: `postgres://arena@127.0.0.1:${port}/postgres`,
    /** Connections are cut, and `start` recovers from the log. */
    crash: () => execute(control('-m', 'immediate', 'stop')),
    start,
    /** Synchronous, so that it can run as a process exits. It does not mind a server that is down. */
    stop() {
      spawnSync(...control('-m', 'immediate', 'stop'));
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
