import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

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
  const call = (program, ...args) =>
    execFileSync(path.join(binDir, program), ['-D', 'data', ...args], { ...owner, cwd: dir, stdio: 'pipe' });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const control = (...args) => call('pg_ctl', '-w', '-l', 'log', '-o', options, ...args);
  call('initdb', '--auth=trust', '--username=arena', '--encoding=UTF8', '--locale=C', '--no-sync');
  control('start');
  return {
    url: `postgres://arena@127.0.0.1:${port}/postgres`,
    /** As after a crash: connections are cut, and the server recovers from its log. */
    restart: () => void control('-m', 'immediate', 'restart'),
    stop() {
      control('-m', 'immediate', 'stop');
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
