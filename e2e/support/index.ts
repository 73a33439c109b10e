import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { ArenaEvent } from '@arena/shared';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { launch, type TestArena } from '../../apps/api/test/support/launch';
import { describeDemo, type Demo } from './demo';
import { startDemoServer } from './demo-server';
import type { Person } from './people';

export { expect, type Demo, type Person };
export { newCredentials, signInAs } from './people';

interface AppVisit {
  /** A guest when left out. */
  as?: Person;
  /** The chosen event. With none, the app is a fresh install. */
  event?: ArenaEvent;
  /** A link path, such as `shop` or `orders/<id>`. */
  path?: string;
}

interface Fixtures {
  /** Each call opens a separate browser. Reloading its page is a restart of the app. */
  openApp: (visit?: AppVisit) => Promise<Page>;
  /** At the demo and as its editor unless told otherwise; `as: null` is signed out. `path` follows `/staff/`. */
  openConsole: (visit?: { as?: { token: string } | null; path?: string; at?: string }) => Promise<Page>;
  /** An empty arena beside the demo, for a test that moves the clock or changes a setting. */
  startOwnServer: (env?: Record<string, string>) => Promise<TestArena>;
  openBrowser: (path: string, saved: Record<string, string | undefined>, options?: object) => Promise<Page>;
}

export const test = base.extend<Fixtures, { demo: Demo }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startDemoServer();
      try {
        await use(await describeDemo(server));
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  baseURL: ({ demo }, use) => use(demo.url),

  // eslint-disable-next-line no-empty-pattern
  startOwnServer: async ({}, use) => {
    const ARENA_DATA_DIR = await mkdtemp(join(tmpdir(), 'arena-e2e-'));
    let server: TestArena | undefined;
    await use(async (env) => (server = await launch({ ARENA_DATA_DIR, ...env })));
    await server?.stop();
    await rm(ARENA_DATA_DIR, { recursive: true, force: true });
  },

  // An error that a page does not catch fails the test.
  openBrowser: async ({ browser, demo }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (path, saved, options) => {
      const { origin } = new URL(path, demo.url);
      const localStorage = Object.entries(saved).flatMap(([name, value]) => (value ? [{ name, value }] : []));
      const context = await browser.newContext({
        baseURL: demo.url,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (problem) => errors.push(problem.error().stack ?? problem.error().message));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  openApp: ({ openBrowser }, use) =>
    use(({ as, event, path = '' } = {}) =>
      openBrowser(`/app/${path}`, {
        'arena.token': as?.token,
        'arena.choice':
          event && JSON.stringify({ state: { venueId: event.venueId, eventId: event.id }, version: 0 }),
      }),
    ),

  openConsole: ({ openBrowser, demo }, use) =>
    use(({ as = demo.editor, path = '', at = demo.url } = {}) =>
      openBrowser(
        `${at}/staff/${path}`,
        { 'arena.console.token': as?.token },
        { viewport: { width: 1280, height: 900 } },
      ),
    ),
});

/** Text that is on show. Screens further down the stack stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`);
  expect(serious).toEqual([]);
}
