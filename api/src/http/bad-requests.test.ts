import { errorAnswer, signOut } from '@risk-guardian/core/wire';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { pathOf } from '../testing/api-client';
import { busyTrader } from '../testing/busy-trader';
import { startTestServer } from '../testing/test-server';

const RUNS_AN_ENDPOINT = Number(process.env.TRG_TEST_RUNS ?? 40);

const DECIMALS = [
  '1',
  '0.01',
  '1.1',
  '1.09',
  '1.12',
  '100',
  '500',
  '0',
  '-1',
  '0.0000000001',
  '999999999999999.9999999999',
];
const TIMES = [
  '2027-01-12T09:00:00Z',
  '2027-01-12',
  '0000-01-01T00:00:00Z',
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  '9999-12-31',
  '00:00',
  '23:59',
];
const WORDS = [
  'EURUSD',
  'Sandbox',
  'UTC',
  'Pacific/Kiritimati',
  '+05:30',
  'ana@example.com',
  '123456',
  'plum harbour 41',
];
const ODD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  '<b>',
  "'; --",
  '%',
  '1,5',
  '1e400',
  'NaN',
  '9'.repeat(30),
  '1:1',
  'é'.repeat(600),
];
const NUMBERS = [1, 3, 7, 30, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308];
const junk = fc.oneof(fc.constantFrom(...ODD_TEXT, ...NUMBERS, null, true), fc.jsonValue({ maxDepth: 2 }));

/** Mostly what the schema asks for, so that a request gets past validation and into the handler. */
function nearly(schema, known) {
  return fc.oneof({ arbitrary: fitting(schema, known), weight: 12 }, { arbitrary: junk, weight: 1 });
}

function fitting(schema, known) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, known)));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        name in known
          ? fc.oneof({ arbitrary: fc.constant(known[name]), weight: 6 }, nearly(field, known))
          : nearly(field, known),
      ]);
      const optional = fields.map(([name]) => name).filter((name) => !schema.required?.includes(name));
      return fc
        .subarray(optional, { maxLength: Math.min(3, optional.length) })
        .chain((chosen) =>
          fc.record(
            Object.fromEntries(fields.filter(([name]) => chosen.includes(name) || !optional.includes(name))),
          ),
        );
    }
    case 'array':
      return fc.array(nearly(schema.items, known), { maxLength: 3 });
    case 'string': {
      const pattern = new RegExp(schema.pattern ?? '', 'u');
      const texts = [...DECIMALS, ...TIMES, ...WORDS, ...ODD_TEXT];
      const matching = texts.filter((text) => pattern.test(text));
      return fc.constantFrom(...(matching.length > 0 ? matching : texts));
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constantFrom(...NUMBERS);
  }
}

const asText = (fields) =>
  Object.entries(fields).map(([name, value]) => [
    name,
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  ]);

it(
  'answers any request with its result or a clear refusal, never a failure',
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer();
    const { trader, tradeId, planId, account: tripped } = await busyTrader(server);
    const open = await trader.connect({
      rules: { dailyLossLimit: '500', maxDrawdown: '1000', riskPerTradePct: '2' },
    });
    const position = await open.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1', sl: '1.099' });
    const pending = await open.act('pend', {
      symbol: 'EURUSD',
      side: 'buy',
      volume: '1',
      orderType: 'limit',
      price: '1.09',
    });
    const known = { symbol: 'EURUSD', positionId: position.id, orderId: pending.id, tradeId, planId };

    // What removes or locks goes last, so that the rest have something to work on.
    const lateness = ({ method, path }) =>
      method === 'DELETE' ? 2 : Number(/lock|close|cancel|password|rules/.test(path));
    const endpoints = server.parts.app.endpoints
      .filter((endpoint) => endpoint !== signOut && !endpoint.path.startsWith('/sandbox/'))
      .toSorted((first, second) => lateness(first) - lateness(second));

    for (const endpoint of endpoints) {
      const given = { ...known, accountId: (endpoint.path.includes('/trades') ? tripped : open).id };
      const partOf = (schema, make) =>
        schema ? make(z.toJSONSchema(schema, { io: 'input' }), given) : fc.constant(undefined);
      const request = fc.record({
        params: partOf(endpoint.params, fitting),
        query: partOf(endpoint.query, fitting),
        body: partOf(endpoint.body, nearly),
      });
      const isAnswered = fc.asyncProperty(request, async ({ params = {}, query = {}, body }) => {
        const path = `${pathOf(endpoint, Object.fromEntries(asText(params)))}?${new URLSearchParams(asText(query))}`;
        const answer = await trader.request(endpoint.method, path, body);
        expect(answer.body.error?.code, `${endpoint.method} ${path}`).not.toBe('internal');
        if (answer.status >= 400) errorAnswer.parse(answer.body);
      });
      const hasInput = endpoint.params ?? endpoint.query ?? endpoint.body;
      await fc.assert(isAnswered, { seed: 7, numRuns: hasInput ? RUNS_AN_ENDPOINT : 1, endOnFailure: true });
    }
    await server.settle();
    expect(server.logLines.filter(({ level }) => level === 'error')).toEqual([]);
  },
);
