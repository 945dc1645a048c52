import type { Locator, Page } from '@playwright/test';

/** Two taps on one spot, whatever lies there by the second. `tap()` would wait for its own target instead. */
export async function doubleTap(target: Locator, gapMs = 150): Promise<void> {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const page = target.page();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await Promise.all([tap(), page.waitForTimeout(gapMs)]);
  await tap();
}

/** Drags a finger down from the upper part of the screen. */
export async function pullDown(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...heights: number[]) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: heights.map((y) => ({ x: 8, y })) });
  await touch('touchStart', 300);
  for (let y = 330; y <= 480; y += 30) await touch('touchMove', y);
  await touch('touchEnd');
  await devTools.detach();
}
