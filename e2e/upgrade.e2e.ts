import { readFileSync } from 'node:fs';

import { expect, test } from './support';
import { button } from './support/ticket';
import { SAVED_CACHE } from './support/world';

const readJson = (path: string) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));

test('what release 0.2.0 saved fills every screen, with no server in reach', async ({ page, world }) => {
  const saved = { ...readJson('../mobile/src/testing/saved-cache-0.2.0.json'), timestamp: Date.now() };
  await world.signUp();
  await page.goto('/healthz');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SAVED_CACHE, JSON.stringify(saved)],
  );
  await world.silenceServer();
  await world.open();
  await expect(page.getByTestId('equity')).toHaveText('$9,503.90');

  for (const [screen, words] of [
    ['Rules', 'Daily loss limit'],
    ['Activity', 'Auto-protect stopped trading for today'],
    ['Discipline', 'Clean so far'],
    ['Alerts', 'Auto-protect fired'],
  ]) {
    await button(page, screen).tap();
    await expect(page.getByText(words)).toBeVisible();
    await button(page, 'Back').tap();
  }
  for (const [tab, words] of [
    ['Trade', 'Close all'],
    ['Coach', 'The largest loss was $451.00'],
    ['Journal', '-$45.10'],
    ['Settings', `Trading Risk Guardian ${readJson('../mobile/app.json').expo.version} is`],
  ]) {
    await page.getByRole('tab', { name: tab }).tap();
    await expect(page.getByText(words)).toBeVisible();
  }
});
