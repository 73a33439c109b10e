// Usage: node scripts/check-install.js [file] [git]. Installs the package elsewhere, as an arena would, and runs it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { root } from './run.js';

const TOOLCHAIN = ['expo', 'react-native', 'metro', 'vite', 'typescript'];
const scratch = mkdtempSync(path.join(tmpdir(), 'arena-install-'));

// `npm run` hands this project's settings down, and somebody installing the package has none of them.
const outsideEnv = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(ignore_scripts|local_prefix)$/.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env: outsideEnv, encoding: 'utf8' });

const sources = {
  file: () => path.join(scratch, npm(root, 'pack', '--pack-destination', scratch).trim().split('\n').at(-1)),
  // This is the last commit, and not the files as they stand.
  git: () => `git+${pathToFileURL(root)}`,
};

function install(name) {
  const cwd = path.join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(path.join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--no-audit', '--no-fund', sources[name]());
  const installed = (wanted) => existsSync(path.join(cwd, 'node_modules', wanted));
  assert.deepEqual(TOOLCHAIN.filter(installed), [], "The app's toolchain came with the package.");
  return {
    cwd,
    command: path.join(cwd, 'node_modules/.bin/arena'),
    env: { PATH: process.env.PATH, PORT: '0' },
  };
}

const runCommand = ({ command, ...options }, ...args) =>
  execFileSync(command, args, { ...options, encoding: 'utf8' });

async function whileServing({ command, ...options }, subcommand, check) {
  const server = spawn(command, [subcommand], {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 180_000,
  });
  const exited = once(server, 'exit');
  try {
    let url;
    for await (const line of createInterface(server.stdout)) {
      url = /(?:Ready|listening) at (http:[^\s"]+)/.exec(line)?.[1];
      if (url) break;
    }
    assert.ok(url, `arena ${subcommand} did not start.`);
    server.stdout.resume();
    await check(async (address) => {
      const response = await fetch(new URL(address, url));
      assert.equal(response.status, 200, `${address} answered ${response.status}.`);
      return response.text();
    });
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0, `arena ${subcommand} did not stop cleanly.`);
}

async function checkFrontEnds(arena, get) {
  for (const [prefix, folder] of [
    ['/app/', 'app'],
    ['/staff/', 'console'],
  ]) {
    await get(/<script[^>]* src="([^"]+)"/.exec(await get(prefix))[1]);
    const files = readdirSync(path.join(arena.cwd, 'node_modules/arena/dist', folder), { recursive: true });
    if (folder === 'app') await get(prefix + files.find((file) => file.endsWith('.ttf')));
  }
}

async function checkInstalled(arena) {
  const venuesFrom = async (get) => JSON.parse(await get('/api/venues'));
  await whileServing(arena, 'demo', async (get) => {
    await checkFrontEnds(arena, get);
    const [venue] = await venuesFrom(get);
    const [event] = JSON.parse(await get(`/api/venues/${venue.id}/events`));
    await get(`${event.artworkUrl}?w=320`);
    assert.notDeepEqual(JSON.parse(await get(`/api/events/${event.id}/menu`)).items, []);
  });
  assert.match(runCommand(arena, 'check-books', '--demo'), /The books agree/);

  assert.match(runCommand(arena, 'create-editor', 'editor@example.test'), /is now an editor/);
  await whileServing(arena, 'serve', async (get) => {
    await get('/health');
    await checkFrontEnds(arena, get);
    assert.deepEqual(await venuesFrom(get), []);
  });

  runCommand(arena, 'backup', 'demo.tar.gz', '--demo');
  const restored = { ...arena, env: { ...arena.env, ARENA_DATA_DIR: 'restored' } };
  runCommand(restored, 'restore', 'demo.tar.gz');
  await whileServing(restored, 'serve', async (get) => assert.notDeepEqual(await venuesFrom(get), []));
}

try {
  const wanted = process.argv.slice(2);
  for (const name of wanted.length > 0 ? wanted : Object.keys(sources)) {
    console.log(`Installing from ${name}...`);
    await checkInstalled(install(name));
    console.log(`From ${name}: demo, check-books, create-editor, serve, backup and restore work.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
