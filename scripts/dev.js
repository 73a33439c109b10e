// The demo's server, the console and Metro together, each reloading on a change.
import { installIfStale, root, toolEnv } from './run.js';

await installIfStale();
const { concurrently } = await import('concurrently');

const env = { EXPO_PUBLIC_SERVER_URL: `http://localhost:${process.env.PORT ?? 4000}`, ...toolEnv };
const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false apps/api/src/cli/arena.ts demo', env },
    { name: 'console', command: 'npm run -s dev -w @arena/console', env },
    { name: 'app', command: 'npm run -s dev -w @arena/mobile', env },
  ],
  { cwd: root, prefix: 'name', killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
