import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bundled } from '../../../testing/bundled';
import { certificate, providerWorld, until } from '../testing/provider-world';
import { STAND_IN_TOKEN } from '../testing/stand-in';
import { ThreadedTransport } from './threaded-transport';
import { originOf } from './transport';

const program = await bundled(new URL('../testing/confined-transport-thread.ts', import.meta.url));
vi.stubEnv('STAND_IN_CERT', certificate.cert);

async function threadWorld() {
  const { standIn, log } = await providerWorld();
  const started = once(process, 'worker');
  const transport = new ThreadedTransport(program, STAND_IN_TOKEN, log);
  onTestFinished(() => transport.close());
  const origin = originOf(`mt-provisioning-api-v1.${standIn.domain}`);
  const send = (path, fields) =>
    transport.send({ origin, method: 'POST', path, lane: 'exit', deadlineMs: 25_000, ...fields });
  standIn.intercept(/echo/, ({ body }) => ({ status: 200, body }), Infinity);
  standIn.intercept(/silent/, () => new Promise(() => {}), Infinity);
  return { transport, send, thread: (await started)[0] };
}

test('more calls than there are connections each get their own answer, after saying that they left', async () => {
  const { send } = await threadWorld();
  const numbers = Array.from({ length: 300 }, (_, number) => number);
  const left = new Set();
  const answers = numbers.map(async (number) => {
    const { body } = await send('/echo', { body: { number }, onLeft: () => left.add(number) });
    return left.has(number) && body.number;
  });
  expect(await Promise.all(answers)).toEqual(numbers);
});

test('when the thread dies, a call under way may have arrived, and the next starts a new thread', async () => {
  const { send, thread } = await threadWorld();
  const onLeft = vi.fn();
  const underWay = send('/silent', { onLeft });
  await until(() => expect(onLeft).toHaveBeenCalled());
  await thread.terminate();
  expect(await underWay).toMatchObject({ status: null, mayHaveArrived: true });
  expect(await send('/echo', { body: { again: true } })).toMatchObject({ body: { again: true } });
});

test('once closed, it sends nothing', async () => {
  const { transport, send } = await threadWorld();
  transport.close();
  expect(await send('/echo')).toMatchObject({ status: null, mayHaveArrived: false });
});
