import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { instant, positiveDecimal } from '@risk-guardian/core/values';
import { endpoint } from '@risk-guardian/core/wire';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { createLog } from '../ops/log';
import { scratchFolder } from '../testing/scratch-folder';
import { BODY_LIMIT_BYTES, createHttpApp } from './app';
import { drainOnClose } from './draining';
import { route } from './route';

const fields = z.strictObject({
  at: instant.optional(),
  volume: positiveDecimal.optional(),
  side: z.enum(['buy', 'sell']).optional(),
  tags: z
    .array(z.strictObject({ name: z.string().max(3) }))
    .max(2)
    .optional(),
});
const echo = endpoint({
  method: 'POST',
  path: '/echo',
  summary: 'Echo',
  access: 'public',
  body: fields,
  response: fields,
});
const coach = endpoint({
  method: 'GET',
  path: '/coach',
  summary: 'Fail',
  access: 'public',
  response: fields,
});

async function setUp(options = {}) {
  const logged = [];
  const app = await createHttpApp({
    access: {},
    isOutage: () => false,
    log: createLog('error', { write: (line) => logged.push(line) }),
    version: '1',
    hasRateLimits: true,
    trustedProxies: [],
    corsOrigins: ['https://app.example.com'],
    webFolder: undefined,
    ...options,
  });
  onTestFinished(() => app.close());
  route(app, echo, ({ body }) => ({ ...body, ...(body.at && { at: body.at + 1000 }) }), {
    rateLimit: { max: 3, windowMs: 60_000 },
  });
  route(app, coach, () =>
    Promise.reject(Object.assign(new Error('disk on fire'), { request: { secret: 'hunter2' } })),
  );
  const post = (payload, more = {}) =>
    app.inject({
      method: 'POST',
      url: '/echo',
      payload,
      headers: { 'content-type': 'application/json' },
      ...more,
    });
  return { app, post, logged };
}

describe('a request', () => {
  it('has instants as numbers inside and ISO text outside', async () => {
    const { post } = await setUp();
    expect((await post({ at: '2027-01-12T11:00:00+01:00' })).json()).toEqual({
      at: '2027-01-12T10:00:01.000Z',
    });
  });

  it.each([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
    'without a body, labelled %s, counts as {}',
    async (type) => {
      const { post } = await setUp();
      expect((await post(undefined, { headers: type ? { 'content-type': type } : {} })).json()).toEqual({});
    },
  );

  it.each([
    [{ volume: '0' }, 'volume must be above 0', ['volume']],
    [{ side: 'up', size: 1 }, 'side must be one of: buy, sell; size is not a known field', ['side', 'size']],
    [{ tags: [{}] }, 'tags.0.name is required', ['tags.0.name']],
    [{ tags: [{ name: 'long' }] }, 'tags.0.name must have at most 3 characters', ['tags.0.name']],
    [{ at: 'today' }, 'at must be an ISO 8601 time, such as 2027-01-12T10:00:00Z', ['at']],
    ['[]', 'The body must be a JSON object'],
    ['{"side":', 'The body is not valid JSON.'],
    [{ tags: [{ name: '\0' }] }, 'Text must not hold the NUL character.'],
  ])('%j is refused with its cause', async (payload, message, named) => {
    const answer = await (await setUp()).post(payload);
    expect([answer.statusCode, answer.json().error]).toEqual([
      400,
      { code: 'invalid', message, fields: named },
    ]);
  });

  it('is refused when too large, not JSON, or badly addressed', async () => {
    const { app, post } = await setUp();
    const answers = await Promise.all([
      post({ volume: '1'.repeat(BODY_LIMIT_BYTES) }),
      post('a=1', { headers: { 'content-type': 'text/plain' } }),
      app.inject('/coach%E0%A4%A'),
      app.inject('/nowhere'),
    ]);
    expect(answers.map((answer) => answer.json().error.code)).toEqual([
      'tooLarge',
      'invalid',
      'invalid',
      'notFound',
    ]);
  });

  it('that fails tells the log why and the caller nothing', async () => {
    const { app, logged } = await setUp();
    const answer = await app.inject('/coach');
    expect([answer.statusCode, answer.body.includes('disk')]).toEqual([500, false]);
    expect(logged.join()).toContain('disk on fire');
    expect(logged.join()).not.toContain('hunter2');
  });
});

describe('rate limits', () => {
  async function statusesFrom(addresses, trustedProxies) {
    const { post } = await setUp({ trustedProxies });
    const statuses = [];
    for (const address of addresses)
      statuses.push((await post({}, { headers: { 'x-forwarded-for': address } })).statusCode);
    return statuses;
  }
  const FOUR_CALLERS = ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4'];

  it('say when to try again', async () => {
    const { post } = await setUp();
    await Promise.all([post({}), post({}), post({})]);
    const answer = await post({});
    expect(answer.json().error).toEqual({
      code: 'rateLimited',
      message: `Too many requests. Try again in ${answer.headers['retry-after']} seconds.`,
    });
  });

  it('count each caller behind a trusted proxy apart', async () => {
    expect(await statusesFrom(FOUR_CALLERS, ['127.0.0.0/8'])).toEqual([200, 200, 200, 200]);
  });

  it('believe no address that the caller supplies', async () => {
    expect(await statusesFrom(FOUR_CALLERS, [])).toEqual([200, 200, 200, 429]);
    expect(
      await statusesFrom(
        FOUR_CALLERS.map((address) => `${address}, 192.0.2.9`),
        ['127.0.0.1'],
      ),
    ).toEqual([200, 200, 200, 429]);
  });

  it('count an IPv6 network as one caller', async () => {
    expect(
      await statusesFrom(
        [1, 2, 3, 4].map((host) => `2001:db8::${host}`),
        ['127.0.0.1'],
      ),
    ).toEqual([200, 200, 200, 429]);
  });
});

it('answers a request in flight when it closes, and waits for no open connection', async () => {
  const { app } = await setUp();
  let closed;
  app.get('/slow', async () => {
    closed = app.close();
    await new Promise((resolve) => setTimeout(resolve, 50));
    return 'answered';
  });
  drainOnClose(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const unused = connect(app.server.address().port, '127.0.0.1').resume();
  const dropped = once(unused, 'close');
  expect(await (await fetch(`${url}/slow`)).text()).toBe('answered');
  await Promise.all([closed, dropped]);
});

it('lets only listed origins call it from a page', async () => {
  const { app } = await setUp();
  const preflight = async (origin) =>
    (
      await app.inject({
        method: 'OPTIONS',
        url: '/echo',
        headers: { origin, 'access-control-request-method': 'PATCH' },
      })
    ).headers;
  expect(await preflight('https://app.example.com')).toMatchObject({
    'access-control-allow-origin': 'https://app.example.com',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
  });
  expect(await preflight('https://other.example.com')).not.toHaveProperty('access-control-allow-origin');
});

it('describes answers as they travel', async () => {
  const { paths } = (await (await setUp()).app.inject('/docs/openapi.json')).json();
  expect(paths['/echo'].post.responses[200].content['application/json'].schema.properties.at).toMatchObject({
    type: 'string',
    format: 'date-time',
  });
});

describe('the web app', () => {
  async function withWebApp() {
    const webFolder = scratchFolder();
    mkdirSync(join(webFolder, '_expo'));
    writeFileSync(join(webFolder, 'index.html'), 'the app');
    writeFileSync(join(webFolder, '_expo/entry.js'), 'code');
    writeFileSync(join(webFolder, '_expo/entry.js.gz'), gzipSync('code'));
    return (await setUp({ webFolder })).app;
  }
  const headers = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

  it.each(['/', '/rules', '/coach', '/journal/12?tab=notes'])(
    'answers a browser that navigates to %s',
    async (url) => {
      expect(await (await withWebApp()).inject({ url, headers })).toMatchObject({
        statusCode: 200,
        body: 'the app',
        headers: {
          'cache-control': 'no-cache',
          'content-security-policy': expect.stringContaining("script-src 'self';"),
        },
      });
    },
  );

  it('leaves the API, the docs and missing files alone', async () => {
    const app = await withWebApp();
    expect((await app.inject('/coach')).json()).toHaveProperty('error');
    expect((await app.inject({ url: '/docs/', headers })).body).toContain('Trading Risk Guardian API');
    expect((await app.inject('/_expo/gone.js')).statusCode).toBe(404);
  });

  it('sends bundles compressed, to be kept', async () => {
    const answer = await (
      await withWebApp()
    ).inject({ url: '/_expo/entry.js', headers: { 'accept-encoding': 'gzip' } });
    expect(answer.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
  });
});
