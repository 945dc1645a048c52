import { test as base, expect, type PlaywrightTestArgs } from '@playwright/test';

import type { ServerProcess } from '../../api/src/testing/server-process';
import { startServer } from './server';
import { START, World } from './world';

/** Each worker has a scripted server of its own, which `world` empties before each test. */
export const test = base.extend<{ world: World; isRelaunched: boolean }, { server: ServerProcess }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer({ TRG_SCRIPTED: '1' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  isRelaunched: [false, { option: true }],

  world: async ({ server, page, isRelaunched }, use) => {
    const world = new World(server.url, page, isRelaunched);
    await world.request('POST', '/sandbox/reset', { now: START });
    await use(world);
  },

  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

type TestBody = (fixtures: PlaywrightTestArgs & { world: World }) => Promise<void>;

/** Declares a test twice. The second time, `world.open` opens the app from what an earlier launch has saved. */
export function testEachLaunch(title: string, body: TestBody): void {
  test(title, body);
  test.describe('after a relaunch', () => {
    test.use({ isRelaunched: true });
    test(title, body);
  });
}

export { expect };
export { doubleTap, pullDown } from './gestures';
export { EURUSD } from '../../api/src/testing/scripted-account';
export { BROKER, EMAIL, INVESTOR_PASSWORD, PASSWORD, START } from './world';
