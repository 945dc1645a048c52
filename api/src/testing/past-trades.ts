/** A row of a broker account's history: a one-lot EURUSD trade that was open for a minute. */
export function pastTrade(closeAt, profit, fields = {}) {
  const at = new Date(closeAt);
  return {
    symbol: 'EURUSD',
    side: 'buy',
    volume: '1',
    openAt: new Date(at.getTime() - 60_000).toISOString(),
    closeAt: at.toISOString(),
    profit: String(profit),
    ...fields,
  };
}

/** Opens a position in another terminal and closes it at once, at no gain or loss. */
export async function tradeElsewhere(account) {
  await account.act('close', await account.act('open', { symbol: 'EURUSD', side: 'buy', volume: '0.1' }));
}
