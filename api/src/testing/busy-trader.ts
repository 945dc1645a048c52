import { DAY_MS } from '@risk-guardian/core/values';

/** A trader who has used every part of the product: an order, a refusal, an auto-close, a lock, notes, a partner. */
export async function busyTrader(server, signUpOptions) {
  const trader = await server.signUp(signUpOptions);
  const at = new Date(server.clock.now() - DAY_MS).toISOString();
  const history = [{ symbol: 'EURUSD', side: 'buy', volume: '1', openAt: at, closeAt: at, profit: '120.5' }];
  const account = await trader.connect({ history, rules: { dailyLossLimit: '500', maxDrawdown: '1000' } });
  await account.order({ volume: '50', sl: '1.09' });
  await account.order();
  await account.quote('1.0952');
  await account.lock();

  const { trades } = await trader.ok('GET', `${account.path}/trades`);
  await trader.ok('PATCH', `${account.path}/trades/${trades[0].id}`, {
    note: 'Held too long',
    tags: ['late'],
  });
  const { plan } = await trader.ok('POST', '/plans', { trigger: 'drawdown', action: 'Go for a walk' });
  await trader.ok('POST', '/partner', { email: `partner-of-${trader.email}` });
  await trader.ok('PUT', '/devices/current', { platform: 'ios', token: `phone-${trader.id}` });
  await trader.ok('POST', '/accounts', { platform: 'MT5', server: 'Sandbox', login: '1', password: 'wrong' });
  await server.ok('POST', '/auth/forgot', { email: trader.email });
  await server.settle();
  return { trader, account, tradeId: trades[0].id, planId: plan.id };
}
