import { MINUTE_MS } from '@risk-guardian/core/values';
import { socketEvents } from '@risk-guardian/core/wire';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD } from '../testing/api-client';
import { START, startTestServer } from '../testing/test-server';

function dial(server, token, options = {}) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true, ...options });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.onAny((name, event) => heard.push({ name, ...socketEvents[name].parse(event) }));
  return {
    socket,
    heard,
    next: (name) => new Promise((resolve) => socket.once(name, resolve)),
    join: (accountId) => socket.emitWithAck('join', { accountId }),
    hears: (name, expected = {}) =>
      vi.waitFor(() => expect(heard.findLast((event) => event.name === name)).toMatchObject(expected), 5000),
  };
}

async function inRoom() {
  const server = await startTestServer();
  const trader = await server.signUp();
  const account = await trader.connect({ rules: { dailyLossLimit: '500' } });
  const phone = dial(server, trader.token);
  const { sequence } = await phone.join(account.id);
  await phone.hears('account', { account: { id: account.id, status: 'connected' } });
  return { server, trader, account, phone, sequence };
}

test.each([undefined, 'unknown', { a: 1 }])('the token %o is refused', async (token) => {
  expect(await dial(await startTestServer(), token).next('connect_error')).toMatchObject({
    message: 'unauthorized',
  });
});

test('a room tells of a trade from order to auto-close, numbered without a gap', async () => {
  const { account, phone, sequence } = await inRoom();
  await account.order();
  await phone.hears('position', { positions: [{ symbol: 'EURUSD', volume: '1' }] });
  for (const price of ['1.0999', '1.0998', '1.099']) await account.quote(price);
  await phone.hears('equity', { figures: { equity: '9900', positions: [{ profit: '-100' }] } });
  await phone.hears('quotes', { quotes: [{ symbol: 'EURUSD', bid: '1.099' }] });
  expect(phone.heard.filter(({ name }) => name === 'position')).toHaveLength(1);

  await account.quote('1.0952');
  await phone.hears('position', { positions: [] });
  await phone.hears('lockout', { lockouts: [{ cause: 'dailyLoss' }] });
  await phone.hears('notification');
  expect(phone.heard.some(({ event }) => event?.kind === 'autoClose')).toBe(true);
  const numbers = phone.heard.flatMap((event) => event.sequence ?? []);
  expect(numbers).toEqual(numbers.map((_, index) => sequence + 1 + index));
});

test('it tells of rules, news, the link and removal', async () => {
  const { server, trader, account, phone } = await inRoom();
  await account.setRules({ newsBlackoutMinutes: 5 });
  await phone.hears('account', { account: { rules: { newsBlackoutMinutes: 5 } } });
  const at = START + 30 * MINUTE_MS;
  const event = { currency: 'USD', title: 'Payrolls', impact: 'high', at: new Date(at).toISOString() };
  await server.ok('POST', '/sandbox/news', { events: [event] });
  await phone.hears('news', { nextBlackout: { from: at - 5 * MINUTE_MS } });
  await account.act('link', { up: false });
  await phone.hears('account', { account: { status: 'disconnected' } });
  await trader.ok('DELETE', account.path);
  await phone.hears('accountRemoved', { accountId: account.id });
});

test('another user can join nothing and hears nothing', async () => {
  const { server, account, phone } = await inRoom();
  const stranger = dial(server, (await server.signUp()).token);
  expect(await stranger.join(account.id)).toEqual(await stranger.join('no-such-account'));
  expect(await stranger.join({ id: 1 })).toMatchObject({ error: { code: 'invalid' } });
  await account.order();
  await account.quote('1.0952');
  await phone.hears('notification');
  await phone.hears('lockout');
  expect(await stranger.join(account.id)).toMatchObject({ error: { code: 'notFound' } });
  expect(stranger.heard).toEqual([]);
});

test('a second phone shares the numbering, and a room that is left costs no work', async () => {
  const { server, trader, account, phone } = await inRoom();
  const tablet = dial(server, trader.token, { transports: ['polling'] });
  const { sequence } = await tablet.join(account.id);
  await tablet.hears('account', { sequence: sequence + 1 });
  await phone.hears('account', { sequence: sequence + 1 });

  const witness = await trader.connect();
  for (const device of [phone, tablet]) {
    device.socket.emit('leave', account.params);
    await device.join(witness.id);
  }
  const view = vi.spyOn(server.parts.accounts, 'view');
  await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '1' });
  await witness.act('open', { symbol: 'EURUSD', side: 'buy', volume: '2' });
  await phone.hears('position', { accountId: witness.id });
  expect(view).not.toHaveBeenCalledWith(account.id);
});

test('nothing that a client says changes the account', async () => {
  const { account, phone } = await inRoom();
  const before = await account.view();
  for (const name of [...Object.keys(socketEvents), 'rules', 'leave']) {
    phone.socket.emit(name, { ...account.params, armed: false }, 'not a function');
  }
  phone.socket.emit('join', null, 'not a function');
  await phone.join(account.id);
  expect(await account.view()).toEqual(before);
});

test.each([
  ['an oversized message', (socket) => socket.emit('join', { accountId: 'x'.repeat(5000) })],
  ['a flood', (socket) => Array.from({ length: 101 }, () => socket.emit('leave', { accountId: 'x' }))],
])('%s ends the connection', async (_name, misbehave) => {
  const { phone } = await inRoom();
  misbehave(phone.socket);
  await phone.next('disconnect');
  expect(phone.socket.connected).toBe(false);
});

test.each([
  ['signing out', '/auth/logout', undefined],
  ['deleting the user', '/me/delete', { password: PASSWORD }],
])('%s disconnects for good', async (_name, path, body) => {
  const { trader, phone } = await inRoom();
  const reason = phone.next('disconnect');
  await trader.ok('POST', path, body);
  expect(await reason).toBe('io server disconnect');
});

test('a restart is not held up by a phone, which reconnects by itself', async () => {
  const { server, account, phone } = await inRoom();
  const reconnected = phone.next('connect');
  await server.restart();
  await reconnected;
  expect(await phone.join(account.id)).toEqual({ sequence: 0 });
});
