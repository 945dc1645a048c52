import { CATALOGUE, allPresets, needsAcknowledgement } from '@risk-guardian/core/presets';
import { expect, test } from 'vitest';
import { withTrader } from './testing/connections';

const PRESET = allPresets().find(({ firm, size }) => firm === 'FTMO' && size === '10000')!;
const NAME = `FTMO 10K ${PRESET.phase}`;

test('an account is named after its preset, and its twin is told apart by the login', async () => {
  const { trader } = await withTrader();
  const first = await trader.connect();
  expect(await first.view()).toMatchObject({ name: `MT5 ${first.login}`, customName: null });
  await trader.ok('PATCH', `${first.path}/rules`, { presetId: PRESET.id });
  expect(await first.view()).toMatchObject({ name: NAME });
  const second = await trader.connect({ rules: { presetId: PRESET.id } });
  for (const account of [first, second])
    expect((await account.view()).name).toBe(`${NAME} (${account.login})`);
});

test('the trader’s own name is used in alerts and mail at once, outlasts a restart, and can be cleared', async () => {
  const { server, trader } = await withTrader();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  await trader.ok('PATCH', account.path, { name: ' Swing <b> ' });
  await account.act('link', { up: false });
  await server.advance(31_000);
  const { notifications } = await trader.ok('GET', '/notifications');
  expect(JSON.stringify(notifications)).toContain('Swing <b>');
  expect(JSON.stringify(server.mailer.messagesTo(trader.email))).toContain('Swing <b>');

  await server.restart();
  expect(await account.view()).toMatchObject({ name: 'Swing <b>', customName: 'Swing <b>' });
  expect(await trader.ok('PATCH', account.path, { name: null })).toMatchObject({
    name: `MT5 ${account.login}`,
  });
  for (const name of ['', 'a\nb', 'x'.repeat(41)])
    await expect(trader.ok('PATCH', account.path, { name })).rejects.toMatchObject({ code: 'invalid' });
});

test('the firm can be changed, on the same terms as when connecting, and the rules stay', async () => {
  const { trader } = await withTrader();
  const account = await trader.connect({ rules: { presetId: PRESET.id } });
  const { rules } = await account.view();
  const change = (body) => trader.ok('PATCH', account.path, body);
  const strict = CATALOGUE.firms.find((firm) => firm.name !== 'FTMO' && needsAcknowledgement(firm))!;
  await expect(change({ firmId: 'nobody' })).rejects.toThrow('not in our list');
  await expect(change({ firmId: strict.id })).rejects.toThrow('acknowledge');
  expect(await change({ firmId: strict.id, acknowledgesHostedAccess: true })).toMatchObject({
    firm: { id: strict.id },
    name: `${strict.name} ${account.login}`,
    rules,
  });
  expect(await change({})).toMatchObject({ firm: { id: strict.id } });
  expect(await change({ firmId: null })).toMatchObject({ firm: null, name: NAME });
});
