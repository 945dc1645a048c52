import { closePosition, getMe, listEvents, placeOrder, RequestError } from '@risk-guardian/core/wire';

import { fakeServer } from '@/testing/fake-server';
import { aUser } from '@/testing/fixtures';

import { call, http } from './call';
import { failureMessage, errorFromAnswer } from './errors';
import { useReachability } from './reachability';
import { resolveServerAddress } from './server-address';
import { beginSession, useSignInState } from './sign-in-state';

const params = { accountId: 'account-1' };
const order = { id: 'order-1', symbol: 'EURUSD', side: 'buy', type: 'market', volume: '1' };
const refuse = (code, message) => () => {
  throw new RequestError(code, message);
};

beforeEach(() => {
  fakeServer.reset();
  beginSession('token');
});

test('a read that gets no answer is tried twice, and marks the app offline until one comes', async () => {
  fakeServer.on(getMe, () => aUser());
  fakeServer.isReachable = false;
  await expect(call(getMe)).rejects.toMatchObject({ code: 'offline' });
  expect(fakeServer.requests).toHaveLength(2);
  expect(useReachability.getState().requestsFail).toBe(true);

  fakeServer.isReachable = true;
  expect(await call(getMe)).toEqual(aUser());
  expect(useReachability.getState().requestsFail).toBe(false);
});

test('an order that gets no answer is never sent again', async () => {
  fakeServer.isReachable = false;
  await expect(call(placeOrder, { params, body: order })).rejects.toMatchObject({ code: 'offline' });
  expect(fakeServer.requests).toHaveLength(1);
});

test('a refusal is not retried, and keeps the server’s words', async () => {
  fakeServer.on(listEvents, refuse('notFound', 'There is no such account.'));
  const error = await call(listEvents, { params, query: {} }).catch((cause) => cause);
  expect(failureMessage(error)).toBe('There is no such account.');
  expect(fakeServer.requests).toHaveLength(1);
});

test('a 401 ends the session', async () => {
  fakeServer.on(getMe, refuse('unauthorized', 'Sign in again.'));
  await expect(call(getMe)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSignInState.getState()).toMatchObject({ token: null, expired: true });
});

test('a 401 that answers an earlier session leaves the new one alone', async () => {
  fakeServer.on(getMe, refuse('unauthorized', 'Sign in again.'));
  const late = call(getMe);
  beginSession('newer');
  await expect(late).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSignInState.getState().token).toBe('newer');
});

test('bad input is refused before it is sent, naming the field', async () => {
  const sending = call(placeOrder, { params, body: { ...order, volume: '-1' } });
  await expect(sending).rejects.toMatchObject({ code: 'invalid', fields: ['volume'] });
  expect(fakeServer.requests).toEqual([]);
});

test('an id stays one segment of the path', async () => {
  const request = jest.spyOn(http, 'request');
  await call(closePosition, { params: { ...params, positionId: 'a/b?c' }, body: {} }).catch(() => undefined);
  expect(request.mock.calls[0][0].url).toBe('/accounts/account-1/positions/a%2Fb%3Fc/close');
});

test('a proxy’s error page counts as no answer', () => {
  expect(errorFromAnswer('<h1>502 Bad Gateway</h1>').code).toBe('offline');
});

describe('the server’s address', () => {
  const build = { configured: undefined, origin: undefined, isDevelopment: false };

  test('comes from the build, or else is the page’s origin', () => {
    expect(resolveServerAddress({ ...build, configured: 'https://guard.test/' })).toBe('https://guard.test');
    expect(resolveServerAddress({ ...build, origin: 'http://127.0.0.1:8080' })).toBe('http://127.0.0.1:8080');
    expect(() => resolveServerAddress(build)).toThrow('EXPO_PUBLIC_SERVER_URL');
  });

  test('may be plain HTTP in development only', () => {
    const plain = { ...build, configured: 'http://guard.test' };
    expect(resolveServerAddress({ ...plain, isDevelopment: true })).toBe('http://guard.test');
    expect(() => resolveServerAddress(plain)).toThrow('https://');
  });
});
