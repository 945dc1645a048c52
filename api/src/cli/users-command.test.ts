import { statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../testing/scratch-folder';
import { runCommand, ServerProcess } from '../testing/server-process';

test('a running sandbox sees a grant and its revocation', { timeout: 120_000 }, async () => {
  const env = { TRG_DATA_DIR: scratchFolder() };
  const server = await ServerProcess.start(env);
  onTestFinished(() => server.stop());
  expect(statSync(join(env.TRG_DATA_DIR, 'encryption.key')).mode & 0o777).toBe(0o600);
  const trader = await server.signUp({ entitled: false });
  const shows = (expected) =>
    vi.waitFor(
      async () => expect(await trader.ok('GET', '/billing/entitlement')).toMatchObject(expected),
      15_000,
    );
  const users = (...args) => runCommand(['users', ...args], env);

  expect(await users('grant', 'nobody@example.com')).toEqual({
    code: 1,
    output: expect.stringContaining('No user'),
  });
  expect(await users('grant', trader.email, '--days', '1.5')).toMatchObject({ code: 1 });
  expect(await users('grant', trader.email.toUpperCase(), '--days', '30')).toMatchObject({ code: 0 });
  await shows({ active: true, source: 'operator' });
  expect(await users('revoke', trader.email)).toMatchObject({ code: 0 });
  await shows({ active: false, protectionEndsBy: expect.any(String) });
});
