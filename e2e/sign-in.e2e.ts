import { doubleTap, EMAIL, expect, PASSWORD, test } from './support';

test('a forgotten password is replaced with a mailed code', async ({ page, world }) => {
  await world.trader();
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('textbox', { name: 'Password' }).fill(`not ${PASSWORD}`);
  await doubleTap(page.getByRole('button', { name: 'Continue' }));
  await expect(page.getByRole('alert')).toContainText(/password/);
  expect(await page.evaluate(() => getSelection().toString())).toBe('');

  await page.getByRole('button', { name: 'I forgot my password' }).tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('textbox', { name: 'New password' }).fill('another long password');
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('long password');

  await page.reload();
  await page.getByRole('textbox', { name: 'New password' }).fill('another long password');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByLabel('Code').fill(await world.mailedCode());

  await expect(page.getByTestId('equity')).toHaveText('$10,000.00');
  await world.request('POST', '/auth/login', { email: EMAIL, password: 'another long password' });
});

test('a session ended elsewhere returns to Sign in, and leaves no account data behind', async ({
  page,
  world,
}) => {
  await world.trader();
  await world.open();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(world.accountId);

  await world.request('POST', '/auth/logout', {});
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(stored).not.toContain(world.accountId);
  expect(await stored()).not.toContain(world.token);
});

test('a double tap mails one code, and the code step survives a relaunch', async ({ page, world }) => {
  await world.trader();
  const mailCount = async () => (await world.request('GET', `/sandbox/mail?to=${EMAIL}`)).messages.length;
  const before = await mailCount();
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await doubleTap(page.getByRole('button', { name: 'Continue' }));
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();

  await page.goto('/');
  await page.getByLabel('Code').fill(await world.mailedCode());
  await expect(page.getByRole('tab', { name: 'Journal' })).toBeVisible();
  expect(await mailCount()).toBe(before + 1);
});

test('signed out, Back works after a reload and an unknown address leads to Welcome', async ({ page }) => {
  await page.goto('/sign-up');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Risk disclosure')).toBeVisible();
  await page.goto('/no-such-screen');
  await expect(page.getByText('Risk disclosure')).toBeVisible();
});
