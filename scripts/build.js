// Usage: node scripts/build.js [server] [console] [app]. Builds those that are stale, or all three.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { expoExport, root, run, whenStale } from './run.js';

const COMMON = ['package-lock.json', 'scripts/build.js', 'packages'];

function precompress(folder) {
  for (const name of readdirSync(path.join(root, folder), { recursive: true })) {
    const file = path.join(root, folder, name);
    if (/\.(js|css|ttf)$/.test(name)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

const parts = {
  server: () =>
    whenStale('dist/server', [...COMMON, 'apps/api'], async () => {
      rmSync(path.join(root, 'dist/server'), { recursive: true, force: true });
      await build({
        absWorkingDir: root,
        entryPoints: ['apps/api/src/cli/arena.ts'],
        outdir: 'dist/server',
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // Node keeps the source in memory. Names and short lines stay, so that a stack trace can be read.
        minifyWhitespace: true,
        minifySyntax: true,
        lineLimit: 200,
        // Those with native code or WebAssembly are installed beside the bundle.
        external: [
          ...Object.keys(JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')).dependencies),
          'pg-native',
        ],
        banner: {
          js: "import { createRequire as bundledRequire } from 'node:module'; const require = bundledRequire(import.meta.url);",
        },
      });
    }),
  console: () =>
    whenStale('dist/console', [...COMMON, 'apps/console'], () => {
      run('vite build --logLevel warn --outDir ../../dist/console --emptyOutDir', { cwd: 'apps/console' });
      precompress('dist/console');
    }),
  app: () =>
    whenStale('dist/app', [...COMMON, 'apps/mobile'], () => {
      // The web build calls the server that serves it, whatever address is set for a phone build.
      run(`${expoExport} --platform web --output-dir ../../dist/app`, {
        cwd: 'apps/mobile',
        env: { EXPO_PUBLIC_SERVER_URL: '' },
      });
      precompress('dist/app');
    }),
};

const wanted = process.argv.slice(2);
for (const name of wanted.length > 0 ? wanted : Object.keys(parts)) await parts[name]();
