import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bundled } from '../../../testing/bundled';
import { certificate, providerWorld, until } from '../testing/provider-world';
import { STAND_IN_TOKEN } from '../testing/stand-in';
import { tooManyRequests } from '../testing/stand-in-quota';
import { ThreadedTransport } from './threaded-transport';
import { originOf } from './transport';

const program = await bundled(new URL('../testing/confined-transport-thread.ts', import.meta.url));
vi.stubEnv('STAND_IN_CERT', certificate.cert);

async function threadWorld() {
  const { standIn, calls, log } = await providerWorld();
  const started = once(process, 'worker');
  const transport = new ThreadedTransport(program, STAND_IN_TOKEN, log);
  onTestFinished(() => transport.close());
  const origin = originOf(`mt-provisioning-api-v1.${standIn.domain}`);
  const exit = { origin, method: 'POST', terminalId: 'a', urgency: 0, deadlineMs: 25_000 };
  const send = (path, fields?, onThrottled = () => {}) =>
    transport.send({ ...exit, path, ...fields }, onThrottled);
  standIn.intercept(/echo/, ({ body }) => ({ status: 200, body }), Infinity);
  standIn.intercept(/silent/, () => new Promise(() => {}), Infinity);
  return { standIn, calls, transport, send, thread: (await started)[0] };
}

test('more calls than there are connections each get their own answer', async () => {
  const { send } = await threadWorld();
  const numbers = Array.from({ length: 300 }, (_, number) => number);
  const answers = numbers.map(async (number) => (await send('/echo', { body: { number } })).body.number);
  expect(await Promise.all(answers)).toEqual(numbers);
});

test('a 429 that the thread gets past is still told', async () => {
  const { standIn, send } = await threadWorld();
  standIn.intercept(/busy/, () => tooManyRequests('perServer', 30));
  const onThrottled = vi.fn();
  expect(await send('/busy', {}, onThrottled)).toMatchObject({ status: 404 });
  expect(onThrottled.mock.calls).toMatchObject([[{ status: 429, waitMs: 30_000 }]]);
});

test('when the thread dies, a call under way may have arrived, and the next starts a new thread', async () => {
  const { send, thread, calls } = await threadWorld();
  const underWay = send('/silent');
  await until(() => expect(calls).toHaveLength(1));
  await thread.terminate();
  expect(await underWay).toMatchObject({ status: null, mayHaveArrived: true });
  expect(await send('/echo', { body: { again: true } })).toMatchObject({ body: { again: true } });
});

test('once closed, it sends nothing', async () => {
  const { transport, send } = await threadWorld();
  transport.close();
  expect(await send('/echo')).toMatchObject({ status: null, mayHaveArrived: false });
});
