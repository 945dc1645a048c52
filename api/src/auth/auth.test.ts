import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { beforeEach, describe, expect, it } from 'vitest';
import { ApiClient, PASSWORD } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';

const email = 'ana@example.com';
const OTHER_PASSWORD = 'quite another password';
let server;
beforeEach(async () => {
  server = await startTestServer();
});

const post = (path, body) => server.request('POST', `/auth/${path}`, body);
const statusOf = async (path, body) => (await post(path, body)).status;
const isSignedIn = async (token) =>
  (await new ApiClient(server.url, token).request('GET', '/me')).status === 200;
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

/** Gives what the app would send back with the mailed code. */
async function ask(path, fields = { password: PASSWORD }) {
  const { attemptId } = await server.ok('POST', `/auth/${path}`, { email, ...fields });
  return { email, attemptId, code: await server.lastCode(email) };
}

describe('signing up', () => {
  it('takes an address and a code as people type them, and the phone’s zone', async () => {
    const entry = await ask('signup', {
      email: ' Ana@Example.COM ',
      password: PASSWORD,
      resetTimezone: 'Asia/Tokyo',
    });
    const { body } = await post('verify', {
      ...entry,
      code: `${entry.code.slice(0, 3)} ${entry.code.slice(3)}`,
    });
    expect(await new ApiClient(server.url, body.token).ok('GET', '/me')).toMatchObject({
      email,
      resetTimezone: 'Asia/Tokyo',
      entitlementActive: false,
    });
  });

  it('stores no password, code or token in clear, and logs none', async () => {
    const entry = await ask('signup');
    const waiting = await server.db.read.selectFrom('auth_attempts').selectAll().execute();
    const { token } = (await post('verify', entry)).body;
    const stored = await Promise.all(
      ['users', 'sessions', 'outbox'].map((table) => server.db.read.selectFrom(table).selectAll().execute()),
    );
    const everything = JSON.stringify([waiting, stored, server.logLines]);
    for (const secret of [PASSWORD, token, `"${entry.code}"`]) expect(everything).not.toContain(secret);
    expect(stored[0][0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('changes nothing for an address in use, and tells only its owner', async () => {
    const user = await server.signUp({ email });
    expect(await post('signup', { email, password: OTHER_PASSWORD })).toMatchObject({
      status: 202,
      body: { attemptId: expect.any(String) },
    });
    expect((await server.mailTo(email)).at(-1).subject).toContain('already have');
    expect(await server.lastCode(email)).toBeUndefined();
    expect(await statusOf('login', { email, password: OTHER_PASSWORD })).toBe(403);
    expect(await statusOf('login', { email, password: PASSWORD })).toBe(202);
    expect(await isSignedIn(user.token)).toBe(true);
  });

  it('binds a code to the password that asked for it', async () => {
    const own = await ask('signup');
    const strangers = await ask('signup', { password: OTHER_PASSWORD });
    expect(await statusOf('verify', { ...own, code: strangers.code })).toBe(400);
    expect(await statusOf('verify', { email, code: own.code })).toBe(200);
    expect(await statusOf('verify', strangers)).toBe(400);
    expect(await statusOf('login', { email, password: OTHER_PASSWORD })).toBe(403);
  });
});

describe('a code', () => {
  it('works once', async () => {
    const entry = await ask('signup');
    const statuses = await Promise.all([statusOf('verify', entry), statusOf('verify', entry)]);
    expect(statuses.toSorted()).toEqual([200, 400]);
  });

  it('expires after ten minutes, and a new one replaces it for up to an hour', async () => {
    const entry = await ask('signup');
    await server.advance(10 * MINUTE_MS);
    expect(await statusOf('verify', entry)).toBe(400);
    expect(await statusOf('resend', { email, attemptId: entry.attemptId })).toBe(202);
    expect(await statusOf('verify', entry)).toBe(400);
    expect(await statusOf('verify', { ...entry, code: await server.lastCode(email) })).toBe(200);

    const { attemptId } = await ask('login');
    await server.advance(HOUR_MS);
    expect(await statusOf('resend', { email, attemptId })).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once answers %i', async (tries, status) => {
    const entry = await ask('signup');
    await Promise.all(
      Array.from({ length: tries }, () => post('verify', { ...entry, code: another(entry.code) })),
    );
    await post('resend', { email, attemptId: entry.attemptId });
    expect(await statusOf('verify', { ...entry, code: await server.lastCode(email) })).toBe(status);
  });

  it.each(['login', 'forgot'])(
    'from /%s is not voided by a stranger’s tries, which stop at five',
    async (path) => {
      await server.signUp({ email });
      const [finish, fields] = path === 'login' ? ['verify', {}] : ['reset', { password: OTHER_PASSWORD }];
      const entry = { ...(await ask(path, path === 'login' ? undefined : {})), ...fields };
      const unnamed = { ...entry, attemptId: undefined };
      for (let tries = 0; tries < 5; tries++) await post(finish, { ...unnamed, code: another(entry.code) });
      expect(await statusOf(finish, unnamed)).toBe(400);
      expect(await statusOf(finish, entry)).toBe(200);
    },
  );

  it('serves only its own purpose', async () => {
    await server.signUp({ email });
    expect(await statusOf('verify', await ask('forgot', {}))).toBe(400);
    expect(await statusOf('reset', { ...(await ask('login')), password: OTHER_PASSWORD })).toBe(400);
  });
});

it('answers alike whether or not an address is registered', async () => {
  await server.signUp({ email });
  async function answersFor(address) {
    const credentials = { email: address, password: OTHER_PASSWORD };
    const forgot = await post('forgot', { email: address });
    const answers = [
      forgot,
      await post('resend', { email: address, ...forgot.body }),
      await post('signup', credentials),
      await post('login', credentials),
      await post('verify', { email: address, code: another((await server.lastCode(address)) ?? 0) }),
    ];
    return answers.map(({ status, body }) => [status, Object.keys(body), body.error]);
  }
  expect(await answersFor('nobody@example.com')).toEqual(await answersFor(email));
});

it('sets a new password, which ends every session and code of the old one', async () => {
  const user = await server.signUp({ email });
  const signIn = await ask('login');
  const { body } = await post('reset', {
    ...(await ask('forgot', {})),
    password: 'caf\u00e9 by the harbour',
  });
  expect([await isSignedIn(user.token), await isSignedIn(body.token)]).toEqual([false, true]);
  expect(await statusOf('verify', signIn)).toBe(400);
  expect(await statusOf('login', { email, password: PASSWORD })).toBe(403);
  expect(await statusOf('login', { email, password: 'cafe\u0301 by the harbour' })).toBe(202);
});

describe('a session', () => {
  it('outlasts a restart, and signing out ends it alone', async () => {
    const first = await server.signUp({ email });
    const second = (await post('verify', await ask('login'))).body;
    await first.ok('POST', '/auth/logout');
    expect(await isSignedIn(first.token)).toBe(false);
    await server.restart();
    expect([await isSignedIn(first.token), await isSignedIn(second.token)]).toEqual([false, true]);
  });

  it('ends after 90 days without use', async () => {
    const [used, unused] = [
      await server.signUp({ entitled: false }),
      await server.signUp({ entitled: false }),
    ];
    await server.restart(() => server.clock.advanceBy(60 * DAY_MS));
    await isSignedIn(used.token);
    await server.settle();
    await server.restart(() => server.clock.advanceBy(30 * DAY_MS));
    expect([await isSignedIn(used.token), await isSignedIn(unused.token)]).toEqual([true, false]);
  });
});
