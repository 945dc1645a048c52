import { randomUUID } from 'node:crypto';

/** In the sandbox: connects a simulated account, arms a daily limit of 500, and gives its path. */
export async function armedSandboxAccount(trader) {
  const path = `/accounts/${await trader.connectTo(await trader.ok('POST', '/simulated-accounts'))}`;
  await trader.ok('PATCH', `${path}/rules`, { armed: true, dailyLossLimit: '500' });
  return path;
}

/** Bitcoin trades at weekends too, and a stop this far away risks many times the limit. */
export function sendOversizedOrder(trader, accountPath) {
  const order = { id: randomUUID(), symbol: 'BTCUSD', side: 'buy', type: 'market', volume: '1', sl: '1000' };
  return trader.ok('POST', `${accountPath}/orders`, order);
}
