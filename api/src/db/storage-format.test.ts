import { copyFileSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { ApiClient, PASSWORD } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { scratchFolder } from '../testing/scratch-folder';
import { startTestServer } from '../testing/test-server';
import { backUp } from './backup';
import { STORAGE_FORMAT } from './migrate';

/** One database of each format that was ever released. None is ever changed or removed. */
const FIXTURES = fileURLToPath(new URL('testing/formats', import.meta.url));
const email = 'trader@example.com';

it('has a fixture of the current format, and writes one to commit if not', async () => {
  const fixture = join(FIXTURES, `format-${STORAGE_FORMAT}.sqlite`);
  const wasThere = existsSync(fixture);
  if (!wasThere) {
    const databaseUrl = join(scratchFolder(), 'guardian.sqlite');
    await busyTrader(await startTestServer({ databaseUrl }), { email });
    await backUp(databaseUrl, fixture);
  }
  expect(wasThere).toBe(true);
});

it.each(readdirSync(FIXTURES))('opens %s with everything in it', async (name) => {
  const databaseUrl = join(scratchFolder(), 'guardian.sqlite');
  copyFileSync(join(FIXTURES, name), databaseUrl);
  const server = await startTestServer({ databaseUrl });
  await server.ok('POST', '/auth/login', { email, password: PASSWORD });
  const { token } = await server.ok('POST', '/auth/verify', { email, code: await server.lastCode(email) });
  const get = (path) => new ApiClient(server.url, token).ok('GET', path);

  const account = (await get('/accounts')).accounts.find(({ connectedAt }) => connectedAt);
  expect(account).toMatchObject({
    rules: { armed: true, dailyLossLimit: '500', lockedUntil: '2027-01-13T00:00:00.000Z' },
    lockouts: [{ cause: 'dailyLoss', until: '2027-01-13T00:00:00.000Z' }],
  });
  expect((await get(`/accounts/${account.id}/trades`)).trades).toMatchObject([
    { net: '-480', tags: ['late'] },
    { net: '120.5' },
  ]);
  expect((await get(`/accounts/${account.id}/events`)).events.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['blocked', 'autoClose', 'ruleChange']),
  );
  expect((await get('/notifications')).notifications.map(({ kind }) => kind)).toContain('autoClose');
  expect((await get('/plans')).plans).toMatchObject([{ action: 'Go for a walk' }]);
  expect(server.logLines.filter(({ level }) => level === 'error')).toEqual([]);
});
