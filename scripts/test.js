// Installs what is missing, then runs every check. One that fails does not stop the rest.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium, findPostgres } from './find-tools.js';
import { expoExport, installIfStale, run } from './run.js';
import { startScratchPostgres } from './scratch-postgres.js';

await installIfStale();

const postgresPrograms = findPostgres();
const needsPostgres = !postgresPrograms && 'install PostgreSQL 15 or later (apt install postgresql)';
const needsChromium = !findChromium() && 'install Chromium (apt install chromium), or set CHROMIUM_PATH';

async function testOnServer() {
  const postgres = await startScratchPostgres(postgresPrograms);
  try {
    run('vitest run --project api', { env: { TEST_DATABASE_URL: postgres.url } });
  } finally {
    postgres.stop();
  }
}

/** Catches imports that only the web accepts. */
function exportForPhones() {
  const output = mkdtempSync(path.join(tmpdir(), 'arena-export-'));
  try {
    run(
      `${expoExport} --platform ios --platform android --no-bytecode --no-minify --output-dir "${output}"`,
      {
        cwd: 'apps/mobile',
      },
    );
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

const suites = [
  ['lint and types', () => run('concurrently --group --raw "npm run -s lint" "npm run -s typecheck"')],
  ['build', () => run('node scripts/build.js')],
  [
    'rules, and the API on the embedded database',
    () => run('vitest run', { env: { TEST_DATABASE_URL: '' } }),
  ],
  ['the API on a PostgreSQL server', testOnServer, needsPostgres],
  ['a small sold-out night', () => run('tsx bench/night/night.ts --small'), needsPostgres],
  ['screens on iOS and Android presets', () => run('jest', { cwd: 'apps/mobile' })],
  ['iOS and Android bundles', exportForPhones],
  ['browser tests', () => run('playwright test -c e2e'), needsChromium],
];

const summary = [];
const counts = { passed: 0, failed: 0, skipped: 0 };
for (const [name, runSuite, missing] of suites) {
  if (missing) {
    counts[process.env.CI === 'true' ? 'failed' : 'skipped']++;
    summary.push(`LEFT OUT  ${name}: ${missing}`);
    continue;
  }
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  let outcome = 'passed';
  try {
    await runSuite();
  } catch (error) {
    console.error(error.message);
    outcome = 'failed';
  }
  counts[outcome]++;
  summary.push(`${outcome.padEnd(9)} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}
console.log(
  `\n${summary.join('\n')}\nsuites: ${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`,
);
process.exitCode = counts.failed > 0 ? 1 : 0;
