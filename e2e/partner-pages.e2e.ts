import { expect, test } from './support';

const PARTNER = 'friend@example.com';

test('a partner accepts, reads the summary, and declines with one confirmation', async ({ world, page }) => {
  const latestLink = async (): Promise<string> => {
    const { messages } = await world.request('GET', `/sandbox/mail?to=${PARTNER}`);
    return messages.at(-1).text.match(/http\S+/)[0];
  };
  const status = async (): Promise<string> => (await world.request('GET', '/partner')).partner.status;
  await world.trader({ rules: { armed: true, requireSL: true } });
  await world.order();
  await world.request('POST', '/partner', { email: PARTNER });

  await page.goto(await latestLink());
  await page.getByRole('link', { name: 'Decline' }).tap();
  await page.getByRole('link', { name: 'Go back' }).tap();
  expect(await status()).toBe('invited');
  await page.getByRole('button', { name: 'Accept' }).tap();
  await expect(page.getByText('This week so far')).toBeVisible();

  await world.request('PUT', '/sandbox/clock', { now: '2026-03-09T14:00:00.000Z' });
  await page.goto(await latestLink());
  await expect(page.getByText('Week of 2 March 2026')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Grade A' })).toBeVisible();

  await page.getByRole('link', { name: 'Stop these e-mails' }).tap();
  await page.getByRole('button', { name: 'Yes, decline' }).tap();
  await expect(page.getByRole('heading', { name: 'You have declined' })).toBeVisible();
  expect(await status()).toBe('declined');

  await world.request('DELETE', '/partner');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible();
});
