import { installIfStale, run } from './run.js';

await installIfStale();
run('node scripts/build.js');
process.argv.splice(2, 0, 'demo');
await import('../dist/server/arena.js');
