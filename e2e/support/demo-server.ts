import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { root } from '../../scripts/run.js';

export interface DemoServer {
  url: string;
  accounts: { name: string; email: string; password: string }[];
  /** All that it has printed, which includes the mail that it would have sent. */
  output(): string;
  stop(): Promise<void>;
}

/** Runs `arena demo` from source, on a free port and in a folder of its own. */
export async function startDemoServer(): Promise<DemoServer> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'arena-e2e-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/api/src/cli/arena.ts', 'demo'], {
    cwd: root,
    env: { PATH: process.env.PATH, PORT: '0', ARENA_DATA_DIR: dataDir },
  });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  };

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => {
        output += chunk;
        const ready = /Ready at (\S+)\s/.exec(output);
        if (ready) resolve(ready[1]);
      });
    void exited.then(stop).then(() => reject(new Error(`The demo did not start:\n${output}`)));
  });
  const accounts = JSON.parse(await readFile(path.join(dataDir, 'demo', 'demo-accounts.json'), 'utf8'));
  return { url, accounts, output: () => output, stop };
}
