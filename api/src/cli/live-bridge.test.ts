import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { OUTSIDE_BUY, PASSWORD, openProvider, until } from '../bridge/metaapi/testing/provider-world';
import { STAND_IN_TOKEN } from '../bridge/metaapi/testing/stand-in';
import { START } from '../testing/test-server';
import { systemClock } from '../time/clock';
import { bridgedServer } from './testing/bridged-server';

/** Time runs as usual, but from a Tuesday morning, far from any reset. */
async function setUp() {
  const aheadMs = START - Date.now();
  const provider = await openProvider({ ...systemClock, now: () => Date.now() + aheadMs });
  onTestFinished(provider.close);
  return { ...provider, ...provider.openAccount({ deposit: '10000' }), ...(await bridgedServer(provider)) };
}

test('a trader connects, has an order refused before it reaches the provider, and places one', async () => {
  const { trader, credentials, account, calls, logLines } = await setUp();
  const path = `/accounts/${await trader.connectTo(credentials)}`;
  await trader.ok('PATCH', `${path}/rules`, { armed: true, dailyLossLimit: '500' });
  const order = (volume) =>
    trader.ok('POST', `${path}/orders`, {
      id: randomUUID(),
      symbol: 'EURUSD',
      side: 'buy',
      type: 'market',
      volume,
      sl: '1.098',
    });

  expect(await order('3')).toMatchObject({ result: 'refused', reason: 'drawdown', maxAllowedVolume: '2.5' });
  expect(calls.filter(({ path }) => path.endsWith('/trade'))).toEqual([]);
  expect(await order('1')).toMatchObject({ result: 'placed' });
  expect(account.positions()).toMatchObject([{ volume: '1', sl: '1.098' }]);
  await until(async () => expect((await trader.ok('GET', path)).positions).toHaveLength(1));
  for (const secret of [PASSWORD, STAND_IN_TOKEN]) expect(logLines.join()).not.toContain(secret);
});

test('a floating loss of 451 against a limit of 500 closes everything, locks out, logs and alerts', async () => {
  const { trader, credentials, account, price } = await setUp();
  const path = `/accounts/${await trader.connectTo(credentials)}`;
  await trader.ok('PATCH', `${path}/rules`, {
    armed: true,
    dailyLossLimit: '500',
    autoProtectBufferPct: '10',
  });
  for (const volume of ['0.6', '0.4']) account.execute({ ...OUTSIDE_BUY, volume });
  price('1.09556');
  await until(async () => expect(JSON.stringify(await trader.ok('GET', path))).toContain('"equity":"9551"'));
  expect(account.positions()).toHaveLength(2);

  price('1.09554');
  await until(() => expect(account.positions()).toEqual([]));
  expect(account.record.balance).toBe('9549');
  await until(async () => {
    expect((await trader.ok('GET', path)).lockouts).toMatchObject([
      { cause: 'dailyLoss', until: '2027-01-13T00:00:00.000Z' },
    ]);
    const { events } = await trader.ok('GET', `${path}/events`);
    expect(events.filter(({ kind }) => kind === 'autoClose')).toMatchObject([
      { detail: { receipt: { balanceAfter: '9549' } } },
    ]);
    const { notifications } = await trader.ok('GET', '/notifications');
    expect(notifications).toContainEqual(expect.objectContaining({ kind: 'autoClose' }));
  });
});

test.each([
  ['typo', 'badCredentials'],
  ['investor', 'investorPassword'],
])(
  '"%s" as the new master password is refused, and the terminal that guards is untouched',
  async (password, code) => {
    const { trader, credentials, standIn, calls } = await setUp();
    const path = `/accounts/${await trader.connectTo(credentials)}`;
    await trader.ok('PATCH', `${path}/rules`, { dailyLossLimit: '500' });
    const terminalIds = [...standIn.terminals.keys()];

    await trader.ok('PUT', `${path}/password`, { password, kind: 'master' });
    await until(async () =>
      expect(await trader.ok('GET', path)).toMatchObject({
        protection: 'protected',
        newPassword: { status: 'refused', failure: { code } },
      }),
    );
    await until(() => expect([...standIn.terminals.keys()]).toEqual(terminalIds));
    expect(calls.filter(({ method }) => method === 'PUT')).toEqual([]);
  },
);

test('a restart during provisioning makes no second terminal, and removing the account removes it', async () => {
  const { trader, credentials, standIn, restart } = await setUp();
  standIn.intercept(/^POST \/users\/current\/accounts$/, (_call, usual) => usual() && new Promise(() => {}));
  const { id } = await trader.ok('POST', '/accounts', credentials);
  await until(() => expect(standIn.terminals.size).toBe(1));
  await restart();
  await until(async () =>
    expect(await trader.ok('GET', `/accounts/${id}`)).toMatchObject({ status: 'connected' }),
  );
  expect(standIn.terminals.size).toBe(1);

  await trader.ok('DELETE', `/accounts/${id}`);
  await until(() => expect(standIn.terminals.size).toBe(0));
});
