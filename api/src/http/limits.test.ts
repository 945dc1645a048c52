import * as wire from '@risk-guardian/core/wire';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { PASSWORD } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';
import { rateCounter } from './rate-limit';

/** How many requests pass before the first is rate-limited. */
async function passing(send) {
  let count = 0;
  while (count < 1000 && (await send(count)).status !== 429) count += 1;
  return count;
}

describe('rates', () => {
  const email = 'ana@example.com';

  it('stop one caller’s guesses at a password, and leave its owner a way in', async () => {
    const server = await startTestServer({ hasRateLimits: true, env: { TRG_TRUSTED_PROXIES: '127.0.0.1' } });
    await server.signUp({ email });
    const signIn = (password, from) =>
      server.request('POST', '/auth/login', { email, password }, { 'x-forwarded-for': from });
    expect(await passing(() => signIn('a guess', '192.0.2.1'))).toBe(10);
    expect((await signIn(PASSWORD, '192.0.2.2')).status).toBe(202);
  });

  it('bound the codes mailed to an address, and the codes a caller tries', async () => {
    const server = await startTestServer({ hasRateLimits: true });
    const post = (path, body) => server.request('POST', `/auth/${path}`, { email, ...body });
    const { attemptId } = (await post('signup', { password: PASSWORD })).body;
    expect(await passing(() => post('signup', { email: 'ANA@example.com', password: PASSWORD }))).toBe(4);
    expect(await passing(() => post('resend', { attemptId }))).toBe(3);
    expect(await passing(() => post('forgot'))).toBe(5);
    expect(await passing((count) => post('verify', { email: `${count}@example.com`, code: '000000' }))).toBe(
      60,
    );
  });

  // The library remembers 5,000 keys, unless given an option that its types do not list.
  it('are not lifted by a flood of other keys', async () => {
    const { app } = (await startTestServer({ hasRateLimits: true })).parts;
    const count = rateCounter(app, { max: 1, windowMs: 60_000, by: ({ key }) => key });
    for (let key = 0; key < 6000; key++) await count({ key, routeOptions: {} });
    expect(await count({ key: 0, routeOptions: {} })).toBeGreaterThan(0);
  });

  it('stop a flood of orders, and never a way out', async () => {
    const server = await startTestServer({ hasRateLimits: true });
    const trader = await server.signUp();
    const [account, netting] = [await trader.connect(), await trader.connect({ netting: true })];
    await account.order();
    await netting.order();
    const [{ id }] = (await account.view()).positions;
    const order = { symbol: 'UNKNOWN', side: 'buy', type: 'market', volume: '1' };
    expect(
      await passing((count) =>
        trader.request('POST', `${account.path}/orders`, { ...order, id: `o${count}` }),
      ),
    ).toBeLessThan(600);

    const statuses = new Set();
    for (let count = 0; count < 610; count++)
      statuses.add((await trader.request('POST', `${account.path}/positions/gone/close`)).status);
    expect(statuses).not.toContain(429);
    expect(await trader.ok('POST', `${account.path}/positions/${id}/close`)).toMatchObject({
      result: 'placed',
    });
    expect(await netting.order({ side: 'sell' })).toMatchObject({ result: 'placed' });
  });
});

it('bounds every text and list that a user can send', () => {
  const unbounded = [];
  function visit(schema, path) {
    const isFixedText =
      schema.enum || schema.const || schema.format || /^\^[^*+]*\$$/.test(schema.pattern ?? '');
    if (schema.type === 'string' && !schema.maxLength && !isFixedText) unbounded.push(path);
    if (schema.type === 'array' && !schema.maxItems) unbounded.push(path);
    for (const [name, field] of Object.entries(schema.properties ?? {})) visit(field, `${path}.${name}`);
    for (const part of [schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? []].flat()) visit(part, path);
  }
  for (const [name, { path, params, query, body }] of Object.entries(wire)) {
    if (typeof path !== 'string' || path.startsWith('/sandbox/')) continue;
    for (const part of [params, query, body]) if (part) visit(z.toJSONSchema(part, { io: 'input' }), name);
  }
  expect(unbounded).toEqual([]);
});
