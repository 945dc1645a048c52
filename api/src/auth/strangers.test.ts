import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, it } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';

const email = 'ana@example.com';
const OTHER_PASSWORD = 'quite another password';

/** Each request comes from an address of its own. */
async function setUp() {
  const server = await startTestServer({ hasRateLimits: true, env: { TRG_TRUSTED_PROXIES: '127.0.0.1' } });
  let callers = 0;
  const post = (path, body) =>
    server.request(
      'POST',
      `/auth/${path}`,
      { email, ...body },
      { 'x-forwarded-for': `192.0.2.${++callers}` },
    );
  const repeat = (times, path, body) => Promise.all(Array.from({ length: times }, () => post(path, body)));
  const longCodes = async () =>
    (await server.mailTo(email)).flatMap(({ text }) => text.match(/\d{4} \d{4} \d{4}/) ?? []);
  return { server, post, repeat, longCodes };
}

it('lets the owner reset after strangers have used up the day’s short codes, with no flood of mail', async () => {
  const { server, post, repeat, longCodes } = await setUp();
  await server.signUp({ email });
  const strangers = await repeat(20, 'forgot');
  expect(strangers.filter(({ body }) => body.codeLength === 6)).toHaveLength(5);
  await server.advance(5 * MINUTE_MS);
  const { attemptId: strangersId } = (await post('forgot')).body;
  await repeat(5, 'reset', { attemptId: strangersId, code: '0'.repeat(12), password: OTHER_PASSWORD });

  const { attemptId, codeLength } = (await post('forgot')).body;
  const codes = await longCodes();
  expect([codeLength, codes.length]).toEqual([12, 2]);
  expect((await post('reset', { attemptId, code: codes[1], password: OTHER_PASSWORD })).status).toBe(200);
});

it('stops telling guessers whether a password is right, and still lets its owner in, once a code', async () => {
  const { server, post, repeat, longCodes } = await setUp();
  await server.signUp({ email });
  const guesses = await repeat(50, 'login', { password: 'a guess' });
  expect(new Set(guesses.map(({ status }) => status))).toEqual(new Set([403]));

  const guess = await post('login', { password: 'a guess' });
  expect(await longCodes()).toEqual([]);
  const [own, second] = await repeat(2, 'login', { password: PASSWORD });
  for (const answer of [guess, own]) expect(answer).toMatchObject({ status: 202, body: { codeLength: 12 } });
  const [code] = await longCodes();
  const verify = async ({ body }) => (await post('verify', { attemptId: body.attemptId, code })).status;
  expect([await verify(guess), await verify(own), await verify(second)]).toEqual([400, 200, 400]);
});

it('lets the owner sign up after strangers have tried to, with their own password', async () => {
  const { post, repeat, longCodes } = await setUp();
  await repeat(7, 'signup', { password: OTHER_PASSWORD });
  const { attemptId } = (await post('signup', { password: PASSWORD })).body;
  const [code] = await longCodes();
  expect((await post('verify', { code })).status).toBe(400);
  expect((await post('verify', { attemptId, code })).status).toBe(200);
  expect((await post('login', { password: OTHER_PASSWORD })).status).toBe(403);
});
