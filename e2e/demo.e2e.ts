import { expect, test } from './support';

test('the demo plays for a minute offline, and leads to Sign up', async ({ page, context }) => {
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Watch demo' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Watch demo' }).tap();
  await expect(page.getByText('The guard is armed')).toBeVisible();

  await page.clock.runFor(11_000);
  await expect(page.getByText('The largest size allowed is 5 lots')).toBeVisible();
  await page.clock.runFor(32_000);
  await expect(page.getByText('closed $450 short of the limit')).toBeVisible();
  await page.clock.runFor(17_000);
  await page.getByRole('button', { name: 'Sign up' }).tap();
  await expect(page).toHaveURL('/sign-up');
});

test('with reduced motion the demo moves only on a tap, and can be skipped', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await page.goto('/demo');
  await expect(page.getByText('The guard is armed')).toBeVisible();
  await page.clock.runFor(10_000);
  await expect(page.getByText('The guard is armed')).toBeVisible();

  await page.getByRole('button', { name: 'Next' }).tap();
  await expect(page.getByText('You go in too big')).toBeVisible();
  await page.getByRole('button', { name: 'Skip' }).tap();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
});
